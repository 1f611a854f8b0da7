import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsTripPending } from '@/hooks/use-trips';
import { formatTime } from '@/lib/format';
import { getCrashOutcome } from '@/lib/trips/crash';
import { formatDistance, formatDuration } from '@/lib/trips/format';
import type { Schemas } from '@/models';

import { Badge } from '../ui/badge';
import { Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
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
  const topClasses = isFirstOfDay ? 'rounded-t-card border-t' : '';
  const bottomClasses = isLastOfDay ? 'mb-3 rounded-b-card border-b' : '';

  return (
    <View className={`border-x border-border bg-surface px-4 ${topClasses} ${bottomClasses}`}>
      {isFirstOfDay ? null : <Divider />}
      <Pressable
        role="button"
        onPress={() => router.navigate(`/trip/${trip.id}`)}
        className="flex-row items-center gap-3 py-3.5 active:opacity-70"
      >
        <RouteThumbnail route={trip.route} tone={isCrash ? 'error' : 'primary'} />
        {/* Unlike in a ListRow, a badge that does not fit beside the text wraps below it. */}
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          <View className="shrink grow">
            <Text weight="semibold">
              {formatTime(trip.startedAt)} – {formatTime(trip.endedAt)}
            </Text>
            <Text variant="caption" color="muted">
              {formatDistance(t, trip)} · {formatDuration(t, trip)}
            </Text>
          </View>
          {outcome ? (
            <Badge label={t(`trips.outcome.${outcome}`)} tone={isCrash ? 'error' : 'muted'} />
          ) : null}
          {isPending ? <Badge label={t('trips.pending')} tone="warning" /> : null}
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </Pressable>
    </View>
  );
});
