import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClipboard } from '@/hooks/use-clipboard';
import { useServerTime } from '@/hooks/use-server-time';
import { formatCoordinates } from '@/lib/format';
import type { Coordinates } from '@/lib/geo';
import { getCoordinates } from '@/lib/geo';
import { isInMapArea } from '@/lib/map/area';
import type { Schemas } from '@/models';

import { EmptyState } from '../common/empty-state';
import { IncidentMap } from '../map/incident-map';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { ImpactMetrics } from './impact-metrics';

interface IncidentProps {
  incident: Schemas['Incident'];
}

function FixDetails({ incident: { accuracyM, locatedAt } }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const serverNowMs = useServerTime();
  const parts = [
    accuracyM === null
      ? t('console.location.accuracyUnknown')
      : t('console.location.accuracy', { metres: Math.ceil(accuracyM) }),
    locatedAt === null
      ? t('console.location.ageUnknown')
      : t('console.location.age', { age: formatDistanceStrict(locatedAt, serverNowMs) }),
  ];
  return (
    <Text variant="caption" color="muted">
      {parts.join(' · ')}
    </Text>
  );
}

function CopyCoordinatesButton({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { isCopied, copyText } = useClipboard();
  return (
    <IconButton
      icon={isCopied ? Check : Copy}
      color="primary"
      label={t(isCopied ? 'console.copied' : 'console.location.copy')}
      onPress={() => copyText(formatCoordinates(coordinates))}
    />
  );
}

interface LocationProps extends IncidentProps {
  /** Set only for the assignee. */
  onEditAddress?(): void;
}

function LocationRow({ incident, onEditAddress }: LocationProps): ReactNode {
  const { t } = useTranslation();
  const coordinates = getCoordinates(incident);
  const editLabel = t('console.location.editAddress');

  if (!coordinates && !incident.address) {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="warning"
        title={t('console.location.unknown')}
        message={onEditAddress && t('console.location.askUser')}
        action={onEditAddress && { label: editLabel, icon: Pencil, onPress: onEditAddress }}
      />
    );
  }
  return (
    <View className="flex-row items-center py-3 pl-4 pr-1">
      <View className="flex-1">
        {coordinates ? (
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text selectable weight="semibold">
              {formatCoordinates(coordinates)}
            </Text>
            <FixDetails incident={incident} />
          </View>
        ) : null}
        <Text
          selectable
          variant={coordinates ? 'caption' : 'heading'}
          color={incident.address ? 'foreground' : 'muted'}
        >
          {incident.address ?? t('console.location.noAddress')}
        </Text>
      </View>
      {coordinates ? <CopyCoordinatesButton coordinates={coordinates} /> : null}
      {onEditAddress ? (
        <IconButton icon={Pencil} color="primary" label={editLabel} onPress={onEditAddress} />
      ) : null}
    </View>
  );
}

export function LocationPanel({ incident, onEditAddress }: LocationProps): ReactNode {
  const coordinates = getCoordinates(incident);
  const hasMap = coordinates !== null && isInMapArea(coordinates);
  return (
    <Card className={`overflow-hidden p-0 ${hasMap ? 'grow' : ''}`}>
      {hasMap ? (
        <View className="min-h-56 grow">
          <IncidentMap {...coordinates} />
        </View>
      ) : null}
      <LocationRow incident={incident} onEditAddress={onEditAddress} />
      {incident.type === 'crash' ? <ImpactMetrics incident={incident} /> : null}
    </Card>
  );
}
