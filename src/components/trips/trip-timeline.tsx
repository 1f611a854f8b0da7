import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { formatCoordinates, formatTime } from '@/lib/format';
import { getCrashOutcome, getCrashPoint } from '@/lib/trips/crash';
import type { Schemas } from '@/models';

import { ListGroup, ListRow } from '../common/list';
import { Text } from '../ui/text';
import { type Endpoint, EndpointMarker } from './route-shapes';

function EventTime({ time }: { time: string }): ReactNode {
  return (
    <Text color="muted" isTabular>
      {formatTime(time)}
    </Text>
  );
}

function EndpointRow({ endpoint, time }: { endpoint: Endpoint; time: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`trips.detail.${endpoint}`)}
      leading={
        <View aria-hidden className="rounded-xl bg-muted-tint">
          <Svg width={40} height={40}>
            <EndpointMarker endpoint={endpoint} x={20} y={20} />
          </Svg>
        </View>
      }
      trailing={<EventTime time={time} />}
    />
  );
}

/** The start, any incident and the end. Also the legend of the map's markers. */
export function TripTimeline({ trip }: { trip: Schemas['Trip'] }): ReactNode {
  const { t } = useTranslation();
  const outcome = getCrashOutcome(trip);
  const crashPoint = getCrashPoint(trip);
  const incidentTime = trip.crash ? <EventTime time={trip.crash.occurredAt} /> : null;
  return (
    <ListGroup>
      <EndpointRow endpoint="start" time={trip.startedAt} />
      {outcome === 'crash' ? (
        <ListRow
          icon={MapPin}
          tone="error"
          title={t('trips.detail.crash')}
          subtitle={crashPoint ? formatCoordinates(crashPoint) : undefined}
          trailing={incidentTime}
        />
      ) : null}
      {outcome === 'falseAlarm' ? (
        <ListRow
          icon={ShieldCheck}
          tone="muted"
          title={t('trips.outcome.falseAlarm')}
          subtitle={t('trips.detail.falseAlarm')}
          trailing={incidentTime}
        />
      ) : null}
      <EndpointRow endpoint="end" time={trip.endedAt} />
    </ListGroup>
  );
}
