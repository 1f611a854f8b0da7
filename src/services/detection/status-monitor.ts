import { deriveDetectionStatus, type DetectionStatus } from '@/lib/detection/status';
import { runDetached } from '@/lib/logging';
import { isDriver } from '@/lib/roles';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscription';

import type { PhoneContext } from '../context';

type StopCause = Exclude<
  DetectionStatus['disabledReasons'][number] | 'sensorFailure',
  'signedOut' | 'paused' | 'entitlementUnknown'
>;

/** Returns what has stopped detection, unless the user did. */
function findStopCause({ disabledReasons, limitations }: DetectionStatus): StopCause | null {
  const [reason] = disabledReasons;
  if (reason === 'signedOut' || reason === 'paused' || reason === 'entitlementUnknown') {
    return null;
  }
  return reason ?? (limitations.includes('sensorFailure') ? 'sensorFailure' : null);
}

/** Keeps the detection status current, and notifies when detection stops in the background. */
export function startStatusMonitor(context: PhoneContext): Unsubscribe {
  const { stores, notifier, lifecycle, i18n } = context;
  let previousCause: StopCause | null = null;

  async function updateNotification(cause: StopCause | null): Promise<void> {
    if (cause === null) {
      await notifier.dismissNotification('detectionStatus');
    } else if (!lifecycle.isForeground()) {
      await notifier.showNotification('detectionStatus', {
        title: i18n.t('detection.stoppedNotificationTitle'),
        body: i18n.t(`detection.causes.${cause}.message`),
      });
    }
  }

  function updateStatus(): void {
    const { user, entitlement } = stores.session.getState();
    const { permissions, battery, hasSensorFailure } = stores.device.getState();
    if (!permissions) {
      return;
    }
    const status = deriveDetectionStatus({
      isDriverSignedIn: isDriver(user),
      entitlement,
      permissions,
      battery,
      hasSensorFailure,
      isPaused: stores.settings.getState().isPaused,
    });
    stores.detection.setState({ status });
    const cause = findStopCause(status);
    if (cause !== previousCause) {
      previousCause = cause;
      runDetached('Detection status notification', () => updateNotification(cause));
    }
  }

  return combineSubscriptions(
    stores.session.subscribe(updateStatus),
    stores.device.subscribe(updateStatus),
    stores.settings.subscribe(updateStatus),
  );
}
