import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildRecord } from '@/test/builders';
import { TODAY } from '@/test/process';
import {
  advanceTime,
  getControl,
  getDialog,
  listRowLabels,
  renderApp,
  tapControl,
  tapButton,
  typeText,
} from '@/test/renderApp';
import { isSwipedOpen, swipeLeft } from '@/test/swipe';

const KEYS = buildItem({
  title: 'Keys',
  memo: 'The spare is in the blue bowl',
  starred: true,
  colorMark: 'red',
});
const GYM_BAG = buildItem({ title: 'Gym bag', weekdays: [1], active: false });
const PASSPORT = buildItem({ title: 'Passport', timingType: 'date', date: '2027-01-08' });

let getData;

function listTitles() {
  return listRowLabels('button').map((label) => label.split(',')[0]);
}

beforeEach(async () => {
  ({ getData } = await renderApp({
    items: [KEYS, GYM_BAG, PASSPORT],
    records: [buildRecord(KEYS, TODAY)],
  }));
  await tapButton('Items');
});

describe('list', () => {
  test('rows are grouped by timing type, with their summary, marks and status', () => {
    expect(listRowLabels('heading', 'button')).toEqual([
      'Date',
      'Passport, Fri 8 Jan 2027 · All day, Past',
      'Weekly',
      'Gym bag, Mon · All day, Inactive',
      'Keys, starred, red mark, Every day · All day',
    ]);
  });

  test('an edit shows in the list', async () => {
    await tapButton(/^Keys/);
    await typeText('Title', 'Car keys');
    await tapButton('Save');
    expect(listTitles()).toEqual(['Passport', 'Car keys', 'Gym bag']);
  });
});

describe('search and filter', () => {
  test('the six chips are offered', () => {
    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'All',
      'Date',
      'Weekly',
      'Week-of-month',
      'Day-of-month',
      'Month start/end',
    ]);
  });

  test('the search applies together with the chip', async () => {
    await tapControl('radio', 'Weekly');
    await typeText('Search items', 'p');
    expect(listTitles()).toEqual(['Keys']);
  });

  test('a match in the memo alone shows that part of the memo', async () => {
    await typeText('Search items', 'BLUE');
    expect(screen.getByText('…spare is in the blue bowl')).toBeOnTheScreen();
  });

  test('"No matches" offers to clear the search and the filter', async () => {
    await tapControl('radio', 'Date');
    await typeText('Search items', 'keys');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await tapButton('Clear search and filter');
    expect(listTitles()).toHaveLength(3);
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await fireEvent(getControl('button', /^Keys/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();
  });

  test('the confirmation names the item', () => {
    expect(getDialog().getByText('Delete “Keys”?')).toBeOnTheScreen();
  });

  test('confirming removes the item and its records', async () => {
    await tapButton('Delete');
    expect(listTitles()).toEqual(['Passport', 'Gym bag']);
    expect(getData().recordsByDate).toEqual({});
  });

  test('cancelling keeps the item', async () => {
    await tapButton('Cancel');
    expect(listTitles()).toHaveLength(3);
  });
});

describe('swiping', () => {
  test('one row is open at a time', async () => {
    await swipeLeft(KEYS);
    await swipeLeft(GYM_BAG);
    await advanceTime(1000);
    expect([isSwipedOpen(KEYS), isSwipedOpen(GYM_BAG)]).toEqual([false, true]);
  });

  test('a recycled row does not appear open', async () => {
    await typeText('Search items', 'keys');
    await swipeLeft(KEYS);
    expect(isSwipedOpen(KEYS)).toBe(true);
    await typeText('Search items', 'gym');
    expect(isSwipedOpen(GYM_BAG)).toBe(false);
  });
});
