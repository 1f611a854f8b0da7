import { createSession } from 'better-sse';
import { Router } from 'express';
const HEARTBEAT_INTERVAL_MS = 5000;
export function createEventRoutes({ events, sessions }, clock, shutdownSignal) {
    const router = Router();
    const openResponses = new Set();
    // An open stream would block server.close().
    shutdownSignal.addEventListener('abort', () => {
        openResponses.forEach((response) => response.destroy());
    });
    router.get('/events', async (request, response) => {
        const { user, tokenHash } = response.locals;
        const stream = await createSession(request, response, { keepAlive: null });
        if (response.destroyed) {
            return;
        }
        function sendEvent(event) {
            if (stream.isConnected && sessions.isSessionValid(tokenHash)) {
                stream.push(event);
            }
            else {
                response.destroy();
            }
        }
        function sendHeartbeat() {
            sendEvent({ type: 'heartbeat', serverTime: clock.now().toISOString() });
        }
        const unsubscribe = events.subscribeUser(user, sendEvent);
        const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
        openResponses.add(response);
        response.once('close', () => {
            unsubscribe();
            clearInterval(heartbeatTimer);
            openResponses.delete(response);
        });
        sendHeartbeat();
    });
    return router;
}
