/** `foreground` and `always` imply precise location. */
export type LocationPermission = 'denied' | 'approximate' | 'foreground' | 'always';

/** What the operating system currently allows the app to do. */
export interface ReminderAccess {
  canNotify: boolean;
  canScheduleExactly: boolean;
  locationPermission: LocationPermission;
  isLocationOn: boolean;
}

/** A reason why a reminder cannot fire. */
export type ReminderBlocker =
  'notificationsDenied' | 'locationOff' | 'locationDenied' | 'locationApproximate';

export function findDailyReminderBlocker(access: ReminderAccess): ReminderBlocker | null {
  return access.canNotify ? null : 'notificationsDenied';
}

export function findLeaveReminderBlocker(access: ReminderAccess): ReminderBlocker | null {
  if (!access.canNotify) return 'notificationsDenied';
  if (!access.isLocationOn) return 'locationOff';
  if (access.locationPermission === 'approximate') return 'locationApproximate';
  return access.locationPermission === 'always' ? null : 'locationDenied';
}
