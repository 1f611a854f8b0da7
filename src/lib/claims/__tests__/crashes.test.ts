import { buildClaimInput, listUnclaimedCrashes } from '../crashes';

function buildIncident(overrides = {}) {
  return {
    id: 'incident-1',
    type: 'crash',
    status: 'open',
    outcome: null,
    occurredAt: '2027-01-08T12:00:00.000Z',
    address: null,
    lat: -25.99471,
    lng: 28.12634,
    ...overrides,
  };
}

describe('listUnclaimedCrashes', () => {
  it('includes a closed crash', () => {
    const crash = buildIncident({ status: 'closed', outcome: 'confirmed' });
    expect(listUnclaimedCrashes([crash], [{ incidentId: null }])).toEqual([crash]);
  });

  it.each([
    { type: 'button' },
    { status: 'pending' },
    { status: 'falseAlarm' },
    { status: 'closed', outcome: 'falseAlarm' },
  ])('omits an incident with %o', (overrides) => {
    expect(listUnclaimedCrashes([buildIncident(overrides)], [])).toEqual([]);
  });

  it('omits a crash that has a claim', () => {
    const claim = { incidentId: 'incident-1' };
    expect(listUnclaimedCrashes([buildIncident()], [claim])).toEqual([]);
  });
});

describe('buildClaimInput', () => {
  it('uses the South African date of a crash after midnight', () => {
    const crash = buildIncident({ occurredAt: '2026-12-31T22:30:00.000Z' });
    expect(buildClaimInput(crash).accidentDate).toBe('2027-01-01');
  });

  it.each([
    [{ address: 'N1 at New Road' }, 'N1 at New Road'],
    [{ address: null }, '-25.99471, 28.12634'],
    [{ lat: null, lng: null }, ''],
  ])('maps a crash with %o to the place "%s"', (overrides, expectedPlace) => {
    expect(buildClaimInput(buildIncident(overrides)).place).toBe(expectedPlace);
  });
});
