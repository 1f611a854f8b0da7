import { createStore, type StoreApi } from 'zustand/vanilla';

/** The state of the server's event stream. */
export interface ConnectionState {
  status: 'connecting' | 'connected' | 'disconnected';
  /** The server's time minus this device's time. */
  serverClockOffsetMs: number;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ status: 'connecting', serverClockOffsetMs: 0 }));
}
