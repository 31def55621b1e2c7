import { parseCalendarDay } from './dates';
import {
  DEFAULT_ICON_ID,
  itemDraftSchema,
  TIMING_FIELDS,
  type CheckItem,
  type ItemDraft,
  type TimingField,
} from './item';

/** Creates the editor's values for a new item. The date-based fields start on `date`. */
export function createItemDraft(date: string): ItemDraft {
  return {
    title: '',
    timingType: 'weekly',
    date,
    weekdays: [],
    weeksOfMonth: [],
    dayOfMonth: parseCalendarDay(date).dayOfMonth,
    monthEdge: 'start',
    slot: 'allDay',
    iconId: DEFAULT_ICON_ID,
    starred: false,
    colorMark: null,
    memo: '',
    active: true,
  };
}

/** Creates the editor's values for `item`. The fields that its type leaves empty get defaults. */
export function toItemDraft(item: CheckItem, date: string): ItemDraft {
  const defaults = createItemDraft(date);
  return {
    ...itemDraftSchema.parse(item),
    date: item.date ?? defaults.date,
    dayOfMonth: item.dayOfMonth ?? defaults.dayOfMonth,
    monthEdge: item.monthEdge ?? defaults.monthEdge,
  };
}

/** Validates `draft`, trims its text and clears the fields that its timing type does not use. */
export function finalizeItemDraft(draft: ItemDraft): ItemDraft {
  const isUsed = (field: TimingField): boolean => TIMING_FIELDS[draft.timingType].includes(field);
  return itemDraftSchema.parse({
    ...draft,
    date: isUsed('date') ? draft.date : null,
    weekdays: isUsed('weekdays') ? draft.weekdays : [],
    weeksOfMonth: isUsed('weeksOfMonth') ? draft.weeksOfMonth : [],
    dayOfMonth: isUsed('dayOfMonth') ? draft.dayOfMonth : null,
    monthEdge: isUsed('monthEdge') ? draft.monthEdge : null,
  });
}

/** Adds `value` to `values` or removes it, and returns the result in ascending order. */
export function toggleValue(values: readonly number[], value: number): number[] {
  if (values.includes(value)) return values.filter((other) => other !== value);
  return [...values, value].sort((left, right) => left - right);
}
