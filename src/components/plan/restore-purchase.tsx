import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestorePurchase } from '@/hooks/use-billing';
import { useErrorText } from '@/hooks/use-error-text';

import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface ResultSheetProps {
  title: string;
  message: string;
  onClose(): void;
}

function ResultSheet({ title, message, onClose }: ResultSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button label={t('plan.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

export function RestorePurchase(): ReactNode {
  const { t } = useTranslation();
  const { mutate, reset, isPending, isSuccess, data: hasActivePlan, error } = useRestorePurchase();
  const errorText = useErrorText(error);
  const result = hasActivePlan ? 'upToDate' : 'notFound';
  return (
    <>
      <Button
        label={t('plan.restore.action')}
        variant="link"
        size="small"
        isLoading={isPending}
        onPress={mutate}
      />
      {isSuccess ? (
        <ResultSheet
          title={t(`plan.restore.${result}.title`)}
          message={t(`plan.restore.${result}.message`)}
          onClose={reset}
        />
      ) : null}
      {errorText ? (
        <ResultSheet title={t('plan.restore.failedTitle')} message={errorText} onClose={reset} />
      ) : null}
    </>
  );
}
