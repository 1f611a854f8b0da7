import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTES_LENGTH, type MedicalIdFormValues } from '@/lib/validation/medical-id';

import { FormField } from '../common/form-field';
import { SectionTitle } from '../common/list';
import { Card } from '../ui/card';
import { BloodTypeField } from './blood-type-field';
import { ChipListField } from './chip-list-field';

function FormSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      <Card className="gap-4">{children}</Card>
    </View>
  );
}

export function IdentitySection(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<MedicalIdFormValues>();
  return (
    <FormSection title={t('medicalId.form.identity')}>
      <FormField
        control={control}
        name="fullName"
        label={t('medicalId.fields.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('idNumber')}
      />
      <FormField
        control={control}
        name="idNumber"
        label={t('medicalId.fields.idNumber')}
        hint={t('medicalId.form.idNumberHint')}
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
      />
    </FormSection>
  );
}

function NotesField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<MedicalIdFormValues>();
  const { length } = useWatch({ control, name: 'notes' });
  const lengthText = t('medicalId.form.notesLength', { length, limit: MAX_NOTES_LENGTH });
  return (
    <FormField
      control={control}
      name="notes"
      label={t('medicalId.fields.notes')}
      placeholder={t('medicalId.form.placeholders.notes')}
      hint={lengthText}
      error={length > MAX_NOTES_LENGTH ? lengthText : undefined}
      multiline
    />
  );
}

export function HealthSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t('medicalId.form.health')}>
      <BloodTypeField />
      <ChipListField name="allergies" tone="error" />
      <ChipListField name="conditions" />
      <ChipListField name="medications" />
      <NotesField />
    </FormSection>
  );
}

export function MedicalAidSection(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<MedicalIdFormValues>();
  return (
    <FormSection title={t('medicalId.fields.medicalAid')}>
      <FormField
        control={control}
        name="medicalAidName"
        label={t('medicalId.fields.medicalAidName')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('medicalAidNumber')}
      />
      <FormField
        control={control}
        name="medicalAidNumber"
        label={t('medicalId.fields.medicalAidNumber')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSection>
  );
}
