import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { useCurrentTime } from '@/hooks/use-current-time';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useLoadOlderTrips, useTrips } from '@/hooks/use-trips';
import { formatDay } from '@/lib/trips/format';
import { groupTripsByDay, type TripListItem } from '@/lib/trips/trip-list';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { EmptyState } from '../common/empty-state';
import { SectionTitle } from '../common/list';
import { LoadingState, QueryContent, StaleDataBanner } from '../common/query-content';
import { Screen, ScreenFrame } from '../common/screen';
import { TripRow } from './trip-row';

function DayHeading({ dayStartMs }: { dayStartMs: number }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(60_000);
  return (
    <View className="py-2">
      <SectionTitle title={formatDay(t, dayStartMs, nowMs)} />
    </View>
  );
}

function renderItem({ item }: ListRenderItemInfo<TripListItem>): ReactElement {
  return item.type === 'day' ? (
    <DayHeading dayStartMs={item.dayStartMs} />
  ) : (
    <TripRow trip={item.trip} isFirstOfDay={item.isFirstOfDay} isLastOfDay={item.isLastOfDay} />
  );
}

interface TripListProps {
  trips: Schemas['Trip'][];
  nextCursor: string | null;
  onRefresh(): Promise<unknown>;
}

function TripList({ trips, nextCursor, onRefresh }: TripListProps): ReactNode {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(onRefresh);
  const olderTrips = useLoadOlderTrips();
  const items = useMemo(() => groupTripsByDay(trips), [trips]);

  function loadOlderTrips(): void {
    if (nextCursor && !olderTrips.isPending) {
      olderTrips.mutate(nextCursor);
    }
  }

  const footer = olderTrips.isError ? (
    <Banner
      tone="warning"
      message={t('trips.olderTripsFailed')}
      action={{ label: t('common.retry'), onPress: loadOlderTrips }}
    />
  ) : (
    <LoadingState />
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      // By default, a new trip would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadOlderTrips}
      onEndReachedThreshold={1}
      ListFooterComponent={nextCursor ? footer : null}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 8 }}
    />
  );
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const { trips, nextCursor, error, refetch } = useTrips();

  if (!trips?.length) {
    return (
      <Screen title={t('common.tabs.trips')} onRefresh={refetch}>
        <QueryContent query={{ data: trips, error, refetch }}>
          {() => (
            <EmptyState
              icon={Route}
              title={t('trips.empty.title')}
              message={t('trips.empty.message')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <ScreenFrame title={t('common.tabs.trips')}>
      {error ? (
        <View className="px-5 py-2">
          <StaleDataBanner error={error} onRetry={refetch} />
        </View>
      ) : null}
      <TripList trips={trips} nextCursor={nextCursor} onRefresh={refetch} />
    </ScreenFrame>
  );
}
