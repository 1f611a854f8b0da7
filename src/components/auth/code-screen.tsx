import { zodResolver } from '@hookform/resolvers/zod';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isConnectionError } from '@/api/api-error';
import { useErrorText } from '@/hooks/use-error-text';
import { useSignIn } from '@/hooks/use-session';
import { formatPhone } from '@/lib/phone';
import { CODE_DIGIT_COUNT, codeFormSchema, extractCode } from '@/lib/validation/sign-in';

import { FormField } from '../common/form-field';
import { navigateBack, Screen } from '../common/screen';
import { ScreenIntro } from '../common/screen-intro';
import { Button } from '../ui/button';
import { IconTile } from '../ui/icon';
import { ResendCodeButton } from './resend-code-button';

export function CodeScreen({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn(phone);
  const { control, handleSubmit, setValue, getValues, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(({ code }) => {
    if (!signIn.isPending) {
      signIn.mutate(code);
    }
  });

  function handleCodeChange(text: string): void {
    const code = extractCode(text);
    const isNewlyComplete = code.length === CODE_DIGIT_COUNT && code !== getValues('code');
    setValue('code', code);
    if (isNewlyComplete) {
      void submitForm();
    }
  }

  function handleResend(): void {
    reset();
    signIn.reset();
  }

  return (
    <Screen
      onBack={navigateBack}
      footer={
        <Button
          label={t(isConnectionError(signIn.error) ? 'common.retry' : 'auth.code.submit')}
          isLoading={signIn.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        leading={<IconTile icon={MessageSquareText} isLarge />}
        title={t('auth.code.title')}
        message={t('auth.code.message', { phone: formatPhone(phone) })}
      />
      <FormField
        control={control}
        name="code"
        label={t('auth.code.label')}
        error={useErrorText(signIn.error)}
        onChangeText={handleCodeChange}
        keyboardType="number-pad"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        className="font-inter-semibold text-[24px] tracking-[8px]"
      />
      <ResendCodeButton phone={phone} onResend={handleResend} />
    </Screen>
  );
}
