import { screen } from '@testing-library/react-native';

import { buildItem, buildItems } from '@/test/builders';
import { createDevice } from '@/test/process';
import { launchApp, listEntries, renderApp, restartApp, tapButton } from '@/test/renderApp';

const DAMAGE_NOTICE = 'Some saved data was damaged';
const PARTLY_INVALID_ITEMS = [...buildItems('A', 'B'), buildItem({ title: '' })];

test('the splash screen stays until the data has loaded', async () => {
  const device = createDevice();
  device.storage.blocksReads = true;
  const hideSplashScreen = jest.fn();
  await launchApp(device, { hideSplashScreen });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('a failed read shows an error screen in place of the splash screen', async () => {
  const device = createDevice();
  device.storage.failsReads = true;
  const hideSplashScreen = jest.fn();
  await launchApp(device, { hideSplashScreen });
  expect(screen.getByText('Your checklist could not be read')).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the user is told about damaged data, and the rest loads', async () => {
  await renderApp({ items: PARTLY_INVALID_ITEMS });
  expect(screen.getByText(DAMAGE_NOTICE)).toBeOnTheScreen();
  expect(listEntries()).toEqual(['A', 'B']);
});

test('a dismissed damage notice does not return', async () => {
  const { device } = await renderApp({ items: PARTLY_INVALID_ITEMS });
  await tapButton('Dismiss');
  await restartApp(device);
  expect(screen.queryByText(DAMAGE_NOTICE)).toBeNull();
});

test('an item with an unknown icon opens with the default icon', async () => {
  await renderApp({ items: [buildItem({ iconId: 'hovercraft' })] });
  await tapButton('Details for Keys');
  await tapButton('Edit item');
  expect(screen.getByLabelText('Icon: Tick')).toBeOnTheScreen();
});

test('a render error shows a screen that leads back to the checklist', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenPicker() {
    throw new Error('Simulated render error.');
  }
  await launchApp(createDevice({ items: buildItems('Keys') }), { DateTimePicker: BrokenPicker });
  await tapButton('Settings');
  await tapButton(/^Time/);
  await tapButton('Back to checklist');
  expect(listEntries()).toEqual(['Keys']);
  consoleError.mockRestore();
});
