import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IncidentStatusScreen } from '@/components/incident/incident-status-screen';

export default function IncidentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncidentStatusScreen incidentId={id} />;
}
