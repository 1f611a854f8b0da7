import { QueryClient, type QueryKey } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With the default networkMode, an offline request would pause instead of failing visibly.
      // There are no retries: the event stream invalidates every query when it reconnects.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reloads the queries under `queryKey`. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation does not restart a first load, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
