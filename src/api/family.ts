import type { Schemas } from '@/models';

import { type ApiClient, readData } from './client';

export type InviteResponse = 'accepted' | 'declined';

export function fetchFamily(api: ApiClient): Promise<Schemas['Family']> {
  return readData(api.GET('/family'));
}

export async function createInvite(api: ApiClient, phone: string): Promise<void> {
  await readData(api.POST('/family/invites', { body: { phone } }));
}

export async function respondToInvite(
  api: ApiClient,
  id: string,
  status: InviteResponse,
): Promise<void> {
  await readData(
    api.POST('/family/invites/{id}/response', { params: { path: { id } }, body: { status } }),
  );
}

export async function removeInvite(api: ApiClient, id: string): Promise<void> {
  await readData(api.DELETE('/family/invites/{id}', { params: { path: { id } } }));
}
