import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '@/test/builders';
import { generateItems } from '@/test/generateData';
import { TODAY } from '@/test/process';
import {
  advanceTime,
  createItem,
  getControl,
  getDialog,
  listEntries,
  renderApp,
  restartApp,
  tapControl,
  tapAt,
  tapButton,
  typeText,
} from '@/test/renderApp';

async function openNewItem(options) {
  const app = await renderApp(options);
  await tapButton('New item');
  return app;
}

async function fillValidItem() {
  await typeText('Title', 'Keys');
  await tapControl('radio', 'Every day');
}

describe('a new item', () => {
  test('starts as Weekly with no weekday chosen', async () => {
    await openNewItem();
    expect(getControl('radio', 'Weekly')).toBeChecked();
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('shows no error before the first edit, but cannot be saved', async () => {
    await openNewItem();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  test('has the date that was selected on the checklist', async () => {
    await renderApp();
    await tapControl('radio', /^Day after/);
    await tapButton('New item');
    await tapControl('radio', 'Date');
    expect(getControl('button', 'Date, Thu 14 Jan 2027')).toBeOnTheScreen();
  });
});

describe('timing', () => {
  test('a preset selects its weekdays', async () => {
    await openNewItem();
    await tapControl('radio', 'Weekends');
    const checkedDays = screen.getAllByRole('checkbox', { checked: true });
    expect(checkedDays.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Sunday',
      'Saturday',
    ]);
  });

  test('switching type keeps what was entered', async () => {
    await openNewItem();
    await tapControl('checkbox', 'Friday');
    await tapControl('radio', 'Date');
    await tapControl('radio', 'Weekly');
    expect(getControl('checkbox', 'Friday')).toBeChecked();
  });

  test('Save clears the fields that the type does not use', async () => {
    const { getData } = await renderApp();
    await createItem('Rent', [
      ['checkbox', 'Friday'],
      ['radio', 'Day of month'],
      ['radio', '25th'],
    ]);
    expect(getData().items).toMatchObject([
      { dayOfMonth: 25, weekdays: [], date: null, monthEdge: null },
    ]);
  });

  test('the card shows the summary and the next four dates', async () => {
    await openNewItem();
    await tapControl('radio', 'Week of month');
    for (const name of ['2nd week', '4th week', 'Tuesday']) await tapControl('checkbox', name);
    expect(screen.getByText('2nd & 4th Tue · All day')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+ \w{3}$/).map(({ children }) => children[0])).toEqual([
      '12 Jan',
      '26 Jan',
      '9 Feb',
      '23 Feb',
    ]);
  });

  test('the card says when the date has passed', async () => {
    await openNewItem();
    await tapControl('radio', 'Date');
    await tapButton(/^Date,/);
    await typeText('date picker', '2027-01-11');
    expect(screen.getByText('This date has passed.')).toBeOnTheScreen();
  });

  test('the card says when the item is inactive', async () => {
    await openNewItem();
    await tapControl('radio', 'Every day');
    await tapControl('switch', 'Active');
    expect(screen.getByText(/This item is inactive/)).toBeOnTheScreen();
  });

  test.each([
    ['29th', 'Skipped in Feb, except in leap years.'],
    ['30th', 'Skipped in Feb.'],
    ['31st', 'Skipped in Feb, Apr, Jun, Sep and Nov.'],
  ])('the %s warns with the skipped months', async (day, warning) => {
    await openNewItem();
    await tapControl('radio', 'Day of month');
    await tapControl('radio', day);
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('"Use month end instead" switches the rule', async () => {
    await openNewItem();
    await tapControl('radio', 'Day of month');
    await tapControl('radio', '31st');
    await tapButton('Use month end instead');
    expect(screen.getByText('Last day of the month · All day')).toBeOnTheScreen();
  });

  test('week 5 explains that not every month has one', async () => {
    await openNewItem();
    await tapControl('radio', 'Week of month');
    await tapControl('checkbox', '5th week');
    expect(screen.getByText(/Not every month has a 5th/)).toBeOnTheScreen();
  });

  test('5th Sun is still 5th Sun after saving and restarting', async () => {
    const { device } = await renderApp({ time: '2025-08-31T07:00Z' });
    await createItem('Market', [
      ['radio', 'Week of month'],
      ['checkbox', '5th week'],
      ['checkbox', 'Sunday'],
    ]);
    await restartApp(device);
    await tapButton('Details for Market');
    await tapButton('Edit item');
    expect(screen.getByText('5th Sun · All day')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('over-long pasted text is kept whole', async () => {
    await openNewItem();
    await typeText('Memo', 'a'.repeat(1200));
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('a'.repeat(1200));
  });

  test('over-long pasted text gets an announced error', async () => {
    const { device } = await openNewItem();
    await typeText('Memo', 'a'.repeat(1200));
    expect(device.screenReader.announcements).toContain(
      'Too long by 200 characters. The limit is 1,000.',
    );
  });

  test('a double tap on Save creates one item', async () => {
    const { device } = await openNewItem();
    await fillValidItem();
    device.storage.writeDelayMs = 200;
    const saveButton = getControl('button', 'Save');
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTime();
    expect(listEntries()).toEqual(['Keys']);
  });

  test('a failed write keeps the input, and Save can be tried again', async () => {
    const { device } = await openNewItem();
    await fillValidItem();
    device.storage.pendingFailureCount = 1;
    await tapButton('Save');
    await tapButton('OK');
    await tapButton('Save');
    expect(listEntries()).toEqual(['Keys']);
  });

  test('the item limit is explained', async () => {
    await openNewItem({ items: generateItems({ itemCount: 1000, today: TODAY, memoLength: 0 }) });
    await fillValidItem();
    await tapButton('Save');
    expect(getDialog().getByText(/up to 1,000 items/)).toBeOnTheScreen();
  });

  test('the colour mark is stored by name', async () => {
    const { getData } = await renderApp();
    await createItem('Keys', [
      ['radio', 'Every day'],
      ['radio', 'teal mark'],
    ]);
    expect(getData().items[0].colorMark).toBe('teal');
  });
});

describe('leaving', () => {
  test('Cancel without changes leaves at once', async () => {
    await openNewItem();
    await tapButton('Cancel');
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the changes', async () => {
    await openNewItem();
    await typeText('Title', 'Keys');
    await tapButton('Cancel');
    await tapButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Keys');
  });

  test('"Discard" leaves without saving', async () => {
    await openNewItem();
    await fillValidItem();
    await tapButton('Cancel');
    await tapButton('Discard');
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  test('a double tap on Cancel cannot land on "Discard"', async () => {
    await openNewItem();
    await typeText('Title', 'Keys');
    await tapAt(getControl('button', 'Cancel'), 0);
    await advanceTime(150);
    await tapButton('Discard');
    expect(getDialog().getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('deleting an item with unsaved changes asks only once', async () => {
    const { getData } = await renderApp({ items: [buildItem()] });
    await tapButton('Details for Keys');
    await tapButton('Edit item');
    await typeText('Title', 'Changed');
    await tapButton('Delete item');
    await tapButton('Delete');
    expect(getData().items).toEqual([]);
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });
});

describe('icon picker', () => {
  beforeEach(async () => {
    await openNewItem();
    await typeText('Title', 'Unsaved');
    await tapButton('Icon: Tick');
  });

  test('marks the current icon', () => {
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Tick');
  });

  test('a tap selects the icon and returns to the unsaved input', async () => {
    await typeText('Search icons', 'garbage');
    await tapControl('radio', 'Bin');
    expect(getControl('button', 'Icon: Bin')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved');
  });

  test('a search without matches can be cleared', async () => {
    await typeText('Search icons', 'zebra');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await tapButton('Clear search');
    expect(screen.getByText('200 icons')).toBeOnTheScreen();
  });
});
