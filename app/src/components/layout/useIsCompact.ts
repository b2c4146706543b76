import { useWindowDimensions } from 'react-native';

/** In points at font scale 1. */
const MIN_REGULAR_WIDTH = 350;

/** Returns true when a narrow window or a large font scale leaves little text width per line. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
