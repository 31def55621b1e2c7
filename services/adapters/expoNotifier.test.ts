import { Platform } from 'react-native';

import { FakeClock } from '@/test/fakes/FakeClock';
import { AndroidImportance, notificationsState } from '@/test/mocks/expoNotifications';

import { createExpoNotifier } from './expoNotifier';

jest.mock('expo-notifications', () => jest.requireActual('@/test/mocks/expoNotifications'));

const clock = Object.assign(new FakeClock(), { timeZone: 'America/New_York' });
const notifier = createExpoNotifier(clock);
const TIME = Date.parse('2027-12-31T08:05-05:00');

beforeEach(notificationsState.reset);

describe('scheduling', () => {
  test('iOS gets a floating calendar trigger and Android an instant', async () => {
    await notifier.schedule('id', TIME, 'Body');
    expect(notificationsState.requests.get('id').trigger).toEqual(
      Platform.select({
        ios: {
          type: 'calendar',
          year: 2027,
          month: 12,
          day: 31,
          hour: 8,
          minute: 5,
          repeats: false,
        },
        android: { type: 'date', date: TIME, channelId: 'reminders' },
      }),
    );
  });

  test('an immediate notification names its channel', async () => {
    await notifier.schedule('id', null, 'Body');
    expect(notificationsState.requests.get('id').trigger).toEqual({ channelId: 'reminders' });
  });

  test('a pending request reads back as it was scheduled', async () => {
    await notifier.schedule('id', TIME, 'Body');
    await notifier.requestExactAlarmPermission();
    expect(await notifier.listPending()).toEqual([
      { id: 'id', time: TIME, body: 'Body', isExact: Platform.OS === 'ios' },
    ]);
  });

  test('a cancelled request is no longer pending', async () => {
    await notifier.schedule('id', TIME, 'Body');
    await notifier.cancel('id');
    expect(await notifier.listPending()).toEqual([]);
  });
});

describe('permission', () => {
  test('a request prompts, whatever the status before the first prompt', async () => {
    expect(await notifier.requestPermission()).toBe(true);
  });

  test('only Android gets a channel, of high importance', async () => {
    await notifier.requestPermission();
    const importances = [...notificationsState.channels.values()].map(
      ({ importance }) => importance,
    );
    expect(importances).toEqual(Platform.select({ ios: [], android: [AndroidImportance.HIGH] }));
  });

  test.each(['denied', 'undetermined'])(
    'the status "%s" is not permission, even with granted: true',
    async (status) => {
      notificationsState.permission = { status, granted: true };
      expect(await notifier.hasPermission()).toBe(false);
    },
  );

  test('a blocked channel counts as denied on Android', async () => {
    notificationsState.channels.set('reminders', { importance: AndroidImportance.NONE });
    expect(await notifier.requestPermission()).toBe(Platform.OS === 'ios');
  });
});

describe('taps', () => {
  const handler = jest.fn();
  afterEach(() => handler.mockClear());

  test('the tap that launched the app is delivered once', () => {
    notificationsState.tapNotification();
    notifier.onOpen(handler)();
    notifier.onOpen(handler)();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('each later tap is delivered once', () => {
    const unsubscribe = notifier.onOpen(handler);
    notificationsState.tapNotification();
    notificationsState.tapNotification();
    unsubscribe();
    notifier.onOpen(handler)();
    expect(handler).toHaveBeenCalledTimes(2);
  });
});
