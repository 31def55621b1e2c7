/**
 * Calendar arithmetic on `YYYY-MM-DD` strings. It runs in UTC, so neither the device's time zone
 * nor daylight saving can move a day.
 */

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A wall-clock reading: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export interface LocalDateTime {
  date: string;
  time: string;
}

/** The fields of one date, parsed once so that matching many items against it creates no `Date`. */
export interface CalendarDay {
  date: string;
  year: number;
  /** 0 is January. */
  monthIndex: number;
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekday: number;
  /** The occurrence of `weekday` within the month, from 1 to 5. */
  weekOfMonth: number;
  isMonthEnd: boolean;
}

export function parseCalendarDay(date: string): CalendarDay {
  const midnight = new Date(date);
  const dayOfMonth = midnight.getUTCDate();
  return {
    date,
    year: midnight.getUTCFullYear(),
    monthIndex: midnight.getUTCMonth(),
    dayOfMonth,
    weekday: midnight.getUTCDay(),
    weekOfMonth: Math.ceil(dayOfMonth / 7),
    isMonthEnd: new Date(midnight.getTime() + DAY_MS).getUTCDate() === 1,
  };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
