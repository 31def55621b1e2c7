import { z } from 'zod';

import { addDays } from './dates';
import { SLOTS, type CheckItem } from './item';
import { idSchema } from './validation';

const RETENTION_DAYS = 7;

export const checkRecordSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  date: z.iso.date(),
  slot: z.enum(SLOTS),
  checkedAt: z.iso.datetime(),
});

export type CheckRecord = Readonly<z.infer<typeof checkRecordSchema>>;

/** A date without records has no property. The functions below keep unchanged arrays identical. */
export type RecordsByDate = Readonly<Record<string, readonly CheckRecord[]>>;

const NO_RECORDS: readonly CheckRecord[] = [];

export function getRecordsOn(recordsByDate: RecordsByDate, date: string): readonly CheckRecord[] {
  return recordsByDate[date] ?? NO_RECORDS;
}

export function hasRecord(recordsByDate: RecordsByDate, itemId: string, date: string): boolean {
  return getRecordsOn(recordsByDate, date).some((record) => record.itemId === itemId);
}

/** Adds `record` unless its item is already checked on that date. */
export function addRecord(recordsByDate: RecordsByDate, record: CheckRecord): RecordsByDate {
  if (hasRecord(recordsByDate, record.itemId, record.date)) return recordsByDate;
  return { ...recordsByDate, [record.date]: [...getRecordsOn(recordsByDate, record.date), record] };
}

function filterRecordsOn(
  recordsByDate: RecordsByDate,
  date: string,
  shouldKeep: (record: CheckRecord) => boolean,
): RecordsByDate {
  const { [date]: records = NO_RECORDS, ...otherDates } = recordsByDate;
  const kept = records.filter(shouldKeep);
  if (kept.length === records.length) return recordsByDate;
  return kept.length === 0 ? otherDates : { ...otherDates, [date]: kept };
}

export function removeRecord(
  recordsByDate: RecordsByDate,
  itemId: string,
  date: string,
): RecordsByDate {
  return filterRecordsOn(recordsByDate, date, (record) => record.itemId !== itemId);
}

/** Removes the records that are older than `RETENTION_DAYS` or whose item no longer exists. */
export function purgeRecords(
  recordsByDate: RecordsByDate,
  items: readonly CheckItem[],
  today: string,
): RecordsByDate {
  const oldestDate = addDays(today, -RETENTION_DAYS);
  const itemIds = new Set(items.map((item) => item.id));
  let purged = recordsByDate;
  for (const date of Object.keys(recordsByDate)) {
    const isRetained = date >= oldestDate;
    purged = filterRecordsOn(purged, date, (record) => isRetained && itemIds.has(record.itemId));
  }
  return purged;
}
