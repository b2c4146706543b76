import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../components';

/** The name column and the score columns are separate views, so their rows need fixed heights. */
export function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    nameWidth: Math.min(Math.round(width * 0.4), 220),
    cellWidth: 76 * scale,
    rowHeight: 52 * scale,
    headerHeight: 92 * scale,
  };
}
