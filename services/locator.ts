import type { Position } from '@/domain/place';
import type { LocationPermission } from '@/domain/reminderAccess';

export interface Locator {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<void>;
  /** Requires the foreground permission. */
  requestBackgroundPermission(): Promise<void>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout, and may never settle. */
  getCurrentPosition(): Promise<Position>;
}
