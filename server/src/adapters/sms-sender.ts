import { type Gateway, postToGateway } from './gateway.js';

export interface SmsMessage {
  to: string;
  body: string;
}

export interface SmsSender {
  sendSms(message: SmsMessage): Promise<void>;
}

export function createGatewaySmsSender(gateway: Gateway): SmsSender {
  return { sendSms: (message) => postToGateway(gateway, message) };
}
