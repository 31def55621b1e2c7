import { screen } from '@testing-library/react-native';

import * as describeItemModule from '@/components/items/describeItem';
import { buildItem, buildItems, buildRecord } from '@/test/builders';
import { generateItems } from '@/test/generateData';
import { TODAY, TOMORROW } from '@/test/process';
import {
  advanceTime,
  getControl,
  getDialog,
  listEntries,
  listRowLabels,
  renderApp,
  switchAwayAndBack,
  tapControl,
  tapAt,
  tapButton,
  sendExternalEvent,
} from '@/test/renderApp';

const ITEMS = buildItems('A', 'B', 'C');
const [ITEM_A] = ITEMS;

function listDayLabels() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

describe('layout', () => {
  test('entries appear under their three sections', async () => {
    await renderApp({
      items: ['afternoon', 'morning', 'allDay'].map((slot, index) =>
        buildItem({ title: `Item ${index}`, slot }),
      ),
    });
    expect(listRowLabels('heading', 'checkbox')).toEqual([
      'All day',
      'Item 2',
      'Morning',
      'Item 1',
      'Afternoon',
      'Item 0',
    ]);
  });

  test('the heading and the progress bar count the entries', async () => {
    await renderApp({ items: ITEMS, records: [buildRecord(ITEM_A, TODAY)] });
    expect(screen.getByText('2 to check')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 of 3 checked' });
  });

  test('checking the last entry shows the all-checked state', async () => {
    await renderApp({ items: [ITEM_A] });
    await tapControl('checkbox', 'A');
    expect(screen.getByText('All checked')).toBeOnTheScreen();
    expect(screen.getByText(/Tomorrow has 1 item\./)).toBeOnTheScreen();
  });

  test('1,000 entries mount at most 40 rows', async () => {
    await renderApp({ items: generateItems({ itemCount: 1000, today: TODAY, isEveryDay: true }) });
    expect(screen.getByText('1,000 to check')).toBeOnTheScreen();
    expect(listEntries().length).toBeLessThanOrEqual(40);
  });
});

describe('ticking', () => {
  test('the tick shows at once and the row leaves 250 ms later', async () => {
    await renderApp({ items: ITEMS });
    await tapAt(getControl('checkbox', 'A'), 0);
    await advanceTime(249);
    expect(getControl('checkbox', 'A')).toBeChecked();
    await advanceTime(1);
    expect(listEntries()).toEqual(['B', 'C']);
  });

  test('a tick plays a haptic', async () => {
    const { device } = await renderApp({ items: ITEMS });
    await tapControl('checkbox', 'A');
    expect(device.haptics.tickCount).toBe(1);
  });

  test('a tick is announced', async () => {
    const { device } = await renderApp({ items: ITEMS });
    await tapControl('checkbox', 'A');
    expect(device.screenReader.announcements).toEqual(['Checked A. Undo is available.']);
  });

  test('a tick does not re-render the other rows', async () => {
    await renderApp({ items: ITEMS });
    const describeItem = jest.spyOn(describeItemModule, 'describeItem');
    await tapControl('checkbox', 'B');
    expect(new Set(describeItem.mock.calls.map(([item]) => item.title))).toEqual(new Set(['B']));
    describeItem.mockRestore();
  });

  test.each([
    ['the same checkbox', 100, 'A', 140],
    ['the row that has moved under the finger', 350, 'B', 102],
  ])('the second tap of a double tap is ignored on %s', async (_name, intervalMs, title, pageY) => {
    const { getData } = await renderApp({ items: ITEMS });
    await tapAt(getControl('checkbox', 'A'), 100);
    await advanceTime(intervalMs);
    await tapAt(getControl('checkbox', title), pageY);
    await advanceTime();
    expect(getData().recordsByDate[TODAY]).toMatchObject([{ itemId: ITEM_A.id }]);
  });

  test('quick taps on two different rows check both', async () => {
    await renderApp({ items: ITEMS });
    await tapAt(getControl('checkbox', 'A'), 100);
    await advanceTime(120);
    await tapAt(getControl('checkbox', 'B'), 166);
    await advanceTime();
    expect(listEntries()).toEqual(['C']);
  });

  test('a failed write shows an error and leaves the entry unchecked', async () => {
    const { device } = await renderApp({ items: ITEMS });
    device.storage.remainingWrites = 0;
    await tapControl('checkbox', 'A');
    expect(getDialog().getByText('Could not save')).toBeOnTheScreen();
    await tapButton('OK');
    expect(getControl('checkbox', 'A')).not.toBeChecked();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a check by a shortcut action updates the open checklist', async () => {
    const { device } = await renderApp({ items: ITEMS });
    await sendExternalEvent(() =>
      device.shortcutTask.runTask({ action: 'checkItem', titleOrId: 'b', deadline: 9e12 }),
    );
    expect(listEntries()).toEqual(['A', 'C']);
  });
});

describe('Undo', () => {
  async function checkTwoEntriesOneSecondApart() {
    await renderApp({ items: ITEMS });
    await tapAt(getControl('checkbox', 'A'), 0);
    await advanceTime(1000);
    await tapAt(getControl('checkbox', 'B'), 0);
  }

  test('a second check renames the bar and restarts its 4 seconds', async () => {
    await checkTwoEntriesOneSecondApart();
    await advanceTime(3999);
    expect(screen.getByText('Checked “B”')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('only the latest check is undone', async () => {
    await checkTwoEntriesOneSecondApart();
    await advanceTime();
    await tapButton('Undo');
    expect(listEntries()).toEqual(['B', 'C']);
  });

  test('after midnight it deletes the earlier day’s record', async () => {
    const newDayRecord = buildRecord(ITEM_A, TOMORROW);
    const { getData } = await renderApp({
      items: ITEMS,
      records: [newDayRecord],
      time: `${TODAY}T23:59:57.500Z`,
    });
    await tapAt(getControl('checkbox', 'A'), 0);
    await advanceTime(3000);
    await tapButton('Undo');
    expect(getData().recordsByDate).toEqual({ [TOMORROW]: [newDayRecord] });
  });

  test('deleting the item withdraws the offer', async () => {
    const { getData } = await renderApp({ items: ITEMS });
    await tapControl('checkbox', 'A');
    await sendExternalEvent(() => getData().deleteItem(ITEM_A.id));
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('checked entries', () => {
  test.each([
    ['on the same day', `${TODAY}T06:05:00.000Z`, 'Checked at 01:05'],
    ['on an earlier day', `${TODAY}T02:05:00.000Z`, 'Checked Mon 11 Jan at 21:05'],
  ])('one that was checked %s shows the local time', async (_name, checkedAt, expectedText) => {
    await renderApp({
      items: ITEMS,
      records: [buildRecord(ITEM_A, TODAY, { checkedAt })],
      timeZone: 'America/New_York',
    });
    await tapButton('Show checked (1)');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('one can be unchecked', async () => {
    await renderApp({ items: ITEMS, records: [buildRecord(ITEM_A, TODAY)] });
    await tapButton('Show checked (1)');
    await tapControl('checkbox', 'A');
    expect(listEntries()).toEqual(['A', 'B', 'C']);
  });
});

describe('memo pop-up', () => {
  beforeEach(async () => {
    await renderApp({ items: ITEMS });
    await tapButton('Details for A');
  });

  test('says "No memo" when the memo is empty', () => {
    expect(getDialog().getByText('No memo')).toBeOnTheScreen();
  });

  test('leads to the editor', async () => {
    await tapButton('Edit item');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('A');
  });
});

describe('change of day', () => {
  const ADVANCED_DAYS = [
    'Today, Wednesday 13 January',
    'Tomorrow, Thursday 14 January',
    'Day after, Friday 15 January',
  ];

  test('midnight in the foreground advances all three days', async () => {
    await renderApp({ time: `${TODAY}T23:59:50Z` });
    await advanceTime(10_000);
    expect(listDayLabels()).toEqual(ADVANCED_DAYS);
  });

  test('midnight in the background advances all three days', async () => {
    const { device } = await renderApp();
    await switchAwayAndBack(device, () => device.clock.setTime(`${TOMORROW}T07:00Z`));
    expect(listDayLabels()).toEqual(ADVANCED_DAYS);
  });

  test('an entry checked under Tomorrow is checked under Today after midnight', async () => {
    const { device } = await renderApp({ items: ITEMS });
    await tapControl('radio', /^Tomorrow/);
    await tapControl('checkbox', 'A');
    await switchAwayAndBack(device, () => device.clock.setTime(`${TOMORROW}T07:00Z`));
    expect(getControl('radio', /^Today/)).toBeChecked();
    expect(listEntries()).toEqual(['B', 'C']);
  });

  test('tomorrow is the next date on the eve of daylight saving', async () => {
    await renderApp({ time: '2027-03-13T23:30-05:00', timeZone: 'America/New_York' });
    expect(listDayLabels()[1]).toBe('Tomorrow, Sunday 14 March');
  });

  test('flying west moves Today back and leaves stored dates unchanged', async () => {
    const record = buildRecord(ITEM_A, TODAY);
    const { device, getData } = await renderApp({
      items: ITEMS,
      records: [record],
      time: '2027-01-12T00:30Z',
      timeZone: 'Asia/Tokyo',
    });
    await switchAwayAndBack(device, () => (device.clock.timeZone = 'America/Los_Angeles'));
    expect(listDayLabels()[0]).toBe('Today, Monday 11 January');
    expect(getData().recordsByDate).toEqual({ [TODAY]: [record] });
  });
});
