import type { Schemas } from '../models.js';
import { type Gateway, postToGateway } from './gateway.js';

export interface PushContent {
  title: string;
  body: string;
  data: { claimId: string };
}

export type PushMessage = Schemas['PushDevice'] & PushContent;

export interface PushSender {
  sendPush(message: PushMessage): Promise<void>;
}

export function createGatewayPushSender(gateway: Gateway): PushSender {
  return { sendPush: (message) => postToGateway(gateway, message) };
}
