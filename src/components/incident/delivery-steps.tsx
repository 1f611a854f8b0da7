import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoneServices } from '@/hooks/use-services';
import { formatTime } from '@/lib/format';
import {
  isCancelled,
  isUnsent,
  needsUpload,
  type QueuedIncident,
  RETRY_INTERVAL_MS,
} from '@/lib/incidents/queued-incident';
import type { Schemas } from '@/models';

import { ListGroup, ListRow } from '../common/list';

interface SmsRowProps {
  incidentId: string;
  sms: NonNullable<QueuedIncident['sms']>;
}

function SmsRow({ incidentId, sms: { result, finishedAtMs } }: SmsRowProps): ReactNode {
  const { t } = useTranslation();
  const { delivery } = usePhoneServices();
  const needsUser = result === 'dismissed' || result === 'unconfirmed';
  return (
    <ListRow
      icon={MessageSquare}
      tone={result === 'sent' ? 'primary' : 'warning'}
      title={t(`incident.sms.${result}.title`)}
      subtitle={result === 'sent' ? formatTime(finishedAtMs) : t(`incident.sms.${result}.hint`)}
      onPress={needsUser ? () => delivery.resendSms(incidentId) : undefined}
    />
  );
}

function UploadRow({ entry, nowMs }: { entry: QueuedIncident; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = Math.max(0, nowMs - (entry.lastAttempt?.startedAtMs ?? 0));
  const seconds = Math.ceil((RETRY_INTERVAL_MS - elapsedMs) / 1000);
  const isFirstUpload = isUnsent(entry) && !isCancelled(entry);
  return (
    <ListRow
      icon={RefreshCw}
      tone="warning"
      title={t(isFirstUpload ? 'incident.steps.sendingAlert' : 'incident.steps.sendingUpdate')}
      subtitle={
        entry.hasFailedAttempt && seconds > 0
          ? t('incident.steps.nextAttempt', { seconds })
          : t('incident.steps.attempting')
      }
    />
  );
}

interface DeliveryStepsProps {
  entry: QueuedIncident | undefined;
  incident: Schemas['IncidentSummary'] | undefined;
  nowMs: number;
}

export function DeliverySteps({ entry, incident, nowMs }: DeliveryStepsProps): ReactNode {
  const { t } = useTranslation();
  const type = entry?.type ?? incident?.type ?? 'crash';
  const occurredAt = incident?.occurredAt ?? entry?.occurredAtMs ?? nowMs;
  const isReceived = incident !== undefined || (entry !== undefined && !isUnsent(entry));

  return (
    <ListGroup>
      <ListRow icon={Check} title={t(`incident.steps.${type}`)} subtitle={formatTime(occurredAt)} />
      {entry?.sms && (entry.sms.result === 'sent' || !isReceived) ? (
        <SmsRow incidentId={entry.id} sms={entry.sms} />
      ) : null}
      {isReceived ? (
        <ListRow
          icon={Check}
          title={t('incident.steps.received')}
          subtitle={incident ? formatTime(incident.createdAt) : undefined}
        />
      ) : null}
      {entry && needsUpload(entry) ? <UploadRow entry={entry} nowMs={nowMs} /> : null}
      {incident?.providerName ? (
        <ListRow
          icon={Check}
          title={t('incident.steps.dispatched')}
          subtitle={incident.providerName}
        />
      ) : null}
    </ListGroup>
  );
}
