import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { Sensitivity } from '@/lib/detection/types';

import { createPersistedStore } from './persisted-store';

export interface SettingsState {
  sensitivity: Sensitivity;
  isPaused: boolean;
  appearance: 'system' | 'light' | 'dark';
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  return createPersistedStore<SettingsState>(storage, {
    name: 'settings',
    version: 1,
    initialState: { sensitivity: 'standard', isPaused: false, appearance: 'system' },
  });
}
