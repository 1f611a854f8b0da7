import { Platform } from 'react-native';

import type { Permissions } from '@/adapters/permissions';

import { GRANTED_PERMISSIONS, type SimulatorStore } from '../simulator/state';

const IOS_STATES = { sms: 'unsupported', batteryOptimization: 'unsupported' } as const;

export function createFakePermissions(store: SimulatorStore): Permissions {
  return {
    async getStatus() {
      const { permissions } = store.getState();
      const platformStates = Platform.OS === 'ios' ? IOS_STATES : {};
      return { ...permissions, states: { ...permissions.states, ...platformStates } };
    },
    async requestPermission(name) {
      const { permissions, promptResponse } = store.getState();
      const grantsLocation = name === 'location' && promptResponse === 'granted';
      store.setState({
        permissions: {
          ...permissions,
          states: { ...permissions.states, [name]: promptResponse },
          locationAccess: grantsLocation ? 'always' : permissions.locationAccess,
        },
      });
    },
    async openSettings() {
      if (store.getState().promptResponse === 'granted') {
        store.setState({ permissions: GRANTED_PERMISSIONS });
      }
    },
  };
}
