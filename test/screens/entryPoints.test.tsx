/** Follows quick actions and links from their real adapters to the screen. */
import { screen } from '@testing-library/react-native';

import { expoLinks } from '@/services/adapters/expoLinks';
import { createExpoQuickActions } from '@/services/adapters/expoQuickActions';
import { buildItem, buildItems } from '@/test/builders';
import { linkingState } from '@/test/mocks/expoLinking';
import { quickActionsState } from '@/test/mocks/expoQuickActions';
import { createDevice, TODAY } from '@/test/process';
import {
  getControl,
  getDialog,
  launchApp,
  listEntries,
  switchAwayAndBack,
  tapControl,
  tapButton,
  sendExternalEvent,
  typeText,
} from '@/test/renderApp';

jest.mock('expo-linking', () => jest.requireActual('@/test/mocks/expoLinking'));
jest.mock('expo-quick-actions', () => jest.requireActual('@/test/mocks/expoQuickActions'));
jest.mock('expo', () => jest.requireActual('@/test/mocks/expoQuickActions').mockExpoModule());

function launchWithAdapters() {
  const device = createDevice({
    items: [...buildItems('Keys', 'Wallet'), buildItem({ title: 'Bins', weekdays: [3] })],
  });
  return launchApp(device, {
    links: expoLinks,
    quickActions: createExpoQuickActions(device.lifecycle),
  });
}

const EXPECTATIONS = {
  today: () => expect(getControl('radio', /^Today/)).toBeChecked(),
  add: () => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''),
  search: () => expect(screen.getByLabelText('Search items')).toHaveProp('autoFocus', true),
};

describe.each([
  ['quick action', (destination) => quickActionsState.selectAction(destination)],
  ['link', (destination) => linkingState.openUrl(`outing://${destination}`)],
])('a %s', (_name, openDestination) => {
  test.each(Object.keys(EXPECTATIONS))('opens "%s" from a cold start', async (destination) => {
    openDestination(destination);
    await launchWithAdapters();
    EXPECTATIONS[destination]();
  });

  test.each(Object.keys(EXPECTATIONS))('opens "%s" from another screen', async (destination) => {
    await launchWithAdapters();
    await tapControl('radio', /^Tomorrow/);
    await tapButton('Settings');
    await sendExternalEvent(() => openDestination(destination));
    EXPECTATIONS[destination]();
  });

  test('leaves the checklist behind its screen', async () => {
    await launchWithAdapters();
    await tapButton('Settings');
    await sendExternalEvent(() => openDestination('search'));
    await tapButton('Back');
    expect(listEntries()).toEqual(['Keys', 'Wallet']);
  });

  test('is not repeated by a later foreground', async () => {
    openDestination('add');
    const { device } = await launchWithAdapters();
    await tapButton('Cancel');
    await switchAwayAndBack(device);
    expect(listEntries()).toEqual(['Keys', 'Wallet']);
  });

  test('is not repeated when the UI mounts again', async () => {
    await launchWithAdapters();
    await sendExternalEvent(() => openDestination('add'));
    await screen.unmount();
    await launchWithAdapters();
    expect(listEntries()).toEqual(['Keys', 'Wallet']);
  });
});

describe.each([
  ['a quick action', () => quickActionsState.selectAction('today')],
  ['a link', () => linkingState.openUrl('outing://today')],
  ['a notification tap', (device) => device.notifier.tapNotification()],
])('%s during an unsaved edit', (_name, openToday) => {
  beforeEach(async () => {
    const { device } = await launchWithAdapters();
    await tapButton('New item');
    await typeText('Title', 'Unsaved');
    await sendExternalEvent(() => openToday(device));
  });

  test('keeps the edit if the user says so', async () => {
    await tapButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved');
  });

  test('continues once the user discards the edit', async () => {
    await tapButton('Discard');
    EXPECTATIONS.today();
  });
});

test('the quick actions are registered in the foreground', async () => {
  const { device } = await launchWithAdapters();
  expect(device.quickActions.isRegistered).toBe(true);
});

describe('action links', () => {
  function launchWithLink(link) {
    linkingState.openUrl(link);
    return launchWithAdapters();
  }

  test('count shows the number in a sheet', async () => {
    await launchWithLink('outing://count?day=1');
    expect(getDialog().getByText('3 items to check')).toBeOnTheScreen();
  });

  test('checklist shows the titles in a sheet', async () => {
    await launchWithLink('outing://checklist?day=1');
    expect(
      getDialog()
        .getAllByText(/^(Bins|Keys|Wallet)$/)
        .map(({ children }) => children[0]),
    ).toEqual(['Bins', 'Keys', 'Wallet']);
  });

  test('check writes nothing unless the user confirms', async () => {
    const { getData } = await launchWithLink('outing://check?item=wallet');
    await tapButton('Cancel');
    expect(getData().recordsByDate).toEqual({});
  });

  test('check writes one record once the user confirms', async () => {
    const { getData } = await launchWithLink('outing://check?item=wallet');
    await tapButton('Check');
    expect(getDialog().getByText('“Wallet” is checked for today.')).toBeOnTheScreen();
    expect(getData().recordsByDate[TODAY]).toMatchObject([{ itemId: 'id-Wallet' }]);
  });

  test.each([
    ['outing://count?day=3', /The day must be 0/],
    ['outing://check?item=Bins', /not on today’s checklist/],
    ['outing://check?item=%', /not encoded/],
    ['outing://unknown', /does not recognise/],
  ])('%s shows a clear message', async (link, expectedMessage) => {
    await launchWithLink(link);
    expect(getDialog().getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a URL of another scheme is ignored', async () => {
    await launchWithLink('exp+outing-checklist://expo-development-client');
    expect(listEntries()).toEqual(['Keys', 'Wallet']);
  });
});
