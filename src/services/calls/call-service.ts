import { runDetached } from '@/lib/logging';
import { isDriver } from '@/lib/roles';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscription';
import { resetStore } from '@/stores/persisted-store';

import type { RunningService, ServiceContext } from '../context';
import { type AgentCalls, createAgentCalls } from './agent-calls';
import { type CallController, createCallController } from './call-controller';
import { createDriverCalls, type DriverCalls } from './driver-calls';

/** Calls between drivers and agents. A call outlives every screen. */
export type CallService = RunningService &
  Pick<DriverCalls, 'callCentre'> &
  Pick<AgentCalls, 'callUser'> &
  Pick<CallController, 'answerCall' | 'cancelRinging' | 'endCall' | 'setAudio' | 'setMinimized'>;

function startRingtone({ stores, soundPlayer }: ServiceContext): Unsubscribe {
  return stores.call.subscribe((state, previous) => {
    const isRinging = state.call?.status === 'incoming';
    if (isRinging !== (previous.call?.status === 'incoming')) {
      runDetached('Ringtone', async () =>
        isRinging ? soundPlayer.playSound('ringtone') : soundPlayer.stopSound('ringtone'),
      );
    }
  });
}

/** Keeps the device reachable while a driver or an agent is signed in. */
function startRegistration(
  { stores, voiceCall }: ServiceContext,
  controller: CallController,
): Unsubscribe {
  let unsubscribe: Unsubscribe | undefined;

  function registerDevice(): void {
    const { user } = stores.session.getState();
    const takesCalls = isDriver(user) || user?.role === 'agent';
    unsubscribe = takesCalls ? voiceCall.registerDevice(controller.handleEvent) : undefined;
  }

  function unregisterDevice(): void {
    controller.endCall();
    resetStore(stores.call);
    unsubscribe?.();
  }

  registerDevice();
  return combineSubscriptions(
    unregisterDevice,
    stores.session.subscribe((state, previous) => {
      if (state.user?.id !== previous.user?.id) {
        unregisterDevice();
        registerDevice();
      }
    }),
  );
}

export function createCallService(context: ServiceContext): CallService {
  const controller = createCallController(context, (call, result) => {
    const roleCalls = isDriver(context.stores.session.getState().user) ? driverCalls : agentCalls;
    roleCalls.handleResult(call, result);
  });
  const driverCalls = createDriverCalls(context, controller);
  const agentCalls = createAgentCalls(context, controller);
  const { answerCall, cancelRinging, endCall, setAudio, setMinimized } = controller;

  return {
    callCentre: driverCalls.callCentre,
    callUser: agentCalls.callUser,
    answerCall,
    cancelRinging,
    endCall,
    setAudio,
    setMinimized,
    stop: combineSubscriptions(
      driverCalls.stop,
      startRegistration(context, controller),
      startRingtone(context),
    ),
  };
}
