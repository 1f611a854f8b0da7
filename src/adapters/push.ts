import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/lib/subscription';
import type { Schemas } from '@/models';

export interface PushMessage {
  claimId: string;
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  isTapped: boolean;
}

/** Remote notifications. The Notifier's handler presents them in the foreground. */
export interface Push {
  /** Resolves with the device's APNs or FCM token. Shows no permission prompt. */
  registerDevice(): Promise<Schemas['PushDevice']>;
  /** Also reports, once, the tap that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** The push gateway names this channel in its messages to Android. */
const CHANNEL_ID = 'claimUpdates';

/** Undefined for a local notification. */
function readClaimId({ request }: Notifications.Notification): string | undefined {
  const claimId = request.content.data?.claimId;
  return typeof claimId === 'string' ? claimId : undefined;
}

const onMessage: Push['onMessage'] = (handler) => {
  function handleArrival(notification: Notifications.Notification): void {
    const claimId = readClaimId(notification);
    if (claimId) {
      handler({ claimId, isTapped: false });
    }
  }

  function handleTap(response: Notifications.NotificationResponse | null): void {
    const claimId = response && readClaimId(response.notification);
    if (claimId) {
      Notifications.clearLastNotificationResponse();
      handler({ claimId, isTapped: true });
    }
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener(handleArrival),
    Notifications.addNotificationResponseReceivedListener(handleTap),
  ];
  // A tap that launches the process arrives before any listener exists.
  handleTap(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export function createPush(t: TFunction): Push {
  return {
    async registerDevice() {
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      if (platform === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: t('claims.pushChannel'),
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      return { platform, token };
    },
    onMessage,
  };
}
