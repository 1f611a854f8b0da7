import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreState } from '@/hooks/use-store-state';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function IdleFacts(): ReactNode {
  const { t } = useTranslation();
  const planId = useStoreState('session', ({ entitlement }) => entitlement?.planId);
  const facts = [t('home.status.gpsOff'), t(`home.status.planActive.${planId ?? 'individual'}`)];
  return (
    <View className="gap-2">
      {facts.map((fact) => (
        <View key={fact} className="flex-row items-center gap-3">
          <View className="w-9 items-center">
            <Icon icon={Check} color="brand-accent" />
          </View>
          <Text color="white" className="flex-1">
            {fact}
          </Text>
        </View>
      ))}
    </View>
  );
}
