import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIncidentTimeline } from '@/hooks/use-incident-handling';
import { formatTimeWithSeconds } from '@/lib/format';

import { SectionTitle } from '../common/list';
import { QueryContent } from '../common/query-content';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

export function TimelineCard({ incidentId }: { incidentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <SectionTitle title={t('console.timeline.title')} />
      <QueryContent query={useIncidentTimeline(incidentId)}>
        {(events) =>
          events.map(({ id, type, actorName, detail, createdAt }) => (
            <View key={id} accessible className="flex-row gap-3">
              <Text variant="caption" color="muted" isTabular>
                {formatTimeWithSeconds(createdAt)}
              </Text>
              <Text variant="caption" className="flex-1">
                {t(`console.timeline.events.${type}`, {
                  actor: actorName ?? t('console.timeline.user'),
                  detail,
                })}
              </Text>
            </View>
          ))
        }
      </QueryContent>
    </Card>
  );
}
