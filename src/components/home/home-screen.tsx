import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useOpenIncidentId } from '@/hooks/use-own-incidents';
import { usePhoneServices, useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import { summarizeDetection } from '@/lib/detection/summary';

import { SignInBanner } from '../auth/sign-in-banner';
import { Screen } from '../common/screen';
import { IconButton } from '../ui/button';
import { DetectionBanner } from './detection-banner';
import { EmergencyButton } from './emergency-button';
import { HomeLinks } from './home-links';
import { OpenIncidentBanner } from './open-incident-banner';
import { StatusCard } from './status-card';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, calls } = useServices();
  const { delivery } = usePhoneServices();
  const isCompact = useCompactLayout();
  const status = useStoreState('detection', (state) => state.status);
  const isDriving = useStoreState('detection', ({ tripReadout }) => tripReadout !== null);
  const needsSignIn = useStoreState('session', (state) => state.needsSignIn);
  const incidentId = useOpenIncidentId();
  const summary = status && summarizeDetection(status, isDriving);

  // Most urgent first. Only one fits above the Emergency button.
  const [firstBanner, ...otherBanners] = [
    incidentId && <OpenIncidentBanner key="incident" incidentId={incidentId} />,
    needsSignIn && <SignInBanner key="signIn" />,
    summary?.problem && <DetectionBanner key="detection" {...summary.problem} />,
  ].filter(Boolean);

  return (
    <Screen
      title={t('common.appName')}
      onRefresh={session.refreshAccount}
      headerAction={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <StatusCard summary={summary} banner={firstBanner} />
      <EmergencyButton
        size={isCompact ? 184 : 220}
        onActivate={() => calls.callCentre(delivery.reportEmergency())}
      />
      {otherBanners}
      <HomeLinks />
    </Screen>
  );
}
