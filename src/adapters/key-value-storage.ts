import { createMMKV } from 'react-native-mmkv';

/** Synchronous, so a queued incident is stored before the next statement runs. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export function createMmkvStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: 'siyeza' });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
}
