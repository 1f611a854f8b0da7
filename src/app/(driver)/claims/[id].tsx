import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClaimScreen } from '@/components/claims/claim-screen';

export default function ClaimRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClaimScreen claimId={id} />;
}
