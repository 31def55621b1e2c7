import { getCalendars } from 'expo-localization';

import { deviceClock } from './deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('each reading of the time zone asks Intl again', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Asia/Tokyo' })
    .mockReturnValueOnce({ timeZone: 'America/Los_Angeles' });
  expect([deviceClock.getTimeZone(), deviceClock.getTimeZone()]).toEqual([
    'Asia/Tokyo',
    'America/Los_Angeles',
  ]);
});

test('the clock format is the phone’s setting', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  expect(deviceClock.uses24HourClock()).toBe(false);
});
