import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildTimelineSteps, type TimelineStep } from '@/lib/claims/timeline';
import { formatDate } from '@/lib/format';
import type { Schemas } from '@/models';

import { SectionTitle } from '../common/list';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const MARKER_CLASSES = 'h-6 w-6 items-center justify-center rounded-full';

function StepMarker({ step: { status, reachedAt } }: { step: TimelineStep }): ReactNode {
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

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, reachedAt, notes } = step;
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <StepMarker step={step} />
        {isLast ? null : (
          <View className={`w-0.5 flex-1 ${reachedAt ? 'bg-primary' : 'bg-border'}`} />
        )}
      </View>
      <View className={`flex-1 gap-1 ${isLast ? '' : 'pb-5'}`}>
        <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold" color={reachedAt ? 'foreground' : 'muted'}>
            {t(`claims.statuses.${status}.label`)}
          </Text>
          <Text variant="small" color="muted">
            {reachedAt ? formatDate(reachedAt) : t('claims.detail.upcoming')}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {t(`claims.statuses.${status}.meaning`)}
        </Text>
        {notes.map(({ id, note, createdAt }) => (
          <View key={id} className="mt-1 gap-1 rounded-control bg-muted-tint p-3">
            <Text selectable variant="caption">
              {note}
            </Text>
            <Text variant="small" color="muted">
              {t('claims.detail.noteAuthor', { date: formatDate(createdAt) })}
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
  const steps = buildTimelineSteps(claim);
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      <Card role="list">
        {steps.map((step) => (
          <StepRow key={step.status} step={step} isLast={step === steps.at(-1)} />
        ))}
      </Card>
    </View>
  );
}
