import type { ReactElement } from 'react';

import { useReminders, useServices } from '@/app/AppContext';

import { BLOCKER_TEXTS } from './blockerTexts';
import { Notice } from './Notice';

/** Tells the user about each reminder that has stopped working. */
export function ReminderNotices(): ReactElement {
  const { links } = useServices();
  const { revocation, hasSchedulingFailed, hasGeofencingFailed, refreshAccess, dismissRevocation } =
    useReminders((state) => state);
  const retryActions = [{ label: 'Try again', onPress: refreshAccess }];
  return (
    <>
      {revocation && (
        <Notice
          tone="warning"
          title={`${revocation === 'notificationsDenied' ? 'Reminders' : 'Leave-place reminder'} turned off`}
          message={`${BLOCKER_TEXTS[revocation].message} Then turn the reminder on again.`}
          actions={[
            { label: 'Open settings', onPress: links.openSystemSettings },
            { label: 'Dismiss', onPress: dismissRevocation },
          ]}
        />
      )}
      {hasSchedulingFailed && (
        <Notice
          tone="error"
          title="Daily reminder not updated"
          message="Your phone refused the change, so the reminder may be missing or out of date."
          actions={retryActions}
        />
      )}
      {hasGeofencingFailed && (
        <Notice
          tone="error"
          title="Leave-place reminder not working"
          message="Your phone could not start watching your places."
          actions={retryActions}
        />
      )}
    </>
  );
}
