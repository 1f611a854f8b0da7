import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCoordinates, formatDate, formatTime } from '@/lib/format';
import { getCoordinates } from '@/lib/geo';
import type { Schemas } from '@/models';

import { SectionTitle } from '../common/list';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { DocumentGrid } from './documents/document-grid';

interface DetailProps {
  label: string;
  /** Null hides the detail. */
  value: string | null;
}

function Detail({ label, value }: DetailProps): ReactNode {
  return value ? (
    <View accessible className="max-w-full">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  ) : null;
}

function CrashDetails({ crash }: { crash: NonNullable<Schemas['Claim']['crash']> }): ReactNode {
  const { t } = useTranslation();
  const { occurredAt, speedBeforeKmh, peakG, providerName } = crash;
  const coordinates = getCoordinates(crash);
  return (
    <View className="gap-2">
      <SectionTitle title={t('claims.crash.title')} />
      <Card className="flex-row flex-wrap gap-x-6 gap-y-3">
        <Detail
          label={t('claims.crash.time')}
          value={`${formatDate(occurredAt)}, ${formatTime(occurredAt)}`}
        />
        <Detail
          label={t('claims.crash.position')}
          value={coordinates && formatCoordinates(coordinates)}
        />
        <Detail
          label={t('claims.crash.speed')}
          value={
            speedBeforeKmh === null
              ? null
              : t('claims.crash.speedValue', { speedKmh: Math.round(speedBeforeKmh) })
          }
        />
        <Detail
          label={t('claims.crash.peak')}
          value={peakG === null ? null : t('claims.crash.peakValue', { peakG: peakG.toFixed(1) })}
        />
        <Detail label={t('claims.crash.provider')} value={providerName} />
      </Card>
    </View>
  );
}

/** What a submitted claim holds, for its claimant and its handler. */
export function ClaimDetails({ claim }: { claim: Schemas['Claim'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2">
        <SectionTitle title={t('claims.detail.accident')} />
        <Card className="gap-3">
          <Detail label={t('claims.detail.date')} value={formatDate(claim.accidentDate)} />
          <Detail label={t('claims.detail.place')} value={claim.place} />
          <Detail label={t('claims.detail.injuries')} value={claim.injuries} />
        </Card>
      </View>
      {claim.crash ? <CrashDetails crash={claim.crash} /> : null}
      {claim.userId ? <DocumentGrid documents={claim.documents} /> : null}
    </>
  );
}
