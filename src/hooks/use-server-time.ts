import { useCurrentTime } from './use-current-time';
import { useStoreState } from './use-store-state';

/** The server's epoch time, updated every second. The device's own clock may be wrong. */
export function useServerTime(): number {
  return useCurrentTime() + useStoreState('connection', (state) => state.serverClockOffsetMs);
}
