import { buildItem } from '@/test/builders';

import { itemDraftSchema } from './item';
import { createItemDraft, finalizeItemDraft, toItemDraft } from './itemDraft';
import { getFieldErrors } from './validation';

const VALID_DRAFT = { ...createItemDraft('2027-01-12'), title: 'Keys', weekdays: [2] };

function getErrors(changes) {
  return getFieldErrors(itemDraftSchema, { ...VALID_DRAFT, ...changes });
}

describe('validation', () => {
  test.each([
    ['a blank title', { title: ' \u3000 ' }, { title: 'Enter a title' }],
    [
      'a 61-character title',
      { title: 'a'.repeat(61) },
      { title: 'Too long by 1 character. The limit is 60.' },
    ],
    [
      'a 1,002-character memo',
      { memo: 'a'.repeat(1002) },
      { memo: 'Too long by 2 characters. The limit is 1,000.' },
    ],
    ['weekly without a day', { weekdays: [] }, { weekdays: 'Choose at least one day' }],
    [
      'week-of-month without a week',
      { timingType: 'weekOfMonth' },
      { weeksOfMonth: 'Choose at least one week' },
    ],
    ['date without a date', { timingType: 'date', date: null }, { date: 'Choose a date' }],
  ])('rejects %s', (_name, changes, expectedErrors) => {
    expect(getErrors(changes)).toEqual(expectedErrors);
  });

  test.each([
    ['60 characters between spaces', { title: ` ${'a'.repeat(60)} ` }],
    ['60 emoji', { title: '🔑'.repeat(60) }],
    ['a 1,000-character memo', { memo: 'あ'.repeat(1000) }],
    ['no weekday for a type that has none', { timingType: 'monthEdge', weekdays: [] }],
  ])('accepts %s', (_name, changes) => {
    expect(getErrors(changes)).toEqual({});
  });
});

test('finalizeItemDraft clears the fields that the type does not use', () => {
  expect(
    finalizeItemDraft({ ...VALID_DRAFT, timingType: 'dayOfMonth', weeksOfMonth: [2] }),
  ).toMatchObject({
    date: null,
    weekdays: [],
    weeksOfMonth: [],
    dayOfMonth: 12,
    monthEdge: null,
  });
});

test('finalizeItemDraft trims the title', () => {
  expect(finalizeItemDraft({ ...VALID_DRAFT, title: ' Keys ' }).title).toBe('Keys');
});

test('opening and saving an item changes none of its fields', () => {
  const item = buildItem({ timingType: 'weekOfMonth', weeksOfMonth: [5], weekdays: [0] });
  expect(item).toMatchObject(finalizeItemDraft(toItemDraft(item, '2027-01-12')));
});
