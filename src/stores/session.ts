import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { Schemas } from '@/models';

import { createPersistedStore } from './persisted-store';

/** The server data that detection needs offline. The token is in TokenStorage. */
export interface SessionState {
  user: Schemas['User'] | null;
  /** The last entitlement that the server reported. */
  entitlement: Schemas['Entitlement'] | null;
  /** The server refused the driver's token. Detection and the fallback SMS keep working. */
  needsSignIn: boolean;
}

export function createSessionStore(storage: KeyValueStorage): StoreApi<SessionState> {
  return createPersistedStore<SessionState>(storage, {
    name: 'session',
    version: 1,
    initialState: { user: null, entitlement: null, needsSignIn: false },
  });
}
