import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { SignInBanner } from '../auth/sign-in-banner';
import { Screen } from '../common/screen';
import { Button, type ButtonProps } from '../ui/button';

export interface StepProps {
  progress: { stepIndex: number; stepCount: number };
  onAdvance(): void;
}

interface StepScreenProps extends Pick<StepProps, 'progress'> {
  action: ButtonProps;
  onSkip?(): void;
  children: ReactNode;
}

export function StepScreen({ progress, action, onSkip, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const { stepIndex, stepCount } = progress;
  const progressLabel = t('onboarding.progress', { step: stepIndex + 1, stepCount });

  // The steps share one route, so a screen reader would not notice the change.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(progressLabel);
  }, [progressLabel]);

  const footer = (
    <>
      <Button {...action} />
      {onSkip ? (
        <Button label={t('onboarding.skip')} variant="ghost" size="small" onPress={onSkip} />
      ) : null}
    </>
  );

  return (
    <Screen footer={footer}>
      <View
        accessible
        role="progressbar"
        aria-label={progressLabel}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex + 1}
        className="my-2 flex-row gap-1.5"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <SignInBanner />
      {children}
    </Screen>
  );
}
