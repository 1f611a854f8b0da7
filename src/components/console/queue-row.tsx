import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsHandling } from '@/hooks/use-incident-handling';
import { useServerTime } from '@/hooks/use-server-time';
import { getUserLabel } from '@/lib/console/incident-fields';
import { getElapsedMs, isOverdue, type QueueItem } from '@/lib/console/queue';
import { formatCoordinates, formatElapsed } from '@/lib/format';
import { getCoordinates } from '@/lib/geo';
import { formatPhone } from '@/lib/phone';
import type { Schemas } from '@/models';

import { Badge } from '../ui/badge';
import { Text } from '../ui/text';

type IncidentSummary = Schemas['IncidentSummary'];

/** The only part of a row that renders every second. */
function RowStatus({ incident }: { incident: IncidentSummary }): ReactNode {
  const { t } = useTranslation();
  const serverNowMs = useServerTime();
  const isCallOverdue = isOverdue(incident, serverNowMs);
  return (
    <>
      <Text
        variant="caption"
        weight={isCallOverdue ? 'semibold' : 'regular'}
        color={isCallOverdue ? 'error' : 'muted'}
        className="flex-1"
      >
        {t(isCallOverdue ? 'console.queue.overdue' : `console.statuses.${incident.status}`)}
      </Text>
      <Text weight="bold" color={isCallOverdue ? 'error' : 'foreground'} isTabular>
        {formatElapsed(getElapsedMs(incident, serverNowMs))}
      </Text>
    </>
  );
}

/** The number lets an agent match a caller on the phone line to a row. */
function RowFooter({ incident }: { incident: IncidentSummary }): ReactNode {
  const { t } = useTranslation();
  const isHandling = useIsHandling(incident);
  const assignee = incident.agentId
    ? t('console.queue.assignedTo', { name: incident.agentName })
    : t('console.queue.unassigned');
  return (
    <View className="flex-row gap-2">
      <Text
        variant="caption"
        weight={isHandling ? 'semibold' : 'regular'}
        color={isHandling ? 'primary' : 'muted'}
        numberOfLines={1}
        className="flex-1"
      >
        {isHandling ? t('console.queue.yours') : assignee}
      </Text>
      <Text variant="caption" color="muted">
        {formatPhone(incident.userPhone ?? '')}
      </Text>
    </View>
  );
}

interface QueueRowProps extends QueueItem {
  isSelected: boolean;
  onOpen(incident: IncidentSummary): void;
}

export const QueueRow = memo(function QueueRow(props: QueueRowProps): ReactNode {
  const { incident, groupIndex, groupSize, isSelected, onOpen } = props;
  const { t } = useTranslation();
  const coordinates = getCoordinates(incident);
  const position = coordinates ? formatCoordinates(coordinates) : t('console.location.unknown');
  // One user's incidents join into one card.
  const shapeClasses = [
    groupIndex === 0 ? 'rounded-t-card' : '',
    groupIndex === groupSize - 1 ? 'mb-2.5 rounded-b-card' : '',
    isSelected ? 'border-2 border-primary p-[13px]' : 'border border-border p-[14px]',
  ].join(' ');

  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={() => onOpen(incident)}
      className={`gap-0.5 bg-surface active:opacity-70 ${shapeClasses}`}
    >
      <View className="mb-1.5 flex-row items-center gap-2">
        <Badge
          tone={incident.type === 'crash' ? 'error' : 'warning'}
          label={t(`console.types.${incident.type}`)}
        />
        <RowStatus incident={incident} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {getUserLabel(incident)}
        </Text>
        {groupSize > 1 ? (
          <Text variant="caption" weight="medium" color="warning">
            {t('console.queue.groupPosition', { position: groupIndex + 1, total: groupSize })}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {incident.address ?? position}
      </Text>
      <RowFooter incident={incident} />
    </Pressable>
  );
});
