import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingError } from '@/adapters/billing';
import type { PurchaseMutation } from '@/hooks/use-billing';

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

export function PurchaseStatus({ purchase }: { purchase: PurchaseMutation }): ReactNode {
  const { t } = useTranslation();
  const { isPending, error } = purchase;
  if (isPending) return <PendingBanner />;
  if (!(error instanceof BillingError)) return <ErrorBanner error={error} />;
  return <Banner tone="error" message={t('plan.purchase.paymentFailed')} />;
}
