export const INCIDENT_ID = '0b0e7c1e-5a52-4d5c-9d55-0c5f4c9a7e11';

export function buildUser(overrides = {}) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    phone: '+27825550101',
    fullName: 'Thandi Mokoena',
    role: 'driver',
    planOwnerId: null,
    smsToken: 'a1b2c3d4e5f6',
    createdAt: '2026-12-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildEntitlement(overrides = {}) {
  return {
    planId: 'family',
    active: true,
    expiresAt: '2027-02-08T12:00:00.000Z',
    benefits: ['emergencyAssistance', 'medicalId', 'claims', 'familyCover'],
    isFamilyMember: false,
    inactiveReason: null,
    ...overrides,
  };
}

export function buildInactiveEntitlement(inactiveReason) {
  return buildEntitlement({
    planId: null,
    active: false,
    expiresAt: null,
    benefits: [],
    inactiveReason,
  });
}

/** An open crash of the default user. */
export function buildIncident(overrides = {}) {
  const { id: userId, fullName: userName, phone: userPhone } = buildUser();
  const now = new Date().toISOString();
  return {
    id: INCIDENT_ID,
    userId,
    userName,
    userPhone,
    type: 'crash',
    status: 'open',
    outcome: null,
    userResponse: null,
    receivedBySms: false,
    planId: 'family',
    lat: -25.99471,
    lng: 28.12634,
    accuracyM: 8,
    locatedAt: now,
    headingDeg: 5,
    address: null,
    speedBeforeKmh: 87,
    peakG: 14.2,
    impactRule: 'speedDrop',
    agentId: null,
    agentName: null,
    callStatus: 'none',
    unansweredCallCount: 0,
    providerName: null,
    dispatchNotes: null,
    occurredAt: now,
    createdAt: now,
    countdownEndsAt: now,
    openedAt: now,
    closedAt: null,
    allowedActions: [],
    blockedActions: [],
    ...overrides,
  };
}

/** The argument of DeliveryService.reportCrash. */
export function buildCrashReport(overrides = {}) {
  return {
    occurredAtMs: Date.now() - 10_000,
    position: { lat: -25.99471, lng: 28.12634, accuracyM: 8, locatedAtMs: Date.now() },
    impact: { peakG: 14.2, speedBeforeKmh: 87, headingDeg: 5, impactRule: 'speedDrop' },
    ...overrides,
  };
}
