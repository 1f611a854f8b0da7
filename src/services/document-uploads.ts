import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, type ErrorCode, getErrorCode } from '@/api/api-error';
import { uploadDocument } from '@/api/claim-documents';
import { queryKeys } from '@/api/query-keys';
import { runDetached } from '@/lib/logging';
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_COUNT } from '@/lib/validation/claim';
import type { Schemas } from '@/models';

import type { PhoneContext, RunningService } from './context';

/** A photo that the server does not have yet. */
export interface DocumentUpload {
  id: string;
  claimId: string;
  uri: string;
  /** 0 to 1, or null while the upload waits in the queue. */
  progress: number | null;
  /** Set once the upload has failed. */
  errorCode: ErrorCode | null;
}

interface DocumentUploadState {
  uploads: DocumentUpload[];
}

/** Uploads a draft's photos one at a time, in order, also after the form is closed. */
export interface DocumentUploadService extends RunningService {
  store: StoreApi<DocumentUploadState>;
  addPhoto(claimId: string, uri: string): void;
  retryUpload(id: string): void;
  /** Cancels an upload that is in progress. */
  removeUploads(isRemoved: (upload: DocumentUpload) => boolean): void;
}

export function createDocumentUploadService(context: PhoneContext): DocumentUploadService {
  const { photoFiles, transport, queryClient, stores, generateId } = context;
  const store = createStore<DocumentUploadState>(() => ({ uploads: [] }));
  const controllersById = new Map<string, AbortController>();
  let lastTask = Promise.resolve();

  function updateUpload(id: string, changes: Partial<DocumentUpload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }

  /** A copy can show an ID or a medical record, so none stays in the cache. */
  function deleteCopy(uri: string): void {
    runDetached('Photo deletion', () => photoFiles.deleteCachedFile(uri));
  }

  function removeUploads(isRemoved: (upload: DocumentUpload) => boolean): void {
    const { uploads } = store.getState();
    for (const { id, uri } of uploads.filter(isRemoved)) {
      controllersById.get(id)?.abort();
      deleteCopy(uri);
    }
    store.setState({ uploads: uploads.filter((upload) => !isRemoved(upload)) });
  }

  /** Applies the server's limits before any data is spent, and resolves with the file to send. */
  async function preparePhoto({ claimId, uri }: DocumentUpload): Promise<string> {
    const claim = queryClient.getQueryData<Schemas['Claim']>(queryKeys.claim(claimId));
    if (claim && claim.documents.length >= MAX_DOCUMENT_COUNT) {
      throw new ApiError(
        'documentLimitReached',
        `Claim ${claimId} has ${MAX_DOCUMENT_COUNT} documents`,
      );
    }
    const sizeBytes = await photoFiles.getSizeBytes(uri);
    if (sizeBytes > MAX_DOCUMENT_BYTES) {
      throw new ApiError('payloadTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_DOCUMENT_BYTES}`);
    }
    return photoFiles.convertToJpeg(uri).catch(() => {
      throw new ApiError('unsupportedDocumentType', 'The file cannot be decoded as an image');
    });
  }

  function cacheDocument(claimId: string, document: Schemas['ClaimDocument']): void {
    queryClient.setQueryData<Schemas['Claim']>(queryKeys.claim(claimId), (claim) => {
      // The event stream may have reloaded the claim first.
      const isMissing = claim?.documents.every(({ id }) => id !== document.id);
      return claim && isMissing ? { ...claim, documents: [...claim.documents, document] } : claim;
    });
  }

  async function runUpload(id: string): Promise<void> {
    const upload = store.getState().uploads.find((candidate) => candidate.id === id);
    if (!upload) {
      return;
    }
    const controller = new AbortController();
    controllersById.set(id, controller);
    updateUpload(id, { progress: 0 });
    try {
      const jpegUri = await preparePhoto(upload);
      const document = await uploadDocument(transport, photoFiles, {
        claimId: upload.claimId,
        uri: jpegUri,
        signal: controller.signal,
        onProgress: (progress) => updateUpload(id, { progress }),
      }).finally(() => deleteCopy(jpegUri));
      cacheDocument(upload.claimId, document);
      removeUploads((candidate) => candidate.id === id);
    } catch (error) {
      updateUpload(id, { errorCode: getErrorCode(error) });
    } finally {
      controllersById.delete(id);
    }
  }

  function enqueueUpload(id: string): void {
    lastTask = lastTask.then(() => runUpload(id));
  }

  return {
    store,
    addPhoto(claimId, uri) {
      const upload = { id: generateId(), claimId, uri, progress: null, errorCode: null };
      store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
      enqueueUpload(upload.id);
    },
    retryUpload(id) {
      updateUpload(id, { progress: null, errorCode: null });
      enqueueUpload(id);
    },
    removeUploads,
    stop: stores.session.subscribe(({ user }, previous) => {
      if (user?.id !== previous.user?.id) {
        removeUploads(() => true);
      }
    }),
  };
}
