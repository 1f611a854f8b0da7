import type { Fetch } from '@/adapters/http';
import type { Network } from '@/adapters/network';

import { type SimulatorStore, subscribeToValue } from '../simulator/state';

export function createFakeNetwork(store: SimulatorStore): Network {
  return {
    onReconnect: (listener) =>
      subscribeToValue(store, 'isOnline', (isOnline) => {
        if (isOnline) {
          listener();
        }
      }),
  };
}

/** In airplane mode, new requests fail and the event stream breaks. */
export function createFakeFetch(store: SimulatorStore, fetch: Fetch): Fetch {
  let streamController: AbortController | undefined;
  subscribeToValue(store, 'isOnline', (isOnline) => {
    if (!isOnline) {
      streamController?.abort();
    }
  });

  return async (url, options) => {
    if (!store.getState().isOnline) {
      throw new Error(`Request to ${url} failed in simulated airplane mode`);
    }
    if (!url.endsWith('/events')) {
      return fetch(url, options);
    }
    const controller = new AbortController();
    streamController = controller;
    options.signal?.addEventListener('abort', () => controller.abort());
    return fetch(url, {
      ...options,
      signal: options.signal?.aborted ? options.signal : controller.signal,
    });
  };
}
