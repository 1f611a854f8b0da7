import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteDocument } from '@/hooks/use-claim-documents';
import type { Schemas } from '@/models';

import { ConfirmSheet } from '../../common/confirm-sheet';
import { ListRow } from '../../common/list';
import { IconButton } from '../../ui/button';
import { DocumentThumbnail } from './document-thumbnail';

interface DocumentRowProps {
  draft: Schemas['Claim'];
  document: Schemas['ClaimDocument'];
}

/** A document that the server has stored for a draft. */
export function DocumentRow({ draft, document }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteDocument(draft.id, document.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const number = draft.documents.indexOf(document) + 1;
  const closeSheet = (): void => setIsRemoving(false);

  return (
    <>
      <ListRow
        leading={
          <DocumentThumbnail
            document={document}
            documents={draft.documents}
            className="h-14 w-14"
          />
        }
        title={t('claims.documents.name', { number })}
        subtitle={t('claims.documents.uploaded')}
        trailing={
          <IconButton
            icon={Trash}
            label={t('claims.documents.remove', { number })}
            onPress={() => setIsRemoving(true)}
            className="-mr-2"
          />
        }
      />
      {isRemoving ? (
        <ConfirmSheet
          title={t('claims.documents.removal.title', { number })}
          message={t('claims.documents.removal.message')}
          confirmLabel={t('claims.documents.removal.confirm')}
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
