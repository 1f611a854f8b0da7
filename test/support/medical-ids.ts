import { buildUser } from './builders';

export const EMPTY_MEDICAL_ID = {
  fullName: buildUser().fullName,
  idNumber: null,
  bloodType: null,
  allergies: [],
  conditions: [],
  medications: [],
  medicalAidName: null,
  medicalAidNumber: null,
  notes: '',
  contacts: [],
  updatedAt: null,
};

/** Stub routes that serve `medicalId` and accept every save. */
export function buildProfileRoutes(medicalId) {
  return {
    'PATCH /me': ({ body }) => buildUser(body),
    'GET /me/medical-id': medicalId,
    'PUT /me/medical-id': ({ body: { hasConsented, ...details } }) => ({
      ...medicalId,
      ...details,
      updatedAt: new Date().toISOString(),
    }),
  };
}
