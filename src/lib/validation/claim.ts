import { z } from 'zod';

export const MAX_DOCUMENT_COUNT = 10;
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

export interface DraftValues {
  accidentDate: string;
  place: string;
  injuries: string;
}

/** A draft needs only its date. `today` is a South African calendar date. */
export function createDraftSchema(today: string): z.ZodType<DraftValues, DraftValues> {
  return z.object({
    accidentDate: z.iso
      .date('claims.form.date.required')
      .refine((date) => date <= today, 'errors.accidentDateInFuture'),
    place: z.string().trim().max(200, 'claims.form.place.tooLong'),
    injuries: z.string().trim().max(2000, 'claims.form.injuries.tooLong'),
  });
}

/** The fields that submission requires and `values` leaves blank. */
export function listMissingFields(values: DraftValues): ('place' | 'injuries')[] {
  return (['place', 'injuries'] as const).filter((name) => values[name].trim() === '');
}

const noteSchema = z.string().trim().max(1000, 'claims.review.tooLong');

export const optionalNoteFormSchema = z.object({ note: noteSchema });
export const requiredNoteFormSchema = z.object({
  note: noteSchema.min(1, 'claims.review.required'),
});
