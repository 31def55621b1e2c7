import { formatDateWithYear, formatList, formatOrdinal, formatShortWeekday } from './formatting';
import type { Slot, Timing, TimingType } from './item';

export const SLOT_LABELS: Record<Slot, string> = {
  allDay: 'All day',
  morning: 'Morning',
  afternoon: 'Afternoon',
};

export const TIMING_TYPE_LABELS: Record<TimingType, string> = {
  date: 'Date',
  weekly: 'Weekly',
  weekOfMonth: 'Week-of-month',
  dayOfMonth: 'Day-of-month',
  monthEdge: 'Month start/end',
};

export interface WeekdayPreset {
  label: string;
  weekdays: number[];
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WEEKS_OF_MONTH = [1, 2, 3, 4, 5];

export const WEEKDAY_PRESETS: readonly WeekdayPreset[] = [
  { label: 'Every day', weekdays: WEEKDAYS },
  { label: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', weekdays: [0, 6] },
];

const SKIPPED_MONTHS_WARNINGS: Record<number, string> = {
  29: 'Skipped in Feb, except in leap years.',
  30: 'Skipped in Feb.',
  31: 'Skipped in Feb, Apr, Jun, Sep and Nov.',
};

export function getSkippedMonthsWarning(dayOfMonth: number | null): string | undefined {
  return dayOfMonth === null ? undefined : SKIPPED_MONTHS_WARNINGS[dayOfMonth];
}

export function findWeekdayPreset(weekdays: readonly number[]): WeekdayPreset | undefined {
  return WEEKDAY_PRESETS.find((preset) =>
    WEEKDAYS.every((weekday) => preset.weekdays.includes(weekday) === weekdays.includes(weekday)),
  );
}

function describeWeekdays(weekdays: readonly number[]): string {
  const selected = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return formatList(selected.map(formatShortWeekday));
}

function describeWeeks(weeksOfMonth: readonly number[]): string {
  const selected = WEEKS_OF_MONTH.filter((week) => weeksOfMonth.includes(week));
  return formatList(selected.map(formatOrdinal));
}

function describeRule(timing: Timing): string {
  switch (timing.timingType) {
    case 'date':
      return timing.date === null ? '' : formatDateWithYear(timing.date);
    case 'weekly':
      return findWeekdayPreset(timing.weekdays)?.label ?? describeWeekdays(timing.weekdays);
    case 'weekOfMonth':
      return `${describeWeeks(timing.weeksOfMonth)} ${describeWeekdays(timing.weekdays)}`;
    case 'dayOfMonth':
      return timing.dayOfMonth === null ? '' : `${formatOrdinal(timing.dayOfMonth)} of the month`;
    case 'monthEdge':
      return `${timing.monthEdge === 'end' ? 'Last' : 'First'} day of the month`;
  }
}

/** Summarizes a complete rule in one line, such as "2nd & 4th Tue · Morning". */
export function summarizeTiming(item: Timing & { slot: Slot }): string {
  return `${describeRule(item)} · ${SLOT_LABELS[item.slot]}`;
}
