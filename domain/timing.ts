import { addDays, parseCalendarDay, type CalendarDay } from './dates';
import { listMissingTimingFields, type Timing } from './item';

export type ScheduledItem = Timing & { active: boolean };

export function matchesDay(item: ScheduledItem, day: CalendarDay): boolean {
  if (!item.active) return false;
  switch (item.timingType) {
    case 'date':
      return item.date === day.date;
    case 'weekly':
      return item.weekdays.includes(day.weekday);
    case 'weekOfMonth':
      return item.weekdays.includes(day.weekday) && item.weeksOfMonth.includes(day.weekOfMonth);
    case 'dayOfMonth':
      return item.dayOfMonth === day.dayOfMonth;
    case 'monthEdge':
      return item.monthEdge === 'end' ? day.isMonthEnd : day.dayOfMonth === 1;
  }
}

export function matchesDate(item: ScheduledItem, date: string): boolean {
  return matchesDay(item, parseCalendarDay(date));
}

export function isPast(timing: Timing, today: string): boolean {
  return timing.timingType === 'date' && timing.date !== null && timing.date < today;
}

/** Every complete recurring rule matches within this many days of any date. */
const MAX_GAP_DAYS = 366;

/** Returns up to `count` dates on which `item` is due, starting at `fromDate` inclusive. */
export function listNextDates(item: ScheduledItem, fromDate: string, count: number): string[] {
  if (!item.active || isPast(item, fromDate) || listMissingTimingFields(item).length > 0) return [];
  if (item.timingType === 'date' && item.date !== null) return [item.date].slice(0, count);

  const dates: string[] = [];
  for (let offset = 0; dates.length < count && offset < count * MAX_GAP_DAYS; offset++) {
    const date = addDays(fromDate, offset);
    if (matchesDate(item, date)) dates.push(date);
  }
  return dates;
}
