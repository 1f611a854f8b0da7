import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupEventsByStatus, UPCOMING_STATUSES } from '@/lib/claims/timeline';
import { formatDate } from '@/lib/format';
import type { Schemas } from '@/models';

import { SectionTitle } from '../common/list';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const MARKER_CLASSES = 'h-6 w-6 items-center justify-center rounded-full';

interface Step {
  status: Schemas['ClaimStatus'];
  description: string;
  /** Absent for a status that the claim has not reached. */
  reachedAt?: string;
  notes?: Schemas['ClaimEvent'][];
}

function StepMarker({ step: { status, reachedAt } }: { step: Step }): ReactNode {
  if (!reachedAt) {
    return <View className={`${MARKER_CLASSES} border-2 border-outline`} />;
  }
  const isRejected = status === 'rejected';
  return (
    <View className={`${MARKER_CLASSES} ${isRejected ? 'bg-muted' : 'bg-primary'}`}>
      <Icon icon={isRejected ? X : Check} color="on-primary" size={16} />
    </View>
  );
}

function StepRow({ step, nextStep }: { step: Step; nextStep: Step | undefined }): ReactNode {
  const { t } = useTranslation();
  const { status, description, reachedAt, notes } = step;
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <StepMarker step={step} />
        {nextStep ? (
          <View className={`w-0.5 flex-1 ${nextStep.reachedAt ? 'bg-primary' : 'bg-border'}`} />
        ) : null}
      </View>
      <View className={`flex-1 gap-1 ${nextStep ? 'pb-5' : ''}`}>
        <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold" color={reachedAt ? 'foreground' : 'muted'}>
            {t(`claims.statuses.${status}`)}
          </Text>
          <Text variant="small" color="muted">
            {reachedAt ? formatDate(reachedAt) : t('claims.timeline.notReached')}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {description}
        </Text>
        {notes?.map(({ id, note, createdAt }) => (
          <View key={id} className="mt-1 gap-1 rounded-control bg-muted-tint p-3">
            <Text selectable variant="caption">
              {note}
            </Text>
            <Text variant="small" color="muted">
              {t('claims.timeline.noteAuthor', { date: formatDate(createdAt) })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface ClaimTimelineProps {
  title: string;
  claim: Schemas['Claim'];
}

export function ClaimTimeline({ title, claim }: ClaimTimelineProps): ReactNode {
  const { t } = useTranslation();
  const steps: Step[] = [
    ...groupEventsByStatus(claim.timeline).map((group) => ({
      ...group,
      description: t(`claims.timeline.reached.${group.status}`),
    })),
    ...(claim.userId ? UPCOMING_STATUSES[claim.status] : []).map((status) => ({
      status,
      description: t(`claims.timeline.upcoming.${status}`),
    })),
  ];
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      <Card role="list">
        {steps.map((step, index) => (
          <StepRow key={step.status} step={step} nextStep={steps[index + 1]} />
        ))}
      </Card>
    </View>
  );
}
