import { z } from 'zod';

export const nameFormSchema = z.object({
  fullName: z
    .string()
    .trim()
    .regex(/\p{L}/u, 'onboarding.name.required')
    .max(100, 'medicalId.errors.over100Characters'),
});
