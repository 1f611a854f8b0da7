import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';

import { useAssignIncident } from '@/hooks/use-incident-handling';
import { useIncidentQueue } from '@/hooks/use-incident-queue';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { groupQueueByUser } from '@/lib/console/queue';
import type { Schemas } from '@/models';

import { EmptyState } from '../common/empty-state';
import { QueryContent } from '../common/query-content';
import { Text } from '../ui/text';
import { QueueRow } from './queue-row';

/** In viewport heights. Each mounted row runs a timer. */
const RENDER_WINDOW_SIZE = 5;

export function IncidentQueue({ selectedId }: { selectedId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const query = useIncidentQueue();
  const refreshProps = usePullToRefresh(query.refetch);
  const { mutate: assignIncident } = useAssignIncident();
  const items = useMemo(() => groupQueueByUser(query.data ?? []), [query.data]);

  // The press assigns, not the route, so a released incident stays unassigned while it is shown.
  // If the assignment fails, the detail names the agent who won or offers it again.
  const openIncident = useCallback(
    ({ id, agentId }: Schemas['IncidentSummary']) => {
      if (agentId === null) {
        assignIncident(id);
      }
      router.navigate(`/console/incidents/${id}`);
    },
    [assignIncident],
  );

  return (
    <View className="flex-1 gap-2 px-4">
      <View className="min-h-16 flex-row items-center justify-between gap-3 pt-2">
        <Text role="heading" variant="heading" className="shrink">
          {t('console.queue.title')}
        </Text>
        {items.length > 0 ? (
          <Text variant="caption" color="muted">
            {t('console.queue.openCount', { count: items.length })}
          </Text>
        ) : null}
      </View>
      <QueryContent query={query}>
        {() => (
          <FlatList
            data={items}
            keyExtractor={({ incident }) => incident.id}
            renderItem={({ item }) => (
              <QueueRow
                {...item}
                isSelected={item.incident.id === selectedId}
                onOpen={openIncident}
              />
            )}
            windowSize={RENDER_WINDOW_SIZE}
            contentContainerClassName="grow pb-2"
            refreshControl={<RefreshControl {...refreshProps} />}
            ListEmptyComponent={
              <EmptyState
                icon={Inbox}
                title={t('console.queue.emptyTitle')}
                message={t('console.queue.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </View>
  );
}
