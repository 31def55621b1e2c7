import { parseCalendarDay } from './dates';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function formatShortWeekday(weekday: number): string {
  return formatWeekday(weekday).slice(0, 3);
}

/** "12 Jan" */
export function formatDayAndMonth(date: string): string {
  const { dayOfMonth, monthIndex } = parseCalendarDay(date);
  return `${dayOfMonth} ${MONTH_NAMES[monthIndex]?.slice(0, 3)}`;
}

/** "Tue 12 Jan" */
export function formatShortDate(date: string): string {
  return `${formatShortWeekday(parseCalendarDay(date).weekday)} ${formatDayAndMonth(date)}`;
}

/** "Tue 12 Jan 2027" */
export function formatDateWithYear(date: string): string {
  return `${formatShortDate(date)} ${parseCalendarDay(date).year}`;
}

/** "Tuesday 12 January" */
export function formatLongDate(date: string): string {
  const { weekday, dayOfMonth, monthIndex } = parseCalendarDay(date);
  return `${formatWeekday(weekday)} ${dayOfMonth} ${MONTH_NAMES[monthIndex]}`;
}

/** Formats an `HH:mm` time as "19:30" or "7:30 pm". */
export function formatTime(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "1st", "12th", "22nd", for a `value` from 1 to 31. */
export function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  const suffix = isTeen ? undefined : ORDINAL_SUFFIXES[value % 10];
  return `${value}${suffix ?? 'th'}`;
}

/** "Mon, Wed & Fri" */
export function formatList(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} & ${words.at(-1)}`;
}

/** "1,000", for a non-negative integer. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 item", "5 items" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
