import type { Schemas } from '../models.js';
import { type Gateway, postToGateway } from './gateway.js';

export type PushMessage = Schemas['PushDevice'] & {
  title: string;
  body: string;
  data: { claimId: string };
};

export interface PushSender {
  sendPush(message: PushMessage): Promise<void>;
}

export function createGatewayPushSender(gateway: Gateway): PushSender {
  return { sendPush: (message) => postToGateway(gateway, message) };
}
