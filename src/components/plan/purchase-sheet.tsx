import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingError } from '@/adapters/billing';
import type { PurchaseMutation } from '@/hooks/use-billing';
import { useDialer } from '@/hooks/use-dialer';
import { useServices } from '@/hooks/use-services';
import { formatRand } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';
import { PurchaseStatus } from './purchase-status';

function UnavailableSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { fallbackNumber } = useServices().config;
  const dialNumber = useDialer();
  return (
    <ConfirmSheet
      title={t('plan.purchase.unavailableTitle')}
      message={t('plan.purchase.unavailable')}
      confirmLabel={t('plan.purchase.call', { phone: formatPhone(fallbackNumber) })}
      onConfirm={() => dialNumber(fallbackNumber)}
      onClose={onClose}
    />
  );
}

interface PurchaseSheetProps {
  plan: Schemas['Plan'];
  purchase: PurchaseMutation;
  replacesPlan: boolean;
  /** The purchase ends the entitlement of family members. */
  affectsMembers: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks for confirmation, then shows the purchase's progress or failure. */
export function PurchaseSheet(props: PurchaseSheetProps): ReactNode {
  const { plan, purchase, replacesPlan, affectsMembers, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { isPending, error } = purchase;
  if (error instanceof BillingError && error.code === 'unavailable') {
    return <UnavailableSheet onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      title={t('plan.purchase.title', { plan: t(`plan.names.${plan.id}`) })}
      message={t(replacesPlan ? 'plan.purchase.changeMessage' : 'plan.purchase.message')}
      confirmLabel={t('plan.purchase.confirm', { price: formatRand(plan.monthlyPriceCents) })}
      // Closing the sheet does not cancel a pending payment.
      cancelLabel={isPending ? t('plan.close') : undefined}
      mutation={{ isPending, error: null }}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {affectsMembers ? (
        <Banner tone="warning" message={t('plan.purchase.membersWarning')} />
      ) : null}
      <PurchaseStatus purchase={purchase} />
    </ConfirmSheet>
  );
}
