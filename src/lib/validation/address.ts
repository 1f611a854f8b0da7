import { z } from 'zod';

export const addressFormSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, 'incident.address.required')
    .max(200, 'incident.address.tooLong'),
});
