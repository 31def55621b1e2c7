import { addDays, parseCalendarDay } from './dates';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  // Daylight saving starts in New York, and skips midnight in Santiago.
  ['2027-03-13', 1, '2027-03-14'],
  ['2027-09-04', 1, '2027-09-05'],
])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('parseCalendarDay derives the fields that the rules read', () => {
  expect(parseCalendarDay('2027-01-31')).toEqual({
    date: '2027-01-31',
    year: 2027,
    monthIndex: 0,
    dayOfMonth: 31,
    weekday: 0,
    weekOfMonth: 5,
    isMonthEnd: true,
  });
});
