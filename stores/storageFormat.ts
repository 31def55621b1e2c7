/** Converts between `AppData` and stored strings. docs/architecture.md describes the format. */
import { z } from 'zod';

import { checkItemSchema } from '@/domain/item';
import { sortByTitle } from '@/domain/ordering';
import { placeSchema } from '@/domain/place';
import { checkRecordSchema, type CheckRecord } from '@/domain/record';
import { regionStateSchema } from '@/domain/regionState';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { EMPTY_DATA, type AppData } from './appData';

const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'outing/';
export const RECOVERY_KEY_PREFIX = 'outing/recovery/';
const RECORDS_KEY_PREFIX = 'outing/records/';
export const KEYS = {
  items: 'outing/items',
  places: 'outing/places',
  regionStates: 'outing/regionStates',
  settings: 'outing/settings',
  hasUnreportedDamage: 'outing/hasUnreportedDamage',
} as const;

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** The valid part of a stored value, and whether anything had to be dropped. */
interface Decoded<Value> {
  value: Value;
  isDamaged: boolean;
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

/** Maps each storage key of `data` to the value that it holds. */
export function splitByKey(data: AppData): Map<string, unknown> {
  return new Map<string, unknown>([
    [KEYS.hasUnreportedDamage, data.hasUnreportedDamage],
    [KEYS.items, data.items],
    [KEYS.places, data.places],
    [KEYS.regionStates, data.regionStates],
    [KEYS.settings, data.settings],
    ...Object.entries(data.recordsByDate).map(
      ([date, records]) => [RECORDS_KEY_PREFIX + date, records] as const,
    ),
  ]);
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the payload of a stored string, or `undefined` if the string is unreadable. */
function readPayload(key: string, text: string): unknown {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope && envelope.version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Key "${key}" has format version ${envelope.version}; this release reads ${FORMAT_VERSION}.`,
    );
  }
  return envelope?.data;
}

/** Keeps each valid element, except one that repeats an earlier id. */
function decodeList<Element extends { id: string }>(
  payload: unknown,
  schema: z.ZodType<Element>,
): Decoded<readonly Element[]> {
  if (!Array.isArray(payload)) return { value: [], isDamaged: true };
  const elementsById = new Map<string, Element>();
  for (const candidate of payload) {
    const element = schema.safeParse(candidate).data;
    if (element && !elementsById.has(element.id)) elementsById.set(element.id, element);
  }
  return { value: [...elementsById.values()], isDamaged: elementsById.size < payload.length };
}

function decodeRecords(payload: unknown, date: string): Decoded<readonly CheckRecord[]> {
  const { value, isDamaged } = decodeList(payload, checkRecordSchema);
  const records = value.filter((record) => record.date === date);
  return { value: records, isDamaged: isDamaged || records.length < value.length };
}

/** Keeps each valid field and uses the default for the others. */
function decodeSettings(payload: unknown): Decoded<Settings> {
  const fields = z.record(z.string(), z.unknown()).safeParse(payload).data ?? {};
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([name, schema]) => schema.safeParse(fields[name]).success)
    .map(([name]) => [name, fields[name]]);
  return {
    value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) },
    isDamaged: !settingsSchema.safeParse(payload).success,
  };
}

function decodeFlag(payload: unknown): Decoded<boolean> {
  return { value: payload === true, isDamaged: typeof payload !== 'boolean' };
}

/** Decodes everything that is valid. `damagedTexts` holds the originals that lost something. */
export function decodeAppData(textsByKey: ReadonlyMap<string, string>): {
  data: AppData;
  damagedTexts: Map<string, string>;
} {
  const damagedTexts = new Map<string, string>();

  function decodeKey<Value>(
    key: string,
    decode: (payload: unknown) => Decoded<Value>,
  ): Value | undefined {
    const text = textsByKey.get(key);
    if (text === undefined) return undefined;
    const { value, isDamaged } = decode(readPayload(key, text));
    if (isDamaged) damagedTexts.set(key, text);
    return value;
  }

  function decodeListKey<Element extends { id: string }>(
    key: string,
    schema: z.ZodType<Element>,
  ): readonly Element[] {
    return decodeKey(key, (payload) => decodeList(payload, schema)) ?? [];
  }

  const recordsByDate: Record<string, readonly CheckRecord[]> = {};
  for (const key of textsByKey.keys()) {
    if (!key.startsWith(RECORDS_KEY_PREFIX)) continue;
    const date = key.slice(RECORDS_KEY_PREFIX.length);
    const records = decodeKey(key, (payload) => decodeRecords(payload, date));
    if (records?.length) recordsByDate[date] = records;
  }

  const data: AppData = {
    items: sortByTitle(decodeListKey(KEYS.items, checkItemSchema)),
    recordsByDate,
    places: decodeListKey(KEYS.places, placeSchema),
    regionStates: decodeListKey(KEYS.regionStates, regionStateSchema),
    settings: decodeKey(KEYS.settings, decodeSettings) ?? EMPTY_DATA.settings,
    hasUnreportedDamage: decodeKey(KEYS.hasUnreportedDamage, decodeFlag) ?? false,
  };
  return { data, damagedTexts };
}
