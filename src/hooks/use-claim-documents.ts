import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { deleteDocument } from '@/api/claim-documents';
import { runDetached } from '@/lib/logging';
import type { DocumentUpload } from '@/services/document-uploads';

import { useClaimMutation } from './use-claims';
import { usePhoneServices, useServices } from './use-services';

/** The claim's waiting, running and failed uploads. */
export function useDocumentUploads(claimId: string | undefined): DocumentUpload[] {
  const uploads = useStore(usePhoneServices().documentUploads.store, (state) => state.uploads);
  return uploads.filter((upload) => upload.claimId === claimId);
}

/** Opens the photo library and queues an upload for each chosen photo. */
export function usePickPhotos(): UseMutationResult<
  void,
  Error,
  { claimId: string; maxCount: number }
> {
  const { photoLibrary, documentUploads } = usePhoneServices();
  return useMutation({
    async mutationFn({ claimId, maxCount }) {
      for (const uri of await photoLibrary.pickPhotos(maxCount)) {
        documentUploads.addPhoto(claimId, uri);
      }
    },
  });
}

export function useDeleteDocument(
  claimId: string,
  documentId: string,
): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useClaimMutation(() => deleteDocument(api, claimId, documentId));
}

/**
 * The image source of a document, with the session token in a header. Its identity is stable,
 * because on the web expo-image downloads the image again for each new object.
 */
export function useDocumentSource(url: string): ImageSource | undefined {
  const { transport } = useServices();
  const [source, setSource] = useState<ImageSource>();
  useEffect(() => {
    runDetached('Token read', async () => {
      const headers = await transport.getAuthorizationHeaders();
      setSource({ uri: `${transport.baseUrl}${url}`, headers });
    });
  }, [transport, url]);
  return source;
}
