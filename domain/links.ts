import { UserError } from './userError';

export const LINK_PREFIX = 'outing:';
/** Fits a title of 60 four-byte characters, percent-encoded. */
const MAX_LINK_LENGTH = 1000;

/** The screens that a quick action, a notification or a link can open. */
export const DESTINATIONS = ['today', 'add', 'search'] as const;
export type Destination = (typeof DESTINATIONS)[number];

export type LinkCommand =
  | { type: 'open'; destination: Destination }
  | { type: 'count' | 'checklist'; dayOffset: number }
  | { type: 'check'; titleOrId: string };

export function isDestination(value: string): value is Destination {
  return DESTINATIONS.some((destination) => destination === value);
}

function parseUrl(link: string): URL {
  try {
    // URLSearchParams replaces a broken escape silently, whereas decodeURIComponent throws.
    decodeURIComponent(link);
    return new URL(link);
  } catch {
    throw new UserError('This link is incomplete or contains characters that are not encoded.');
  }
}

/** Returns `NaN` for text that is not an integer. The shortcut action checks the range. */
function parseDayOffset(text: string | null): number {
  if (text === null) return 0;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/** Parses an `outing://` link. Throws a `UserError` if it is malformed, unknown or too long. */
export function parseLink(link: string): LinkCommand {
  if (link.length > MAX_LINK_LENGTH) throw new UserError('This link is too long.');
  const { host, pathname, searchParams } = parseUrl(link);
  const name = (host + pathname).replace(/^\/+|\/+$/g, '').toLowerCase();

  if (isDestination(name)) return { type: 'open', destination: name };
  if (name === 'count' || name === 'checklist') {
    return { type: name, dayOffset: parseDayOffset(searchParams.get('day')) };
  }
  if (name === 'check') return { type: 'check', titleOrId: searchParams.get('item') ?? '' };
  throw new UserError('Outing does not recognise this link.');
}
