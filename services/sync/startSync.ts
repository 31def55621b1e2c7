import type { CoreServices } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import type { Stores } from '@/stores/stores';

import { startClockSync } from './clockSync';
import { startDailyReminderSync } from './dailyReminderSync';
import { startGeofenceSync } from './geofenceSync';
import { startLeaveReminder } from './leaveReminder';
import { startShortcutRequests } from './shortcutRequests';

/**
 * Loads the data and keeps the operating system in step with it. The entry point calls this
 * synchronously, so that the task handlers exist before a background launch delivers an event.
 */
export function startSync(services: CoreServices, stores: Stores): Unsubscribe {
  const { lifecycle, quickActions } = services;
  const dailyReminderSync = startDailyReminderSync(services, stores);

  async function refreshOnForeground(): Promise<void> {
    const isLoaded = await stores.dataStore.getState().load();
    if (!isLoaded || !lifecycle.isInForeground()) return;
    await stores.reminderStore.getState().refreshAccess();
    await quickActions.register();
  }

  const stop = combineSubscriptions(
    dailyReminderSync.stop,
    startClockSync(services, stores),
    startGeofenceSync(services, stores),
    startLeaveReminder(services, stores, dailyReminderSync.flush),
    startShortcutRequests(services, stores, dailyReminderSync.flush),
    lifecycle.onChange(() => void refreshOnForeground()),
  );
  void refreshOnForeground();
  return stop;
}
