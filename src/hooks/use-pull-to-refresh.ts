import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { usePalette } from './use-theme';

/** Props for a RefreshControl that spins only for a pull, not for a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: palette.primary,
    colors: [palette.primary],
    progressBackgroundColor: palette.surface,
    onRefresh() {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
