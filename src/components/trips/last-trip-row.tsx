import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useTrips } from '@/hooks/use-trips';
import { formatTime } from '@/lib/format';
import { formatDay, formatDistance } from '@/lib/trips/format';

import { ListRow } from '../common/list';

/** Opens the newest trip, or the Trips tab while there is none. */
export function LastTripRow(): ReactNode {
  const { t } = useTranslation();
  const { trips, error } = useTrips();
  const nowMs = useCurrentTime(60_000);
  const trip = trips?.[0];

  function getSubtitle(): string {
    if (trip) {
      const day = formatDay(t, trip.endedAt, nowMs);
      return `${day} ${formatTime(trip.endedAt)} · ${formatDistance(t, trip)}`;
    }
    if (trips) {
      return t('trips.lastTrip.none');
    }
    return t(error ? 'trips.lastTrip.unavailable' : 'common.loading');
  }

  return (
    <ListRow
      icon={Route}
      title={t('trips.lastTrip.title')}
      subtitle={getSubtitle()}
      onPress={() => router.navigate(trip ? `/trip/${trip.id}` : '/trips')}
    />
  );
}
