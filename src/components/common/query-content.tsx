import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { isConnectionError } from '@/api/api-error';
import { useErrorText } from '@/hooks/use-error-text';
import { usePalette } from '@/hooks/use-theme';

import { Banner } from './banner';
import { EmptyState } from './empty-state';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.primary} />
    </View>
  );
}

interface QueryFailureProps {
  error: unknown;
  onRetry(): void;
}

/** For a failed query with nothing to show. */
export function ErrorState({ error, onRetry }: QueryFailureProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={useErrorText(error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** For a failed refresh of data that is still shown. */
export function StaleDataBanner({ error, onRetry }: QueryFailureProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <Banner
      tone="warning"
      icon={isOffline ? WifiOff : CircleAlert}
      message={t(isOffline ? 'common.staleOffline' : 'common.staleError')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <>
      {error ? <StaleDataBanner error={error} onRetry={refetch} /> : null}
      {children(data)}
    </>
  );
}
