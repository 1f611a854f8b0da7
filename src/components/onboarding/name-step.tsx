import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveFullName } from '@/hooks/use-profile';
import { nameFormSchema } from '@/lib/validation/name';

import { ErrorBanner } from '../common/banner';
import { FormField } from '../common/form-field';
import { ScreenIntro } from '../common/screen-intro';
import { IconTile } from '../ui/icon';
import { type StepProps, StepScreen } from './step-screen';

export function NameStep({ progress, onAdvance }: StepProps): ReactNode {
  const { t } = useTranslation();
  const save = useSaveFullName();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { fullName: '' },
  });

  const submitForm = handleSubmit(({ fullName }) => {
    if (!save.isPending) {
      save.mutate(fullName, { onSuccess: onAdvance });
    }
  });

  return (
    <StepScreen
      progress={progress}
      action={{
        label: t(save.isError ? 'common.retry' : 'common.continue'),
        isLoading: save.isPending,
        onPress: submitForm,
      }}
      // A failing request must not keep the user from the Emergency button.
      onSkip={save.isError ? onAdvance : undefined}
    >
      <ScreenIntro
        leading={<IconTile icon={User} isLarge />}
        title={t('onboarding.name.title')}
        message={t('onboarding.name.message')}
      />
      <FormField
        control={control}
        name="fullName"
        label={t('medicalId.fields.fullName')}
        placeholder={t('onboarding.name.placeholder')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={save.error} />
    </StepScreen>
  );
}
