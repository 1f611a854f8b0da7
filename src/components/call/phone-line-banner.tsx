import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialer } from '@/hooks/use-dialer';
import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import { formatPhone } from '@/lib/phone';

import { Banner } from '../common/banner';

/** A `tel:` link needs the foreground and a confirmation, so the driver can dial again. */
export function PhoneLineBanner({ incidentId }: { incidentId: string }): ReactNode {
  const { t } = useTranslation();
  const { fallbackNumber } = useServices().config;
  const dialNumber = useDialer();
  const isOnPhoneLine = useStoreState('call', (state) => state.phoneLineIncidentId === incidentId);
  return isOnPhoneLine ? (
    <Banner
      tone="primary"
      icon={Phone}
      message={t('call.phoneLine', { number: formatPhone(fallbackNumber) })}
      action={{ label: t('common.callCentre'), onPress: () => dialNumber(fallbackNumber) }}
    />
  ) : null;
}
