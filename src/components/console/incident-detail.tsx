import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIncident, useIsHandling } from '@/hooks/use-incident-handling';
import { useIncidentQueue } from '@/hooks/use-incident-queue';
import type { Schemas } from '@/models';

import { QueryContent } from '../common/query-content';
import { AddressSheet } from '../incident/address-sheet';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { ActionBar } from './action-bar';
import { AssignmentNotice } from './assignment-notice';
import { DetailHeader } from './detail-header';
import { DetailLayout } from './detail-layout';
import { DispatchCard } from './dispatch-card';
import { LocationPanel } from './location-panel';
import { MedicalIdPanel } from './medical-id-panel';
import { NextStepNotice } from './next-step-notice';
import { TimelineCard } from './timeline-card';

/** In the stacked layout, where the detail hides the queue. */
function QueueLink(): ReactNode {
  const { t } = useTranslation();
  const { data: queue = [] } = useIncidentQueue();
  const waitingCount = queue.filter(({ agentId }) => agentId === null).length;
  return (
    <View className="-my-2 flex-row items-center lg:hidden">
      <Button
        label={t('console.queue.title')}
        icon={ArrowLeft}
        variant="link"
        size="small"
        onPress={() => router.dismissTo('/console')}
        className="pl-0"
      />
      {waitingCount > 0 ? (
        <Badge tone="error" label={t('console.queue.waitingCount', { count: waitingCount })} />
      ) : null}
    </View>
  );
}

interface DetailContentProps {
  incident: Schemas['Incident'];
  onRefresh(): Promise<unknown>;
}

function DetailContent({ incident, onRefresh }: DetailContentProps): ReactNode {
  const isHandling = useIsHandling(incident);
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  return (
    <>
      <DetailLayout
        header={
          <>
            <DetailHeader incident={incident} />
            {isHandling ? (
              <NextStepNotice incident={incident} />
            ) : (
              <AssignmentNotice incident={incident} />
            )}
          </>
        }
        mainColumn={
          <>
            <DispatchCard incident={incident} />
            <LocationPanel
              incident={incident}
              onEditAddress={isHandling ? () => setIsEditingAddress(true) : undefined}
            />
          </>
        }
        sideColumn={
          <>
            <MedicalIdPanel incident={incident} />
            <TimelineCard incidentId={incident.id} />
          </>
        }
        onRefresh={onRefresh}
      />
      {isHandling ? <ActionBar incident={incident} /> : null}
      {isEditingAddress ? (
        <AddressSheet incident={incident} onClose={() => setIsEditingAddress(false)} />
      ) : null}
    </>
  );
}

export function IncidentDetail({ incidentId }: { incidentId: string }): ReactNode {
  const query = useIncident(incidentId);
  return (
    <View role="main" className="flex-1 gap-3 px-4 pb-2 pt-3 lg:pl-0">
      <QueueLink />
      <QueryContent query={query}>
        {(incident) => <DetailContent incident={incident} onRefresh={query.refetch} />}
      </QueryContent>
    </View>
  );
}
