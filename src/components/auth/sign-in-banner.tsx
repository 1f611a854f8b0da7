import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '@/hooks/use-store-state';

import { Banner } from '../common/banner';

/** Shown while the server refuses the driver's token. */
export function SignInBanner(): ReactNode {
  const { t } = useTranslation();
  const needsSignIn = useStoreState('session', (state) => state.needsSignIn);
  return needsSignIn ? (
    <Banner
      tone="error"
      message={t('auth.signInAgain.message')}
      action={{ label: t('auth.signInAgain.action'), onPress: () => router.push('/sign-in') }}
    />
  ) : null;
}
