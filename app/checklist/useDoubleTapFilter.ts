import { useCallback, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { MOVE_DURATION_MS, ROW_EXIT_DELAY_MS } from '@/constants/animations';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

const DOUBLE_TAP_INTERVAL_MS = ROW_EXIT_DELAY_MS + MOVE_DURATION_MS;
const DOUBLE_TAP_DISTANCE = MIN_TOUCH_SIZE / 2;

interface Tap {
  controlId: string;
  pageY: number;
  timestamp: number;
}

/** After a tick, the next row or the Undo bar can move under the finger, so position counts too. */
function isDoubleTap(first: Tap, second: Tap): boolean {
  if (second.timestamp - first.timestamp >= DOUBLE_TAP_INTERVAL_MS) return false;
  return (
    first.controlId === second.controlId ||
    Math.abs(second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE
  );
}

/** Returns a predicate that accepts every tap except the second of a double tap. */
export function useDoubleTapFilter(): (controlId: string, event: GestureResponderEvent) => boolean {
  const lastTap = useRef<Tap>(null);
  return useCallback((controlId, event) => {
    const tap = { controlId, pageY: event.nativeEvent.pageY, timestamp: performance.now() };
    if (lastTap.current && isDoubleTap(lastTap.current, tap)) return false;
    lastTap.current = tap;
    return true;
  }, []);
}
