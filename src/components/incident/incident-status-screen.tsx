import { Redirect } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useDialer } from '@/hooks/use-dialer';
import { useOwnIncidents } from '@/hooks/use-own-incidents';
import { useStoreState } from '@/hooks/use-store-state';
import { deriveDeliveryStatus } from '@/lib/incidents/delivery-status';
import { shouldOfferEmergencyCall } from '@/lib/incidents/queued-incident';
import { PUBLIC_EMERGENCY_NUMBER } from '@/lib/phone';

import { SignInBanner } from '../auth/sign-in-banner';
import { PhoneLineBanner } from '../call/phone-line-banner';
import { QueryContent } from '../common/query-content';
import { navigateBack, Screen } from '../common/screen';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { AddressRow } from './address-row';
import { DeliverySteps } from './delivery-steps';
import { LocationCard } from './location-card';
import { StatusHeader } from './status-header';

function EmergencyCallFooter(): ReactNode {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <>
      <Button
        label={t('incident.emergencyCall.action')}
        icon={Phone}
        variant="emergency"
        size="large"
        onPress={() => dialNumber(PUBLIC_EMERGENCY_NUMBER)}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('incident.emergencyCall.hint', { number: PUBLIC_EMERGENCY_NUMBER })}
      </Text>
    </>
  );
}

export function IncidentStatusScreen({ incidentId }: { incidentId: string }): ReactNode {
  const nowMs = useCurrentTime(500);
  const query = useOwnIncidents();
  const incident = query.data?.find(({ id }) => id === incidentId);
  const entry = useStoreState('uploadQueue', ({ entries }) =>
    entries.find(({ id }) => id === incidentId),
  );

  if (!entry && !incident) {
    return (
      <Screen onBack={navigateBack}>
        <QueryContent query={query}>{() => <Redirect href="/" />}</QueryContent>
      </Screen>
    );
  }

  const status = deriveDeliveryStatus(entry, incident);
  const isOpen = incident?.closedAt === null;
  const offersEmergencyCall =
    (entry && shouldOfferEmergencyCall(entry, nowMs)) || (isOpen && incident.planId === null);

  return (
    <Screen
      onBack={navigateBack}
      onRefresh={query.refetch}
      footer={offersEmergencyCall ? <EmergencyCallFooter /> : undefined}
    >
      <StatusHeader status={status} providerName={incident?.providerName ?? ''} />
      <SignInBanner />
      {incident?.closedAt ? null : <PhoneLineBanner incidentId={incidentId} />}
      {offersEmergencyCall && entry ? <LocationCard position={entry.position} /> : null}
      <DeliverySteps entry={entry} incident={incident} nowMs={nowMs} />
      {isOpen ? <AddressRow incident={incident} /> : null}
    </Screen>
  );
}
