import { buildItem } from '@/test/builders';

import { getSkippedMonthsWarning, summarizeTiming } from './timingSummary';

test.each([
  ['Every day · All day', {}],
  ['Weekdays · All day', { weekdays: [1, 2, 3, 4, 5] }],
  ['Weekends · All day', { weekdays: [6, 0] }],
  ['Mon, Wed & Fri · All day', { weekdays: [5, 1, 3] }],
  [
    '2nd & 4th Tue · Morning',
    { timingType: 'weekOfMonth', weeksOfMonth: [4, 2], weekdays: [2], slot: 'morning' },
  ],
  ['Fri 8 Jan 2027 · All day', { timingType: 'date', date: '2027-01-08' }],
  ['31st of the month · All day', { timingType: 'dayOfMonth', dayOfMonth: 31 }],
  ['First day of the month · All day', { timingType: 'monthEdge', monthEdge: 'start' }],
  [
    'Last day of the month · Afternoon',
    { timingType: 'monthEdge', monthEdge: 'end', slot: 'afternoon' },
  ],
])('summarizes "%s"', (expectedSummary, fields) => {
  expect(summarizeTiming(buildItem(fields))).toBe(expectedSummary);
});

test('a day that every month has gets no warning', () => {
  expect(getSkippedMonthsWarning(28)).toBeUndefined();
});
