import { buildItem } from '@/test/builders';

import { filterItems, findMemoExcerpt } from './search';

function isMatch(query, title) {
  return filterItems([buildItem({ title })], query, null).length === 1;
}

describe('filterItems', () => {
  test.each([
    ['ключ', 'Ключ'],
    ['cafe', 'Café'],
    ['café', 'Cafe\u0301'],
    ['ＧＡＳ', 'gas'],
    ['ｶﾞｽ', 'ガス'],
    ['gas ', 'gas'],
    ['gas  off', 'Gas\u00a0off'],
    ['(', 'Keys (spare)'],
    ['.*', 'Files .* only'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['ΟΔΟΣ', 'οδοστρωμα'],
    ["dog's", 'Dog’s lead'],
    ['🔑', 'Spare 🔑'],
  ])('"%s" matches "%s"', (query, title) => {
    expect(isMatch(query, title)).toBe(true);
  });

  test.each([
    ['カス', 'ガス'],
    ['カ', 'ガス'],
    ['мои', 'мой'],
    ['.*', 'Keys'],
    ['(', 'Keys'],
  ])('"%s" does not match "%s"', (query, title) => {
    expect(isMatch(query, title)).toBe(false);
  });

  test('a match cannot span the title and the memo', () => {
    expect(filterItems([buildItem({ title: 'Gas', memo: 'off' })], 'gas off', null)).toEqual([]);
  });

  test('the query and the timing type both apply', () => {
    const datedGas = buildItem({ title: 'Gas bill', timingType: 'date', date: '2027-01-12' });
    const items = [buildItem({ title: 'Gas' }), datedGas, { ...datedGas, title: 'Rent' }];
    expect(filterItems(items, 'gas', 'date')).toEqual([datedGas]);
  });

  test('a blank query keeps every item', () => {
    expect(filterItems([buildItem()], '  ', null)).toHaveLength(1);
  });
});

describe('findMemoExcerpt', () => {
  test('is null when the title matches too', () => {
    expect(findMemoExcerpt(buildItem({ title: 'Gas', memo: 'gas' }), 'gas')).toBeNull();
  });

  test('starts at a word shortly before the match', () => {
    const item = buildItem({
      memo: 'Out by eight, in a clear bag.\nEmpty GAS cans go separately.',
    });
    expect(findMemoExcerpt(item, 'gas')).toEqual({
      before: '…clear bag. Empty ',
      match: 'GAS',
      after: ' cans go separately.',
    });
  });

  test.each([
    ['Straße Straße Cafe\u0301 two', 'cafe', 'Cafe\u0301'],
    ['🔑🔑   ｶﾞｽの元栓', 'ガス', 'ｶﾞｽ'],
    ['Große Tasche', 'gros', 'Groß'],
    ['Große Tasche', 'se', 'ße'],
  ])('marks the original characters of "%s" for "%s"', (memo, query, expectedMatch) => {
    expect(findMemoExcerpt(buildItem({ memo }), query).match).toBe(expectedMatch);
  });
});
