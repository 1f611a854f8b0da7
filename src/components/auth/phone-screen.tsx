import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/api-error';
import { useRequestCode } from '@/hooks/use-session';
import { useStoreState } from '@/hooks/use-store-state';
import { formatPhone } from '@/lib/phone';
import { mobilePhoneFormSchema } from '@/lib/validation/sign-in';

import { Banner, ErrorBanner } from '../common/banner';
import { BrandMark } from '../common/brand-mark';
import { FormField } from '../common/form-field';
import { navigateBack, Screen } from '../common/screen';
import { ScreenIntro } from '../common/screen-intro';
import { Button } from '../ui/button';

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, needsSignIn } = useStoreState('session', (state) => state);
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(mobilePhoneFormSchema),
    defaultValues: { phone: formatPhone(user?.phone ?? '') },
  });

  const submitForm = handleSubmit(({ phone }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(phone, {
        onSuccess: () => router.push({ pathname: '/verify', params: { phone } }),
      });
    }
  });

  return (
    <Screen
      onBack={router.canGoBack() ? navigateBack : undefined}
      footer={
        <Button
          label={t(isConnectionError(codeRequest.error) ? 'common.retry' : 'auth.phone.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        leading={<BrandMark />}
        title={t('auth.phone.title')}
        message={t('auth.phone.message')}
      />
      {needsSignIn ? <Banner tone="warning" message={t('errors.unauthenticated')} /> : null}
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone.label')}
        placeholder={t('auth.phone.placeholder')}
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        maxLength={40}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={codeRequest.error} />
    </Screen>
  );
}
