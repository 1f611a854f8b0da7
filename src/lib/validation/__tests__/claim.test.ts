import { createDraftSchema, listMissingFields, requiredNoteFormSchema } from '../claim';

const TODAY = '2027-01-08';

function getDraftError(overrides) {
  const values = { accidentDate: TODAY, place: '', injuries: '', ...overrides };
  return createDraftSchema(TODAY).safeParse(values).error?.issues[0].message;
}

it("accepts a draft with only today's date", () => {
  expect(getDraftError({})).toBeUndefined();
});

it.each([
  ['', 'claims.form.date.required'],
  ['2026-02-29', 'claims.form.date.required'],
  ['2027-01-09', 'errors.accidentDateInFuture'],
])('refuses accidentDate "%s" with %s', (accidentDate, expectedError) => {
  expect(getDraftError({ accidentDate })).toBe(expectedError);
});

describe.each([
  ['place', 200],
  ['injuries', 2000],
])('%s', (name, maxLength) => {
  it(`accepts ${maxLength} characters`, () => {
    expect(getDraftError({ [name]: 'a'.repeat(maxLength) })).toBeUndefined();
  });

  it('refuses one more', () => {
    expect(getDraftError({ [name]: 'a'.repeat(maxLength + 1) })).toBe(
      `claims.form.${name}.tooLong`,
    );
  });
});

it('counts a field of whitespace as missing', () => {
  expect(listMissingFields({ place: 'N1', injuries: ' \n' })).toEqual(['injuries']);
});

it('refuses a required note of whitespace', () => {
  expect(requiredNoteFormSchema.safeParse({ note: ' \n' }).success).toBe(false);
});
