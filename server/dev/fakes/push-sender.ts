import type { PushMessage, PushSender } from '../../src/adapters/push-sender.js';

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  messages: PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    async sendPush(message) {
      messages.push(message);
    },
  };
}
