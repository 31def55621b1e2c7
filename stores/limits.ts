import { formatNumber } from '@/domain/formatting';
import { MAX_ITEM_COUNT } from '@/domain/item';
import { listEnabledPlaces, MAX_ENABLED_PLACE_COUNT } from '@/domain/place';
import { UserError } from '@/domain/userError';

import type { AppData } from './appData';

/** Android can write a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Only growth is refused, so that data which is over a limit can still be reduced. */
function growsPastLimit(previousCount: number, nextCount: number, limit: number): boolean {
  return nextCount > limit && nextCount > previousCount;
}

export function assertCountLimits(previous: AppData, next: AppData): void {
  if (growsPastLimit(previous.items.length, next.items.length, MAX_ITEM_COUNT)) {
    throw new UserError(
      `You can keep up to ${formatNumber(MAX_ITEM_COUNT)} items. Delete one to make room.`,
    );
  }
  const previousCount = listEnabledPlaces(previous.places).length;
  const nextCount = listEnabledPlaces(next.places).length;
  if (growsPastLimit(previousCount, nextCount, MAX_ENABLED_PLACE_COUNT)) {
    throw new UserError(
      `Up to ${MAX_ENABLED_PLACE_COUNT} places can be on at once. Turn one off first.`,
    );
  }
}

export function assertSizeLimit(text: string): void {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new UserError(
      'This would go over the 2 MB that Outing can store. Shorten some memos or delete some items.',
    );
  }
}
