import type { Schemas } from '@/models';

import { type ApiClient, readData } from './client';

export async function requestCode(api: ApiClient, phone: string): Promise<void> {
  await readData(api.POST('/auth/codes', { body: { phone } }));
}

export function createSession(
  api: ApiClient,
  phone: string,
  code: string,
): Promise<{ token: string; user: Schemas['User'] }> {
  return readData(api.POST('/auth/sessions', { body: { phone, code } }));
}

export async function deleteSession(api: ApiClient): Promise<void> {
  await readData(api.DELETE('/auth/sessions/current'));
}

export function fetchCurrentUser(api: ApiClient): Promise<Schemas['User']> {
  return readData(api.GET('/me'));
}

export async function deleteCurrentUser(api: ApiClient): Promise<void> {
  await readData(api.DELETE('/me'));
}

export function fetchEntitlement(api: ApiClient): Promise<Schemas['Entitlement']> {
  return readData(api.GET('/me/entitlement'));
}
