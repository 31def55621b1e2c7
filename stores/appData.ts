import { countUnchecked } from '@/domain/checklist';
import type { CheckItem } from '@/domain/item';
import type { Place } from '@/domain/place';
import { getRecordsOn, type RecordsByDate } from '@/domain/record';
import type { RegionState } from '@/domain/regionState';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

/** Everything that the app stores. */
export interface AppData {
  /** Always in title order, so that no tap has to sort. */
  readonly items: readonly CheckItem[];
  readonly recordsByDate: RecordsByDate;
  readonly places: readonly Place[];
  readonly regionStates: readonly RegionState[];
  readonly settings: Settings;
  /** Stored, because a background task can find damage while there is no screen to report it. */
  readonly hasUnreportedDamage: boolean;
}

export const EMPTY_DATA: AppData = {
  items: [],
  recordsByDate: {},
  places: [],
  regionStates: [],
  settings: DEFAULT_SETTINGS,
  hasUnreportedDamage: false,
};

export function countUncheckedOn({ items, recordsByDate }: AppData, date: string): number {
  return countUnchecked(items, getRecordsOn(recordsByDate, date), date);
}
