import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BLOOD_TYPES, formatBloodType } from '@/lib/blood-type';
import type { MedicalIdFormValues } from '@/lib/validation/medical-id';

import { Text } from '../ui/text';

const OPTION_CLASSES =
  'min-h-12 grow basis-[22%] items-center justify-center rounded-control border active:opacity-70';

export function BloodTypeField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<MedicalIdFormValues, 'bloodType'>({ name: 'bloodType' });
  const label = t('medicalId.fields.bloodType');

  return (
    <View className="gap-2">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {[...BLOOD_TYPES, null].map((bloodType) => {
          const isSelected = bloodType === field.value;
          const name = t(`medicalId.bloodTypes.${bloodType ?? 'unknown'}`);
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => field.onChange(bloodType)}
              className={`${OPTION_CLASSES} ${isSelected ? 'border-primary bg-primary' : 'border-outline'}`}
            >
              <Text
                weight="semibold"
                color={isSelected ? 'on-primary' : 'foreground'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {bloodType ? formatBloodType(bloodType) : name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
