import { useEffect, useState } from 'react';

import { startInterval } from '@/lib/subscription';

import { useServices } from './use-services';

/** The clock's epoch time, updated every `intervalMs`. */
export function useCurrentTime(intervalMs = 1000): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => startInterval(() => setNowMs(clock.now()), intervalMs), [clock, intervalMs]);
  return nowMs;
}
