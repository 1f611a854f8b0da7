import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useIncidentQueue } from '@/hooks/use-incident-queue';
import { useStoreState } from '@/hooks/use-store-state';
import { formatCoordinates, formatElapsed } from '@/lib/format';
import { formatPhone } from '@/lib/phone';
import type { Schemas } from '@/models';

import { EmptyState } from '../common/empty-state';
import { QueryContent } from '../common/query-content';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

function QueueRow({ incident }: { incident: Schemas['IncidentSummary'] }): ReactNode {
  const { t } = useTranslation();
  const { type, lat, lng, userName, userPhone, openedAt, createdAt } = incident;
  const clockOffsetMs = useStoreState('connection', (state) => state.serverClockOffsetMs);
  const elapsedMs = useCurrentTime() + clockOffsetMs - Date.parse(openedAt ?? createdAt);
  return (
    <Card className="gap-1">
      <View className="mb-1 flex-row items-center justify-between">
        <Badge tone={type === 'crash' ? 'error' : 'warning'} label={t(`console.types.${type}`)} />
        <Text weight="bold" isTabular>
          {formatElapsed(elapsedMs)}
        </Text>
      </View>
      <Text weight="semibold">{userName || formatPhone(userPhone ?? '')}</Text>
      <Text variant="caption" color="muted" isTabular>
        {lat === null || lng === null
          ? t('console.queue.noLocation')
          : formatCoordinates({ lat, lng })}
      </Text>
    </Card>
  );
}

export function IncidentQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useIncidentQueue();
  return (
    <ScrollView contentContainerClassName="grow gap-3 p-4">
      <Text role="heading" variant="heading">
        {t('console.queue.title')}
      </Text>
      <QueryContent query={query}>
        {(incidents) =>
          incidents.length === 0 ? (
            <EmptyState
              icon={Inbox}
              title={t('console.queue.emptyTitle')}
              message={t('console.queue.emptyMessage')}
            />
          ) : (
            incidents.map((incident) => <QueueRow key={incident.id} incident={incident} />)
          )
        }
      </QueryContent>
    </ScrollView>
  );
}
