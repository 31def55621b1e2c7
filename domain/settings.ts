import { z } from 'zod';

export const settingsSchema = z.object({
  dailyReminderOn: z.boolean(),
  dailyReminderTime: z.iso.time({ precision: -1 }),
  leaveReminderOn: z.boolean(),
  /** `null` until the first purge. */
  lastPurge: z.iso.date().nullable(),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  dailyReminderOn: false,
  dailyReminderTime: '07:30',
  leaveReminderOn: false,
  lastPurge: null,
};
