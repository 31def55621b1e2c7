import { DAY_LABELS, type ChecklistEntry } from './checklist';
import { addDays } from './dates';
import { MAX_TITLE_LENGTH, type CheckItem } from './item';
import { normalizeText } from './text';
import { UserError } from './userError';
import { countCharacters } from './validation';

export function resolveDayOffset(today: string, dayOffset: number): string {
  if (!Number.isInteger(dayOffset) || dayOffset < 0 || dayOffset >= DAY_LABELS.length) {
    throw new UserError('The day must be 0 (today), 1 (tomorrow) or 2 (the day after).');
  }
  return addDays(today, dayOffset);
}

function findItems(items: readonly CheckItem[], titleOrId: string): CheckItem[] {
  const itemWithId = items.find((item) => item.id === titleOrId);
  if (itemWithId) return [itemWithId];
  const title = normalizeText(titleOrId);
  return items.filter((item) => normalizeText(item.title) === title);
}

/**
 * Finds the entry that "Check item" means. An entry that is already checked is a valid result, so
 * that repeating the action succeeds.
 */
export function findEntryToCheck(
  items: readonly CheckItem[],
  todayEntries: readonly ChecklistEntry[],
  titleOrId: string,
): ChecklistEntry {
  const query = titleOrId.trim();
  if (query === '') throw new UserError('Give the title of the item to check.');

  const matchingItems = findItems(items, query);
  if (!matchingItems[0]) {
    const isQuotable = countCharacters(query) <= MAX_TITLE_LENGTH;
    throw new UserError(isQuotable ? `No item is called “${query}”.` : 'No item has that title.');
  }

  const { title } = matchingItems[0];
  const matchingIds = new Set(matchingItems.map((item) => item.id));
  const entries = todayEntries.filter((entry) => matchingIds.has(entry.item.id));
  const uncheckedEntries = entries.filter((entry) => !entry.checked);
  if (uncheckedEntries.length > 1) {
    throw new UserError(
      `${uncheckedEntries.length} unchecked items are called “${title}”. ` +
        'Check one in the app, or give them different titles.',
    );
  }

  const entry = uncheckedEntries[0] ?? entries[0];
  if (!entry) throw new UserError(`“${title}” is not on today’s checklist.`);
  return entry;
}
