import { buildItem, buildItems, buildRecord } from '@/test/builders';
import { generateItems } from '@/test/generateData';

import { buildChecklist, buildPresortedChecklist, countUnchecked } from './checklist';
import { upsertByTitle } from './ordering';

const TODAY = '2027-01-12';

function listTitles(items) {
  return buildChecklist(items, [], TODAY).map((entry) => entry.item.title);
}

test('titles sort without regard to case or accents, and numbers by value', () => {
  const items = buildItems('task 10', 'Zinc', 'apple', 'Äpfel', 'task 2');
  expect(listTitles(items)).toEqual(['Äpfel', 'apple', 'task 2', 'task 10', 'Zinc']);
});

test('entries are ordered by slot, then by star', () => {
  const items = [
    buildItem({ title: 'A', slot: 'afternoon', starred: true }),
    buildItem({ title: 'B', slot: 'morning' }),
    buildItem({ title: 'C', slot: 'morning', starred: true }),
    buildItem({ title: 'D' }),
  ];
  expect(listTitles(items)).toEqual(['D', 'C', 'B', 'A']);
});

test('equal titles are ordered by id', () => {
  const items = [buildItem({ id: 'b' }), buildItem({ id: 'a' })];
  expect(buildChecklist(items, [], TODAY).map((entry) => entry.item.id)).toEqual(['a', 'b']);
});

test('a record checks only its own day', () => {
  const item = buildItem();
  expect(buildChecklist([item], [buildRecord(item, '2027-01-13')], TODAY)).toEqual([
    { item, date: TODAY, slot: 'allDay', checked: false },
  ]);
});

test('an entry stays checked when its slot changes', () => {
  const item = buildItem();
  const entries = buildChecklist([{ ...item, slot: 'morning' }], [buildRecord(item, TODAY)], TODAY);
  expect(entries).toMatchObject([{ slot: 'morning', checked: true }]);
});

test('countUnchecked ignores the record of an item that is no longer due', () => {
  const movedItem = buildItem({ title: 'Moved', weekdays: [5] });
  expect(countUnchecked([buildItem(), movedItem], [buildRecord(movedItem, TODAY)], TODAY)).toBe(1);
});

test('items inserted in title order give the same checklist without a sort', () => {
  const items = generateItems({ itemCount: 200, today: TODAY, memoLength: 0 });
  const itemsByTitle = items.reduce(upsertByTitle, []);
  expect(buildPresortedChecklist(itemsByTitle, [], TODAY)).toEqual(
    buildChecklist(items, [], TODAY),
  );
});
