import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { QueuedIncident } from '@/lib/incidents/queued-incident';

import { createPersistedStore } from './persisted-store';

export interface UploadQueueState {
  /** Oldest first. */
  entries: QueuedIncident[];
}

export type UploadQueueStore = StoreApi<UploadQueueState>;

export function createUploadQueueStore(storage: KeyValueStorage): UploadQueueStore {
  return createPersistedStore<UploadQueueState>(storage, {
    name: 'uploadQueue',
    version: 1,
    initialState: { entries: [] },
  });
}

export function findEntry(store: UploadQueueStore, id: string): QueuedIncident | undefined {
  return store.getState().entries.find((entry) => entry.id === id);
}

export function addEntry(store: UploadQueueStore, entry: QueuedIncident): void {
  store.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

export function updateEntry(
  store: UploadQueueStore,
  id: string,
  changes: Partial<QueuedIncident>,
): void {
  store.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
  }));
}

export function removeEntries(
  store: UploadQueueStore,
  shouldRemove: (entry: QueuedIncident) => boolean,
): void {
  const { entries } = store.getState();
  if (entries.some(shouldRemove)) {
    store.setState({ entries: entries.filter((entry) => !shouldRemove(entry)) });
  }
}
