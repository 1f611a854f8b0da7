import { randomUUID } from 'node:crypto';

import type { Clock } from '../../src/adapters/clock.js';
import { ApiError } from '../../src/http/problem.js';
import type { User } from '../../src/models.js';

/** A device that has sent no request for this long is offline. */
const PRESENCE_TIMEOUT_MS = 10_000;

/** One running app, such as a browser tab. */
export interface Device {
  user: User;
  lastSeenAtMs: number;
}

interface Call {
  id: string;
  incidentId: string;
  caller: Device;
  /** Null when the call rings every agent. */
  calledUserId: string | null;
  answerer: Device | null;
  declinedDevices: Set<Device>;
}

/** A call as one device sees it. */
export interface DeviceCall {
  id: string;
  incidentId: string;
  status: 'incoming' | 'outgoing' | 'connected' | 'failed';
  remoteName: string;
}

/** The signalling of a voice vendor, in memory. It carries no audio. */
export interface FakeCallRouter {
  /** Records that the device is online. */
  registerDevice(deviceId: string, user: User): Device;
  findDeviceCall(device: Device): DeviceCall | null;
  startCall(device: Device, incidentId: string, calledUserId: string | null): void;
  answerCall(device: Device, callId: string): void;
  endCall(device: Device, callId: string): void;
}

export function createFakeCallRouter(clock: Clock): FakeCallRouter {
  const devices = new Map<string, Device>();
  const calls = new Map<string, Call>();

  function isOnline({ lastSeenAtMs }: Device): boolean {
    return clock.now().getTime() - lastSeenAtMs < PRESENCE_TIMEOUT_MS;
  }

  function isUserOnline(userId: string): boolean {
    return [...devices.values()].some((device) => device.user.id === userId && isOnline(device));
  }

  function hasFailed({ caller, answerer, calledUserId }: Call): boolean {
    const isCalleeOnline = answerer
      ? isOnline(answerer)
      : calledUserId === null || isUserOnline(calledUserId);
    return !isOnline(caller) || !isCalleeOnline;
  }

  function findJoinedCall(device: Device): Call | undefined {
    return [...calls.values()].find((call) => call.caller === device || call.answerer === device);
  }

  function isRingingDevice(call: Call, device: Device): boolean {
    const { id, role } = device.user;
    const isCallee = call.calledUserId === null ? role === 'agent' : call.calledUserId === id;
    return isCallee && !call.answerer && !call.declinedDevices.has(device) && !hasFailed(call);
  }

  function getStatus(call: Call, device: Device): DeviceCall['status'] {
    if (hasFailed(call)) return 'failed';
    if (call.answerer) return 'connected';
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
      const call =
        findJoinedCall(device) ??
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
      } else {
        call?.declinedDevices.add(device);
      }
    },
  };
}
