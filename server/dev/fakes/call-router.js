import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/http/problem.js';
/** A device that has sent no request for this long is offline. */
const PRESENCE_TIMEOUT_MS = 10_000;
export function createFakeCallRouter(clock) {
    const devices = new Map();
    const calls = new Map();
    function isOnline({ lastSeenAtMs }) {
        return clock.now().getTime() - lastSeenAtMs < PRESENCE_TIMEOUT_MS;
    }
    function isUserOnline(userId) {
        return [...devices.values()].some((device) => device.user.id === userId && isOnline(device));
    }
    function hasFailed({ caller, answerer, calledUserId }) {
        const isCalleeOnline = answerer
            ? isOnline(answerer)
            : calledUserId === null || isUserOnline(calledUserId);
        return !isOnline(caller) || !isCalleeOnline;
    }
    function findJoinedCall(device) {
        return [...calls.values()].find((call) => call.caller === device || call.answerer === device);
    }
    function isRingingDevice(call, device) {
        const { id, role } = device.user;
        const isCallee = call.calledUserId === null ? role === 'agent' : call.calledUserId === id;
        return isCallee && !call.answerer && !call.declinedDevices.has(device) && !hasFailed(call);
    }
    function getStatus(call, device) {
        if (hasFailed(call))
            return 'failed';
        if (call.answerer)
            return 'connected';
        return call.caller === device ? 'outgoing' : 'incoming';
    }
    return {
        registerDevice(deviceId, user) {
            // A tab that signs in to another account is another device.
            const key = `${user.id} ${deviceId}`;
            const device = devices.get(key) ?? { user, lastSeenAtMs: 0 };
            devices.set(key, Object.assign(device, { user, lastSeenAtMs: clock.now().getTime() }));
            return device;
        },
        findDeviceCall(device) {
            const call = findJoinedCall(device) ??
                [...calls.values()].find((candidate) => isRingingDevice(candidate, device));
            if (!call) {
                return null;
            }
            const remoteDevice = call.caller === device ? call.answerer : call.caller;
            return {
                id: call.id,
                incidentId: call.incidentId,
                status: getStatus(call, device),
                remoteName: remoteDevice?.user.fullName ?? '',
            };
        },
        startCall(caller, incidentId, calledUserId) {
            const call = { id: randomUUID(), incidentId, caller, calledUserId, answerer: null };
            calls.set(call.id, { ...call, declinedDevices: new Set() });
        },
        answerCall(device, callId) {
            const call = calls.get(callId);
            if (!call || !isRingingDevice(call, device)) {
                throw new ApiError(409, 'actionNotAllowed', `Call ${callId} is not ringing this device`);
            }
            call.answerer = device;
        },
        endCall(device, callId) {
            const call = calls.get(callId);
            // One agent's refusal leaves the call ringing for the others.
            if (call === findJoinedCall(device) || call?.calledUserId === device.user.id) {
                calls.delete(callId);
            }
            else {
                call?.declinedDevices.add(device);
            }
        },
    };
}
