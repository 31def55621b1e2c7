import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns a ref for a `VirtualList` that scrolls back to the top whenever `resetKey` changes. */
export function useScrollReset<Row>(resetKey: string): RefObject<FlashListRef<Row> | null> {
  const listRef = useRef<FlashListRef<Row>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);
  return listRef;
}
