import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialer } from '@/hooks/use-dialer';
import { useServices } from '@/hooks/use-services';
import { formatPhone } from '@/lib/phone';

import { Banner, type BannerProps } from '../common/banner';

export function PlanRequiredBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={ShieldOff}
      message={t('claims.planRequired.message')}
      action={{ label: t('claims.planRequired.action'), onPress: () => router.dismissTo('/plan') }}
    />
  );
}

export function CallUsBanner(props: Pick<BannerProps, 'tone' | 'message'>): ReactNode {
  const { t } = useTranslation();
  const { fallbackNumber } = useServices().config;
  const dialNumber = useDialer();
  const label = t('claims.callUs', { phone: formatPhone(fallbackNumber) });
  return (
    <Banner {...props} icon={Phone} action={{ label, onPress: () => dialNumber(fallbackNumber) }} />
  );
}
