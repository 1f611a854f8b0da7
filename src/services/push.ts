import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PushMessage } from '@/adapters/push';
import { isConnectionError } from '@/api/api-error';
import { putPushToken } from '@/api/push';
import { queryKeys } from '@/api/query-keys';
import { logFailure } from '@/lib/logging';
import { isDriver } from '@/lib/roles';
import { combineSubscriptions } from '@/lib/subscription';

import type { PhoneContext, RunningService } from './context';

interface PushState {
  /** Holds a tap until the router is mounted, which on a cold start is later. */
  tappedClaimId: string | null;
}

/** Registers a driver's phone for push and handles its messages. */
export interface PushService extends RunningService {
  store: StoreApi<PushState>;
}

export function createPushService({ push, api, stores, queryClient }: PhoneContext): PushService {
  const store = createStore<PushState>(() => ({ tappedClaimId: null }));
  const isDriverSignedIn = (): boolean => isDriver(stores.session.getState().user);

  async function registerDevice(): Promise<void> {
    try {
      await putPushToken(api, await push.registerDevice());
    } catch (error) {
      if (!isConnectionError(error)) {
        logFailure('Push registration', error);
      }
    }
  }

  function handleMessage({ claimId, isTapped }: PushMessage): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.claims });
    if (isTapped && isDriverSignedIn()) {
      store.setState({ tappedClaimId: claimId });
    }
  }

  const stop = combineSubscriptions(
    push.onMessage(handleMessage),
    // The event stream connects after each sign-in, return to the foreground and outage, so this
    // covers a new session, a rotated token and a failed registration.
    stores.connection.subscribe(({ status }, previous) => {
      if (status === 'connected' && previous.status !== 'connected' && isDriverSignedIn()) {
        void registerDevice();
      }
    }),
  );

  return { store, stop };
}
