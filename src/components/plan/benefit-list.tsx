import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/models';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface BenefitListProps {
  benefits: Schemas['Benefit'][];
  isOnBrand?: boolean;
}

export function BenefitList({ benefits, isOnBrand = false }: BenefitListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list" className="gap-2">
      {benefits.map((benefit) => (
        <View key={benefit} role="listitem" className="flex-row gap-2">
          <Icon icon={Check} color={isOnBrand ? 'brand-accent' : 'primary'} />
          <Text variant="caption" color={isOnBrand ? 'white' : 'foreground'} className="flex-1">
            {t(`plan.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
