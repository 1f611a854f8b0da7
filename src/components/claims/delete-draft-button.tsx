import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteDraft } from '@/hooks/use-claims';

import { ConfirmSheet } from '../common/confirm-sheet';
import { IconButton } from '../ui/button';

interface DeleteDraftButtonProps {
  claimId: string;
  onDeleted(): void;
}

export function DeleteDraftButton({ claimId, onDeleted }: DeleteDraftButtonProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteDraft(claimId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('claims.deletion.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ConfirmSheet
          title={t('claims.deletion.title')}
          message={t('claims.deletion.message')}
          confirmLabel={t('claims.deletion.confirm')}
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
