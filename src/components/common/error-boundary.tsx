import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialer } from '@/hooks/use-dialer';
import { useServices } from '@/hooks/use-services';

import { Button } from '../ui/button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Replaces a screen that failed to render. The services run outside React and carry on. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { config, phone } = useServices();
  const dialNumber = useDialer();
  const callButton = (
    <Button
      label={t('common.callCentre')}
      icon={Phone}
      variant="emergency"
      onPress={() => dialNumber(config.fallbackNumber)}
    />
  );
  return (
    <Screen footer={phone ? callButton : undefined}>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={t('common.renderFailedTitle')}
        message={t('common.renderFailedMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
