import { MINUTE_MS } from '@/domain/dates';
import type { CoreServices } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import type { Stores } from '@/stores/stores';

/**
 * Refreshes the clock store on foreground and at the start of each minute, which covers midnight,
 * daylight saving and a time zone change alike. Purges old records when the day changes.
 */
export function startClockSync(
  { clock, lifecycle }: CoreServices,
  { clockStore, dataStore }: Stores,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshClock(): void {
    clearTimeout(timer);
    if (!lifecycle.isInForeground()) return;
    clockStore.getState().refresh();
    timer = setTimeout(refreshClock, MINUTE_MS - (clock.getTimestamp() % MINUTE_MS));
  }

  refreshClock();
  return combineSubscriptions(
    () => clearTimeout(timer),
    lifecycle.onChange(refreshClock),
    clockStore.subscribe((state, previous) => {
      if (state.date !== previous.date) void dataStore.getState().purgeOldRecords();
    }),
  );
}
