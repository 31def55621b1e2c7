import { RRule, type Options } from 'rrule';

import type { Timing } from '@/domain/item';

const RRULE_WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

/** Expresses `timing` as an RFC 5545 rule that starts on `startDate`, at midnight UTC. */
export function toRruleOptions(timing: Timing, startDate: string): Partial<Options> {
  const dtstart = new Date(startDate);
  const weekdays = RRULE_WEEKDAYS.filter((_, weekday) => timing.weekdays.includes(weekday));
  switch (timing.timingType) {
    case 'date':
      return { freq: RRule.DAILY, dtstart: new Date(timing.date!), count: 1 };
    case 'weekly':
      return { freq: RRule.WEEKLY, dtstart, byweekday: weekdays };
    case 'weekOfMonth': {
      const byweekday = weekdays.flatMap((day) => timing.weeksOfMonth.map((week) => day.nth(week)));
      return { freq: RRule.MONTHLY, dtstart, byweekday };
    }
    case 'dayOfMonth':
      return { freq: RRule.MONTHLY, dtstart, bymonthday: timing.dayOfMonth };
    case 'monthEdge':
      return { freq: RRule.MONTHLY, dtstart, bymonthday: timing.monthEdge === 'end' ? -1 : 1 };
  }
}
