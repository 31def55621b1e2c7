import { buildItem, buildItems } from '@/test/builders';
import {
  createDevice,
  launchProcess,
  leaveAndReturn,
  stopProcess,
  TODAY,
  TOMORROW,
  waitForSync,
} from '@/test/process';

jest.useFakeTimers();

const ITEMS = buildItems('A', 'B', 'C');

async function launchWithReminder({ reminderTime = '08:00', ...options } = {}) {
  const settings = { dailyReminderOn: true, dailyReminderTime: reminderTime };
  const device = createDevice({ items: ITEMS, settings, ...options });
  const process = await launchProcess(device);
  device.notifier.calls.length = 0;
  return { device, notifier: device.notifier, ...process };
}

function getBody(notifier, date) {
  return notifier.pending.get(`daily-${date}`)?.body;
}

function getInstant(notifier, date) {
  return new Date(notifier.pending.get(`daily-${date}`).time).toISOString();
}

describe('times', () => {
  const NEW_YORK = { time: '2027-03-12T20:00Z', timeZone: 'America/New_York' };

  test('08:00 stays 08:00 across the start of daylight saving', async () => {
    const { notifier } = await launchWithReminder(NEW_YORK);
    expect([getInstant(notifier, '2027-03-13'), getInstant(notifier, '2027-03-14')]).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  test('a time that daylight saving skips fires once that day', async () => {
    const { device, notifier } = await launchWithReminder({ ...NEW_YORK, reminderTime: '02:30' });
    await leaveAndReturn(device, () => device.clock.setTime('2027-03-14T07:10Z'));
    device.clock.setTime('2027-03-15T03:59Z');
    notifier.deliverDueNotifications();
    expect(notifier.delivered.map(({ id }) => id)).toEqual(['daily-2027-03-14']);
  });

  test('a time that daylight saving repeats is not scheduled a second time', async () => {
    const { notifier } = await launchWithReminder({
      ...NEW_YORK,
      time: '2027-11-07T06:10Z',
      reminderTime: '01:30',
    });
    expect(getBody(notifier, '2027-11-07')).toBeUndefined();
  });

  test('a new time zone moves the reminders', async () => {
    const { device, notifier } = await launchWithReminder();
    await leaveAndReturn(device, () => (device.clock.timeZone = 'Asia/Tokyo'));
    expect(getInstant(notifier, TOMORROW)).toBe('2027-01-12T23:00:00.000Z');
  });
});

describe('counts', () => {
  test('ten days without the app give one notification a day, with that day’s count', async () => {
    const { device, notifier } = await launchWithReminder({
      items: [buildItem(), buildItem({ title: 'Gym', weekdays: [4] })],
    });
    stopProcess(device);
    device.clock.setTime('2027-01-21T23:00Z');
    notifier.deliverDueNotifications();
    expect(notifier.delivered.map(({ body }) => parseInt(body))).toEqual([
      1, 1, 2, 1, 1, 1, 1, 1, 1, 2,
    ]);
  });

  test('checking one of tomorrow’s three entries leaves two in its body', async () => {
    const { notifier, getData } = await launchWithReminder();
    await getData().checkItem(ITEMS[0], TOMORROW);
    await waitForSync();
    expect(getBody(notifier, TOMORROW)).toBe('2 items to check before you go');
  });

  test('checking all of tomorrow’s entries leaves nothing to check', async () => {
    const { notifier, getData } = await launchWithReminder();
    await Promise.all(ITEMS.map((item) => getData().checkItem(item, TOMORROW)));
    await waitForSync();
    expect(getBody(notifier, TOMORROW)).toBe('Nothing to check today');
  });
});

describe('reconciliation', () => {
  test('a check touches only the request of its day', async () => {
    const { notifier, getData } = await launchWithReminder();
    await getData().checkItem(ITEMS[0], TODAY);
    await waitForSync();
    expect(notifier.calls).toEqual([`cancel daily-${TODAY}`, `schedule daily-${TODAY}`]);
  });

  test('a check does not wait for the notifier', async () => {
    const { notifier, getData } = await launchWithReminder();
    await getData().checkItem(ITEMS[0], TODAY);
    expect(notifier.calls).toEqual([]);
  });

  test('going to the background reconciles without the delay', async () => {
    const { device, notifier, getData } = await launchWithReminder();
    await getData().checkItem(ITEMS[0], TODAY);
    device.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(getBody(notifier, TODAY)).toBe('2 items to check before you go');
  });

  test('a foreground without changes touches nothing', async () => {
    const { device, notifier } = await launchWithReminder();
    await leaveAndReturn(device);
    expect(notifier.calls).toEqual([]);
  });

  test('a foreground on a later day fills the plan again', async () => {
    const { device, notifier } = await launchWithReminder();
    await leaveAndReturn(device, () => device.clock.setTime('2027-02-01T07:00Z'));
    const pending = await notifier.listPending();
    expect([pending.length, pending[0].id]).toEqual([60, 'daily-2027-02-01']);
  });

  test('today’s overdue request is kept while its count holds', async () => {
    const { device, notifier } = await launchWithReminder();
    await leaveAndReturn(device, () => device.clock.setTime(`${TODAY}T08:20Z`));
    expect(getBody(notifier, TODAY)).toBe('3 items to check before you go');
  });

  test('today’s overdue request is cancelled when its count changes', async () => {
    const { device, notifier, getData } = await launchWithReminder();
    device.clock.setTime(`${TODAY}T08:20Z`);
    await getData().checkItem(ITEMS[0], TODAY);
    await waitForSync();
    expect(getBody(notifier, TODAY)).toBeUndefined();
  });

  test('a change of the exact-alarm permission reschedules every request', async () => {
    const { device, notifier } = await launchWithReminder();
    await leaveAndReturn(device, () => (notifier.allowsExactAlarms = false));
    expect(notifier.calls.filter((call) => call.startsWith('schedule'))).toHaveLength(60);
  });

  test('turning the reminder off cancels every request', async () => {
    const { notifier, getData } = await launchWithReminder();
    await getData().updateSettings({ dailyReminderOn: false });
    await waitForSync();
    expect(notifier.pending.size).toBe(0);
  });

  test('unreadable storage leaves the pending requests alone', async () => {
    const { device, notifier } = await launchWithReminder();
    device.storage.failsReads = true;
    await launchProcess(device);
    await leaveAndReturn(device);
    expect(notifier.pending.size).toBe(60);
  });
});
