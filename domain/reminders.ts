import { countUnchecked } from './checklist';
import { addDays, type LocalDateTime } from './dates';
import { formatCount } from './formatting';
import type { CheckItem } from './item';
import type { CheckRecord } from './record';

/** iOS keeps 64 pending requests. */
const PLANNED_DAY_COUNT = 60;
const RENEWAL_REQUEST = 'Open Outing to keep your daily reminders coming.';

export const DAILY_REMINDER_ID_PREFIX = 'daily-';

export interface DailyReminder {
  id: string;
  date: string;
  body: string;
}

export function formatReminderBody(uncheckedCount: number): string {
  if (uncheckedCount === 0) return 'Nothing to check today';
  return `${formatCount(uncheckedCount, 'item')} to check before you go`;
}

export function createDailyReminder(
  items: readonly CheckItem[],
  records: readonly CheckRecord[],
  date: string,
): DailyReminder {
  const body = formatReminderBody(countUnchecked(items, records, date));
  return { id: DAILY_REMINDER_ID_PREFIX + date, date, body };
}

export function getNextReminderDate(reminderTime: string, now: LocalDateTime): string {
  return reminderTime > now.time ? now.date : addDays(now.date, 1);
}

/**
 * Plans one dated notification a day, each with that day's count. A repeating notification has a
 * fixed body, so it would show a stale count. The last one asks the user to open the app.
 */
export function planDailyReminders(
  items: readonly CheckItem[],
  records: readonly CheckRecord[],
  reminderTime: string,
  now: LocalDateTime,
): DailyReminder[] {
  const firstDate = getNextReminderDate(reminderTime, now);
  const upcomingRecords = records.filter((record) => record.date >= firstDate);
  return Array.from({ length: PLANNED_DAY_COUNT }, (_, dayOffset) => {
    const reminder = createDailyReminder(items, upcomingRecords, addDays(firstDate, dayOffset));
    const isLast = dayOffset === PLANNED_DAY_COUNT - 1;
    return isLast ? { ...reminder, body: `${reminder.body}. ${RENEWAL_REQUEST}` } : reminder;
  });
}
