import { getRecordsOn } from '@/domain/record';
import {
  createDailyReminder,
  DAILY_REMINDER_ID_PREFIX,
  planDailyReminders,
} from '@/domain/reminders';
import { toLocalDateTime, toTimestamp } from '@/domain/timeZones';
import type { Clock } from '@/services/clock';
import type { PendingNotification } from '@/services/notifier';
import type { CoreServices } from '@/services/services';
import type { AppData } from '@/stores/appData';

function listExpectedNotifications(
  { items, recordsByDate, settings }: AppData,
  clock: Clock,
  isExact: boolean,
): PendingNotification[] {
  if (!settings.dailyReminderOn) return [];
  const timeZone = clock.getTimeZone();
  const now = toLocalDateTime(clock.getTimestamp(), timeZone);
  const records = Object.keys(recordsByDate)
    .filter((date) => date >= now.date)
    .flatMap((date) => getRecordsOn(recordsByDate, date));

  const reminders = planDailyReminders(items, records, settings.dailyReminderTime, now);
  // Today's request stays valid after its time, because Android can deliver an alarm late.
  if (reminders[0]?.date !== now.date) {
    reminders.unshift(createDailyReminder(items, records, now.date));
  }
  return reminders.map(({ id, date, body }) => {
    const time = toTimestamp({ date, time: settings.dailyReminderTime }, timeZone);
    return { id, time, body, isExact };
  });
}

function serializeNotification({ id, time, body, isExact }: PendingNotification): string {
  return JSON.stringify([id, time, body, isExact]);
}

function subtractNotifications(
  notifications: readonly PendingNotification[],
  excluded: readonly PendingNotification[],
): PendingNotification[] {
  const excludedKeys = new Set(excluded.map(serializeNotification));
  return notifications.filter((candidate) => !excludedKeys.has(serializeNotification(candidate)));
}

/** Makes the pending daily notifications match `data`, touching only those that differ. */
export async function reconcileDailyReminders(
  { notifier, clock }: Pick<CoreServices, 'notifier' | 'clock'>,
  data: AppData,
): Promise<void> {
  const expected = listExpectedNotifications(data, clock, await notifier.hasExactAlarmPermission());
  const pending = (await notifier.listPending()).filter(({ id }) =>
    id.startsWith(DAILY_REMINDER_ID_PREFIX),
  );

  // Cancelling first keeps the total below the iOS limit of 64.
  for (const { id } of subtractNotifications(pending, expected)) await notifier.cancel(id);
  for (const { id, time, body } of subtractNotifications(expected, pending)) {
    if (time > clock.getTimestamp()) await notifier.schedule(id, time, body);
  }
}
