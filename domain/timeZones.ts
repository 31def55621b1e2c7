import { DAY_MS, MINUTE_MS, type LocalDateTime } from './dates';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Uses `Intl` because Hermes caches the time zone of `Date` for the life of the process. */
export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffset(timestamp: number, timeZone: string): number {
  const minuteStart = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return parseAsUtc(toLocalDateTime(timestamp, timeZone)) - minuteStart;
}

/**
 * Returns the instant at which clocks in `timeZone` show `localDateTime`. A time that daylight
 * saving repeats resolves to its first occurrence; a skipped time moves forward by the gap.
 */
export function toTimestamp(localDateTime: LocalDateTime, timeZone: string): number {
  const wallClock = parseAsUtc(localDateTime);
  const earlierOffset = getUtcOffset(wallClock - DAY_MS, timeZone);
  const laterOffset = getUtcOffset(wallClock - earlierOffset, timeZone);
  const usesLaterOffset =
    laterOffset !== earlierOffset &&
    getUtcOffset(wallClock - laterOffset, timeZone) === laterOffset;
  return wallClock - (usesLaterOffset ? laterOffset : earlierOffset);
}
