import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';

import { type CallState, createCallStore } from './call';
import { type ConnectionState, createConnectionStore } from './connection';
import { createDetectionStore, type DetectionState } from './detection';
import { createDeviceStore, type DeviceState } from './device';
import { createOnboardingStore, type OnboardingStore } from './onboarding';
import { resetStore } from './persisted-store';
import { createSessionStore, type SessionState } from './session';
import { createSettingsStore, type SettingsState } from './settings';
import {
  type ActiveTripState,
  createActiveTripStore,
  createPendingTripsStore,
  type PendingTripsState,
} from './trips';
import { createUploadQueueStore, type UploadQueueStore } from './upload-queue';

export interface Stores {
  session: StoreApi<SessionState>;
  settings: StoreApi<SettingsState>;
  onboarding: OnboardingStore;
  connection: StoreApi<ConnectionState>;
  call: StoreApi<CallState>;
  device: StoreApi<DeviceState>;
  detection: StoreApi<DetectionState>;
  activeTrip: StoreApi<ActiveTripState>;
  pendingTrips: StoreApi<PendingTripsState>;
  uploadQueue: UploadQueueStore;
}

export function createStores(storage: KeyValueStorage): Stores {
  return {
    session: createSessionStore(storage),
    settings: createSettingsStore(storage),
    onboarding: createOnboardingStore(storage),
    connection: createConnectionStore(),
    call: createCallStore(),
    device: createDeviceStore(),
    detection: createDetectionStore(),
    activeTrip: createActiveTripStore(storage),
    pendingTrips: createPendingTripsStore(storage),
    uploadQueue: createUploadQueueStore(storage),
  };
}

/** Resets what belongs to the signed-in user, except the upload queue. */
export function resetUserStores(stores: Stores): void {
  // The session goes first: that stops detection, which moves its trip to pendingTrips.
  resetStore(stores.session);
  resetStore(stores.settings);
  resetStore(stores.onboarding);
  resetStore(stores.activeTrip);
  resetStore(stores.pendingTrips);
}
