import { locationState } from '@/test/mocks/expoLocation';

import { expoLocator } from './expoLocator';

jest.mock('expo-location', () => jest.requireActual('@/test/mocks/expoLocation'));

test.each([
  ['denied', { hasForeground: false, hasBackground: false, isPrecise: true }],
  ['approximate', { hasForeground: true, hasBackground: true, isPrecise: false }],
  ['foreground', { hasForeground: true, hasBackground: false, isPrecise: true }],
  ['always', { hasForeground: true, hasBackground: true, isPrecise: true }],
])('the permission is "%s" for %j', async (expectedPermission, state) => {
  Object.assign(locationState, state);
  expect(await expoLocator.getPermission()).toBe(expectedPermission);
});

test('the position is read at high accuracy', async () => {
  expect(await expoLocator.getCurrentPosition()).toEqual({
    latitude: 1,
    longitude: 2,
    accuracyM: 10,
  });
});

describe('requests', () => {
  beforeEach(async () => {
    Object.assign(locationState, { hasForeground: false, hasBackground: false, isPrecise: true });
    await expoLocator.requestForegroundPermission();
  });

  test('the foreground request does not ask for background location', async () => {
    expect(await expoLocator.getPermission()).toBe('foreground');
  });

  test('the background request extends the foreground permission', async () => {
    await expoLocator.requestBackgroundPermission();
    expect(await expoLocator.getPermission()).toBe('always');
  });
});

test('location services that are off are reported', async () => {
  locationState.hasServices = false;
  expect(await expoLocator.hasServicesEnabled()).toBe(false);
});
