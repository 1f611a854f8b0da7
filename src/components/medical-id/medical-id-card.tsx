import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatIdNumber } from '@/lib/id-number';
import type { Schemas } from '@/models';

import { Card, Divider } from '../ui/card';
import { Text } from '../ui/text';
import { BloodTypeTile } from './blood-type-tile';
import { ContactsDetail, ListDetail, TextDetail } from './card-details';

interface MedicalIdCardProps {
  medicalId: Schemas['MedicalId'];
  /** Adds a call button to each contact. `phone` is in E.164 form. */
  onCallContact?(phone: string): void;
}

/** What the assigned agent sees, and what the driver previews. */
export function MedicalIdCard({ medicalId, onCallContact }: MedicalIdCardProps): ReactNode {
  const { t } = useTranslation();
  const { fullName, idNumber, medicalAidName, medicalAidNumber, notes } = medicalId;
  const medicalAid = [medicalAidName, medicalAidNumber].filter(Boolean).join(' · ');

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" maxFontSizeMultiplier={1.5} weight="bold">
            {fullName || t('medicalId.card.noName')}
          </Text>
          <Text variant="caption" color="muted" selectable>
            {idNumber
              ? t('medicalId.card.idNumber', { idNumber: formatIdNumber(idNumber) })
              : t('medicalId.card.noIdNumber')}
          </Text>
        </View>
        <BloodTypeTile bloodType={medicalId.bloodType} />
      </View>
      <Divider />
      <ListDetail
        label={t('medicalId.fields.allergies')}
        entries={medicalId.allergies}
        tone="error"
      />
      <ListDetail label={t('medicalId.fields.conditions')} entries={medicalId.conditions} />
      <ListDetail label={t('medicalId.fields.medications')} entries={medicalId.medications} />
      <TextDetail label={t('medicalId.fields.medicalAid')} text={medicalAid} weight="semibold" />
      {notes ? <TextDetail label={t('medicalId.fields.notes')} text={notes} /> : null}
      <Divider />
      <ContactsDetail contacts={medicalId.contacts} onCallContact={onCallContact} />
    </Card>
  );
}
