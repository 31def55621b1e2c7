import type { Position } from '@/domain/place';

import type { Locator } from './locator';

export const POSITION_TIMEOUT_MS = 15_000;

export type PositionFailure = 'locationOff' | 'denied' | 'approximate' | 'notFound';
export type PositionResult = { position: Position } | { failure: PositionFailure };

async function readPosition(locator: Locator): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<PositionResult>((resolve) => {
    timer = setTimeout(() => resolve({ failure: 'notFound' }), POSITION_TIMEOUT_MS);
  });
  const reading = locator.getCurrentPosition().then((position) => ({ position }));
  return Promise.race([reading, timeout]).finally(() => clearTimeout(timer));
}

/** Asks for the foreground permission only, then reads the position once. Never rejects. */
export async function findPosition(locator: Locator): Promise<PositionResult> {
  try {
    if (!(await locator.hasServicesEnabled())) return { failure: 'locationOff' };
    await locator.requestForegroundPermission();
    const permission = await locator.getPermission();
    if (permission === 'denied' || permission === 'approximate') return { failure: permission };
    return await readPosition(locator);
  } catch {
    return { failure: 'notFound' };
  }
}
