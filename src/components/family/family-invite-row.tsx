import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/models';

import { ListRow } from '../common/list';

/** Leads to the Plan tab, where the user answers `invite`. */
export function FamilyInviteRow({ invite }: { invite: Schemas['FamilyInvite'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Users}
      title={t('plan.received.rowTitle')}
      subtitle={t('plan.received.rowSubtitle', { name: invite.ownerName })}
      onPress={() => router.navigate('/plan')}
    />
  );
}
