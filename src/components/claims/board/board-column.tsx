import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, RefreshControl, View } from 'react-native';

import type { BoardStatus } from '@/api/claims';
import { useBoardColumn } from '@/hooks/use-claims';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../../common/banner';
import { ErrorState, LoadingState } from '../../common/query-content';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Text } from '../../ui/text';
import { ClaimDeadline } from './claim-deadline';

function ClaimCard({ claim }: { claim: Schemas['ClaimSummary'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/console/claims/${claim.id}`)}
      className="rounded-card active:opacity-70"
    >
      <Card className="gap-3 web:hover:border-outline">
        <View className="gap-0.5">
          <Text weight="semibold">{claim.userName || t('claims.board.unnamedUser')}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {claim.place}
          </Text>
        </View>
        <Divider />
        <View className="flex-row flex-wrap items-center gap-2">
          <ClaimDeadline claim={claim} />
        </View>
      </Card>
    </Pressable>
  );
}

/** The claims in one status, a page at a time. */
export function BoardColumn({ status }: { status: BoardStatus }): ReactNode {
  const { t } = useTranslation();
  const query = useBoardColumn(status);
  const refreshProps = usePullToRefresh(query.refetch);

  if (!query.data) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  }
  const nextPageControls = (
    <View className="gap-2">
      <ErrorBanner error={query.isFetchNextPageError ? query.error : null} />
      <Button
        label={t('claims.board.showMore')}
        variant="secondary"
        size="small"
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </View>
  );
  return (
    <FlatList
      data={query.data.items}
      renderItem={({ item }) => <ClaimCard claim={item} />}
      contentContainerClassName="gap-2"
      refreshControl={<RefreshControl {...refreshProps} />}
      ListEmptyComponent={
        <Text variant="caption" color="muted" className="py-8 text-center">
          {t('claims.board.emptyColumn')}
        </Text>
      }
      ListFooterComponent={query.hasNextPage ? nextPageControls : null}
    />
  );
}
