import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoneServices, useServices } from '@/hooks/use-services';
import type { DetectionProblem } from '@/lib/detection/summary';
import { runDetached } from '@/lib/logging';

import { Banner } from '../common/banner';

/** Says what stops or limits detection, with the one action that fixes it. */
export function DetectionBanner({ cause, tone }: DetectionProblem): ReactNode {
  const { t } = useTranslation();
  const { stores, session } = useServices();
  const { device, detection, permissions } = usePhoneServices();
  const message = t(`detection.causes.${cause}.message`);

  if (cause === 'lowBattery') {
    return <Banner tone={tone} message={message} />;
  }

  const openPlan = (): void => router.navigate('/plan');
  const actions: Record<typeof cause, () => unknown> = {
    entitlementUnknown: session.refreshAccount,
    noPlan: openPlan,
    planLapsed: openPlan,
    familyPlanEnded: openPlan,
    removedFromFamily: openPlan,
    locationPermission: () => device.requestPermission('location'),
    approximateLocation: () => permissions.openSettings('app'),
    locationServicesOff: () => permissions.openSettings('locationServices'),
    paused: () => stores.settings.setState({ isPaused: false }),
    sensorFailure: detection.restartSensors,
    noActivityRecognition: detection.startTrip,
    motionPermission: () => device.requestPermission('motion'),
    backgroundRestricted: () => permissions.openSettings('app'),
    notificationPermission: () => device.requestPermission('notifications'),
  };

  return (
    <Banner
      tone={tone}
      message={message}
      action={{
        label: t(`detection.causes.${cause}.action`),
        onPress: () => runDetached(`Action for ${cause}`, async () => actions[cause]()),
      }}
    />
  );
}
