import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocumentUploads } from '@/hooks/use-claim-documents';
import type { DraftFormState } from '@/hooks/use-draft-form';
import { MAX_DOCUMENT_COUNT } from '@/lib/validation/claim';
import type { Schemas } from '@/models';

import { ListGroup, SectionTitle } from '../../common/list';
import { AddPhotoButtons } from './add-photo-buttons';
import { DocumentRow } from './document-row';
import { DocumentSuggestions } from './document-suggestions';
import { UploadRow } from './upload-row';

interface DraftDocumentsProps {
  draft: Schemas['Claim'] | undefined;
  form: DraftFormState;
}

export function DraftDocuments({ draft, form }: DraftDocumentsProps): ReactNode {
  const { t } = useTranslation();
  const uploads = useDocumentUploads(draft?.id);
  const storedCount = draft?.documents.length ?? 0;
  const pendingCount = uploads.filter(({ errorCode }) => errorCode === null).length;

  return (
    <View className="gap-2 pt-2">
      <SectionTitle
        title={t('claims.documents.title')}
        detail={t('claims.documents.count', { count: storedCount, max: MAX_DOCUMENT_COUNT })}
      />
      <DocumentSuggestions />
      {storedCount + uploads.length > 0 ? (
        <ListGroup>
          {draft?.documents.map((document) => (
            <DocumentRow key={document.id} draft={draft} document={document} />
          ))}
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </ListGroup>
      ) : null}
      <AddPhotoButtons
        form={form}
        remainingCount={MAX_DOCUMENT_COUNT - storedCount - pendingCount}
      />
    </View>
  );
}
