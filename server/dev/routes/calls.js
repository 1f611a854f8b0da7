import { Router } from 'express';
import { z } from 'zod';
import { createFakeCallRouter } from '../fakes/call-router.js';
import { getCaller } from './caller.js';
const newCallSchema = z.object({ incidentId: z.string() });
/** Serves the app's fake VoiceCall. A response body is the device's current call, or null. */
export function createCallRoutes(services, clock) {
    const router = Router();
    const calls = createFakeCallRouter(clock);
    function registerDevice(request) {
        return calls.registerDevice(request.params.deviceId, getCaller(services, request));
    }
    // Polled, because a browser allows six connections per host and each tab holds an event stream.
    router.get('/devices/:deviceId/calls/current', (request, response) => {
        response.set('Cache-Control', 'no-store').json(calls.findDeviceCall(registerDevice(request)));
    });
    router.post('/devices/:deviceId/calls', (request, response) => {
        const device = registerDevice(request);
        const { incidentId } = newCallSchema.parse(request.body);
        const { userId } = services.handling.getVisibleIncident(device.user, incidentId);
        calls.startCall(device, incidentId, device.user.role === 'agent' ? userId : null);
        response.json(calls.findDeviceCall(device));
    });
    router.post('/devices/:deviceId/calls/:callId/answer', (request, response) => {
        const device = registerDevice(request);
        calls.answerCall(device, request.params.callId);
        response.json(calls.findDeviceCall(device));
    });
    router.delete('/devices/:deviceId/calls/:callId', (request, response) => {
        const device = registerDevice(request);
        calls.endCall(device, request.params.callId);
        response.json(calls.findDeviceCall(device));
    });
    return router;
}
