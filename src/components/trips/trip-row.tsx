import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTripPending } from '@/hooks/use-trips';
import { formatTime } from '@/lib/format';
import { getCrashOutcome } from '@/lib/trips/crash';
import { formatDistance, formatDuration } from '@/lib/trips/format';
import type { Schemas } from '@/models';

import { ListRow } from '../common/list';
import { Badge } from '../ui/badge';
import { Divider } from '../ui/card';
import { RouteThumbnail } from './route-thumbnail';

interface TripRowProps {
  trip: Schemas['Trip'];
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Draws its own part of the day's card, so that the list recycles single rows. */
export const TripRow = memo(function TripRow(props: TripRowProps): ReactNode {
  const { trip, isFirstOfDay, isLastOfDay } = props;
  const { t } = useTranslation();
  const isPending = useIsTripPending(trip.id);
  const outcome = getCrashOutcome(trip);
  const isCrash = outcome === 'crash';
  const summary = `${formatDistance(t, trip)} · ${formatDuration(t, trip)}`;
  const topClasses = isFirstOfDay ? 'rounded-t-card border-t' : '';
  const bottomClasses = isLastOfDay ? 'mb-3 rounded-b-card border-b' : '';

  return (
    <View className={`border-x border-border bg-surface px-4 ${topClasses} ${bottomClasses}`}>
      {isFirstOfDay ? null : <Divider />}
      <ListRow
        title={`${formatTime(trip.startedAt)} – ${formatTime(trip.endedAt)}`}
        subtitle={isPending ? `${summary}\n${t('trips.pending')}` : summary}
        leading={<RouteThumbnail route={trip.route} tone={isCrash ? 'error' : 'primary'} />}
        trailing={
          outcome ? (
            <View className="max-w-24">
              <Badge label={t(`trips.outcome.${outcome}`)} tone={isCrash ? 'error' : 'muted'} />
            </View>
          ) : null
        }
        onPress={() => router.navigate(`/trip/${trip.id}`)}
      />
    </View>
  );
});
