import { useEffect } from 'react';

import { listOnboardingSteps } from '@/lib/onboarding';
import { endOnboarding, type OnboardingState } from '@/stores/onboarding';

import { useOwnMedicalId } from './use-profile';
import { useServices } from './use-services';
import { useStoreState } from './use-store-state';

interface Onboarding extends OnboardingState {
  advanceStep(): void;
}

/** Chooses the steps once after a sign-in, and returns the position in them. */
export function useOnboarding(): Onboarding {
  const store = useServices().stores.onboarding;
  const { steps, stepIndex } = useStoreState('onboarding', (state) => state);
  const user = useStoreState('session', (state) => state.user);
  const permissionStates = useStoreState('device', ({ permissions }) => permissions?.states);
  const hasIncident = useStoreState('uploadQueue', ({ entries }) =>
    entries.some(({ userId }) => userId === user?.id),
  );
  const { data: medicalId, isPending } = useOwnMedicalId();
  // After a failed read the step is left out. The Medical ID tab has its own prompt.
  const isMedicalIdMissing = medicalId?.updatedAt === null;

  useEffect(() => {
    if (hasIncident) {
      // The incident's status screen, with its call button, is among the driver's routes.
      endOnboarding(store);
    } else if (steps === null && user && permissionStates && !isPending) {
      const conditions = { fullName: user.fullName, permissionStates, isMedicalIdMissing };
      store.setState({ steps: listOnboardingSteps(conditions) });
    }
  }, [store, hasIncident, steps, user, permissionStates, isPending, isMedicalIdMissing]);

  return { steps, stepIndex, advanceStep: () => store.setState({ stepIndex: stepIndex + 1 }) };
}
