import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, ROW_GAP, SCREEN_PADDING } from '@/constants/layout';

/** Returns how many columns of `minColumnWidth`, gap included, fit across the screen's content. */
export function useColumnCount(maxColumnCount: number, minColumnWidth: number): number {
  const contentWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const fittingCount = Math.floor((contentWidth + ROW_GAP) / minColumnWidth);
  return Math.max(1, Math.min(maxColumnCount, fittingCount));
}
