import type { Place } from '@/domain/place';

import type { Unsubscribe } from './unsubscribe';

/** The background task stays alive until the returned promise settles. */
export type RegionHandler = (placeId: string) => Promise<void>;

/**
 * Region monitoring. Each registration and each launch also reports the current state of every
 * region, as an enter or an exit.
 */
export interface Geofence {
  /** Replaces the monitored regions. `places` has 1 to 20 elements. */
  register(places: readonly Place[]): Promise<void>;
  clear(): Promise<void>;
  onEnter(handler: RegionHandler): Unsubscribe;
  onExit(handler: RegionHandler): Unsubscribe;
  /** Reports that the operating system stopped or refused monitoring after registration. */
  onError(handler: () => void): Unsubscribe;
}
