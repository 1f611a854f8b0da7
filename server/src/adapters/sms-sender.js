import { postToGateway } from './gateway.js';
export function createGatewaySmsSender(gateway) {
    return { sendSms: (message) => postToGateway(gateway, message) };
}
