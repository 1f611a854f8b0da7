import { MEDICAL_ID } from '@test/support/console-fixtures';
import { EMPTY_MEDICAL_ID } from '@test/support/medical-ids';

import { EMPTY_CONTACT, medicalIdFormSchema, medicalListSchema, toFormValues } from '../medical-id';

const CONTACT = { name: 'Sipho Mokoena', phone: '082 555 0102', relation: '' };

function parseForm(values) {
  return medicalIdFormSchema.safeParse({ ...toFormValues(EMPTY_MEDICAL_ID), ...values });
}

function getFirstError(values) {
  return parseForm(values).error?.issues[0].message;
}

it('accepts a form with only the name', () => {
  expect(getFirstError({})).toBeUndefined();
});

it('accepts a stored medical ID unchanged', () => {
  expect(getFirstError(toFormValues(MEDICAL_ID))).toBeUndefined();
});

describe('fullName', () => {
  it.each(["Zoë O'Neil-Müller", 'André du Toit', 'Ṱhanyani Muḓau', 'N’wa-Baloyi'])(
    'keeps %s',
    (fullName) => {
      expect(parseForm({ fullName: ` ${fullName} ` }).data.fullName).toBe(fullName);
    },
  );

  it.each(['', '  ', '0825550101'])('refuses %j', (fullName) => {
    expect(getFirstError({ fullName })).toBe('onboarding.name.required');
  });
});

describe('idNumber', () => {
  it.each(['900101 5009 086', '900101-5009-08-6', '900101–5009–086', '\u202a9001015009086\u00a0'])(
    'returns the digits of %j',
    (idNumber) => {
      expect(parseForm({ idNumber }).data.idNumber).toBe('9001015009086');
    },
  );

  it.each(['900101500908', '90010150090860', '9OO1O15OO9O86'])(
    'reports that %s does not have 13 digits',
    (idNumber) => {
      expect(getFirstError({ idNumber })).toBe('medicalId.errors.idNumberLength');
    },
  );

  it.each([0, 1, 2, 3, 4, 5, 7, 8, 9])('refuses the incorrect check digit %d', (digit) => {
    expect(getFirstError({ idNumber: `900101500908${digit}` })).toBe('errors.invalidIdNumber');
  });
});

describe('lists', () => {
  it.each([
    ['Penicillin, latex,', ['Penicillin', 'latex']],
    ['Vitamin B12,iron', ['Vitamin B12', 'iron']],
    ['Bee  stings;\r\nShellfish', ['Bee stings', 'Shellfish']],
    ['Warfarin 2,5 mg', ['Warfarin 2,5 mg']],
    ['Nuts (peanuts, cashews), egg', ['Nuts (peanuts, cashews)', 'egg']],
    ['  ', []],
  ])('reads the draft %j as %j', (draft, expected) => {
    expect(medicalListSchema.parse({ entries: [], draft })).toEqual(expected);
  });

  it('ignores an entry that differs only in case', () => {
    expect(medicalListSchema.parse({ entries: ['Latex'], draft: 'LATEX' })).toEqual(['Latex']);
  });

  it('refuses a 31st entry', () => {
    const entries = Array.from({ length: 30 }, (_, index) => `Allergy ${index}`);
    expect(getFirstError({ allergies: { entries, draft: 'Latex' } })).toBe(
      'medicalId.errors.tooManyEntries',
    );
  });
});

describe('notes', () => {
  it('accepts 500 characters', () => {
    expect(getFirstError({ notes: 'é'.repeat(500) })).toBeUndefined();
  });

  it('refuses 501 characters', () => {
    expect(getFirstError({ notes: 'a'.repeat(501) })).toBe('medicalId.errors.notesTooLong');
  });
});

describe('contacts', () => {
  it('drops a contact with no input', () => {
    expect(parseForm({ contacts: [EMPTY_CONTACT, CONTACT] }).data.contacts).toEqual([CONTACT]);
  });

  it('accepts a landline', () => {
    expect(getFirstError({ contacts: [{ ...CONTACT, phone: '(011) 555-0106' }] })).toBeUndefined();
  });

  it('requires a name with a phone number', () => {
    expect(getFirstError({ contacts: [{ ...CONTACT, name: ' ' }] })).toBe(
      'medicalId.errors.contactName',
    );
  });
});
