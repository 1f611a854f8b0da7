import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { isCancelled, isCountingDown, needsUpload } from '@/lib/incidents/queued-incident';

import { useStoreState } from './use-store-state';

/**
 * Opens the status screen once per incident: when it leaves the countdown uncancelled, when its
 * cancellation fails to arrive, or when the app starts while it is undelivered.
 */
export function useIncidentNavigation(): void {
  const userId = useStoreState('session', ({ user }) => user?.id);
  const entry = useStoreState('uploadQueue', ({ entries }) =>
    entries.findLast((candidate) => candidate.userId === userId && !isCountingDown(candidate)),
  );
  const shownIdRef = useRef(entry && !needsUpload(entry) ? entry.id : undefined);
  const incidentId = entry && (!isCancelled(entry) || entry.hasFailedAttempt) ? entry.id : null;

  useEffect(() => {
    if (incidentId && incidentId !== shownIdRef.current) {
      shownIdRef.current = incidentId;
      router.navigate(`/incident/${incidentId}`);
    }
  }, [incidentId]);
}
