import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/lib/subscription';

/** A hint to retry early. It has false negatives, so it never suppresses a request. */
export interface Network {
  onReconnect(listener: () => void): Unsubscribe;
}

export function createNetwork(apiUrl: string): Network {
  // By default NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    onReconnect(listener) {
      let previousConnection = '';
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // NetInfo also reports changes of signal strength, which are not a reconnection.
        const connection = `${type} ${isConnected} ${isInternetReachable}`;
        if (isConnected && connection !== previousConnection) {
          listener();
        }
        previousConnection = connection;
      });
    },
  };
}
