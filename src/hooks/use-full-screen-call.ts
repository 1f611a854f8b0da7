import { isDriver } from '@/lib/roles';
import type { Call } from '@/stores/call';

import { useStoreState } from './use-store-state';

/** The call that covers a driver's screen. An agent's call is a bar in the console. */
export function useFullScreenCall(): Call | null {
  const isDriverSignedIn = useStoreState('session', ({ user }) => isDriver(user));
  return useStoreState('call', ({ call }) =>
    isDriverSignedIn && !call?.isMinimized ? call : null,
  );
}
