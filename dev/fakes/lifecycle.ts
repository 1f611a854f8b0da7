import type { Lifecycle } from '@/adapters/lifecycle';
import { combineSubscriptions } from '@/lib/subscription';

import { type SimulatorStore, subscribeToValue } from '../simulator/state';

export function createFakeLifecycle(store: SimulatorStore): Lifecycle {
  const isForeground = (): boolean => !store.getState().isLocked;
  return {
    isForeground,
    onChange: (listener) =>
      combineSubscriptions(
        subscribeToValue(store, 'isLocked', () => listener(isForeground())),
        // A permission changes in the system settings, from which the user returns to the app.
        subscribeToValue(store, 'permissions', () => listener(isForeground())),
      ),
  };
}
