import { z } from 'zod';

import { normalizeMobilePhone } from '../phone';

// Each error message is a translation key, which FormField resolves.

export const CODE_DIGIT_COUNT = 6;

export const mobilePhoneFormSchema = z.object({
  phone: z.string().transform(normalizeMobilePhone).pipe(z.string('errors.invalidPhone')),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_DIGIT_COUNT, 'auth.code.incomplete'),
});

/** Keeps the code's digits from typed or pasted text, such as "123 456" or the whole SMS. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
}
