/**
 * Recurrence examples from RFC 5545, section 3.8.5.3. `from` and `to` are inclusive, and no other
 * date in that range matches.
 */
export const RFC_5545_EXAMPLES = [
  {
    name: 'weekly for 10 occurrences',
    rule: { timingType: 'weekly', weekdays: [2] },
    from: '1997-09-02',
    to: '1997-11-04',
    dates: `
      1997-09-02 1997-09-09 1997-09-16 1997-09-23 1997-09-30 1997-10-07 1997-10-14 1997-10-21
      1997-10-28 1997-11-04`,
  },
  {
    name: 'weekly until 24 December 1997',
    rule: { timingType: 'weekly', weekdays: [2] },
    from: '1997-09-02',
    to: '1997-12-23',
    dates: `
      1997-09-02 1997-09-09 1997-09-16 1997-09-23 1997-09-30 1997-10-07 1997-10-14 1997-10-21
      1997-10-28 1997-11-04 1997-11-11 1997-11-18 1997-11-25 1997-12-02 1997-12-09 1997-12-16
      1997-12-23`,
  },
  {
    name: 'weekly on Tuesday and Thursday',
    rule: { timingType: 'weekly', weekdays: [2, 4] },
    from: '1997-09-02',
    to: '1997-10-02',
    dates: `
      1997-09-02 1997-09-04 1997-09-09 1997-09-11 1997-09-16 1997-09-18 1997-09-23 1997-09-25
      1997-09-30 1997-10-02`,
  },
  {
    name: 'every day in January (1998 only)',
    rule: { timingType: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    from: '1998-01-01',
    to: '1998-01-31',
    dates: `
      1998-01-01 1998-01-02 1998-01-03 1998-01-04 1998-01-05 1998-01-06 1998-01-07 1998-01-08
      1998-01-09 1998-01-10 1998-01-11 1998-01-12 1998-01-13 1998-01-14 1998-01-15 1998-01-16
      1998-01-17 1998-01-18 1998-01-19 1998-01-20 1998-01-21 1998-01-22 1998-01-23 1998-01-24
      1998-01-25 1998-01-26 1998-01-27 1998-01-28 1998-01-29 1998-01-30 1998-01-31`,
  },
  {
    name: 'every Thursday in June to August (1997 only)',
    rule: { timingType: 'weekly', weekdays: [4] },
    from: '1997-06-05',
    to: '1997-08-31',
    dates: `
      1997-06-05 1997-06-12 1997-06-19 1997-06-26 1997-07-03 1997-07-10 1997-07-17 1997-07-24
      1997-07-31 1997-08-07 1997-08-14 1997-08-21 1997-08-28`,
  },
  {
    name: 'monthly on the first Friday',
    rule: { timingType: 'weekOfMonth', weekdays: [5], weeksOfMonth: [1] },
    from: '1997-09-05',
    to: '1998-06-05',
    dates: `
      1997-09-05 1997-10-03 1997-11-07 1997-12-05 1998-01-02 1998-02-06 1998-03-06 1998-04-03
      1998-05-01 1998-06-05`,
  },
  {
    name: 'monthly on the 2nd and 15th (the 2nd only)',
    rule: { timingType: 'dayOfMonth', dayOfMonth: 2 },
    from: '1997-09-02',
    to: '1998-01-15',
    dates: `1997-09-02 1997-10-02 1997-11-02 1997-12-02 1998-01-02`,
  },
  {
    name: 'monthly on the 2nd and 15th (the 15th only)',
    rule: { timingType: 'dayOfMonth', dayOfMonth: 15 },
    from: '1997-09-02',
    to: '1998-01-15',
    dates: `1997-09-15 1997-10-15 1997-11-15 1997-12-15 1998-01-15`,
  },
  {
    name: 'the first and last day of the month (the first only)',
    rule: { timingType: 'monthEdge', monthEdge: 'start' },
    from: '1997-09-30',
    to: '1998-02-01',
    dates: `1997-10-01 1997-11-01 1997-12-01 1998-01-01 1998-02-01`,
  },
  {
    name: 'the first and last day of the month (the last only)',
    rule: { timingType: 'monthEdge', monthEdge: 'end' },
    from: '1997-09-30',
    to: '1998-02-01',
    dates: `1997-09-30 1997-10-31 1997-11-30 1997-12-31 1998-01-31`,
  },
  {
    name: 'the 15th and 30th, skipping February 30 (the 30th only)',
    rule: { timingType: 'dayOfMonth', dayOfMonth: 30 },
    from: '2007-01-15',
    to: '2007-03-30',
    dates: `2007-01-30 2007-03-30`,
  },
];
