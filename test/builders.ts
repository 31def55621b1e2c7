import type { CheckItem } from '@/domain/item';
import type { Place } from '@/domain/place';
import type { CheckRecord } from '@/domain/record';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { EMPTY_DATA } from '@/stores/appData';
import { encodeValue, splitByKey } from '@/stores/storageFormat';

import type { FakeStorage } from './fakes/FakeStorage';

/** An every-day item, unless `fields` says otherwise. Its id is derived from its title. */
export function buildItem(fields: Partial<CheckItem> = {}): CheckItem {
  const { title = 'Keys', timingType = 'weekly' } = fields;
  return {
    id: `id-${title}`,
    title,
    timingType,
    date: null,
    weekdays: timingType === 'weekly' ? [0, 1, 2, 3, 4, 5, 6] : [],
    weeksOfMonth: [],
    dayOfMonth: null,
    monthEdge: null,
    slot: 'allDay',
    iconId: 'tick',
    starred: false,
    colorMark: null,
    memo: '',
    active: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildItems(...titles: string[]): CheckItem[] {
  return titles.map((title) => buildItem({ title }));
}

export function buildRecord(
  item: CheckItem,
  date: string,
  fields: Partial<CheckRecord> = {},
): CheckRecord {
  const { id: itemId, slot } = item;
  return {
    id: `${date}-${itemId}`,
    itemId,
    date,
    slot,
    checkedAt: `${date}T07:05:00.000Z`,
    ...fields,
  };
}

export function buildPlace(fields: Partial<Place> = {}): Place {
  const { name = 'Home' } = fields;
  return {
    id: `id-${name}`,
    name,
    latitude: 51.4779,
    longitude: -0.0015,
    radiusM: 200,
    enabled: true,
    ...fields,
  };
}

export interface Seed {
  items?: readonly CheckItem[];
  records?: readonly CheckRecord[];
  places?: readonly Place[];
  settings?: Partial<Settings>;
}

/** Replaces the app's values in `storage`, without counting as a write. */
export function seedStorage(
  storage: FakeStorage,
  { items = [], records = [], places = [], settings }: Seed,
): void {
  const recordsByDate: Record<string, CheckRecord[]> = {};
  for (const record of records) (recordsByDate[record.date] ??= []).push(record);
  const data = {
    ...EMPTY_DATA,
    items,
    recordsByDate,
    places,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };

  for (const key of [...storage.values.keys()]) storage.values.delete(key);
  for (const [key, value] of splitByKey(data)) storage.values.set(key, encodeValue(value));
}
