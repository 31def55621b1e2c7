import * as fc from 'fast-check';

import { createRepository } from '@/stores/repository';
import { FakeStorage } from '@/test/fakes/FakeStorage';

// Never edit this fixture: it is what a phone that ran the first release holds.
import FORMAT_VERSION_1 from './formatVersion1.json';

const PARAMETERS = { seed: 2027, numRuns: 1000 };
const ITEMS = FORMAT_VERSION_1['outing/items'].data;

async function loadFixture(replacedTexts = {}) {
  const texts = Object.entries(FORMAT_VERSION_1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const storage = new FakeStorage(new Map([...texts, ...Object.entries(replacedTexts)]));
  const data = await createRepository(storage, () => crypto.randomUUID()).load();
  return { data, storedTexts: [...storage.values.values()] };
}

test('format version 1 opens whole', async () => {
  expect((await loadFixture()).data).toEqual({
    items: ITEMS,
    recordsByDate: {
      '2027-01-12': FORMAT_VERSION_1['outing/records/2027-01-12'].data,
      '2027-01-13': FORMAT_VERSION_1['outing/records/2027-01-13'].data,
    },
    places: FORMAT_VERSION_1['outing/places'].data,
    regionStates: FORMAT_VERSION_1['outing/regionStates'].data,
    settings: FORMAT_VERSION_1['outing/settings'].data,
    hasUnreportedDamage: false,
  });
});

test('no valid item is lost among invalid entries', async () => {
  const invalidEntry = fc.oneof(
    fc.jsonValue(),
    fc
      .tuple(fc.constantFrom(...Object.keys(ITEMS[0])), fc.jsonValue())
      .map(([field, value]) => ({ ...ITEMS[0], id: 'damaged', [field]: value })),
  );
  const lists = fc.array(invalidEntry).chain((entries) => {
    const all = [...ITEMS, ...entries];
    return fc.shuffledSubarray(all, { minLength: all.length });
  });
  await fc.assert(
    fc.asyncProperty(lists, async (list) => {
      const { data } = await loadFixture({
        'outing/items': JSON.stringify({ version: 1, data: list }),
      });
      expect(data.items).toEqual(expect.arrayContaining(ITEMS));
    }),
    PARAMETERS,
  );
});

describe('with one damaged value', () => {
  const damagedValues = fc.constantFrom(...Object.keys(FORMAT_VERSION_1)).chain((key) => {
    const text = JSON.stringify(FORMAT_VERSION_1[key]);
    const index = fc.nat(text.length - 1);
    const damagedText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      fc.jsonValue().map((data) => JSON.stringify({ version: 1, data })),
      index.map((end) => text.slice(0, end)),
      index.map((removed) => text.slice(0, removed) + text.slice(removed + 1)),
    );
    return fc.tuple(fc.constant(key), damagedText);
  });

  test('the values of the other keys load unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(damagedValues, async ([damagedKey, text]) => {
        const { data } = await loadFixture({ [damagedKey]: text });
        for (const field of ['items', 'places', 'regionStates', 'settings']) {
          const key = `outing/${field}`;
          if (key !== damagedKey) expect(data[field]).toEqual(FORMAT_VERSION_1[key].data);
        }
      }),
      PARAMETERS,
    );
  });

  test('its text is still in storage after the load', async () => {
    await fc.assert(
      fc.asyncProperty(damagedValues, async ([key, text]) => {
        expect((await loadFixture({ [key]: text })).storedTexts).toContain(text);
      }),
      PARAMETERS,
    );
  });
});
