import { buildIncident } from '@test/support/builders';
import { MEDICAL_ID } from '@test/support/console-fixtures';

import { createI18n } from '../../i18n';
import { buildHandover, formatHandover } from '../handover';

function buildHandoverText(fields, medicalId = MEDICAL_ID) {
  return formatHandover(buildHandover(createI18n().t, buildIncident(fields), medicalId));
}

it('lists the incident, then the medical ID', () => {
  const fields = { address: 'N1 north', outcome: 'noAnswer', dispatchNotes: 'Two vehicles' };
  expect(buildHandoverText(fields).split('\n')).toEqual([
    'Patient: Thandi Mokoena, 082 555 0101',
    'Address: N1 north',
    'Position: -25.99471, 28.12634, ± 8 m, heading North',
    'Incident: Crash at 14:00, 8 January 2027, 87 km/h, 14.2 g',
    'Call: Did not answer two calls',
    'Notes: Two vehicles',
    'Blood type: O positive',
    'Allergies: Penicillin, Latex',
    'Conditions: Asthma',
    'Medications: Not provided',
    'Medical notes: Not provided',
    'Medical aid: Protea Health, 123456789',
    'ID number: 900101 5009 086',
    'Contacts: Sipho Mokoena, Spouse, 082 555 0102',
  ]);
});

it('omits the position when there is none', () => {
  const fields = { address: 'N1 north', lat: null, lng: null, accuracyM: null, headingDeg: null };
  expect(buildHandoverText(fields)).not.toContain('Position');
});

it.each([
  [0, 'North'],
  [135, 'South-east'],
  [350, 'North'],
])('names a heading of %d degrees %s', (headingDeg, direction) => {
  expect(buildHandoverText({ headingDeg })).toContain(`heading ${direction}\n`);
});

it('says that the medical ID is not loaded when it is null', () => {
  expect(buildHandoverText({}, null)).toMatch(/Medical ID: Not loaded$/);
});
