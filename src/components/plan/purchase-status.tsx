import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingError } from '@/adapters/billing';
import type { PurchaseMutation } from '@/hooks/use-billing';
import { useDialer } from '@/hooks/use-dialer';
import { useServices } from '@/hooks/use-services';
import { formatPhone } from '@/lib/phone';

import { Banner, ErrorBanner } from '../common/banner';

const SLOW_THRESHOLD_MS = 5000;

function PendingBanner(): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Banner
      tone={isSlow ? 'warning' : 'muted'}
      icon={Clock}
      message={t(isSlow ? 'plan.purchase.slow' : 'plan.purchase.pending')}
    />
  );
}

function UnavailableBanner(): ReactNode {
  const { t } = useTranslation();
  const { fallbackNumber } = useServices().config;
  const dialNumber = useDialer();
  return (
    <Banner
      tone="warning"
      icon={Phone}
      message={t('plan.purchase.unavailable')}
      action={{
        label: t('plan.purchase.call', { phone: formatPhone(fallbackNumber) }),
        onPress: () => dialNumber(fallbackNumber),
      }}
    />
  );
}

export function PurchaseStatus({ purchase }: { purchase: PurchaseMutation }): ReactNode {
  const { t } = useTranslation();
  const { isPending, error } = purchase;
  if (isPending) return <PendingBanner />;
  if (!(error instanceof BillingError)) return <ErrorBanner error={error} />;
  if (error.code === 'unavailable') return <UnavailableBanner />;
  return <Banner tone="error" message={t('plan.purchase.paymentFailed')} />;
}
