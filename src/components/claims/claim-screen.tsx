import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClaim } from '@/hooks/use-claims';
import { formatDate } from '@/lib/format';
import type { Schemas } from '@/models';

import { QueryContent } from '../common/query-content';
import { navigateBack, Screen } from '../common/screen';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';
import { CallUsBanner } from './claim-banners';
import { ClaimDetails } from './claim-details';
import { STATUS_STYLES } from './claim-status';
import { ClaimTimeline } from './claim-timeline';
import { DraftScreen } from './draft-screen';

function SubmittedClaim({ claim }: { claim: Schemas['Claim'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View aria-live="polite" className="flex-row items-center gap-4">
        <IconTile {...STATUS_STYLES[claim.status]} isLarge />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t(`claims.statuses.${claim.status}`)}
          </Text>
          <Text variant="caption" color="muted">
            {t('claims.accidentOn', { date: formatDate(claim.accidentDate) })}
          </Text>
        </View>
      </View>
      <ClaimTimeline title={t('claims.detail.progress')} claim={claim} />
      {claim.status === 'rejected' ? (
        <CallUsBanner tone="primary" message={t('claims.detail.questions')} />
      ) : null}
      <ClaimDetails claim={claim} />
    </>
  );
}

/** The claimant's view: the form while the claim is a draft, and its progress afterwards. */
export function ClaimScreen({ claimId }: { claimId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useClaim(claimId);
  if (query.data?.allowedActions.includes('edit')) {
    return <DraftScreen draft={query.data} initialInput={query.data} />;
  }
  return (
    <Screen title={t('claims.detail.title')} onBack={navigateBack} onRefresh={query.refetch}>
      <QueryContent query={query}>{(claim) => <SubmittedClaim claim={claim} />}</QueryContent>
    </Screen>
  );
}
