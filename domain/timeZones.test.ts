import * as fc from 'fast-check';

import { toLocalDateTime, toTimestamp } from './timeZones';

test.each([
  ['2027-01-12T00:30Z', 'Asia/Tokyo', '2027-01-12', '09:30'],
  ['2027-01-12T00:30Z', 'America/Los_Angeles', '2027-01-11', '16:30'],
  ['2027-01-11T10:00Z', 'Pacific/Kiritimati', '2027-01-12', '00:00'],
  ['2027-01-12T00:00Z', 'Asia/Kathmandu', '2027-01-12', '05:45'],
])('%s in %s is %s %s', (instant, timeZone, date, time) => {
  expect(toLocalDateTime(Date.parse(instant), timeZone)).toEqual({ date, time });
});

test.each([
  ['before daylight saving', 'America/New_York', '2027-03-13', '08:00', '2027-03-13T13:00Z'],
  ['after daylight saving', 'America/New_York', '2027-03-14', '08:00', '2027-03-14T12:00Z'],
  ['skipped', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['repeated', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['just after a repeat', 'America/New_York', '2027-11-07', '02:00', '2027-11-07T07:00Z'],
  ['skipped east of UTC', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['repeated east of UTC', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
])('toTimestamp resolves a time that is %s', (_name, timeZone, date, time, instant) => {
  expect(toTimestamp({ date, time }, timeZone)).toBe(Date.parse(instant));
});

test('toTimestamp inverts toLocalDateTime', () => {
  const timeZones = fc.constantFrom(
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
    'Europe/London',
  );
  const quarterHours = fc.integer({ min: 0, max: 4 * 24 * 365 });
  fc.assert(
    fc.property(timeZones, quarterHours, (timeZone, quarterHour) => {
      const local = toLocalDateTime(Date.parse('2027-01-01') + quarterHour * 900_000, timeZone);
      expect(toLocalDateTime(toTimestamp(local, timeZone), timeZone)).toEqual(local);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
