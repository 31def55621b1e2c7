/** Deterministic data of any size, for the benchmarks, the preview and the tests. */
import { ITEM_ICONS } from '@/constants/icons';
import { addDays } from '@/domain/dates';
import { COLOR_MARKS, MAX_MEMO_LENGTH, SLOTS, type CheckItem, type Timing } from '@/domain/item';
import { sortByTitle } from '@/domain/ordering';
import { matchesDate } from '@/domain/timing';

import { buildItem, buildRecord, type Seed } from './builders';

const WORDS = (
  'keys wallet umbrella charger lunch passport bins gas window medicine badge ticket library ' +
  'parcel water plants heating kitchen upstairs spare blue drawer pocket before leaving café Zürich'
).split(' ');

/** The Park-Miller generator. Returns a function that yields an integer below `limit`. */
function createRandom(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

export interface GeneratorOptions {
  itemCount: number;
  today: string;
  memoLength?: number;
  /** Makes every item due every day, which is the largest possible checklist. */
  isEveryDay?: boolean;
  seed?: number;
}

export function generateItems({
  itemCount,
  today,
  memoLength = MAX_MEMO_LENGTH,
  isEveryDay = false,
  seed = 1,
}: GeneratorOptions): CheckItem[] {
  const getRandomInteger = createRandom(seed);
  const pickValue = <Value>(values: readonly Value[]): Value =>
    values[getRandomInteger(values.length)]!;
  const pickSubset = (values: number[]): number[] =>
    [...new Set([pickValue(values), pickValue(values), pickValue(values)])].sort();

  const timingGenerators: (() => Partial<Timing>)[] = [
    () => ({ timingType: 'date', date: addDays(today, getRandomInteger(14) - 3) }),
    () => ({ timingType: 'weekly', weekdays: pickSubset([0, 1, 2, 3, 4, 5, 6]) }),
    () => ({
      timingType: 'weekOfMonth',
      weekdays: pickSubset([0, 1, 2, 3, 4, 5, 6]),
      weeksOfMonth: pickSubset([1, 2, 3, 4, 5]),
    }),
    () => ({ timingType: 'dayOfMonth', dayOfMonth: 1 + getRandomInteger(31) }),
    () => ({ timingType: 'monthEdge', monthEdge: pickValue(['start', 'end'] as const) }),
  ];

  return Array.from({ length: itemCount }, (_, index) => {
    let memo = '';
    while (memo.length < memoLength) memo += `${pickValue(WORDS)} `;
    return buildItem({
      ...(isEveryDay ? {} : pickValue(timingGenerators)()),
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      title: `${pickValue(ITEM_ICONS).name} ${pickValue(WORDS)} ${index}`,
      slot: pickValue(SLOTS),
      iconId: pickValue(ITEM_ICONS).id,
      starred: getRandomInteger(5) === 0,
      colorMark: pickValue([null, ...COLOR_MARKS]),
      memo: memo.slice(0, memoLength).trim(),
    });
  });
}

/** Items in stored order, with every entry of the previous seven days checked. */
export function generateSeed(options: GeneratorOptions): Required<Pick<Seed, 'items' | 'records'>> {
  const items = sortByTitle(generateItems(options));
  const dates = Array.from({ length: 7 }, (_, index) => addDays(options.today, -1 - index));
  const records = dates.flatMap((date) =>
    items.filter((item) => matchesDate(item, date)).map((item) => buildRecord(item, date)),
  );
  return { items, records };
}
