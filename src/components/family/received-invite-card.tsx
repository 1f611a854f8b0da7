import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRespondToInvite } from '@/hooks/use-family';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';

const RESPONSES = ['declined', 'accepted'] as const;

export function ReceivedInviteCard({ invite }: { invite: Schemas['FamilyInvite'] }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables: sentResponse, error } = useRespondToInvite(invite.id);
  return (
    <Card className="gap-3 border-primary">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Users} />
        <Text role="heading" weight="semibold" className="flex-1">
          {t('plan.received.title', { name: invite.ownerName })}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t('plan.received.message')}
      </Text>
      <ErrorBanner error={error} />
      <View className="flex-row flex-wrap gap-2">
        {RESPONSES.map((response) => (
          <Button
            key={response}
            label={t(`plan.received.responses.${response}`)}
            variant={response === 'accepted' ? 'primary' : 'secondary'}
            size="small"
            isLoading={isPending && response === sentResponse}
            isDisabled={isPending && response !== sentResponse}
            onPress={() => mutate(response)}
            className="grow"
          />
        ))}
      </View>
    </Card>
  );
}
