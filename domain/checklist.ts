import { parseCalendarDay } from './dates';
import { SLOTS, type CheckItem, type Slot } from './item';
import { sortByTitle } from './ordering';
import type { CheckRecord } from './record';
import { matchesDay } from './timing';

/** The days that have a checklist, indexed by their offset from today. */
export const DAY_LABELS = ['Today', 'Tomorrow', 'Day after'] as const;

export interface ChecklistEntry {
  item: CheckItem;
  date: string;
  slot: Slot;
  checked: boolean;
}

function filterDueItems(items: readonly CheckItem[], date: string): CheckItem[] {
  const day = parseCalendarDay(date);
  return items.filter((item) => matchesDay(item, day));
}

/** A record's slot is ignored, so an entry stays checked when its item moves to another slot. */
function collectCheckedIds(records: readonly CheckRecord[], date: string): Set<string> {
  return new Set(records.filter((record) => record.date === date).map((record) => record.itemId));
}

function createEntries(
  dueItemsByTitle: readonly CheckItem[],
  records: readonly CheckRecord[],
  date: string,
): ChecklistEntry[] {
  const checkedIds = collectCheckedIds(records, date);
  const starredFirst = [
    ...dueItemsByTitle.filter((item) => item.starred),
    ...dueItemsByTitle.filter((item) => !item.starred),
  ];
  return SLOTS.flatMap((slot) =>
    starredFirst
      .filter((item) => item.slot === slot)
      .map((item) => ({ item, date, slot, checked: checkedIds.has(item.id) })),
  );
}

/** Returns the entries of `date`, checked ones included, ordered by slot, star and title. */
export function buildChecklist(
  items: readonly CheckItem[],
  records: readonly CheckRecord[],
  date: string,
): ChecklistEntry[] {
  return createEntries(sortByTitle(filterDueItems(items, date)), records, date);
}

/** `buildChecklist` for items that are already in title order. It runs in linear time. */
export function buildPresortedChecklist(
  itemsByTitle: readonly CheckItem[],
  records: readonly CheckRecord[],
  date: string,
): ChecklistEntry[] {
  return createEntries(filterDueItems(itemsByTitle, date), records, date);
}

export function countUnchecked(
  items: readonly CheckItem[],
  records: readonly CheckRecord[],
  date: string,
): number {
  const checkedIds = collectCheckedIds(records, date);
  return filterDueItems(items, date).filter((item) => !checkedIds.has(item.id)).length;
}
