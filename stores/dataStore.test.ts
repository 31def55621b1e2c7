import { UserError } from '@/domain/userError';
import { buildItem, buildItems, buildPlace, buildRecord } from '@/test/builders';
import { generateItems } from '@/test/generateData';
import { createDevice, launchProcess, leaveAndReturn, TODAY, TOMORROW } from '@/test/process';

jest.useFakeTimers();

const KEYS_ITEM = buildItem({ title: 'Keys' });

async function launchWith(seed) {
  const device = createDevice(seed);
  return { device, ...(await launchProcess(device)) };
}

async function readAfterRestart(device) {
  device.storage.remainingWrites = Infinity;
  return (await launchProcess(device)).getData();
}

function listTitles({ items }) {
  return items.map(({ title }) => title);
}

describe('items and records', () => {
  test('a saved item is there after a restart', async () => {
    const { device, getData } = await launchWith();
    await getData().saveItem('new', buildItem({ title: 'ガス 🔥', memo: '"quoted"\nline' }));
    expect((await readAfterRestart(device)).items).toEqual(getData().items);
  });

  test('an edit keeps createdAt and sets updatedAt', async () => {
    const { getData } = await launchWith({ items: [KEYS_ITEM] });
    await getData().saveItem(KEYS_ITEM.id, { ...KEYS_ITEM, title: 'House keys' });
    expect(getData().items).toMatchObject([
      { createdAt: KEYS_ITEM.createdAt, updatedAt: expect.stringContaining(TODAY) },
    ]);
  });

  test('an invalid draft is refused', async () => {
    const { getData } = await launchWith();
    await expect(getData().saveItem('new', buildItem({ title: ' ' }))).rejects.toThrow(
      'Enter a title',
    );
  });

  test('editing the timing keeps the records', async () => {
    const record = buildRecord(KEYS_ITEM, TODAY);
    const { getData } = await launchWith({ items: [KEYS_ITEM], records: [record] });
    await getData().saveItem(KEYS_ITEM.id, { ...KEYS_ITEM, weekdays: [5] });
    expect(getData().recordsByDate).toEqual({ [TODAY]: [record] });
  });

  test('checking twice in one tick makes one record', async () => {
    const { device, getData } = await launchWith({ items: [KEYS_ITEM] });
    await Promise.all([
      getData().checkItem(KEYS_ITEM, TODAY),
      getData().checkItem(KEYS_ITEM, TODAY),
    ]);
    expect((await readAfterRestart(device)).recordsByDate[TODAY]).toHaveLength(1);
  });

  test('a check writes only the key of its day', async () => {
    const { device, getData } = await launchWith({
      items: [KEYS_ITEM],
      settings: { lastPurge: TODAY },
    });
    await getData().checkItem(KEYS_ITEM, TOMORROW);
    expect(device.storage.writtenKeys).toEqual([`outing/records/${TOMORROW}`]);
  });

  test('deleting an item removes its records from storage', async () => {
    const records = [buildRecord(KEYS_ITEM, TODAY), buildRecord(KEYS_ITEM, TOMORROW)];
    const { device, getData } = await launchWith({ items: [KEYS_ITEM], records });
    await getData().deleteItem(KEYS_ITEM.id);
    expect([...device.storage.values.values()].join()).not.toContain(KEYS_ITEM.id);
  });
});

describe('purge', () => {
  const records = ['2027-01-04', '2027-01-05', '2027-01-06'].map((date) =>
    buildRecord(KEYS_ITEM, date),
  );

  test('a launch removes the records that are older than 7 days', async () => {
    const { getData } = await launchWith({ items: [KEYS_ITEM], records });
    expect(Object.keys(getData().recordsByDate)).toEqual(['2027-01-05', '2027-01-06']);
  });

  test('a new day purges again', async () => {
    const { device, getData } = await launchWith({ items: [KEYS_ITEM], records });
    await leaveAndReturn(device, () => device.clock.setTime(`${TOMORROW}T07:00Z`));
    expect(Object.keys(getData().recordsByDate)).toEqual(['2027-01-06']);
  });

  test('the date of the purge is stored', async () => {
    const { getData } = await launchWith();
    expect(getData().settings.lastPurge).toBe(TODAY);
  });
});

