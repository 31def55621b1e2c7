import { z } from 'zod';

import { createTextSchema, idSchema } from './validation';

export const RADII_M = [100, 200, 500] as const;
/** iOS monitors at most 20 regions for an app. */
export const MAX_ENABLED_PLACE_COUNT = 20;
const MAX_NAME_LENGTH = 60;

export const placeSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name'),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  radiusM: z.literal(RADII_M),
  enabled: z.boolean(),
});

export type Place = Readonly<z.infer<typeof placeSchema>>;
export type RadiusM = Place['radiusM'];

export interface Position {
  latitude: number;
  longitude: number;
  /** The radius of uncertainty, or `null` when it is unknown. */
  accuracyM: number | null;
}

export function listEnabledPlaces(places: readonly Place[]): Place[] {
  return places.filter((place) => place.enabled);
}

/** "51.50070° N, 0.12460° W" */
export function formatCoordinates({ latitude, longitude }: Position): string {
  const latitudeText = `${Math.abs(latitude).toFixed(5)}°\u00a0${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(5)}°\u00a0${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}
