import * as fc from 'fast-check';
import { RRule } from 'rrule';

import { buildItem } from '@/test/builders';
import { RFC_5545_EXAMPLES } from '@/test/rfc5545Examples';
import { toRruleOptions } from '@/test/toRruleOptions';

import { addDays } from './dates';
import { isPast, listNextDates, matchesDate } from './timing';

function listMatches(item, from, to) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    if (matchesDate(item, date)) dates.push(date);
  }
  return dates;
}

describe('matchesDate', () => {
  test.each(RFC_5545_EXAMPLES)('agrees with RFC 5545: $name', ({ rule, from, to, dates }) => {
    expect(listMatches(buildItem(rule), from, to)).toEqual(dates.trim().split(/\s+/));
  });

  test('1st & 3rd Tue does not match a fifth Tuesday', () => {
    const item = buildItem({ timingType: 'weekOfMonth', weeksOfMonth: [1, 3], weekdays: [2] });
    expect(listMatches(item, '2010-08-01', '2010-08-31')).toEqual(['2010-08-03', '2010-08-17']);
  });

  test('5th Sun skips the months that have four Sundays', () => {
    const item = buildItem({ timingType: 'weekOfMonth', weeksOfMonth: [5], weekdays: [0] });
    expect(listMatches(item, '2025-08-01', '2025-11-30')).toEqual(['2025-08-31', '2025-11-30']);
  });

  test.each([29, 30, 31])('day %i has no match in February 2027', (dayOfMonth) => {
    const item = buildItem({ timingType: 'dayOfMonth', dayOfMonth });
    expect(listMatches(item, '2027-02-01', '2027-03-03')).toEqual([]);
  });

  test('day 30 matches in the month in which the item was created', () => {
    const item = buildItem({
      timingType: 'dayOfMonth',
      dayOfMonth: 30,
      createdAt: '2025-11-13T10:00:00.000Z',
    });
    expect(matchesDate(item, '2025-11-30')).toBe(true);
  });

  test.each([
    ['2027', '2027-02-28'],
    ['2028', '2028-02-29'],
    ['2000', '2000-02-29'],
    ['2100', '2100-02-28'],
  ])('the end of February %s is %s', (year, expectedDate) => {
    const item = buildItem({ timingType: 'monthEdge', monthEdge: 'end' });
    expect(listMatches(item, `${year}-02-01`, `${year}-03-01`)).toEqual([expectedDate]);
  });

  test('an inactive item never matches', () => {
    expect(matchesDate(buildItem({ active: false }), '2027-01-12')).toBe(false);
  });
});

describe('listNextDates', () => {
  const datedItem = buildItem({ timingType: 'date', date: '2031-06-01' });

  test('includes fromDate', () => {
    expect(listNextDates(buildItem(), '2027-01-12', 2)).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('finds a date that is years ahead', () => {
    expect(listNextDates(datedItem, '2027-01-12', 4)).toEqual(['2031-06-01']);
  });

  test.each([
    ['a past date', datedItem],
    ['an inactive item', buildItem({ active: false })],
    ['an incomplete rule', buildItem({ weekdays: [] })],
  ])('is empty for %s', (_name, item) => {
    expect(listNextDates(item, '2031-06-02', 4)).toEqual([]);
  });
});

test('a date item is past only after its day', () => {
  const item = buildItem({ timingType: 'date', date: '2027-01-12' });
  expect([isPast(item, '2027-01-12'), isPast(item, '2027-01-13')]).toEqual([false, true]);
});

describe('against rrule', () => {
  const parameters = { seed: 5545, numRuns: 400 };
  const dates = fc.integer({ min: 0, max: 50_000 }).map((offset) => addDays('1970-01-01', offset));
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const weeksOfMonth = fc.subarray([1, 2, 3, 4, 5], { minLength: 1 });
  const items = fc
    .oneof(
      fc.record({ timingType: fc.constant('date'), date: dates }),
      fc.record({ timingType: fc.constant('weekly'), weekdays }),
      fc.record({ timingType: fc.constant('weekOfMonth'), weekdays, weeksOfMonth }),
      fc.record({
        timingType: fc.constant('dayOfMonth'),
        dayOfMonth: fc.integer({ min: 1, max: 31 }),
      }),
      fc.record({
        timingType: fc.constant('monthEdge'),
        monthEdge: fc.constantFrom('start', 'end'),
      }),
    )
    .map(buildItem);

  function listOracleDates(item, from, to) {
    return new RRule(toRruleOptions(item, from))
      .between(new Date(from), new Date(to), true)
      .map((date) => date.toISOString().slice(0, 10));
  }

  test('matchesDate selects the same dates over 400 days', () => {
    fc.assert(
      fc.property(items, dates, (item, randomDate) => {
        const from = item.date ? addDays(item.date, -30) : randomDate;
        const to = addDays(from, 400);
        expect(listMatches(item, from, to)).toEqual(listOracleDates(item, from, to));
      }),
      parameters,
    );
  });

  test('listNextDates returns the same four dates', () => {
    fc.assert(
      fc.property(items, dates, (item, from) => {
        const to = addDays(item.date ?? from, 800);
        expect(listNextDates(item, from, 4)).toEqual(listOracleDates(item, from, to).slice(0, 4));
      }),
      parameters,
    );
  });
});
