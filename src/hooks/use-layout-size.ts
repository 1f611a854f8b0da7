import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/map/projection';

interface LayoutSize {
  /** Null before the first layout. */
  size: Size | null;
  onLayout(event: LayoutChangeEvent): void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);
  return { size, onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout) };
}
