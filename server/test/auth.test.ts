import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestServer } from './support/test-server.js';

const PHONE = '+27825550101';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function requestCode(phone = PHONE) {
  await server.anonymous.post('/auth/codes').send({ phone }).expect(204);
  return /\d{6}/.exec(server.smsSender.messages.at(-1).body)[0];
}

async function requestCodes(count) {
  for (let index = 0; index < count; index += 1) {
    await requestCode();
  }
}

function submitCode(code, phone = PHONE) {
  return server.anonymous.post('/auth/sessions').send({ phone, code });
}

async function submitIncorrectCodes(count) {
  for (let index = 0; index < count; index += 1) {
    await submitCode('incorrect').expect(401);
  }
}

describe('phone numbers', () => {
  it.each([
    '082 555 0101',
    '0825550101',
    '27825550101',
    '+27 (0)82 555-0101',
    '0027 82 555 0101',
    '825550101',
    ' 082\u00a0555\t0101\n',
    '\u202a+27 82 555 0101\u202c',
  ])('signs %j in to the account of +27825550101', async (phone) => {
    const response = await submitCode(await requestCode(phone), phone);
    expect(response.body.user.id).toBe(server.users.driver.id);
  });

  it.each(['', '082123', '082 555 010', '082 555 01011', '011 555 0101', '+44 7911 123456'])(
    'refuses %j as invalidPhone',
    async (phone) => {
      const response = await server.anonymous.post('/auth/codes').send({ phone });
      expect(response.body).toMatchObject({ status: 400, code: 'invalidPhone' });
    },
  );

  it('creates a driver account for a new number', async () => {
    const response = await submitCode(await requestCode('0835550999'), '0835550999');
    expect(response.body.user).toMatchObject({ phone: '+27835550999', role: 'driver' });
  });
});

describe('one-time codes', () => {
  it('accepts a code typed with a space', async () => {
    const code = await requestCode();
    expect((await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(201);
  });

  it('accepts a code 1 s before it expires', async () => {
    const code = await requestCode();
    server.clock.advanceTime({ minutes: 4, seconds: 59 });
    expect((await submitCode(code)).status).toBe(201);
  });

  it('refuses a code after 5 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime({ minutes: 5 });
    expect((await submitCode(code)).body.code).toBe('codeExpired');
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const code = await requestCode();
    await submitIncorrectCodes(4);
    expect((await submitCode(code)).status).toBe(201);
  });

  it('refuses the correct code on the sixth attempt', async () => {
    const code = await requestCode();
    await submitIncorrectCodes(5);
    expect((await submitCode(code)).body.code).toBe('codeAttemptsExceeded');
  });

  it('refuses a code that was already used', async () => {
    const code = await requestCode();
    await submitCode(code).expect(201);
    expect((await submitCode(code)).status).toBe(401);
  });

  it("refuses another number's code", async () => {
    expect((await submitCode(await requestCode(), '+27825550201')).status).toBe(401);
  });

  it('stores a hash in place of the code', async () => {
    await requestCode();
    const storedValue = server.database
      .prepare('SELECT code_hash FROM sign_in_codes')
      .pluck()
      .get();
    expect(storedValue).toMatch(/^[0-9a-f]{64}$/);
  });

  it('reports a gateway failure as smsUnavailable', async () => {
    vi.spyOn(server.smsSender, 'sendSms').mockRejectedValue(new Error('Gateway timeout'));
    const response = await server.anonymous.post('/auth/codes').send({ phone: PHONE });
    expect(response.body).toMatchObject({ status: 503, code: 'smsUnavailable' });
  });

  it('keeps the delivered code valid when a resend fails', async () => {
    const code = await requestCode();
    vi.spyOn(server.smsSender, 'sendSms').mockRejectedValue(new Error('Gateway timeout'));
    await server.anonymous.post('/auth/codes').send({ phone: PHONE });
    expect((await submitCode(code)).status).toBe(201);
  });
});

describe('code request limit', () => {
  it('refuses a sixth code for one number', async () => {
    await requestCodes(5);
    const response = await server.anonymous.post('/auth/codes').send({ phone: '082 555 0101' });
    expect(response.body).toMatchObject({ status: 429, code: 'rateLimited' });
  });

  it('sends a code again after 30 minutes', async () => {
    await requestCodes(5);
    server.clock.advanceTime({ minutes: 30 });
    expect(await requestCode()).toHaveLength(6);
  });

  it('sends a code to another number from the same IP address', async () => {
    await requestCodes(5);
    expect(await requestCode('0835550999')).toHaveLength(6);
  });
});

describe('sessions', () => {
  it('does not store the token', () => {
    const { token } = server.signInAs('driver');
    expect(server.database.serialize().includes(token)).toBe(false);
  });

  it("keeps a driver's token valid after 2 idle years", async () => {
    const driver = server.signInAs('driver');
    server.clock.advanceTime({ years: 2 });
    expect((await driver.get('/me')).status).toBe(200);
  });

  it.each(['agent', 'claimsHandler'])('expires the %s token after 12 idle hours', async (role) => {
    const staffMember = server.signInAs(role);
    server.clock.advanceTime({ hours: 12 });
    expect((await staffMember.get('/me')).status).toBe(401);
  });

  it('restarts the staff idle timeout on each request', async () => {
    const agent = server.signInAs('agent');
    server.clock.advanceTime({ hours: 11 });
    await agent.get('/me');
    server.clock.advanceTime({ hours: 11 });
    expect((await agent.get('/me')).status).toBe(200);
  });

  it('revokes the token on sign-out', async () => {
    const driver = server.signInAs('driver');
    await driver.delete('/auth/sessions/current').expect(204);
    expect((await driver.get('/me')).body.code).toBe('unauthenticated');
  });
});
