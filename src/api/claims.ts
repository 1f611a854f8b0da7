import type { Schemas } from '@/models';

import { type ApiClient, readData } from './client';

type Claim = Schemas['Claim'];

export type BoardStatus = Exclude<Schemas['ClaimStatus'], 'draft'>;

export function fetchOwnClaims(api: ApiClient): Promise<Schemas['ClaimSummary'][]> {
  return readData(api.GET('/claims'));
}

export function fetchClaim(api: ApiClient, id: string): Promise<Claim> {
  return readData(api.GET('/claims/{id}', { params: { path: { id } } }));
}

export function createDraft(api: ApiClient, body: Schemas['ClaimInput']): Promise<Claim> {
  return readData(api.POST('/claims', { body }));
}

export function putDraft(api: ApiClient, id: string, body: Schemas['ClaimInput']): Promise<Claim> {
  return readData(api.PUT('/claims/{id}', { params: { path: { id } }, body }));
}

export async function deleteDraft(api: ApiClient, id: string): Promise<void> {
  await readData(api.DELETE('/claims/{id}', { params: { path: { id } } }));
}

export function submitDraft(api: ApiClient, id: string): Promise<Claim> {
  return readData(api.POST('/claims/{id}/submission', { params: { path: { id } } }));
}

export function fetchBoardPage(
  api: ApiClient,
  status: BoardStatus,
  cursor: string | undefined,
): Promise<Schemas['ClaimPage']> {
  return readData(
    api.GET('/claims-board/{status}', { params: { path: { status }, query: { cursor } } }),
  );
}

export function putClaimStatus(
  api: ApiClient,
  id: string,
  body: Schemas['ClaimStatusInput'],
): Promise<Claim> {
  return readData(api.PUT('/claims/{id}/status', { params: { path: { id } }, body }));
}

export function addClaimNote(api: ApiClient, id: string, note: string): Promise<Claim> {
  return readData(api.POST('/claims/{id}/notes', { params: { path: { id } }, body: { note } }));
}
