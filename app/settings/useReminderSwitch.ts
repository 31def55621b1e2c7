import { useState } from 'react';

import { useData, useDataActions, useServices } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { BLOCKER_TEXTS } from '@/app/shared/blockerTexts';
import type { ReminderBlocker } from '@/domain/reminderAccess';

interface ReminderSwitch {
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** Returns the props of a reminder's `Switch`. `isOn` is also true while `enable` is pending. */
export function useReminderSwitch(
  setting: 'dailyReminderOn' | 'leaveReminderOn',
  enable: () => Promise<ReminderBlocker | null>,
): ReminderSwitch {
  const { links } = useServices();
  const { updateSettings } = useDataActions();
  const { showConfirmation, awaitWrite } = useDialogs();
  const isStoredOn = useData((state) => state.settings[setting]);
  const [isEnabling, setIsEnabling] = useState(false);

  async function enableReminder(): Promise<void> {
    setIsEnabling(true);
    const blocker = await enable().finally(() => setIsEnabling(false));
    if (!blocker) return;
    const opensSettings = await showConfirmation({
      ...BLOCKER_TEXTS[blocker],
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (opensSettings) await links.openSystemSettings();
  }

  return {
    isOn: isStoredOn || isEnabling,
    disabled: isEnabling,
    onChange: (isOn) =>
      void awaitWrite(isOn ? enableReminder() : updateSettings({ [setting]: false })),
  };
}
