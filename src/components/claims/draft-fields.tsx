import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useToday } from '@/hooks/use-today';
import type { DraftValues } from '@/lib/validation/claim';

import { FormField } from '../common/form-field';
import { DateField } from './date-field';
import { DeadlineNotice } from './deadline-notice';

export function DraftFields({ control }: { control: Control<DraftValues> }): ReactNode {
  const { t } = useTranslation();
  const { field: dateField, fieldState } = useController({ control, name: 'accidentDate' });
  return (
    <>
      <DateField
        label={t('claims.form.date.label')}
        value={dateField.value}
        maxDate={useToday()}
        error={fieldState.error && t(fieldState.error.message as ParseKeys)}
        onChange={dateField.onChange}
      />
      <DeadlineNotice accidentDate={dateField.value} />
      <FormField
        control={control}
        name="place"
        label={t('claims.form.place.label')}
        placeholder={t('claims.form.place.placeholder')}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      />
      <FormField
        control={control}
        name="injuries"
        label={t('claims.form.injuries.label')}
        hint={t('claims.form.injuries.hint')}
        autoComplete="off"
        multiline
      />
    </>
  );
}
