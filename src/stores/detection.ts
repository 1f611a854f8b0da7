import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DetectionStatus } from '@/lib/detection/status';

export interface TripReadout {
  durationMs: number;
  distanceM: number;
  speedKmh: number | null;
}

export interface DetectionState {
  /** Null until the permissions have been read. */
  status: DetectionStatus | null;
  /** Updated once per sensor batch. Null between trips. */
  tripReadout: TripReadout | null;
}

export function createDetectionStore(): StoreApi<DetectionState> {
  return createStore<DetectionState>(() => ({ status: null, tripReadout: null }));
}
