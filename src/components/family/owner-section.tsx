import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/models';

import { ListGroup, ListRow } from '../common/list';
import { Text } from '../ui/text';
import { InviteButton } from './invite-button';
import { SentInviteRow } from './sent-invite-row';

interface OwnerSectionProps {
  family: Schemas['Family'];
  ownsFamilyPlan: boolean;
}

/** Members stay listed after the family plan ends, because a renewal covers them again. */
export function OwnerSection({ family, ownsFamilyPlan }: OwnerSectionProps): ReactNode {
  const { t } = useTranslation();
  const { sentInvites, memberLimit } = family;
  const memberCount = sentInvites.filter(({ status }) => status !== 'declined').length;
  const isEmpty = sentInvites.length === 0;
  if (isEmpty && !ownsFamilyPlan) {
    return null;
  }
  return (
    <View className="gap-3">
      <ListGroup
        title={t('plan.family.title')}
        detail={t('plan.family.usage', { memberCount, memberLimit })}
      >
        {sentInvites.map((invite) => (
          <SentInviteRow key={invite.id} invite={invite} ownsFamilyPlan={ownsFamilyPlan} />
        ))}
        {isEmpty ? (
          <ListRow
            icon={Users}
            title={t('plan.family.emptyTitle')}
            subtitle={t('plan.family.emptyMessage', { memberLimit })}
          />
        ) : null}
      </ListGroup>
      {ownsFamilyPlan ? <InviteButton /> : null}
      {isEmpty ? null : (
        <Text variant="caption" color="muted" className="text-center">
          {t(ownsFamilyPlan ? 'plan.family.removalHint' : 'plan.family.planRequired')}
        </Text>
      )}
    </View>
  );
}
