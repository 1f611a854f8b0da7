import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashClaimScreen, NewClaimScreen } from '@/components/claims/new-claim-screen';

export default function NewClaimRoute(): ReactNode {
  const { incidentId } = useLocalSearchParams<{ incidentId?: string }>();
  return incidentId ? <CrashClaimScreen incidentId={incidentId} /> : <NewClaimScreen />;
}
