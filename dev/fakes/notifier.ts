import type { NotificationContent, NotificationKind, Notifier } from '@/adapters/notifier';
import type { UserResponse } from '@/lib/incidents/queued-incident';
import { addListener } from '@/lib/subscription';

import type { SimulatorStore } from '../simulator/state';

export interface FakeNotifier extends Notifier {
  /** Presses an action of the crash alert notification, if one is showing. */
  pressAction(response: UserResponse): void;
}

export function createFakeNotifier(store: SimulatorStore): FakeNotifier {
  const listeners = new Set<(incidentId: string, response: UserResponse) => void>();

  async function setNotification(
    kind: NotificationKind,
    content?: NotificationContent,
  ): Promise<void> {
    store.setState(({ notifications }) => ({
      notifications: { ...notifications, [kind]: content },
    }));
  }

  return {
    showNotification: setNotification,
    dismissNotification: setNotification,
    onCrashResponse: (listener) => addListener(listeners, listener),
    pressAction(response) {
      const incidentId = store.getState().notifications.crashAlert?.incidentId;
      if (incidentId) {
        listeners.forEach((listener) => listener(incidentId, response));
      }
    },
  };
}
