import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useServices } from '@/hooks/use-services';
import { useRequestCode } from '@/hooks/use-session';

import { Banner, ErrorBanner } from '../common/banner';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  phone: string;
  onResend(): void;
}

export function ResendCodeButton({ phone, onResend }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const codeRequest = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(clock.now);
  const elapsedMs = Math.max(0, useCurrentTime() - sentAtMs);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);

  function resendCode(): void {
    codeRequest.mutate(phone, {
      onSuccess() {
        setSentAtMs(clock.now());
        onResend();
      },
    });
  }

  return (
    <>
      <ErrorBanner error={codeRequest.error} />
      {codeRequest.isSuccess ? (
        <Banner tone="primary" icon={CircleCheck} message={t('auth.code.resent')} />
      ) : null}
      {remainingSeconds > 0 ? (
        <Text variant="caption" color="muted" isTabular>
          {t('auth.code.resendDelay', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          label={t('auth.code.resend')}
          variant="secondary"
          size="small"
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
    </>
  );
}
