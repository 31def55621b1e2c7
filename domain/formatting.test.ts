import {
  formatCount,
  formatLongDate,
  formatOrdinal,
  formatShortDate,
  formatTime,
} from './formatting';

test('dates are written in British order', () => {
  expect(formatLongDate('2027-01-12')).toBe('Tuesday 12 January');
  expect(formatShortDate('2027-09-01')).toBe('Wed 1 Sep');
});

test.each([
  ['00:05', '12:05 am'],
  ['07:30', '7:30 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('%s on a 12-hour clock is %s', (time, expectedText) => {
  expect(formatTime(time, false)).toBe(expectedText);
});

test('ordinals take their English suffix', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 22, 23, 31].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 22nd 23rd 31st',
  );
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1000, '1,000 items'],
])('a count of %i is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});
