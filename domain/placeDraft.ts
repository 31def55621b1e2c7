import { z } from 'zod';

import { placeSchema, RADII_M, type Place, type Position, type RadiusM } from './place';

const DEFAULT_RADIUS_M = 200;

export interface PlaceDraft extends Pick<Place, 'name' | 'radiusM' | 'enabled'> {
  position: Position | null;
}

function findPositionError(position: Position | null, radiusM: RadiusM): string | undefined {
  if (position === null) return 'Set the position with “Use current location”';
  // A centre that is less certain than the radius can leave the real place outside its region.
  const accuracyM = position.accuracyM ?? 0;
  if (accuracyM <= radiusM) return undefined;
  const hasWiderRadius = RADII_M.some((radius) => radius >= accuracyM);
  const remedy = hasWiderRadius ? 'Try again, or choose a wider radius.' : 'Try again outside.';
  return `This position is too imprecise for a ${radiusM} m radius. ${remedy}`;
}

export const placeDraftSchema = placeSchema
  .pick({ name: true, radiusM: true, enabled: true })
  .extend({ position: z.custom<Position | null>() })
  .superRefine(({ position, radiusM }, context) => {
    const message = findPositionError(position, radiusM);
    if (message) context.addIssue({ code: 'custom', path: ['position'], message });
  });

/** Creates the editor's values for `place`, or for a new place. */
export function createPlaceDraft(place?: Place): PlaceDraft {
  if (!place) return { name: '', position: null, radiusM: DEFAULT_RADIUS_M, enabled: true };
  const { name, latitude, longitude, radiusM, enabled } = place;
  return { name, position: { latitude, longitude, accuracyM: null }, radiusM, enabled };
}

/** Throws unless `draft` is complete. */
export function toPlace(id: string, { position, ...fields }: PlaceDraft): Place {
  return placeSchema.parse({ id, ...fields, ...position });
}
