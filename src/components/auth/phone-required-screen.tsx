import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/hooks/use-session';

import { EmptyState } from '../common/empty-state';
import { Screen } from '../common/screen';

/** Shown to a driver who signs in to the web console. */
export function PhoneRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useSignOut();
  return (
    <Screen>
      <EmptyState
        icon={Smartphone}
        title={t('auth.phoneRequired.title')}
        message={t('auth.phoneRequired.message')}
        action={{ label: t('auth.signOut.action'), isLoading: isPending, onPress: mutate }}
      />
    </Screen>
  );
}
