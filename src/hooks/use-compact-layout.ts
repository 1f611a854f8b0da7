import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 740;

/** True on a short screen, where large artwork would push the controls out of view. */
export function useCompactLayout(): boolean {
  return useWindowDimensions().height <= COMPACT_MAX_HEIGHT;
}
