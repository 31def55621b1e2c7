import pLimit from 'p-limit';

import type { Place } from '@/domain/place';
import {
  getRegionState,
  serializeGeometry,
  shouldNotifyOnExit,
  type RegionState,
} from '@/domain/regionState';
import { formatReminderBody } from '@/domain/reminders';
import { toLocalDateTime } from '@/domain/timeZones';
import type { RegionHandler } from '@/services/geofence';
import type { CoreServices } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import { countUncheckedOn } from '@/stores/appData';
import type { Stores } from '@/stores/stores';

import { listMonitoredPlaces } from './geofenceSync';

type Transition = (place: Place, state: RegionState) => Promise<void>;

/** Handles region events one at a time. It needs no UI, and loads the stored data itself. */
export function startLeaveReminder(
  { geofence, notifier, clock }: CoreServices,
  { dataStore }: Stores,
  afterTask: () => Promise<void>,
): Unsubscribe {
  const enqueue = pLimit(1);

  async function handleEnter(place: Place, state: RegionState): Promise<void> {
    const insideGeometry = serializeGeometry(place);
    if (state.insideGeometry === insideGeometry) return;
    await dataStore.getState().saveRegionState({ ...state, insideGeometry });
  }

  async function handleExit(place: Place, state: RegionState): Promise<void> {
    if (state.insideGeometry === null) return;
    const { saveRegionState } = dataStore.getState();
    const timestamp = clock.getTimestamp();
    const outsideState = { ...state, insideGeometry: null };
    if (!shouldNotifyOnExit(state, place, timestamp)) return saveRegionState(outsideState);

    const { date } = toLocalDateTime(timestamp, clock.getTimeZone());
    const body = formatReminderBody(countUncheckedOn(dataStore.getState(), date));
    // The notification comes first, so that a failed write does not prevent it.
    try {
      await notifier.schedule(`leave-${place.id}`, null, body);
    } finally {
      await saveRegionState({ ...outsideState, lastNotifiedAt: new Date(timestamp).toISOString() });
    }
  }

  function createHandler(transition: Transition): RegionHandler {
    return async (placeId) => {
      await enqueue(async () => {
        if (!(await dataStore.getState().load())) return;
        const data = dataStore.getState();
        const place = listMonitoredPlaces(data).find(({ id }) => id === placeId);
        if (place) await transition(place, getRegionState(data.regionStates, placeId));
      });
      await afterTask();
    };
  }

  return combineSubscriptions(
    geofence.onEnter(createHandler(handleEnter)),
    geofence.onExit(createHandler(handleExit)),
  );
}
