import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveInvite } from '@/hooks/use-family';

import { ConfirmSheet } from '../common/confirm-sheet';

interface RemoveInviteSheetProps {
  inviteId: string;
  /** `self` is a member who leaves the family. */
  target: 'invite' | 'member' | 'self';
  /** The name or number of the invite's other party. */
  name: string;
  onClose(): void;
}

export function RemoveInviteSheet(props: RemoveInviteSheetProps): ReactNode {
  const { inviteId, target, name, onClose } = props;
  const { t } = useTranslation();
  const removal = useRemoveInvite(inviteId);
  return (
    <ConfirmSheet
      title={t(`plan.removal.${target}.title`)}
      message={t(`plan.removal.${target}.message`, { name })}
      confirmLabel={t(`plan.removal.${target}.confirm`)}
      isDestructive
      mutation={removal}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
