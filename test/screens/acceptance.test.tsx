import { screen } from '@testing-library/react-native';

import { buildItem, buildItems } from '@/test/builders';
import { TODAY } from '@/test/process';
import {
  createItem,
  getControl,
  getDialog,
  listEntries,
  listRowLabels,
  renderApp,
  switchAwayAndBack,
  tapControl,
  tapButton,
  sendExternalEvent,
  typeText,
} from '@/test/renderApp';

function setDeviceDate(device, date) {
  return switchAwayAndBack(device, () => device.clock.setTime(`${date}T07:00Z`));
}

test('1. Empty start', async () => {
  await renderApp();
  expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  await tapButton('Items');
  expect(screen.getByText('No items yet')).toBeOnTheScreen();
});

test('2. Week-of-month', async () => {
  const { device } = await renderApp();
  await createItem('Non-burnable rubbish', [
    ['radio', 'Week of month'],
    ['checkbox', '2nd week'],
    ['checkbox', '4th week'],
    ['checkbox', 'Tuesday'],
    ['radio', 'Morning'],
  ]);
  expect(listRowLabels('heading', 'checkbox')).toEqual(['Morning', 'Non-burnable rubbish']);
  await setDeviceDate(device, '2027-01-19');
  expect(listEntries()).toEqual([]);
});

test('3. Month end', async () => {
  const { device } = await renderApp();
  await createItem('Rail pass', [
    ['radio', 'Month start or end'],
    ['radio', 'End of the month'],
  ]);
  await setDeviceDate(device, '2028-02-29');
  expect(listEntries()).toEqual(['Rail pass']);
  await setDeviceDate(device, '2028-02-28');
  expect(listEntries()).toEqual([]);
});

test('4. Day 31', async () => {
  const { device } = await renderApp();
  await createItem('Meter', [
    ['radio', 'Day of month'],
    ['radio', '31st'],
  ]);
  await setDeviceDate(device, '2027-03-31');
  expect(listEntries()).toEqual(['Meter']);
  await setDeviceDate(device, '2027-04-30');
  expect(listEntries()).toEqual([]);
});

test('5. Check and undo', async () => {
  await renderApp({ items: buildItems('Keys', 'Wallet') });
  await tapControl('checkbox', 'Keys');
  expect(listEntries()).toEqual(['Wallet']);
  await tapButton('Undo');
  expect(listEntries()).toEqual(['Keys', 'Wallet']);
});

test('6. Day tabs', async () => {
  await renderApp({
    items: [buildItem({ title: 'Keys' }), buildItem({ title: 'Bins', weekdays: [3] })],
  });
  expect(listEntries()).toEqual(['Keys']);
  await tapControl('radio', /^Tomorrow/);
  expect(listEntries()).toEqual(['Bins', 'Keys']);
  await tapControl('checkbox', 'Bins');
  await tapControl('checkbox', 'Keys');
  await tapControl('radio', /^Today/);
  expect(listEntries()).toEqual(['Keys']);
});

test('7. Memo pop-up', async () => {
  await renderApp();
  await createItem('Keys', [['radio', 'Every day']], 'Key in left pocket');
  await tapButton('Memo for Keys');
  expect(getDialog().getByText('Key in left pocket')).toBeOnTheScreen();
});

test('8. Star ordering', async () => {
  await renderApp();
  await createItem('Apple');
  await createItem('Zinc', [
    ['radio', 'Every day'],
    ['checkbox', 'Star'],
  ]);
  expect(listEntries()).toEqual(['Zinc, starred', 'Apple']);
});

test('9. Search', async () => {
  await renderApp();
  await createItem('Kitchen', [['radio', 'Every day']], 'Turn the gas off');
  await createItem('Hall', [['radio', 'Every day']], 'Take the umbrella');
  await tapButton('Items');
  await typeText('Search items', 'GAS');
  expect(listRowLabels('button')).toEqual([expect.stringMatching(/^Kitchen/)]);
});

test('10. Daily reminder', async () => {
  const { device } = await renderApp({ items: buildItems('Gas', 'Keys', 'Wallet') });
  await tapControl('radio', /^Tomorrow/);
  await tapButton('Settings');
  await tapControl('switch', 'Remind me every day');
  await tapButton(/^Time/);
  await typeText('time picker', '07:01');

  device.clock.setTime(`${TODAY}T07:01Z`);
  device.notifier.deliverDueNotifications();
  expect(device.notifier.delivered).toMatchObject([{ body: '3 items to check before you go' }]);
  await sendExternalEvent(device.notifier.tapNotification);
  expect(getControl('radio', /^Today/)).toBeChecked();
});

test('11. Permission denied', async () => {
  const { device } = await renderApp();
  device.locator.answer = 'denied';
  await tapButton('Settings');
  await tapControl('switch', 'Remind me when I leave');
  await tapButton('Continue');
  expect(getDialog().getByText('Location access needed')).toBeOnTheScreen();
  await tapButton('Open settings');
  expect(device.links.settingsOpenCount).toBe(1);
  expect(getControl('switch', 'Remind me when I leave')).not.toBeChecked();
});

test('12. Validation', async () => {
  await renderApp();
  await tapButton('New item');
  await typeText('Title', '  ');
  expect(getControl('button', 'Save')).toBeDisabled();
  expect(screen.getAllByRole('alert').map(({ children }) => children.join(''))).toEqual([
    'Enter a title',
    'Choose at least one day',
  ]);
});
