import { UserError } from '@/domain/userError';
import { buildItem, buildRecord } from '@/test/builders';
import { createDevice, startProcess, TODAY, TOMORROW, waitForSync } from '@/test/process';

jest.useFakeTimers();

const WALLET = buildItem({ title: 'Wallet' });
const CAFE_CARD = buildItem({ title: 'Café card', slot: 'morning' });
const BINS = buildItem({ title: 'Bins', weekdays: [3] });
const SAME_TITLE_ITEMS = [
  buildItem({ id: 'same-title-1', title: 'Keys' }),
  buildItem({ id: 'same-title-2', title: 'keys' }),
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
    runDayAction: (action, dayOffset) => device.shortcutTask.runTask({ action, dayOffset }),
    checkItem: (titleOrId, deadline = device.clock.getTimestamp() + 20_000) =>
      device.shortcutTask.runTask({ action: 'checkItem', titleOrId, deadline }),
    listCheckedIds: (date = TODAY) =>
      dataStore.getState().recordsByDate[date].map(({ itemId }) => itemId),
  };
}

describe('Get unchecked count and Get checklist', () => {
  test('the count of each day leaves out its checked entries', async () => {
    const { runDayAction } = startCold({ records: [buildRecord(WALLET, TODAY)] });
    expect(
      await Promise.all([0, 1, 2].map((dayOffset) => runDayAction('getUncheckedCount', dayOffset))),
    ).toEqual([1, 3, 2]);
  });

  test('the checklist has the unchecked titles in checklist order', async () => {
    const { runDayAction } = startCold({ records: [buildRecord(BINS, TOMORROW)] });
    expect(await runDayAction('getChecklist', 1)).toEqual(['Wallet', 'Café card']);
  });

  describe.each(['getUncheckedCount', 'getChecklist'])('%s', (action) => {
    test.each([-1, 3, 0.5])('rejects the offset %d', async (dayOffset) => {
      await expect(startCold().runDayAction(action, dayOffset)).rejects.toThrow(
        new UserError('The day must be 0 (today), 1 (tomorrow) or 2 (the day after).'),
      );
    });
  });

  test('unreadable storage gives an error, not a count of zero', async () => {
    const { device, runDayAction } = startCold();
    device.storage.failsReads = true;
    await expect(runDayAction('getUncheckedCount', 0)).rejects.toThrow(
      'could not read your checklist',
    );
  });
});

describe('Check item', () => {
  test.each([' CAFE  card ', CAFE_CARD.id])('finds the item by "%s"', async (titleOrId) => {
    const { checkItem, listCheckedIds } = startCold();
    expect(await checkItem(titleOrId)).toBe('Café card');
    expect(listCheckedIds()).toEqual([CAFE_CARD.id]);
  });

  test('checking twice succeeds and leaves one record', async () => {
    const { checkItem, listCheckedIds } = startCold();
    await checkItem('Wallet');
    await checkItem('Wallet');
    expect(listCheckedIds()).toEqual([WALLET.id]);
  });

  test('a shared title checks the only entry that is still unchecked', async () => {
    const { checkItem, listCheckedIds } = startCold({
      items: SAME_TITLE_ITEMS,
      records: [buildRecord(SAME_TITLE_ITEMS[0], TODAY)],
    });
    await checkItem('keys');
    expect(listCheckedIds()).toEqual(['same-title-1', 'same-title-2']);
  });

  test('a process that has been in the background overnight checks the new day', async () => {
    const { device, checkItem, listCheckedIds } = startCold();
    await waitForSync();
    device.clock.setTime(`${TOMORROW}T06:00Z`);
    await checkItem('Bins');
    expect(listCheckedIds(TOMORROW)).toEqual([BINS.id]);
  });

  test('the pending reminder is updated before the task ends', async () => {
    const { device, checkItem } = startCold({ settings: { dailyReminderOn: true } });
    await checkItem('Wallet');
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
    const { device, checkItem } = startCold({ items: [WALLET, BINS, ...SAME_TITLE_ITEMS] });
    await expect(checkItem(titleOrId)).rejects.toThrow(message);
    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('a request that has passed its deadline writes nothing', async () => {
    const { device, checkItem } = startCold();
    await expect(checkItem('Wallet', device.clock.getTimestamp() - 1)).rejects.toThrow(
      'took too long',
    );
    expect(device.storage.writtenKeys).toEqual([]);
  });
});
