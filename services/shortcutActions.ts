import { buildChecklist, type ChecklistEntry } from '@/domain/checklist';
import { getRecordsOn } from '@/domain/record';
import { findEntryToCheck, resolveDayOffset } from '@/domain/shortcuts';
import { countUncheckedOn } from '@/stores/appData';
import type { Stores } from '@/stores/stores';

/** The shortcut actions of both the App Intents and the links. The data store must be loaded. */
export interface ShortcutActions {
  getUncheckedCount: (dayOffset: number) => number;
  /** Returns the unchecked titles in checklist order. */
  getChecklist: (dayOffset: number) => string[];
  /** Returns today's entry that `checkItem` would check, without writing. */
  findEntry: (titleOrId: string) => ChecklistEntry;
  /** Resolves to the title of the item. */
  checkItem: (titleOrId: string) => Promise<string>;
}

export function createShortcutActions({ dataStore, clockStore }: Stores): ShortcutActions {
  function getDate(dayOffset: number): string {
    // The clock store is not refreshed while the app is in the background.
    clockStore.getState().refresh();
    return resolveDayOffset(clockStore.getState().date, dayOffset);
  }

  function listEntries(dayOffset: number): ChecklistEntry[] {
    const date = getDate(dayOffset);
    const { items, recordsByDate } = dataStore.getState();
    return buildChecklist(items, getRecordsOn(recordsByDate, date), date);
  }

  function findEntry(titleOrId: string): ChecklistEntry {
    return findEntryToCheck(dataStore.getState().items, listEntries(0), titleOrId);
  }

  return {
    getUncheckedCount(dayOffset) {
      const date = getDate(dayOffset);
      return countUncheckedOn(dataStore.getState(), date);
    },

    getChecklist: (dayOffset) =>
      listEntries(dayOffset)
        .filter((entry) => !entry.checked)
        .map((entry) => entry.item.title),

    findEntry,

    async checkItem(titleOrId) {
      const { item, date } = findEntry(titleOrId);
      await dataStore.getState().checkItem(item, date);
      return item.title;
    },
  };
}
