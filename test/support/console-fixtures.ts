import { buildUser } from './builders';

export const AGENT = buildUser({
  id: '22222222-2222-4222-8222-222222222222',
  phone: '+27825550201',
  fullName: 'Naledi Dlamini',
  role: 'agent',
});

/** Overrides for buildIncident. */
export const OWN_ASSIGNMENT = { agentId: AGENT.id, agentName: AGENT.fullName };
export const OTHER_ASSIGNMENT = {
  agentId: '33333333-3333-4333-8333-333333333333',
  agentName: 'Yusuf Adams',
};

export const PROVIDER = {
  id: '44444444-4444-4444-8444-444444444444',
  name: 'Highveld Medical Rescue',
  phone: '+27115550140',
};

export const MEDICAL_ID = {
  fullName: 'Thandi Mokoena',
  idNumber: '9001015009086',
  bloodType: 'O+',
  allergies: ['Penicillin', 'Latex'],
  conditions: ['Asthma'],
  medications: [],
  medicalAidName: 'Protea Health',
  medicalAidNumber: '123456789',
  notes: '',
  contacts: [{ name: 'Sipho Mokoena', relation: 'Spouse', phone: '+27825550102' }],
  updatedAt: '2027-01-01T08:00:00.000Z',
};
