import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatBloodType } from '@/lib/blood-type';
import type { Schemas } from '@/models';

import { TINT_CLASSES } from '../ui/icon';
import { Text } from '../ui/text';

export function BloodTypeTile({ bloodType }: { bloodType: Schemas['BloodType'] }): ReactNode {
  const { t } = useTranslation();
  const tone = bloodType ? 'error' : 'muted';
  const name = t(`medicalId.bloodTypes.${bloodType ?? 'unknown'}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('medicalId.card.bloodType', { name })}
      className={`items-center rounded-control px-3 py-1.5 ${TINT_CLASSES[tone]}`}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        variant={bloodType ? 'heading' : 'body'}
        weight="bold"
        color={tone}
      >
        {bloodType ? formatBloodType(bloodType) : name}
      </Text>
      <Text maxFontSizeMultiplier={1.3} variant="small" color={tone}>
        {t('medicalId.fields.bloodType')}
      </Text>
    </View>
  );
}
