import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import type { UserResponse } from '@/lib/incidents/queued-incident';
import { logFailure } from '@/lib/logging';
import type { Unsubscribe } from '@/lib/subscription';

/**
 * A notification replaces the previous one of its kind.
 * - `crashAlert`: sounds the alarm and offers "I'm OK" and "Get help", also on the lock screen.
 * - `deliveryStatus`: urgent news of an incident.
 * - `detectionStatus`: detection has stopped.
 */
export type NotificationKind = 'crashAlert' | 'deliveryStatus' | 'detectionStatus';

export interface NotificationContent {
  title: string;
  body: string;
  /** Passed to the onCrashResponse listener. */
  incidentId?: string;
}

/** Local notifications. */
export interface Notifier {
  showNotification(kind: NotificationKind, content: NotificationContent): Promise<void>;
  dismissNotification(kind: NotificationKind): Promise<void>;
  onCrashResponse(listener: (incidentId: string, response: UserResponse) => void): Unsubscribe;
}

const CRASH_CATEGORY_ID = 'crashAlert';
const CRASH_ACTIONS: UserResponse[] = ['ok', 'help'];
/** Bundled by the config plugin of expo-notifications. */
const ALARM_SOUND = 'alarm.wav';
/** A channel plays its pattern once, so it spans the countdown: 30 times 400 ms off, 600 ms on. */
const ALARM_VIBRATION_MS = Array.from({ length: 30 }, () => [400, 600]).flat();

const KIND_OPTIONS: Record<NotificationKind, Notifications.NotificationContentInput> = {
  crashAlert: {
    categoryIdentifier: CRASH_CATEGORY_ID,
    sound: ALARM_SOUND,
    sticky: true,
    interruptionLevel: 'timeSensitive',
  },
  deliveryStatus: { sound: true, interruptionLevel: 'timeSensitive' },
  // Time-sensitive too, because the Driving focus would hide it for the whole trip.
  detectionStatus: { sound: true, interruptionLevel: 'timeSensitive' },
};

// Android fixes a channel's sound and importance at its creation. A change needs a new id.
async function createChannels(t: TFunction): Promise<void> {
  await Notifications.setNotificationChannelAsync('crashAlert', {
    name: t('device.channels.crashAlert'),
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    // The alarm stream also sounds in silent mode.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  for (const kind of ['deliveryStatus', 'detectionStatus'] as const) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: t(`device.channels.${kind}`),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

async function configureNotifications(t: TFunction): Promise<void> {
  if (Platform.OS === 'android') {
    await createChannels(t);
  }
  await Notifications.setNotificationCategoryAsync(
    CRASH_CATEGORY_ID,
    CRASH_ACTIONS.map((identifier) => ({
      identifier,
      buttonTitle: t(`crashAlert.${identifier}`),
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    })),
  );
}

const onCrashResponse: Notifier['onCrashResponse'] = (listener) => {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const action = CRASH_ACTIONS.find((identifier) => identifier === response?.actionIdentifier);
    const incidentId = response?.notification.request.content.data?.incidentId;
    if (action && typeof incidentId === 'string') {
      listener(incidentId, action);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // An action that launches the process arrives before any listener exists.
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

/** Also sets the app's one notification handler, which applies to push messages too. */
export function createNotifier(t: TFunction): Notifier {
  // Nothing is suppressed: iOS also asks the handler while the phone is being locked.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastOperation: Promise<unknown> = configureNotifications(t).catch((error: unknown) =>
    logFailure('Notification setup', error),
  );

  /** Keeps the call order, so a dismissal cannot overtake a notification that awaits its channel. */
  async function enqueueOperation(operation: () => Promise<unknown>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    await lastOperation;
  }

  return {
    showNotification: (kind, { title, body, ...data }) =>
      enqueueOperation(() =>
        Notifications.scheduleNotificationAsync({
          identifier: kind,
          content: { ...KIND_OPTIONS[kind], title, body, data },
          trigger: { channelId: kind },
        }),
      ),
    dismissNotification: (kind) =>
      enqueueOperation(() => Notifications.dismissNotificationAsync(kind)),
    onCrashResponse,
  };
}
