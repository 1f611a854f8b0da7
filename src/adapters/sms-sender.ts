import { sendSMSAsync } from 'expo-sms';

import type { SmsResult } from '@/lib/incidents/queued-incident';

import type { DeviceModule } from '../../modules/siyeza-device';
import type { Lifecycle } from './lifecycle';

export interface SmsSender {
  /** Sends unattended where permitted, and otherwise through the composer. Rejects on failure. */
  sendSms(phoneNumber: string, body: string): Promise<Exclude<SmsResult, 'failed'>>;
}

// Android's composer always reports `unknown`.
const COMPOSER_RESULTS = { sent: 'sent', cancelled: 'dismissed', unknown: 'unconfirmed' } as const;

export function createSmsSender(deviceModule: DeviceModule, lifecycle: Lifecycle): SmsSender {
  return {
    async sendSms(phoneNumber, body) {
      if (deviceModule.platform === 'android' && (await deviceModule.getSmsPermission()).granted) {
        await deviceModule.sendSms(phoneNumber, body);
        return 'sent';
      }
      if (!lifecycle.isForeground()) {
        return 'needsForeground';
      }
      const { result } = await sendSMSAsync(phoneNumber, body);
      return COMPOSER_RESULTS[result];
    },
  };
}
