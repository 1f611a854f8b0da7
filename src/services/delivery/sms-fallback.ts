import { buildFallbackSms } from '@/lib/incidents/fallback-sms';
import {
  hasElapsed,
  needsFallback,
  type QueuedIncident,
  RETRY_INTERVAL_MS,
  type SmsResult,
} from '@/lib/incidents/queued-incident';
import { updateEntry } from '@/stores/upload-queue';

import type { PhoneContext } from '../context';

export interface SmsFallback {
  isSmsDue(entry: QueuedIncident): boolean;
  sendSms(entry: QueuedIncident): Promise<void>;
}

export function createSmsFallback(context: PhoneContext): SmsFallback {
  const { smsSender, stores, clock, lifecycle, config } = context;
  const sendingIds = new Set<string>();

  function isSmsDue(entry: QueuedIncident): boolean {
    if (!needsFallback(entry, clock.now())) {
      return false;
    }
    switch (entry.sms?.result) {
      case undefined:
        return true;
      case 'failed':
        return hasElapsed(RETRY_INTERVAL_MS, entry.sms.finishedAtMs, clock.now());
      case 'needsForeground':
        return lifecycle.isForeground();
      // After the composer has closed, only the user opens it again.
      case 'dismissed':
      case 'unconfirmed':
      case 'sent':
        return false;
    }
  }

  async function sendSms(entry: QueuedIncident): Promise<void> {
    if (sendingIds.has(entry.id)) {
      return;
    }
    sendingIds.add(entry.id);
    const result = await smsSender
      .sendSms(config.fallbackNumber, buildFallbackSms(entry))
      .catch((): SmsResult => 'failed');
    updateEntry(stores.uploadQueue, entry.id, { sms: { result, finishedAtMs: clock.now() } });
    sendingIds.delete(entry.id);
  }

  return { isSmsDue, sendSms };
}
