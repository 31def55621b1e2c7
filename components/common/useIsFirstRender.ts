import { useDeferredValue } from 'react';

/**
 * True for a component's first render only. A screen leaves its costly parts out of that render,
 * so that its opening transition starts within a frame of the tap.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
