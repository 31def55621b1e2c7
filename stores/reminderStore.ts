import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  findDailyReminderBlocker,
  findLeaveReminderBlocker,
  type ReminderAccess,
  type ReminderBlocker,
} from '@/domain/reminderAccess';
import type { CoreServices } from '@/services/services';

import type { DataStore } from './dataStore';

export interface ReminderState {
  /** `null` until the app has been in the foreground. Each refresh re-synchronizes the reminders. */
  access: ReminderAccess | null;
  /** Why a reminder that was on had to be turned off, until the user dismisses it. */
  revocation: ReminderBlocker | null;
  hasSchedulingFailed: boolean;
  hasGeofencingFailed: boolean;
  /** Reads the permissions without prompting, and turns off each reminder that cannot fire. */
  refreshAccess: () => Promise<void>;
  /** Prompts as needed. Resolves to the reason why the reminder stays off, or to `null`. */
  enableDailyReminder: () => Promise<ReminderBlocker | null>;
  /** As `enableDailyReminder`. Location is requested only if `confirmLocationUse` resolves true. */
  enableLeaveReminder: (
    confirmLocationUse: () => Promise<boolean>,
  ) => Promise<ReminderBlocker | null>;
  requestExactAlarms: () => Promise<void>;
  dismissRevocation: () => void;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  { notifier, locator }: Pick<CoreServices, 'notifier' | 'locator'>,
  dataStore: DataStore,
): ReminderStore {
  // Serialized, so that a reading taken before a prompt cannot overwrite the one taken after it.
  const enqueue = pLimit(1);

  return createStore<ReminderState>((set) => {
    async function readAccess(): Promise<ReminderAccess> {
      const [canNotify, canScheduleExactly, locationPermission, isLocationOn] = await Promise.all([
        notifier.hasPermission(),
        notifier.hasExactAlarmPermission(),
        locator.getPermission(),
        locator.hasServicesEnabled(),
      ]);
      return { canNotify, canScheduleExactly, locationPermission, isLocationOn };
    }

    async function turnOffBlockedReminders(access: ReminderAccess): Promise<void> {
      const { settings, updateSettings } = dataStore.getState();
      const dailyBlocker = settings.dailyReminderOn ? findDailyReminderBlocker(access) : null;
      const leaveBlocker = settings.leaveReminderOn ? findLeaveReminderBlocker(access) : null;
      if (!dailyBlocker && !leaveBlocker) return;
      set({ revocation: dailyBlocker ?? leaveBlocker });
      await updateSettings({
        dailyReminderOn: settings.dailyReminderOn && !dailyBlocker,
        leaveReminderOn: settings.leaveReminderOn && !leaveBlocker,
      });
    }

    function updateAccess(): Promise<ReminderAccess> {
      return enqueue(async () => {
        const access = await readAccess();
        set({ access });
        await turnOffBlockedReminders(access);
        return access;
      });
    }

    async function turnOnUnlessBlocked(
      setting: 'dailyReminderOn' | 'leaveReminderOn',
      findBlocker: (access: ReminderAccess) => ReminderBlocker | null,
    ): Promise<ReminderBlocker | null> {
      const blocker = findBlocker(await updateAccess());
      if (blocker) return blocker;
      await dataStore.getState().updateSettings({ [setting]: true });
      set({ revocation: null });
      return null;
    }

    return {
      access: null,
      revocation: null,
      hasSchedulingFailed: false,
      hasGeofencingFailed: false,

      async refreshAccess() {
        try {
          await updateAccess();
        } catch {
          const { dailyReminderOn, leaveReminderOn } = dataStore.getState().settings;
          set({ hasSchedulingFailed: dailyReminderOn, hasGeofencingFailed: leaveReminderOn });
        }
      },

      async enableDailyReminder() {
        await notifier.requestPermission();
        return turnOnUnlessBlocked('dailyReminderOn', findDailyReminderBlocker);
      },

      async enableLeaveReminder(confirmLocationUse) {
        const needsLocationPermission =
          (await notifier.requestPermission()) &&
          (await locator.hasServicesEnabled()) &&
          (await locator.getPermission()) !== 'always';
        if (needsLocationPermission) {
          if (!(await confirmLocationUse())) return null;
          await locator.requestForegroundPermission();
          if ((await locator.getPermission()) === 'foreground') {
            await locator.requestBackgroundPermission();
          }
        }
        return turnOnUnlessBlocked('leaveReminderOn', findLeaveReminderBlocker);
      },

      async requestExactAlarms() {
        await notifier.requestExactAlarmPermission();
        await updateAccess();
      },

      dismissRevocation: () => set({ revocation: null }),
    };
  });
}
