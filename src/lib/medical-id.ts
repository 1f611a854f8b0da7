import type { Schemas } from '@/models';

/** True when `medicalId` has nothing but the account's name. */
export function isMedicalIdEmpty(medicalId: Schemas['MedicalId']): boolean {
  const { fullName, updatedAt, ...details } = medicalId;
  return Object.values(details).every((value) => value === null || value.length === 0);
}
