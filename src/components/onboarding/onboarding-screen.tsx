import type { ReactNode } from 'react';

import { useOnboarding } from '@/hooks/use-onboarding';
import { useStoreState } from '@/hooks/use-store-state';

import { LoadingState } from '../common/query-content';
import { Screen } from '../common/screen';
import { MedicalIdStep } from './medical-id-step';
import { NameStep } from './name-step';
import { PermissionStep } from './permission-step';

export function OnboardingScreen(): ReactNode {
  const { steps, stepIndex, advanceStep } = useOnboarding();
  const permissions = useStoreState('device', (state) => state.permissions);
  const step = steps?.[stepIndex];

  if (!step || !permissions) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const stepProps = { progress: { stepIndex, stepCount: steps.length }, onAdvance: advanceStep };
  switch (step) {
    case 'name':
      return <NameStep {...stepProps} />;
    case 'medicalId':
      return <MedicalIdStep {...stepProps} />;
    default:
      return <PermissionStep key={step} name={step} permissions={permissions} {...stepProps} />;
  }
}
