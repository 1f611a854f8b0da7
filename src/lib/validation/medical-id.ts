import { z } from 'zod';

import type { Schemas } from '@/models';

import { BLOOD_TYPES } from '../blood-type';
import { formatIdNumber, hasValidCheckDigit, stripIdNumber } from '../id-number';
import { formatPhone, normalizePhone } from '../phone';
import { nameFormSchema } from './name';

export const MAX_CONTACT_COUNT = 3;
export const MAX_NOTES_LENGTH = 500;
const MAX_ENTRY_COUNT = 30;
const MAX_LINE_LENGTH = 100;

export const EMPTY_CONTACT = { name: '', phone: '', relation: '' };

/** Not the comma in "Warfarin 2,5 mg", and not a separator in "Nuts (peanuts, cashews)". */
const ENTRY_SEPARATOR = /(?:[;\r\n]|(?<!\d),|,(?!\d))(?![^(]*\))/;

/** Appends the entries that are typed in `draft`, except those already listed in any case. */
function appendDraft({ entries, draft }: { entries: string[]; draft: string }): string[] {
  const result = [...entries];
  for (const text of draft.split(ENTRY_SEPARATOR)) {
    const newEntry = text.normalize().replace(/\s+/g, ' ').trim();
    if (newEntry && !result.some((entry) => entry.toLowerCase() === newEntry.toLowerCase())) {
      result.push(newEntry);
    }
  }
  return result;
}

/** Takes the chips and the text that is still in the box, and returns them as one list. */
export const medicalListSchema = z
  .object({ entries: z.array(z.string()), draft: z.string() })
  .transform(appendDraft)
  .refine((entries) => entries.length <= MAX_ENTRY_COUNT, 'medicalId.errors.tooManyEntries')
  .refine(
    (entries) => entries.every((entry) => entry.length <= MAX_LINE_LENGTH),
    'medicalId.errors.over100Characters',
  );

const lineSchema = z.string().trim().max(MAX_LINE_LENGTH, 'medicalId.errors.over100Characters');
const shortLineSchema = z.string().trim().max(50, 'medicalId.errors.over50Characters');

const idNumberSchema = z
  .string()
  .transform(stripIdNumber)
  .refine((digits) => digits === '' || /^\d{13}$/.test(digits), 'medicalId.errors.idNumberLength')
  .refine((digits) => digits === '' || hasValidCheckDigit(digits), 'errors.invalidIdNumber');

function isContactEmpty({ name, phone, relation }: Schemas['EmergencyContact']): boolean {
  return !name && !phone && !relation;
}

const contactSchema = z
  .object({ name: lineSchema, phone: z.string().trim(), relation: shortLineSchema })
  .refine((contact) => isContactEmpty(contact) || contact.name !== '', {
    path: ['name'],
    error: 'medicalId.errors.contactName',
  })
  .refine((contact) => isContactEmpty(contact) || normalizePhone(contact.phone) !== null, {
    path: ['phone'],
    error: 'medicalId.errors.contactPhone',
  });

export const medicalIdFormSchema = nameFormSchema.extend({
  idNumber: idNumberSchema,
  bloodType: z.enum(BLOOD_TYPES).nullable(),
  allergies: medicalListSchema,
  conditions: medicalListSchema,
  medications: medicalListSchema,
  notes: z.string().max(MAX_NOTES_LENGTH, 'medicalId.errors.notesTooLong'),
  medicalAidName: lineSchema,
  medicalAidNumber: shortLineSchema,
  contacts: z
    .array(contactSchema)
    .transform((contacts) => contacts.filter((contact) => !isContactEmpty(contact))),
});

export type MedicalIdFormValues = z.input<typeof medicalIdFormSchema>;
export type MedicalIdFormOutput = z.output<typeof medicalIdFormSchema>;

export function toFormValues(medicalId: Schemas['MedicalId']): MedicalIdFormValues {
  return {
    fullName: medicalId.fullName,
    idNumber: formatIdNumber(medicalId.idNumber ?? ''),
    bloodType: medicalId.bloodType,
    allergies: { entries: medicalId.allergies, draft: '' },
    conditions: { entries: medicalId.conditions, draft: '' },
    medications: { entries: medicalId.medications, draft: '' },
    notes: medicalId.notes,
    medicalAidName: medicalId.medicalAidName ?? '',
    medicalAidNumber: medicalId.medicalAidNumber ?? '',
    contacts: medicalId.contacts.map((contact) => ({
      ...contact,
      phone: formatPhone(contact.phone),
    })),
  };
}
