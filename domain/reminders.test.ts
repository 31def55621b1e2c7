import { buildItem, buildItems, buildRecord } from '@/test/builders';

import { formatReminderBody, planDailyReminders } from './reminders';

const NOW = { date: '2027-01-12', time: '07:00' };

test.each([
  [0, 'Nothing to check today'],
  [1, '1 item to check before you go'],
  [5, '5 items to check before you go'],
])('the body for %i unchecked entries is "%s"', (count, expectedBody) => {
  expect(formatReminderBody(count)).toBe(expectedBody);
});

test('the plan has 60 consecutive days', () => {
  const ids = planDailyReminders([], [], '08:00', NOW).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([60, 'daily-2027-01-12', 'daily-2027-03-12']);
});

test('the plan starts tomorrow once the reminder time has come', () => {
  expect(planDailyReminders([], [], '07:00', NOW)[0].date).toBe('2027-01-13');
});

test('each day has its own count', () => {
  const items = [...buildItems('A', 'B'), buildItem({ title: 'Thursday', weekdays: [4] })];
  const plan = planDailyReminders(items, [buildRecord(items[0], '2027-01-13')], '08:00', NOW);
  expect(plan.slice(0, 3).map(({ body }) => parseInt(body))).toEqual([2, 1, 3]);
});

test('only the last reminder asks the user to open the app', () => {
  const plan = planDailyReminders([buildItem()], [], '08:00', NOW);
  expect(plan.slice(-2).map(({ body }) => body)).toEqual([
    '1 item to check before you go',
    '1 item to check before you go. Open Outing to keep your daily reminders coming.',
  ]);
});
