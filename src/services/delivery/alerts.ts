import {
  isCancelled,
  isCountingDown,
  isUnsent,
  needsUpload,
  type QueuedIncident,
} from '@/lib/incidents/queued-incident';
import { runDetached } from '@/lib/logging';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscription';

import type { PhoneContext } from '../context';

type DeliveryNotice = 'received' | 'unsent' | 'smsSent' | 'smsNeedsUnlock' | 'cancelUnsent';

function selectDeliveryNotice(entry: QueuedIncident | undefined): DeliveryNotice | null {
  if (!entry || isCountingDown(entry)) return null;
  const isFailing = needsUpload(entry) && entry.hasFailedAttempt;
  if (isCancelled(entry)) return isFailing ? 'cancelUnsent' : null;
  if (!isUnsent(entry)) return 'received';
  if (entry.sms?.result === 'sent') return 'smsSent';
  if (entry.sms?.result === 'needsForeground') return 'smsNeedsUnlock';
  return isFailing ? 'unsent' : null;
}

/** Mirrors the upload queue in the alarm and, while the app is not visible, in notifications. */
export function startAlerts(context: PhoneContext): Unsubscribe {
  const { stores, soundPlayer, notifier, lifecycle, i18n } = context;
  let isAlarmOn = false;
  // Undefined at first, so that an alert left by an earlier process is dismissed.
  let notifiedIncidentId: string | null | undefined;
  let deliveryNotice = selectDeliveryNotice(stores.uploadQueue.getState().entries.at(-1));

  async function setAlarm(isOn: boolean): Promise<void> {
    if (isOn !== isAlarmOn) {
      isAlarmOn = isOn;
      await (isOn ? soundPlayer.playSound('alarm') : soundPlayer.stopSound('alarm'));
    }
  }

  async function setCrashNotification(incidentId: string | null): Promise<void> {
    if (incidentId === notifiedIncidentId) {
      return;
    }
    notifiedIncidentId = incidentId;
    if (incidentId === null) {
      await notifier.dismissNotification('crashAlert');
    } else {
      const content = {
        title: i18n.t('crashAlert.title'),
        body: i18n.t('crashAlert.notification'),
      };
      await notifier.showNotification('crashAlert', { ...content, incidentId });
    }
  }

  async function setDeliveryNotice(notice: DeliveryNotice | null): Promise<void> {
    if (notice === deliveryNotice) {
      return;
    }
    deliveryNotice = notice;
    if (notice === null || lifecycle.isForeground()) {
      await notifier.dismissNotification('deliveryStatus');
    } else {
      await notifier.showNotification('deliveryStatus', {
        title: i18n.t(`incident.notifications.${notice}.title`),
        body: i18n.t(`incident.notifications.${notice}.body`),
      });
    }
  }

  // Each output is detached, so a failing speaker or notification cannot hold up delivery.
  function updateAlerts(): void {
    const { entries } = stores.uploadQueue.getState();
    const countdownId = entries.find(isCountingDown)?.id ?? null;
    runDetached('Alarm', () => setAlarm(countdownId !== null));
    runDetached('Crash notification', () =>
      setCrashNotification(lifecycle.isForeground() ? null : countdownId),
    );
    runDetached('Delivery notification', () =>
      setDeliveryNotice(selectDeliveryNotice(entries.at(-1))),
    );
  }

  updateAlerts();
  return combineSubscriptions(
    stores.uploadQueue.subscribe(updateAlerts),
    lifecycle.onChange(updateAlerts),
  );
}
