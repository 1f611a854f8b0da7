import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '@/api/api-error';

import { Banner, ErrorBanner } from '../common/banner';
import { Text } from '../ui/text';

/** Says why an invite failed and what to do next. Renders nothing when `error` is null. */
export function InviteError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  switch (getErrorCode(error)) {
    case 'smsUnavailable':
      return <Banner tone="warning" message={t('plan.invite.smsFailed')} />;
    case 'rateLimited':
      return <Banner tone="error" message={t('plan.invite.rateLimited')} />;
    case 'familyLimitReached':
      return (
        <View className="gap-2">
          <ErrorBanner error={error} />
          <Text variant="caption" color="muted">
            {t('plan.invite.limitHint')}
          </Text>
        </View>
      );
    default:
      return <ErrorBanner error={error} />;
  }
}
