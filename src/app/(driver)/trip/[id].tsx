import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TripScreen } from '@/components/trips/trip-screen';

export default function TripRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TripScreen tripId={id} />;
}
