import pLimit from 'p-limit';

import type { CoreServices } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import type { Stores } from '@/stores/stores';

import { reconcileDailyReminders } from './reconcileDailyReminders';

/** Lets the frame that shows a change render before the reminders are planned. */
export const SYNC_DELAY_MS = 100;

export interface DailyReminderSync {
  /** Reconciles without delay. A background task awaits this before it ends. Never rejects. */
  flush: () => Promise<void>;
  stop: Unsubscribe;
}

/** Reconciles the daily notifications, one run at a time, whenever their inputs change. */
export function startDailyReminderSync(
  services: CoreServices,
  { dataStore, clockStore, reminderStore }: Stores,
): DailyReminderSync {
  const enqueue = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runReconciliation(): Promise<void> {
    const data = dataStore.getState();
    // Without the data, the pending notifications are the best information available.
    if (data.status !== 'ready') return;
    try {
      await reconcileDailyReminders(services, data);
      reminderStore.setState({ hasSchedulingFailed: false });
    } catch {
      reminderStore.setState({ hasSchedulingFailed: true });
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    return enqueue(runReconciliation);
  }

  function scheduleFlush(): void {
    clearTimeout(timer);
    timer = setTimeout(flush, SYNC_DELAY_MS);
  }

  const stop = combineSubscriptions(
    () => clearTimeout(timer),
    dataStore.subscribe(({ items, recordsByDate, settings }, previous) => {
      const hasChanged =
        items !== previous.items ||
        recordsByDate !== previous.recordsByDate ||
        settings !== previous.settings;
      if (hasChanged) scheduleFlush();
    }),
    clockStore.subscribe(({ date, timeZone }, previous) => {
      if (date !== previous.date || timeZone !== previous.timeZone) scheduleFlush();
    }),
    reminderStore.subscribe(({ access }, previous) => {
      if (access !== previous.access) scheduleFlush();
    }),
    // Timers stop in the background, so a delayed run has to start before the app gets there.
    services.lifecycle.onChange((isInForeground) => {
      if (!isInForeground) void flush();
    }),
  );
  return { flush, stop };
}
