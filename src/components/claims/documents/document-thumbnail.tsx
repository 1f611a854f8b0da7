import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Schemas } from '@/models';

import { DocumentImage } from './document-image';
import { DocumentViewer } from './document-viewer';

export const THUMBNAIL_CLASSES = 'overflow-hidden rounded-xl border border-border bg-muted-tint';

interface DocumentThumbnailProps {
  document: Schemas['ClaimDocument'];
  /** All of the claim's documents, which the viewer pages through. */
  documents: Schemas['ClaimDocument'][];
  /** The size. */
  className: string;
}

/** Opens the document in the viewer. */
export function DocumentThumbnail({
  document,
  documents,
  className,
}: DocumentThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = documents.indexOf(document);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('claims.documents.open', { number: index + 1 })}
        onPress={() => setIsViewerOpen(true)}
        className={`active:opacity-70 ${THUMBNAIL_CLASSES} ${className}`}
      >
        <DocumentImage
          url={document.url}
          label={t('claims.documents.name', { number: index + 1 })}
          contentFit="cover"
        />
      </Pressable>
      {isViewerOpen ? (
        <DocumentViewer
          documents={documents}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      ) : null}
    </>
  );
}
