import type { Adapters, PhoneAdapters } from '@/adapters';
import type { Fetch } from '@/adapters/http';

import type { Simulator } from '../simulator/simulator';
import { subscribeToValue } from '../simulator/state';
import { createFakeLifecycle } from './lifecycle';
import { createFakeFetch, createFakeNetwork } from './network';
import { createFakePermissions } from './permissions';
import { createFakePositionSource } from './position-source';
import { createFakePush } from './push';

/** The adapters that the simulator drives, for the dev entry and the tests. */
export function createSimulatedAdapters(
  { store, clock }: Simulator,
  fetch: Fetch,
): Pick<Adapters, 'clock' | 'fetch' | 'network' | 'lifecycle' | 'dialer'> {
  return {
    clock,
    fetch: createFakeFetch(store, fetch),
    network: createFakeNetwork(store),
    lifecycle: createFakeLifecycle(store),
    dialer: {
      async dialNumber(phoneNumber) {
        store.setState(({ dialedNumbers }) => ({ dialedNumbers: [...dialedNumbers, phoneNumber] }));
      },
    },
  };
}

export function createSimulatedPhoneAdapters(
  simulator: Simulator,
  deliverSms: (to: string, body: string) => Promise<unknown>,
): Pick<
  PhoneAdapters,
  'sensorSource' | 'notifier' | 'permissions' | 'positionSource' | 'battery' | 'smsSender' | 'push'
> {
  const { store, sensorSource, notifier } = simulator;
  return {
    sensorSource,
    notifier,
    permissions: createFakePermissions(store),
    positionSource: createFakePositionSource(simulator),
    push: createFakePush(store),
    battery: {
      getStatus: async () => store.getState().battery,
      onChange: (listener) => subscribeToValue(store, 'battery', listener),
    },
    smsSender: {
      async sendSms(to, body) {
        const { smsResult } = store.getState();
        if (smsResult === 'failed') {
          throw new Error('Simulated SMS failure');
        }
        if (smsResult === 'sent') {
          await deliverSms(to, body);
        }
        return smsResult;
      },
    },
  };
}
