import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createEmitter } from '@/services/emitter';
import type { Geofence } from '@/services/geofence';

const TASK_NAME = 'outing-geofence';

/**
 * Must be called synchronously from the entry file: the task manager unregisters a task that
 * receives an event before it is defined.
 */
export function createExpoGeofence(): Geofence {
  const enterEmitter = createEmitter<string>();
  const exitEmitter = createEmitter<string>();
  const errorEmitter = createEmitter<void>();

  TaskManager.defineTask<{ region: Location.LocationRegion }>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) return errorEmitter.emit();
      // `state` decides, not `eventType`: iOS also labels an unknown state as an exit.
      const { identifier, state } = data.region;
      if (identifier === undefined) return;
      if (state === Location.GeofencingRegionState.Inside) await enterEmitter.emit(identifier);
      if (state === Location.GeofencingRegionState.Outside) await exitEmitter.emit(identifier);
    },
  );

  return {
    register: (places) =>
      Location.startGeofencingAsync(
        TASK_NAME,
        places.map(({ id, latitude, longitude, radiusM }) => ({
          identifier: id,
          latitude,
          longitude,
          radius: radiusM,
          notifyOnEnter: true,
          notifyOnExit: true,
        })),
      ),

    // Not `stopGeofencingAsync`, which rejects on Android once the permission has been revoked.
    async clear() {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await TaskManager.unregisterTaskAsync(TASK_NAME);
      }
    },

    onEnter: enterEmitter.subscribe,
    onExit: exitEmitter.subscribe,
    onError: errorEmitter.subscribe,
  };
}
