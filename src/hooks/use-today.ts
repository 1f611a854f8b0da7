import { toSouthAfricanDate } from '@/lib/south-african-time';

import { useCurrentTime } from './use-current-time';

/** Today's calendar date in South Africa, where a claim's days are counted. */
export function useToday(): string {
  return toSouthAfricanDate(useCurrentTime(60_000));
}
