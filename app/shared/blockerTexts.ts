import type { ReminderBlocker } from '@/domain/reminderAccess';

export const BLOCKER_TEXTS: Record<ReminderBlocker, { title: string; message: string }> = {
  notificationsDenied: {
    title: 'Notifications are off',
    message: 'Reminders arrive as notifications. Allow them for Outing in your phone’s settings.',
  },
  locationOff: {
    title: 'Location unavailable',
    message: 'Location is switched off on this phone. Switch it on in your phone’s settings.',
  },
  locationDenied: {
    title: 'Location access needed',
    message:
      'To notice when you leave, Outing needs your location while it is closed. ' +
      'In your phone’s settings, choose “Always” or “Allow all the time”.',
  },
  locationApproximate: {
    title: 'Precise location needed',
    message:
      'An approximate location cannot tell one place from the next. ' +
      'Turn on precise location for Outing in your phone’s settings.',
  },
};
