import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IncidentDetail } from '@/components/console/incident-detail';

// Also exported here, so that the queue and the call bar survive a failed detail.
export { ErrorBoundary } from '@/components/common/error-boundary';

export default function IncidentRoute(): ReactNode {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  return <IncidentDetail key={incidentId} incidentId={incidentId} />;
}
