import { UserError } from '@/domain/userError';
import { buildItem, buildRecord } from '@/test/builders';
import { createDevice, startProcess, TODAY, TOMORROW, waitForSync } from '@/test/process';

jest.useFakeTimers();

const WALLET = buildItem({ title: 'Wallet' });
const CAFE_CARD = buildItem({ title: 'Café card', slot: 'morning' });
const BINS = buildItem({ title: 'Bins', weekdays: [3] });
const TWINS = [
  buildItem({ id: 'twin-1', title: 'Keys' }),
  buildItem({ id: 'twin-2', title: 'keys' }),
];

/** Starts a process without UI. Its data has not loaded when this returns. */
function startCold(seed) {
  const device = createDevice({
    items: [WALLET, CAFE_CARD, BINS],
    settings: { lastPurge: TODAY },
    ...seed,
  });
  device.lifecycle.setForeground(false);
  const { dataStore } = startProcess(device);
  return {
    device,
    run: (action, dayOffset) => device.shortcutTask.runTask({ action, dayOffset }),
    check: (titleOrId, deadline = device.clock.getTimestamp() + 20_000) =>
      device.shortcutTask.runTask({ action: 'checkItem', titleOrId, deadline }),
    listCheckedIds: (date = TODAY) =>
      dataStore.getState().recordsByDate[date].map(({ itemId }) => itemId),
  };
}

describe('Get unchecked count and Get checklist', () => {
  test('the count of each day leaves out its checked entries', async () => {
    const { run } = startCold({ records: [buildRecord(WALLET, TODAY)] });
    expect(
      await Promise.all([0, 1, 2].map((dayOffset) => run('getUncheckedCount', dayOffset))),
    ).toEqual([1, 3, 2]);
  });

  test('the checklist has the unchecked titles in checklist order', async () => {
    const { run } = startCold({ records: [buildRecord(BINS, TOMORROW)] });
    expect(await run('getChecklist', 1)).toEqual(['Wallet', 'Café card']);
  });

  describe.each(['getUncheckedCount', 'getChecklist'])('%s', (action) => {
    test.each([-1, 3, 0.5])('rejects the offset %d', async (dayOffset) => {
      await expect(startCold().run(action, dayOffset)).rejects.toThrow(
        new UserError('The day must be 0 (today), 1 (tomorrow) or 2 (the day after).'),
      );
    });
  });

  test('unreadable storage gives an error, not a count of zero', async () => {
    const { device, run } = startCold();
    device.storage.failsReads = true;
    await expect(run('getUncheckedCount', 0)).rejects.toThrow('could not read your checklist');
  });
});

describe('Check item', () => {
  test.each([' CAFE  card ', CAFE_CARD.id])('finds the item by "%s"', async (titleOrId) => {
    const { check, listCheckedIds } = startCold();
    expect(await check(titleOrId)).toBe('Café card');
    expect(listCheckedIds()).toEqual([CAFE_CARD.id]);
  });

  test('checking twice succeeds and leaves one record', async () => {
    const { check, listCheckedIds } = startCold();
    await check('Wallet');
    await check('Wallet');
    expect(listCheckedIds()).toEqual([WALLET.id]);
  });

  test('a shared title checks the only entry that is still unchecked', async () => {
    const { check, listCheckedIds } = startCold({
      items: TWINS,
      records: [buildRecord(TWINS[0], TODAY)],
    });
    await check('keys');
    expect(listCheckedIds()).toEqual(['twin-1', 'twin-2']);
  });

  test('a process that has been in the background overnight checks the new day', async () => {
    const { device, check, listCheckedIds } = startCold();
    await waitForSync();
    device.clock.setTime(`${TOMORROW}T06:00Z`);
    await check('Bins');
    expect(listCheckedIds(TOMORROW)).toEqual([BINS.id]);
  });

  test('the pending reminder is updated before the task ends', async () => {
    const { device, check } = startCold({ settings: { dailyReminderOn: true } });
    await check('Wallet');
    expect(device.notifier.pending.get(`daily-${TODAY}`).body).toBe(
      '1 item to check before you go',
    );
  });

  test.each([
    ['a blank title', ' ', 'Give the title of the item to check.'],
    ['part of a title', 'Wall', 'No item is called “Wall”.'],
    ['an over-long title', 'a'.repeat(61), 'No item has that title.'],
    ['an item of another day', 'bins', '“Bins” is not on today’s checklist.'],
    ['a shared title', 'Keys', /^2 unchecked items are called “keys”/i],
  ])('rejects %s and writes nothing', async (_name, titleOrId, message) => {
    const { device, check } = startCold({ items: [WALLET, BINS, ...TWINS] });
    await expect(check(titleOrId)).rejects.toThrow(message);
    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('a request that has passed its deadline writes nothing', async () => {
    const { device, check } = startCold();
    await expect(check('Wallet', device.clock.getTimestamp() - 1)).rejects.toThrow('took too long');
    expect(device.storage.writtenKeys).toEqual([]);
  });
});
