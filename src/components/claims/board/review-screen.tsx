import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useClaim } from '@/hooks/use-claims';
import { formatPhone } from '@/lib/phone';
import type { Schemas } from '@/models';

import { Banner } from '../../common/banner';
import { QueryContent } from '../../common/query-content';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { ClaimDetails } from '../claim-details';
import { StatusBadge } from '../claim-status';
import { ClaimTimeline } from '../claim-timeline';
import { ClaimDeadline } from './claim-deadline';
import { ReviewActions } from './review-actions';

const COLUMN_CLASSES = 'w-full max-w-6xl self-center px-5';

function ClaimantHeader({ claim }: { claim: Schemas['Claim'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text role="heading" variant="title" className="max-w-full">
          {claim.userName ||
            t(claim.userId ? 'claims.board.unnamedUser' : 'claims.board.deletedUser')}
        </Text>
        <StatusBadge status={claim.status} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {claim.userPhone ? (
          <Text selectable variant="caption" color="muted" isTabular>
            {formatPhone(claim.userPhone)}
          </Text>
        ) : null}
        {claim.userId ? <ClaimDeadline claim={claim} /> : null}
      </View>
    </View>
  );
}

/** The claims handler's view of one claim. */
export function ReviewScreen({ claimId }: { claimId: string }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const query = useClaim(claimId);

  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <ScrollView contentContainerClassName={`grow gap-4 pb-5 pt-2 ${COLUMN_CLASSES}`}>
        <Button
          label={t('claims.board.back')}
          icon={ArrowLeft}
          variant="link"
          size="small"
          onPress={() => router.dismissTo('/console/claims')}
          className="-mb-3 self-start px-0"
        />
        <QueryContent query={query}>
          {(claim) => (
            <>
              <ClaimantHeader claim={claim} />
              {claim.userId ? null : <Banner tone="warning" message={t('claims.board.stopped')} />}
              <View className="gap-4 lg:flex-row">
                <View className="gap-4 lg:flex-1">
                  <ClaimDetails claim={claim} />
                </View>
                <View className="lg:w-2/5">
                  <ClaimTimeline title={t('claims.board.timeline')} claim={claim} />
                </View>
              </View>
            </>
          )}
        </QueryContent>
      </ScrollView>
      {query.data?.allowedActions.length ? (
        <View className="border-t border-border py-3">
          <View className={COLUMN_CLASSES}>
            <ReviewActions claim={query.data} />
          </View>
        </View>
      ) : null}
    </View>
  );
}
