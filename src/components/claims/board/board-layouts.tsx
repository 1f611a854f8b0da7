import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { BoardStatus } from '@/api/claims';
import { useBoardColumn } from '@/hooks/use-claims';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { STATUS_STYLES } from '../claim-status';
import { BoardColumn } from './board-column';

const BOARD_STATUSES: BoardStatus[] = ['submitted', 'inReview', 'lodged', 'settled', 'rejected'];

interface ColumnTitleProps {
  status: BoardStatus;
  isSelected?: boolean;
}

function ColumnTitle({ status, isSelected = false }: ColumnTitleProps): ReactNode {
  const { t } = useTranslation();
  const totalCount = useBoardColumn(status).data?.totalCount;
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-3">
      <Icon icon={icon} color={isSelected ? 'on-primary' : tone} />
      <Text
        weight="semibold"
        color={isSelected ? 'on-primary' : 'foreground'}
        className="shrink grow"
      >
        {t(`claims.statuses.${status}`)}
      </Text>
      <Text weight="semibold" color={isSelected ? 'on-primary' : 'muted'} isTabular>
        {totalCount}
      </Text>
    </View>
  );
}

/** Every column, side by side. */
export function WideBoard(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row gap-3">
      {BOARD_STATUSES.map((status) => (
        <View
          key={status}
          role="region"
          aria-label={t(`claims.statuses.${status}`)}
          className="flex-1 rounded-3xl bg-muted-tint p-2 pt-1"
        >
          <ColumnTitle status={status} />
          <BoardColumn status={status} />
        </View>
      ))}
    </View>
  );
}

/** One column at a time, chosen by a tab. */
export function NarrowBoard(): ReactNode {
  const [selectedStatus, setSelectedStatus] = useState<BoardStatus>('submitted');
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5 shrink-0 grow-0"
      >
        <View role="tablist" className="flex-row gap-2 px-5">
          {BOARD_STATUSES.map((status) => (
            <Pressable
              key={status}
              role="tab"
              aria-selected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
              className={`rounded-control border active:opacity-70 ${status === selectedStatus ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
            >
              <ColumnTitle status={status} isSelected={status === selectedStatus} />
            </Pressable>
          ))}
        </View>
      </ScrollView>
      <BoardColumn key={selectedStatus} status={selectedStatus} />
    </>
  );
}
