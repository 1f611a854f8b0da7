import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode, useEffect, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { usePhoneServices } from '@/hooks/use-services';
import type { PermissionName, PermissionStatus } from '@/lib/device-status';

import { Banner } from '../common/banner';
import { Text } from '../ui/text';
import { StepExplanation } from './step-explanation';
import { type StepProps, StepScreen } from './step-screen';

export const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  location: MapPin,
  motion: CarFront,
  notifications: BellRing,
  sms: MessageSquareText,
  batteryOptimization: BatteryCharging,
};

interface PermissionStepProps extends StepProps {
  name: PermissionName;
  permissions: PermissionStatus;
}

export function PermissionStep(props: PermissionStepProps): ReactNode {
  const { name, permissions, progress, onAdvance } = props;
  const { t } = useTranslation();
  const { device } = usePhoneServices();
  const request = useMutation({ mutationFn: () => device.requestPermission(name) });
  const isGranted = permissions.states[name] === 'granted';
  const isBlocked = permissions.states[name] === 'blocked';
  const isRefused = !isGranted && (isBlocked || request.isSuccess || request.isError);
  const isApproximate = name === 'location' && permissions.locationAccess === 'approximate';
  const [wasInitiallyGranted] = useState(isGranted);
  const alwaysOption = t(`onboarding.alwaysOption.${Platform.OS === 'ios' ? 'ios' : 'android'}`);

  // A grant in the system settings arrives after the request has resolved.
  useEffect(() => {
    if (isGranted && !wasInitiallyGranted) {
      onAdvance();
    }
  }, [isGranted, wasInitiallyGranted, onAdvance]);

  return (
    <StepScreen
      progress={progress}
      action={{
        label: t(isBlocked ? 'onboarding.openSettings' : 'common.continue'),
        isLoading: request.isPending,
        onPress: isGranted ? onAdvance : request.mutate,
      }}
      onSkip={isGranted ? undefined : onAdvance}
    >
      <StepExplanation
        icon={PERMISSION_ICONS[name]}
        title={t(`onboarding.permissions.${name}.title`)}
      >
        <Trans
          i18nKey={`onboarding.permissions.${name}.reason`}
          values={{ alwaysOption }}
          components={{ strong: <Text weight="semibold" /> }}
        />
      </StepExplanation>
      {wasInitiallyGranted && isGranted ? (
        <Banner tone="primary" icon={CircleCheck} message={t('onboarding.alreadyGranted')} />
      ) : null}
      {isRefused ? (
        <Banner
          tone="warning"
          message={t(`onboarding.refusals.${isApproximate ? 'preciseLocation' : name}`, {
            alwaysOption,
          })}
        />
      ) : null}
    </StepScreen>
  );
}
