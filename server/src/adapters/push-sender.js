import { postToGateway } from './gateway.js';
export function createGatewayPushSender(gateway) {
    return { sendPush: (message) => postToGateway(gateway, message) };
}
