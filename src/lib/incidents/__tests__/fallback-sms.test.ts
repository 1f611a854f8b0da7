import { buildCrashReport, INCIDENT_ID } from '@test/support/builders';

import { buildFallbackSms } from '../fallback-sms';

function buildSms(overrides) {
  return buildFallbackSms({
    ...buildCrashReport(),
    id: INCIDENT_ID,
    type: 'crash',
    smsToken: 'a1b2c3d4e5f6',
    ...overrides,
  });
}

it('gives the type, position, South African time, id and SMS token', () => {
  expect(buildSms()).toBe(
    'SIYEZA CRASH at -25.99471,28.12634 within 8m, 2027-01-08 13:59:50 SAST. ' +
      `Ref ${INCIDENT_ID} Key a1b2c3d4e5f6`,
  );
});

it('says that the location is unknown when there is no position', () => {
  expect(buildSms({ position: null })).toContain('SIYEZA CRASH location unknown');
});

it('fits one GSM-7 segment with the longest values', () => {
  const position = { lat: -89.123456, lng: -179.123456, accuracyM: 1e12 };
  expect(buildSms({ type: 'button', position })).toMatch(/^[A-Za-z0-9 ,.:-]{1,160}$/);
});
