import { Redirect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '@/hooks/use-store-state';
import { PUBLIC_EMERGENCY_NUMBER } from '@/lib/phone';

import { EmptyState } from '../common/empty-state';
import { navigateBack, Screen } from '../common/screen';

export function AccountDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useStoreState('session', ({ user }) => user !== null);
  if (isSignedIn) {
    return <Redirect href="/" />;
  }
  return (
    <Screen>
      <EmptyState
        icon={CircleCheck}
        title={t('settings.deletion.doneTitle')}
        message={t('settings.deletion.doneMessage', { emergencyNumber: PUBLIC_EMERGENCY_NUMBER })}
        action={{ label: t('settings.deletion.done'), onPress: navigateBack }}
      />
    </Screen>
  );
}
