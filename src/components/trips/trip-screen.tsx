import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTripPending, useTrip } from '@/hooks/use-trips';
import { formatDate } from '@/lib/format';
import { getCrashOutcome, getCrashPoint } from '@/lib/trips/crash';
import { formatDistance, formatDuration } from '@/lib/trips/format';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { QueryContent } from '../common/query-content';
import { navigateBack, Screen } from '../common/screen';
import { Button } from '../ui/button';
import { Card, Divider } from '../ui/card';
import { Text } from '../ui/text';
import { DeleteTripButton } from './delete-trip-button';
import { RouteMap } from './route-map';
import { TripTimeline } from './trip-timeline';

function RouteCard({ trip }: { trip: Schemas['Trip'] }): ReactNode {
  const { t } = useTranslation();
  const speed = Math.round(trip.maxSpeedKmh);
  const metrics = [
    { label: t('trips.detail.distance'), value: formatDistance(t, trip) },
    { label: t('trips.detail.duration'), value: formatDuration(t, trip) },
    { label: t('trips.detail.maxSpeed'), value: t('trips.units.speed', { speed }) },
  ];
  return (
    <Card className="overflow-hidden p-0">
      <RouteMap route={trip.route} crashPoint={getCrashPoint(trip)} />
      <Divider />
      <View className="flex-row flex-wrap gap-3 p-4">
        {metrics.map(({ label, value }) => (
          <View key={label} accessible className="grow">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function TripScreen({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  const isPending = useIsTripPending(tripId);
  const trip = query.data;

  return (
    <Screen
      title={trip ? formatDate(trip.startedAt) : t('trips.detail.title')}
      onBack={navigateBack}
      headerAction={trip ? <DeleteTripButton trip={trip} /> : null}
      footer={
        trip && getCrashOutcome(trip) === 'crash' ? (
          <Button
            icon={FileText}
            label={t('trips.detail.startClaim')}
            onPress={() => router.navigate(`/claims/new?incidentId=${trip.incidentId}`)}
          />
        ) : null
      }
    >
      {isPending ? (
        <Banner tone="warning" icon={CloudUpload} message={t('trips.detail.pending')} />
      ) : null}
      <QueryContent query={query}>
        {(loadedTrip) => (
          <>
            <RouteCard trip={loadedTrip} />
            <TripTimeline trip={loadedTrip} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
