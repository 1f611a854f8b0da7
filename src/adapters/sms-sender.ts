import type { SmsResult } from '@/lib/incidents/queued-incident';

export interface SmsSender {
  /** Sends unattended where permitted, and otherwise through the composer. Rejects on failure. */
  sendSms(phoneNumber: string, body: string): Promise<Exclude<SmsResult, 'failed'>>;
}
