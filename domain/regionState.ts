/**
 * Both platforms report an exit for every region that the phone is already outside, at each
 * registration and launch. The stored state tells a real departure from such a report.
 */
import { z } from 'zod';

import { MINUTE_MS } from './dates';
import type { Place } from './place';
import { idSchema } from './validation';

const NOTIFICATION_COOLDOWN_MS = 10 * MINUTE_MS;

export const regionStateSchema = z.object({
  /** The id of the place. */
  id: idSchema,
  /** The geometry that the phone was last reported inside, or `null` when outside or unknown. */
  insideGeometry: z.string().nullable(),
  lastNotifiedAt: z.iso.datetime().nullable(),
});

export type RegionState = Readonly<z.infer<typeof regionStateSchema>>;

export function serializeGeometry({ latitude, longitude, radiusM }: Place): string {
  return `${latitude},${longitude},${radiusM}`;
}

export function getRegionState(states: readonly RegionState[], placeId: string): RegionState {
  const state = states.find(({ id }) => id === placeId);
  return state ?? { id: placeId, insideGeometry: null, lastNotifiedAt: null };
}

export function shouldNotifyOnExit(state: RegionState, place: Place, timestamp: number): boolean {
  if (state.insideGeometry !== serializeGeometry(place)) return false;
  if (state.lastNotifiedAt === null) return true;
  // The absolute value bounds the cooldown when `lastNotifiedAt` is ahead of a clock that was reset.
  return Math.abs(timestamp - Date.parse(state.lastNotifiedAt)) >= NOTIFICATION_COOLDOWN_MS;
}

/**
 * Drops the states of deleted places, and clears `insideGeometry` unless the place is monitored
 * with that geometry. Returns `states` itself when nothing changes.
 */
export function resetStaleRegionStates(
  states: readonly RegionState[],
  places: readonly Place[],
  monitoredPlaces: readonly Place[],
): readonly RegionState[] {
  const isCurrent = (state: RegionState): boolean =>
    state.insideGeometry === null ||
    monitoredPlaces.some(
      (place) => place.id === state.id && serializeGeometry(place) === state.insideGeometry,
    );
  const kept = states.filter((state) => places.some((place) => place.id === state.id));
  if (kept.length === states.length && kept.every(isCurrent)) return states;
  return kept.map((state) => (isCurrent(state) ? state : { ...state, insideGeometry: null }));
}
