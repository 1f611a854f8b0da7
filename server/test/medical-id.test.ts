import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer, START_TIME } from './support/test-server.js';

const CONTACT = { name: 'Sipho Mokoena', phone: '+27825550102', relation: 'Husband' };
const DETAILS = {
  idNumber: '9001015009086',
  bloodType: 'O+',
  allergies: ['Penicillin', 'Latex'],
  conditions: ['Asthma'],
  medications: ['Salbutamol inhaler'],
  medicalAidName: 'Karoo Health',
  medicalAidNumber: '204881937',
  notes: 'Wears contact lenses.\nSpeaks isiZulu.',
  contacts: [CONTACT],
};
const EMPTY_DETAILS = {
  idNumber: null,
  bloodType: null,
  allergies: [],
  conditions: [],
  medications: [],
  medicalAidName: null,
  medicalAidNumber: null,
  notes: '',
  contacts: [],
};

let server, driver;
beforeEach(async () => {
  server = await createTestServer();
  driver = server.signInAs('driver');
});

async function putMedicalId(input) {
  return (await driver.put('/me/medical-id').send({ hasConsented: true, ...input })).body;
}

async function getMedicalId(client = driver) {
  return (await client.get('/me/medical-id')).body;
}

describe('storage', () => {
  it('has only the name before the first save', async () => {
    const { fullName } = driver.user;
    expect(await getMedicalId()).toEqual({ ...EMPTY_DETAILS, fullName, updatedAt: null });
  });

  it('returns what was saved', async () => {
    await putMedicalId(DETAILS);
    expect(await getMedicalId()).toMatchObject({ ...DETAILS, updatedAt: START_TIME });
  });

  it('clears the fields that a later save omits', async () => {
    await putMedicalId(DETAILS);
    expect(await putMedicalId({})).toMatchObject(EMPTY_DETAILS);
  });

  it('stores blank text as empty', async () => {
    const input = { idNumber: ' ', medicalAidName: ' ', medicalAidNumber: '', notes: '\n' };
    expect(await putMedicalId(input)).toMatchObject(EMPTY_DETAILS);
  });

  it('keeps the stored details when a save is refused', async () => {
    await putMedicalId(DETAILS);
    await putMedicalId({ contacts: [{ ...CONTACT, phone: '123' }] });
    expect(await getMedicalId()).toMatchObject(DETAILS);
  });

  it("keeps each user's medical ID apart", async () => {
    await putMedicalId(DETAILS);
    expect(await getMedicalId(server.signInAs('member'))).toMatchObject(EMPTY_DETAILS);
  });

  it('drops a list entry that differs only in case or spacing', async () => {
    const { allergies } = await putMedicalId({ allergies: ['Bee stings', ' bee  STINGS '] });
    expect(allergies).toEqual(['Bee stings']);
  });

  it('accepts notes of 500 characters', async () => {
    expect((await putMedicalId({ notes: 'é'.repeat(500) })).notes).toHaveLength(500);
  });

  it('refuses notes of 501 characters', async () => {
    expect((await putMedicalId({ notes: 'a'.repeat(501) })).code).toBe('invalidRequest');
  });
});

describe('consent', () => {
  it.each([undefined, false])('refuses a first save with hasConsented %s', async (hasConsented) => {
    expect((await putMedicalId({ hasConsented })).code).toBe('consentRequired');
  });

  it('is not required again', async () => {
    await putMedicalId({});
    expect((await putMedicalId({ hasConsented: undefined, bloodType: 'B-' })).bloodType).toBe('B-');
  });

  it('keeps the time of the first save', async () => {
    await putMedicalId({});
    server.clock.advanceTime({ days: 1 });
    await putMedicalId({});
    const consentedAt = server.database.prepare('SELECT consented_at FROM medical_ids').pluck();
    expect(consentedAt.get()).toBe(START_TIME);
  });
});

describe('ID number', () => {
  it.each(['900101 5009 086', '900101-5009-08-6', '\u202a9001015009086\u00a0'])(
    'stores the digits of %j',
    async (idNumber) => {
      expect((await putMedicalId({ idNumber })).idNumber).toBe('9001015009086');
    },
  );

  it.each([
    ['900101500908', 'idNumber must have 13 digits'],
    ['90010150090860', 'idNumber must have 13 digits'],
    ['9OO1015009086', 'idNumber must have 13 digits'],
    ['9001015009087', 'idNumber has an incorrect check digit'],
    ['9001105009086', 'idNumber has an incorrect check digit'],
  ])('refuses %s: %s', async (idNumber, detail) => {
    const expectedProblem = { status: 400, code: 'invalidIdNumber', detail };
    expect(await putMedicalId({ idNumber })).toMatchObject(expectedProblem);
  });
});

describe('contacts', () => {
  it('keeps the calling order', async () => {
    const contacts = ['Zanele', 'Anele', 'Musa'].map((name) => ({ ...CONTACT, name }));
    expect((await putMedicalId({ contacts })).contacts).toEqual(contacts);
  });

  it('refuses a fourth contact', async () => {
    expect((await putMedicalId({ contacts: Array(4).fill(CONTACT) })).code).toBe('invalidRequest');
  });

  it('stores a landline in E.164 form', async () => {
    const { contacts } = await putMedicalId({
      contacts: [{ ...CONTACT, phone: '(011) 555-0106' }],
    });
    expect(contacts[0].phone).toBe('+27115550106');
  });

  it('refuses an incomplete number', async () => {
    const problem = await putMedicalId({ contacts: [{ ...CONTACT, phone: '082 555' }] });
    expect(problem.code).toBe('invalidPhone');
  });

  it('keeps the accents, apostrophes and hyphens of a name', async () => {
    const name = "Zoë O'Neil-Ramaṱhaga";
    const { contacts } = await putMedicalId({ contacts: [{ ...CONTACT, name }] });
    expect(contacts[0].name).toBe(name);
  });
});
