import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { MOVE_DURATION_MS } from '@/constants/animations';

const MOVE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'top',
  transitionDuration: MOVE_DURATION_MS,
  transitionTimingFunction: 'ease-out',
};

/** Whether cells animate their position. False during a scroll, which repositions cells. */
export const CellMotionContext = createContext(false);

/** Returns the value for `CellMotionContext`: true while a row is held, and for one move after. */
export function useCellMotion(hasHeldRows: boolean): boolean {
  const [isMoving, setIsMoving] = useState(false);
  useEffect(() => {
    // A timer in both directions, which keeps the cells' re-render out of the frame of the tick.
    const timer = setTimeout(
      () => setIsMoving(hasHeldRows),
      hasHeldRows ? MOVE_DURATION_MS / 2 : MOVE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hasHeldRows]);
  return !useReducedMotion() && isMoving;
}

/** The list's cell container. The list positions it with `top`. */
export function MovingCell({
  style,
  ...props
}: ComponentProps<typeof Animated.View>): ReactElement {
  return <Animated.View style={[style, use(CellMotionContext) && MOVE_TRANSITION]} {...props} />;
}
