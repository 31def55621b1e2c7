import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/clock';

export const deviceClock: Clock = {
  getTimestamp: () => Date.now(),
  // A new formatter for each call, because an existing one keeps the zone it was created in.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
