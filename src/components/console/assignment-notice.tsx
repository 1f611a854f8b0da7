import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignIncident, useTakeOverIncident } from '@/hooks/use-incident-handling';
import { formatTimeWithSeconds } from '@/lib/format';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';
import { Notice } from './notice';

interface IncidentProps {
  incident: Schemas['Incident'];
}

function UnassignedNotice({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAssignIncident();
  return (
    <>
      <Notice
        icon={TriangleAlert}
        tone="warning"
        message={t('console.assignment.unassigned')}
        action={{
          label: t('console.assignment.assign'),
          variant: 'primary',
          isLoading: isPending,
          onPress: () => mutate(incident.id),
        }}
      />
      <ErrorBanner error={error} />
    </>
  );
}

function OtherAssigneeNotice({ incident: { id, agentName: name } }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const takeOver = useTakeOverIncident();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={Headset}
        tone="primary"
        message={t('console.assignment.otherAgent', { name })}
        action={{ label: t('console.assignment.takeOver'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('console.assignment.takeOverTitle', { name })}
          message={t('console.assignment.takeOverMessage', { name })}
          confirmLabel={t('console.assignment.takeOverConfirm')}
          mutation={takeOver}
          onConfirm={() => takeOver.mutate(id)}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

/** Says why the signed-in agent is not handling the incident. */
export function AssignmentNotice({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { closedAt, outcome, agentId } = incident;
  if (closedAt && outcome) {
    const message = t('console.assignment.ended', {
      time: formatTimeWithSeconds(closedAt),
      outcome: t(`console.outcomes.${outcome}`),
    });
    return <Notice icon={CircleCheck} tone="muted" message={message} />;
  }
  return agentId ? (
    <OtherAssigneeNotice incident={incident} />
  ) : (
    <UnassignedNotice incident={incident} />
  );
}
