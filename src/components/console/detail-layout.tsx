import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

/** The smallest window that fits two columns at the default text size. */
const COLUMNS_MIN_WIDTH = 740;
const COLUMNS_MIN_HEIGHT = 600;

interface ScrollColumnProps {
  onRefresh(): Promise<unknown>;
  children: ReactNode;
}

function ScrollColumn({ onRefresh, children }: ScrollColumnProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      contentContainerClassName="grow gap-3"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

interface DetailLayoutProps extends Pick<ScrollColumnProps, 'onRefresh'> {
  header: ReactNode;
  mainColumn: ReactNode;
  sideColumn: ReactNode;
}

/**
 * A fixed header above two columns that scroll separately, or one column where they do not fit.
 * A rotation or a browser's keyboard can switch layouts, which remounts the content, so keep forms
 * outside it.
 */
export function DetailLayout(props: DetailLayoutProps): ReactNode {
  const { header, mainColumn, sideColumn, onRefresh } = props;
  const { width, height, fontScale } = useWindowDimensions();

  if (width < COLUMNS_MIN_WIDTH * fontScale || height < COLUMNS_MIN_HEIGHT * fontScale) {
    return (
      <ScrollColumn onRefresh={onRefresh}>
        {header}
        {mainColumn}
        {sideColumn}
      </ScrollColumn>
    );
  }
  return (
    <>
      {header}
      <View className="flex-1 flex-row gap-3">
        <View className="flex-1">
          <ScrollColumn onRefresh={onRefresh}>{mainColumn}</ScrollColumn>
        </View>
        <View className="w-80 xl:w-96">
          <ScrollColumn onRefresh={onRefresh}>{sideColumn}</ScrollColumn>
        </View>
      </View>
    </>
  );
}
