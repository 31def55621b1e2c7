import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CheckItem, ItemDraft } from '@/domain/item';
import { finalizeItemDraft } from '@/domain/itemDraft';
import { upsertByTitle } from '@/domain/ordering';
import type { Place } from '@/domain/place';
import { addRecord, purgeRecords, removeRecord } from '@/domain/record';
import { resetStaleRegionStates, type RegionState } from '@/domain/regionState';
import type { Settings } from '@/domain/settings';
import { toLocalDateTime } from '@/domain/timeZones';
import type { CoreServices } from '@/services/services';

import { EMPTY_DATA, type AppData } from './appData';
import { createRepository } from './repository';
import { NewerFormatError } from './storageFormat';
import { createWriteQueue, type Commit, type Mutation, type Persist } from './writeQueue';

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerFormat';

/** Each write changes the state at once, then resolves when stored or rejects when rolled back. */
export interface DataActions {
  /** Reads storage once per process, and resolves to whether the data is usable. */
  load: () => Promise<boolean>;
  /** Creates the item if `id` is new. */
  saveItem: (id: string, draft: ItemDraft) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
  checkItem: (item: CheckItem, date: string) => Promise<void>;
  uncheckItem: (item: CheckItem, date: string) => Promise<void>;
  /** Removes expired and orphaned records. Never rejects. */
  purgeOldRecords: () => Promise<void>;
  savePlace: (place: Place) => Promise<void>;
  deletePlace: (id: string) => Promise<void>;
  saveRegionState: (state: RegionState) => Promise<void>;
  resetRegionStates: (monitoredPlaces: readonly Place[]) => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  acknowledgeDamage: () => Promise<void>;
  deleteAllData: () => Promise<void>;
}

export interface DataState extends AppData, DataActions {
  status: LoadStatus;
}

export type DataStore = StoreApi<DataState>;

function upsertById<Element extends { id: string }>(
  elements: readonly Element[],
  element: Element,
): Element[] {
  if (!elements.some(({ id }) => id === element.id)) return [...elements, element];
  return elements.map((other) => (other.id === element.id ? element : other));
}

export function createDataStore({
  storage,
  clock,
  createId,
}: Pick<CoreServices, 'storage' | 'clock' | 'createId'>): DataStore {
  const repository = createRepository(storage, createId);
  const getIsoTime = (): string => new Date(clock.getTimestamp()).toISOString();

  return createStore<DataState>((set, get) => {
    let loadResult: Promise<boolean> | undefined;
    let commit: Commit | undefined;

    // A failed read is never retried: iOS then reports the key as absent, and the next write would
    // replace the user's data with an empty list.
    async function readData(): Promise<boolean> {
      try {
        const data = await repository.load();
        commit = createWriteQueue(data, set);
        set({ ...data, status: 'ready' });
      } catch (error) {
        set({ status: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
        return false;
      }
      await get().purgeOldRecords();
      return true;
    }

    async function write(mutation: Mutation, persist: Persist = repository.save): Promise<void> {
      if (!commit) throw new Error(`Cannot write while the load status is "${get().status}".`);
      await commit(mutation, persist);
    }

    /** A user action changes one field, and so one storage key, which makes its write atomic. */
    function writeField<Field extends keyof AppData>(
      field: Field,
      getValue: (data: AppData) => AppData[Field],
    ): Promise<void> {
      return write((data) => ({ ...data, [field]: getValue(data) }));
    }

    return {
      ...EMPTY_DATA,
      status: 'loading',

      load: () => (loadResult ??= readData()),

      async saveItem(id, draft) {
        const updatedAt = getIsoTime();
        const createdAt = get().items.find((item) => item.id === id)?.createdAt ?? updatedAt;
        const item = { ...finalizeItemDraft(draft), id, createdAt, updatedAt };
        await writeField('items', ({ items }) => upsertByTitle(items, item));
      },

      async deleteItem(id) {
        await writeField('items', ({ items }) => items.filter((item) => item.id !== id));
        await get().purgeOldRecords();
      },

      checkItem({ id: itemId, slot }, date) {
        const record = { id: createId(), itemId, date, slot, checkedAt: getIsoTime() };
        return writeField('recordsByDate', (data) => addRecord(data.recordsByDate, record));
      },

      uncheckItem: (item, date) =>
        writeField('recordsByDate', (data) => removeRecord(data.recordsByDate, item.id, date)),

      async purgeOldRecords() {
        const today = toLocalDateTime(clock.getTimestamp(), clock.getTimeZone()).date;
        try {
          await writeField('recordsByDate', ({ recordsByDate, items }) =>
            purgeRecords(recordsByDate, items, today),
          );
          if (get().settings.lastPurge !== today) await get().updateSettings({ lastPurge: today });
        } catch {
          // The records that remain are never shown, and the next purge removes them.
        }
      },

      savePlace: (place) => writeField('places', ({ places }) => upsertById(places, place)),

      deletePlace: (id) =>
        writeField('places', ({ places }) => places.filter((place) => place.id !== id)),

      saveRegionState: (state) =>
        writeField('regionStates', ({ regionStates }) => upsertById(regionStates, state)),

      resetRegionStates: (monitoredPlaces) =>
        writeField('regionStates', ({ regionStates, places }) =>
          resetStaleRegionStates(regionStates, places, monitoredPlaces),
        ),

      updateSettings: (changes) =>
        writeField('settings', ({ settings }) => ({ ...settings, ...changes })),

      acknowledgeDamage: () => writeField('hasUnreportedDamage', () => false),

      deleteAllData: () => write(() => EMPTY_DATA, repository.clear),
    };
  });
}
