import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';
import { logFailure } from '@/lib/logging';

interface PersistedStoreOptions<State> {
  name: string;
  /** Stored with the state. A change to a released shape needs a new version and a migration. */
  version: number;
  initialState: State;
}

/**
 * A store that is read from `storage` on creation and written to it on every change. The write
 * precedes every other subscriber; Zustand's `persist` middleware would write after them.
 */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  { name, version, initialState }: PersistedStoreOptions<State>,
): StoreApi<State> {
  const store = createStore<State>(() => initialState);
  const storedJson = storage.getItem(name);
  if (storedJson !== null) {
    store.setState(JSON.parse(storedJson).state);
  }
  store.subscribe((state) => {
    try {
      storage.setItem(name, JSON.stringify({ version, state }));
    } catch (error) {
      // With a full disk, an incident is still delivered from memory.
      logFailure(`Write of store ${name}`, error);
    }
  });
  return store;
}

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState());
}
