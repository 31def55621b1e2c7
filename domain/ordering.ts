import type { CheckItem } from './item';

const titleCollator = new Intl.Collator('en-GB', { numeric: true });

function compareByTitle(left: CheckItem, right: CheckItem): number {
  return titleCollator.compare(left.title, right.title) || (left.id < right.id ? -1 : 1);
}

export function sortByTitle(items: readonly CheckItem[]): CheckItem[] {
  return [...items].sort(compareByTitle);
}

/** Inserts `item` into `itemsByTitle` in title order, replacing the item with the same id. */
export function upsertByTitle(itemsByTitle: readonly CheckItem[], item: CheckItem): CheckItem[] {
  const items = itemsByTitle.filter((other) => other.id !== item.id);
  const nextIndex = items.findIndex((other) => compareByTitle(item, other) < 0);
  items.splice(nextIndex === -1 ? items.length : nextIndex, 0, item);
  return items;
}
