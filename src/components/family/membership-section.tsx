import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/models';

import { ListGroup, ListRow } from '../common/list';
import { RemoveInviteSheet } from './remove-invite-sheet';

/** `invite` is the one that the user accepted. */
export function MembershipSection({ invite }: { invite: Schemas['FamilyInvite'] }): ReactNode {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <ListGroup title={t('plan.membership.title')}>
        <ListRow icon={Users} title={invite.ownerName} subtitle={t('plan.membership.owner')} />
        <ListRow
          icon={LogOut}
          tone="muted"
          title={t('plan.membership.leave')}
          onPress={() => setIsLeaving(true)}
        />
      </ListGroup>
      {isLeaving ? (
        <RemoveInviteSheet
          inviteId={invite.id}
          target="self"
          name={invite.ownerName}
          onClose={() => setIsLeaving(false)}
        />
      ) : null}
    </>
  );
}
