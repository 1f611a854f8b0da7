import { z } from 'zod';

const notesSchema = z.string().trim().max(1000, 'console.notesTooLong');

export const dispatchFormSchema = z.object({
  providerId: z.string().min(1),
  notes: notesSchema,
});

export const closeReasonFormSchema = z.object({
  notes: notesSchema.min(1, 'console.closeReason.required'),
});
