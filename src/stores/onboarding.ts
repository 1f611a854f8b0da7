import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { OnboardingStep } from '@/lib/onboarding';

import { createPersistedStore, resetStore } from './persisted-store';

export interface OnboardingState {
  /** Null from the sign-in until the account and the permissions have been read. */
  steps: OnboardingStep[] | null;
  stepIndex: number;
}

export type OnboardingStore = StoreApi<OnboardingState>;

export function createOnboardingStore(storage: KeyValueStorage): OnboardingStore {
  return createPersistedStore<OnboardingState>(storage, {
    name: 'onboarding',
    version: 1,
    initialState: { steps: [], stepIndex: 0 },
  });
}

export function isOnboardingActive({ steps, stepIndex }: OnboardingState): boolean {
  return steps === null || stepIndex < steps.length;
}

export function startOnboarding(store: OnboardingStore): void {
  store.setState({ steps: null, stepIndex: 0 });
}

export function endOnboarding(store: OnboardingStore): void {
  resetStore(store);
}
