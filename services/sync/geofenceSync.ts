import pLimit from 'p-limit';

import { listEnabledPlaces, MAX_ENABLED_PLACE_COUNT, type Place } from '@/domain/place';
import { findLeaveReminderBlocker } from '@/domain/reminderAccess';
import type { CoreServices } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import type { AppData } from '@/stores/appData';
import type { Stores } from '@/stores/stores';

export function listMonitoredPlaces({ places, settings }: AppData): Place[] {
  if (!settings.leaveReminderOn) return [];
  return listEnabledPlaces(places).slice(0, MAX_ENABLED_PLACE_COUNT);
}

/**
 * Registers the enabled places when they change and at every foreground, because Android drops the
 * regions silently when location is switched off.
 */
export function startGeofenceSync(
  { geofence }: CoreServices,
  { dataStore, reminderStore }: Stores,
): Unsubscribe {
  const enqueue = pLimit(1);

  async function registerPlaces(): Promise<void> {
    const { access } = reminderStore.getState();
    // A background launch keeps the regions that the operating system restored.
    if (!access) return;
    const data = dataStore.getState();
    const places = findLeaveReminderBlocker(access) ? [] : listMonitoredPlaces(data);
    try {
      await (places.length === 0 ? geofence.clear() : geofence.register(places));
      await data.resetRegionStates(places);
      reminderStore.setState({ hasGeofencingFailed: false });
    } catch {
      reminderStore.setState({ hasGeofencingFailed: true });
    }
  }

  return combineSubscriptions(
    dataStore.subscribe(({ places, settings }, previous) => {
      const hasToggled = settings.leaveReminderOn !== previous.settings.leaveReminderOn;
      if (hasToggled || places !== previous.places) void enqueue(registerPlaces);
    }),
    reminderStore.subscribe(({ access }, previous) => {
      if (access !== previous.access) void enqueue(registerPlaces);
    }),
    geofence.onError(() => reminderStore.setState({ hasGeofencingFailed: true })),
  );
}
