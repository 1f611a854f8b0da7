import type { PhotoFiles, UploadOptions } from '@/adapters/photo-files';
import type { Schemas } from '@/models';

import { ApiError } from './api-error';
import { type ApiClient, readData } from './client';
import type { Transport } from './transport';

interface DocumentUploadRequest extends Pick<UploadOptions, 'signal' | 'onProgress'> {
  claimId: string;
  uri: string;
}

/** Streams the file through `photoFiles`, because the API client reports no progress. */
export async function uploadDocument(
  transport: Transport,
  photoFiles: PhotoFiles,
  { claimId, uri, ...options }: DocumentUploadRequest,
): Promise<Schemas['ClaimDocument']> {
  const url = `${transport.baseUrl}/claims/${claimId}/documents`;
  const headers = await transport.getAuthorizationHeaders();
  const { status, json } = await photoFiles
    .uploadFile(uri, { url, headers, ...options })
    .then((response) => ({ status: response.status, json: JSON.parse(response.body) }))
    .catch(() => {
      throw new ApiError('network', `POST ${url} got no JSON response`);
    });
  if (status !== 201) {
    throw new ApiError(json.code ?? 'internalError', `POST ${url} returned status ${status}`);
  }
  return json;
}

export async function deleteDocument(
  api: ApiClient,
  id: string,
  documentId: string,
): Promise<void> {
  await readData(
    api.DELETE('/claims/{id}/documents/{documentId}', { params: { path: { id, documentId } } }),
  );
}
