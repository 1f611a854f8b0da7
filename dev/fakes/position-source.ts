import type { PositionSource } from '@/adapters/position-source';
import type { Position } from '@/lib/geo';

import type { Simulator } from '../simulator/simulator';
import { FIX_ACCURACY_M } from '../simulator/vehicle';

export function createFakePositionSource({ store, vehicle, clock }: Simulator): PositionSource {
  async function getPosition(): Promise<Position | null> {
    const { locationAccess, areLocationServicesEnabled } = store.getState().permissions;
    return locationAccess !== 'none' && areLocationServicesEnabled
      ? { ...vehicle.getPosition(), accuracyM: FIX_ACCURACY_M, locatedAtMs: clock.now() }
      : null;
  }

  return { getLastKnownPosition: getPosition, getCurrentPosition: getPosition };
}
