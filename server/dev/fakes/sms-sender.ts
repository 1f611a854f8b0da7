import type { SmsMessage, SmsSender } from '../../src/adapters/sms-sender.js';

export interface FakeSmsSender extends SmsSender {
  /** Oldest first. */
  messages: SmsMessage[];
}

export function createFakeSmsSender(onMessage?: (message: SmsMessage) => void): FakeSmsSender {
  const messages: SmsMessage[] = [];
  return {
    messages,
    async sendSms(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}
