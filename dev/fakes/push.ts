import type { Push } from '@/adapters/push';
import { combineSubscriptions, startInterval } from '@/lib/subscription';

import type { DevServer } from '../dev-server';
import { type SimulatorStore, subscribeToValue } from '../simulator/state';

const POLL_INTERVAL_MS = 1000;

/** Delivers the messages and taps that are recorded in the simulator's store. */
export function createFakePush(store: SimulatorStore): Push {
  return {
    async registerDevice() {
      const token = store.getState().pushToken ?? Math.random().toString(36).slice(2);
      store.setState({ pushToken: token });
      return { platform: 'android', token };
    },
    onMessage(handler) {
      function deliverTap(claimId: string | null): void {
        if (claimId) {
          store.setState({ tappedClaimId: null });
          handler({ claimId, isTapped: true });
        }
      }

      // As on a phone, a tap can precede the start of the app.
      deliverTap(store.getState().tappedClaimId);
      return combineSubscriptions(
        subscribeToValue(store, 'tappedClaimId', deliverTap),
        store.subscribe(({ pushMessages }, previous) => {
          for (const { data } of pushMessages.slice(previous.pushMessages.length)) {
            handler({ claimId: data.claimId, isTapped: false });
          }
        }),
      );
    },
  };
}

/** Records the messages that the dev server has sent to this device's token. */
export function startPushPolling(store: SimulatorStore, devServer: DevServer): void {
  async function pollMessages(): Promise<void> {
    const { isOnline, pushToken } = store.getState();
    if (isOnline && pushToken) {
      const pushMessages = (await devServer.listPush()).filter(({ token }) => token === pushToken);
      if (pushMessages.length !== store.getState().pushMessages.length) {
        store.setState({ pushMessages });
      }
    }
  }

  // A poll fails while the dev server restarts.
  startInterval(() => void pollMessages().catch(() => undefined), POLL_INTERVAL_MS);
}