describe('failed and concurrent writes', () => {
  test('a rejected write restores the previous state in memory', async () => {
    const { device, getData } = await launchWith({ items: [KEYS_ITEM] });
    device.storage.remainingWrites = 0;
    await expect(getData().deleteItem(KEYS_ITEM.id)).rejects.toThrow('write failure');
    expect(getData().items).toEqual([KEYS_ITEM]);
  });

  test.each([false, true])(
    'a rejected write is absent after a restart (cachesFailedWrites: %s)',
    async (cachesFailedWrites) => {
      const { device, getData } = await launchWith({ items: [KEYS_ITEM] });
      Object.assign(device.storage, { remainingWrites: 0, cachesFailedWrites });
      await Promise.allSettled([
        getData().saveItem('new', buildItem()),
        getData().checkItem(KEYS_ITEM, TODAY),
      ]);
      const { items, recordsByDate } = await readAfterRestart(device);
      expect({ items, recordsByDate }).toEqual({ items: [KEYS_ITEM], recordsByDate: {} });
    },
  );

  test('a rejected write does not undo the writes queued after it', async () => {
    const { device, getData } = await launchWith();
    device.storage.pendingFailureCount = 1;
    await Promise.allSettled(buildItems('A', 'B').map((item) => getData().saveItem(item.id, item)));
    expect([listTitles(getData()), listTitles(await readAfterRestart(device))]).toEqual([
      ['B'],
      ['B'],
    ]);
  });

  test('20 actions started in one tick are all stored, in order, by slow storage', async () => {
    const items = generateItems({ itemCount: 20, today: TODAY });
    const { device, getData } = await launchWith({ items });
    device.storage.writeDelayMs = 50;
    const writes = items.map((item) => getData().checkItem(item, TODAY));
    await jest.advanceTimersByTimeAsync(20 * 50);
    await Promise.all(writes);
    const storedRecords = (await readAfterRestart(device)).recordsByDate[TODAY];
    expect(storedRecords.map(({ itemId }) => itemId)).toEqual(items.map(({ id }) => id));
  });

  test('a process that ends between the two writes of a deletion leaves a consistent state', async () => {
    const { device, getData } = await launchWith({
      items: [KEYS_ITEM],
      records: [buildRecord(KEYS_ITEM, TODAY)],
    });
    device.storage.remainingWrites = 1;
    await getData().deleteItem(KEYS_ITEM.id);
    const { items, recordsByDate } = await readAfterRestart(device);
    expect({ items, recordsByDate }).toEqual({ items: [], recordsByDate: {} });
  });
});

describe('limits', () => {
  const fullList = generateItems({ itemCount: 1000, today: TODAY, memoLength: 0 });

  test('item 1,001 is refused', async () => {
    const { getData } = await launchWith({ items: fullList });
    await expect(getData().saveItem('new', buildItem())).rejects.toThrow(
      new UserError('You can keep up to 1,000 items. Delete one to make room.'),
    );
    expect(getData().items).toHaveLength(1000);
  });

  test('an item can be edited at the limit', async () => {
    const { getData } = await launchWith({ items: fullList });
    await getData().saveItem(fullList[0].id, buildItem({ title: 'Edited' }));
    expect(listTitles(getData())).toContain('Edited');
  });

  test('the 2 MB limit counts UTF-8 bytes', async () => {
    const memo = 'あ'.repeat(1000);
    const { device, getData } = await launchWith({
      items: fullList.slice(0, 590).map((item) => ({ ...item, memo })),
    });
    const results = await Promise.allSettled(
      fullList.slice(590, 620).map((item) => getData().saveItem(item.id, { ...item, memo })),
    );
    expect(results.at(-1).reason.message).toContain('2 MB');
    expect(Buffer.byteLength(device.storage.values.get('outing/items'))).toBeLessThanOrEqual(
      2_000_000,
    );
  });

  test('a 21st enabled place is refused', async () => {
    const places = Array.from({ length: 20 }, (_, index) => buildPlace({ name: `Place ${index}` }));
    const { getData } = await launchWith({ places });
    await expect(getData().savePlace(buildPlace())).rejects.toThrow('Up to 20 places');
  });
});

describe('deleteAllData', () => {
  test('removes every key of the app, recovery keys included', async () => {
    const { device, getData } = await launchWith({ items: [KEYS_ITEM], places: [buildPlace()] });
    device.storage.values.set('outing/recovery/1/outing/items', '{');
    device.storage.values.set('another-library', 'kept');
    await getData().deleteAllData();
    await leaveAndReturn(device);
    expect([...device.storage.values.keys()]).toEqual(['another-library']);
  });

  test('restores the data when the removal fails part of the way', async () => {
    const { device, getData } = await launchWith({ items: [KEYS_ITEM] });
    Object.assign(device.storage, { pendingFailureCount: 1, cachesFailedWrites: true });
    await expect(getData().deleteAllData()).rejects.toThrow('write failure');
    expect((await readAfterRestart(device)).items).toEqual([KEYS_ITEM]);
  });
});
