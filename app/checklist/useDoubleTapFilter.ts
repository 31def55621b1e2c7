import { useCallback, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { MOVE_DURATION_MS, ROW_EXIT_DELAY_MS } from '@/constants/animations';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

const DOUBLE_TAP_INTERVAL_MS = ROW_EXIT_DELAY_MS + MOVE_DURATION_MS;
const DOUBLE_TAP_DISTANCE = MIN_TOUCH_SIZE / 2;

/**
 * Returns a predicate that is false for the second tap of a double tap. After a tick, the next row
 * or the Undo bar can move under the finger, so taps are compared by position, not by control.
 */
export function useDoubleTapFilter(): (event: GestureResponderEvent) => boolean {
  const lastTap = useRef<{ pageY: number; timestamp: number }>(null);
  return useCallback(({ nativeEvent: { pageY } }) => {
    const timestamp = performance.now();
    const isSecondTap =
      lastTap.current !== null &&
      timestamp - lastTap.current.timestamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.abs(pageY - lastTap.current.pageY) < DOUBLE_TAP_DISTANCE;
    if (!isSecondTap) lastTap.current = { pageY, timestamp };
    return !isSecondTap;
  }, []);
}
