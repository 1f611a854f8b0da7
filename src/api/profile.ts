import type { Schemas } from '@/models';

import { type ApiClient, readData } from './client';

export function updateFullName(api: ApiClient, fullName: string): Promise<Schemas['User']> {
  return readData(api.PATCH('/me', { body: { fullName } }));
}

export function fetchOwnMedicalId(api: ApiClient): Promise<Schemas['MedicalId']> {
  return readData(api.GET('/me/medical-id'));
}

export function putOwnMedicalId(
  api: ApiClient,
  body: Schemas['MedicalIdInput'],
): Promise<Schemas['MedicalId']> {
  return readData(api.PUT('/me/medical-id', { body }));
}
