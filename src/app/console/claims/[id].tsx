import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewScreen } from '@/components/claims/board/review-screen';

export default function ClaimReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewScreen claimId={id} />;
}
