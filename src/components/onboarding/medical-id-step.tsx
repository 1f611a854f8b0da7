import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepExplanation } from './step-explanation';
import { type StepProps, StepScreen } from './step-screen';

export function MedicalIdStep({ progress, onAdvance }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen
      progress={progress}
      action={{
        label: t('onboarding.medicalId.action'),
        onPress: () => router.navigate('/medical-id-setup'),
      }}
      onSkip={onAdvance}
    >
      <StepExplanation icon={HeartPulse} title={t('onboarding.medicalId.title')}>
        {t('onboarding.medicalId.reason')}
      </StepExplanation>
    </StepScreen>
  );
}
