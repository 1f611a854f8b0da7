import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/api-error';
import { useErrorText } from '@/hooks/use-error-text';

import { ListRow } from '../common/list';
import { Button } from '../ui/button';
import { Card } from '../ui/card';

/** Shorter than ErrorState, so that its button fits under the plan's card on a small phone. */
export function LoadFailureCard({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <Card className="pt-0.5">
      <ListRow
        icon={isOffline ? WifiOff : CircleAlert}
        tone={isOffline ? 'warning' : 'error'}
        title={t(isOffline ? 'common.offlineTitle' : 'plan.loadFailedTitle')}
        subtitle={useErrorText(error)}
      />
      <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
    </Card>
  );
}
