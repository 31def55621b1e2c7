import { useEffect } from 'react';

import type { CheckItem } from '@/domain/item';
import { getSearchText } from '@/domain/search';

const WARM_UP_BATCH_SIZE = 25;

/** Normalizes the items' text in small batches, so that the first keystroke does not have to. */
export function useSearchWarmUp(items: readonly CheckItem[]): void {
  useEffect(() => {
    let timer = setTimeout(() => normalizeBatch(0));

    function normalizeBatch(start: number): void {
      const end = start + WARM_UP_BATCH_SIZE;
      items.slice(start, end).forEach(getSearchText);
      if (end < items.length) timer = setTimeout(() => normalizeBatch(end));
    }

    return () => clearTimeout(timer);
  }, [items]);
}
