import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsHandling, useReleaseIncident } from '@/hooks/use-incident-handling';
import { useServerTime } from '@/hooks/use-server-time';
import { getUserLabel } from '@/lib/console/incident-fields';
import { formatDate, formatTimeWithSeconds } from '@/lib/format';
import { formatPhone } from '@/lib/phone';
import type { Tone } from '@/lib/theme';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** Detection and the countdown take about 45 s, so a longer gap is a delay in delivery. */
const DELAY_THRESHOLD_MS = 2 * 60_000;

const STATUS_TONES: Record<Schemas['IncidentStatus'], Tone> = {
  pending: 'muted',
  open: 'error',
  calling: 'warning',
  confirmed: 'error',
  noAnswer: 'warning',
  dispatched: 'primary',
  falseAlarm: 'muted',
  closed: 'muted',
};

interface IncidentProps {
  incident: Schemas['Incident'];
}

function IncidentBadges({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { status, planId, receivedBySms, occurredAt, createdAt } = incident;
  const delay = formatDistanceStrict(createdAt, occurredAt);
  return (
    <>
      <Badge tone={STATUS_TONES[status]} label={t(`console.statuses.${status}`)} />
      <Badge tone={planId ? 'primary' : 'warning'} label={t(`console.plans.${planId ?? 'none'}`)} />
      {receivedBySms ? <Badge tone="warning" label={t('console.detail.receivedBySms')} /> : null}
      {Date.parse(createdAt) - Date.parse(occurredAt) >= DELAY_THRESHOLD_MS ? (
        <Badge tone="warning" label={t('console.detail.delayed', { delay })} />
      ) : null}
    </>
  );
}

function IncidentSubtitle({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { type, userPhone, userResponse, occurredAt, openedAt, createdAt } = incident;
  const serverNowMs = useServerTime();

  function formatTimestamp(timestamp: string): string {
    const time = formatTimeWithSeconds(timestamp);
    return isSameDay(timestamp, serverNowMs) ? time : `${time}, ${formatDate(timestamp)}`;
  }

  const parts = [
    userPhone && formatPhone(userPhone),
    t(`console.detail.occurredAt.${type}`, { time: formatTimestamp(occurredAt) }),
    t('console.detail.arrivedAt', { time: formatTimestamp(openedAt ?? createdAt) }),
    type === 'crash' && t(`console.detail.userResponse.${userResponse ?? 'none'}`),
  ];
  return (
    <Text selectable variant="caption" color="muted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function DetailHeader({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const isHandling = useIsHandling(incident);
  const release = useReleaseIncident();
  return (
    <>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text role="heading" weight="bold" className="mr-1 max-w-full text-2xl">
              {getUserLabel(incident) || t('console.detail.deletedUser')}
            </Text>
            <IncidentBadges incident={incident} />
          </View>
          <IncidentSubtitle incident={incident} />
        </View>
        {isHandling ? (
          <Button
            label={t('console.assignment.release')}
            variant="secondary"
            size="small"
            isLoading={release.isPending}
            onPress={() => release.mutate(incident.id)}
          />
        ) : null}
      </View>
      <ErrorBanner error={release.error} />
    </>
  );
}
