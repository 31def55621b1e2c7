import { z } from 'zod';

import { createTextSchema, idSchema } from './validation';

export const TIMING_TYPES = ['date', 'weekly', 'weekOfMonth', 'dayOfMonth', 'monthEdge'] as const;
export const SLOTS = ['allDay', 'morning', 'afternoon'] as const;
export const COLOR_MARKS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
] as const;

export type TimingType = (typeof TIMING_TYPES)[number];
export type Slot = (typeof SLOTS)[number];
export type ColorMark = (typeof COLOR_MARKS)[number];

export const MAX_ITEM_COUNT = 1000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_MEMO_LENGTH = 1000;
export const DEFAULT_ICON_ID = 'tick';

const timingSchema = z.object({
  timingType: z.enum(TIMING_TYPES),
  date: z.iso.date().nullable(),
  weekdays: z.array(z.int().min(0).max(6)),
  weeksOfMonth: z.array(z.int().min(1).max(5)),
  dayOfMonth: z.int().min(1).max(31).nullable(),
  monthEdge: z.enum(['start', 'end']).nullable(),
});

export type Timing = z.infer<typeof timingSchema>;
export type TimingField = Exclude<keyof Timing, 'timingType'>;

/** The fields that each timing type reads. All of them are required. */
export const TIMING_FIELDS: Record<TimingType, readonly TimingField[]> = {
  date: ['date'],
  weekly: ['weekdays'],
  weekOfMonth: ['weeksOfMonth', 'weekdays'],
  dayOfMonth: ['dayOfMonth'],
  monthEdge: ['monthEdge'],
};

const MISSING_FIELD_MESSAGES: Record<TimingField, string> = {
  date: 'Choose a date',
  weekdays: 'Choose at least one day',
  weeksOfMonth: 'Choose at least one week',
  dayOfMonth: 'Choose a day of the month',
  monthEdge: 'Choose the start or the end',
};

export function listMissingTimingFields(timing: Timing): TimingField[] {
  return TIMING_FIELDS[timing.timingType].filter((field) => {
    const value = timing[field];
    return Array.isArray(value) ? value.length === 0 : value === null;
  });
}

/** The fields that the user edits. Stored items are validated by the same rules. */
export const itemDraftSchema = timingSchema
  .extend({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title'),
    slot: z.enum(SLOTS),
    // An unknown icon or colour is cosmetic, so it must not invalidate the item.
    iconId: z.string().catch(DEFAULT_ICON_ID),
    colorMark: z.enum(COLOR_MARKS).nullable().catch(null),
    starred: z.boolean(),
    memo: createTextSchema(MAX_MEMO_LENGTH),
    active: z.boolean(),
  })
  .superRefine((draft, context) => {
    for (const field of listMissingTimingFields(draft)) {
      context.addIssue({ code: 'custom', path: [field], message: MISSING_FIELD_MESSAGES[field] });
    }
  });

export const checkItemSchema = itemDraftSchema.safeExtend({
  id: idSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type ItemDraft = z.infer<typeof itemDraftSchema>;
export type CheckItem = Readonly<z.infer<typeof checkItemSchema>>;
