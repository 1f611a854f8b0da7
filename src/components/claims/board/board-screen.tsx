import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { queryKeys } from '@/api/query-keys';
import { useBoardColumn } from '@/hooks/use-claims';
import { useServices } from '@/hooks/use-services';

import { QueryContent } from '../../common/query-content';
import { Text } from '../../ui/text';
import { NarrowBoard, WideBoard } from './board-layouts';

const WIDE_MIN_WIDTH = 1100;

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  // The first column's query stands for the board, so an outage shows one message, not five.
  const { data, error } = useBoardColumn('submitted');
  const refetch = (): unknown => queryClient.invalidateQueries({ queryKey: queryKeys.claims });

  return (
    <View className="flex-1 gap-3 px-5 pt-4" style={{ paddingBottom: bottom + 16 }}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text role="heading" variant="heading">
          {t('claims.board.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('claims.board.order')}
        </Text>
      </View>
      <QueryContent query={{ data, error, refetch }}>
        {() => (width / fontScale >= WIDE_MIN_WIDTH ? <WideBoard /> : <NarrowBoard />)}
      </QueryContent>
    </View>
  );
}
