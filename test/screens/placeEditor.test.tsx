import { screen } from '@testing-library/react-native';

import { POSITION_TIMEOUT_MS } from '@/services/findPosition';
import { buildPlace } from '@/test/builders';
import { GREENWICH } from '@/test/fakes/FakeLocator';
import {
  advanceTime,
  getControl,
  getDialog,
  renderApp,
  tapControl,
  tapButton,
  typeText,
} from '@/test/renderApp';

describe('a new place', () => {
  let locator;
  let getData;

  beforeEach(async () => {
    ({
      device: { locator },
      getData,
    } = await renderApp());
    await tapButton('Settings');
    await tapButton('Add place');
    await typeText('Name', ' Home ');
  });

  test('cannot be saved without a position', () => {
    expect(screen.getByText('No position yet')).toBeOnTheScreen();
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  test('cannot be saved without a name', async () => {
    await tapButton('Use current location');
    await typeText('Name', ' ');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  test('asks only for the foreground permission', async () => {
    await tapButton('Use current location');
    expect(locator.prompts).toEqual(['foreground']);
  });

  test('shows its coordinates', async () => {
    await tapButton('Use current location');
    expect(screen.getByText('51.47790° N, 0.00150° W')).toBeOnTheScreen();
  });

  test('is saved with its name, position and radius', async () => {
    await tapButton('Use current location');
    await tapControl('radio', '500 m');
    await tapButton('Save');
    expect(getData().places).toEqual([buildPlace({ id: expect.any(String), radiusM: 500 })]);
  });

  test('stops locating after the timeout', async () => {
    locator.position = null;
    await tapButton('Use current location');
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    await advanceTime(POSITION_TIMEOUT_MS);
    expect(screen.getByText(/could not be found/)).toBeOnTheScreen();
  });

  test.each([
    ['a denied permission', { answer: 'denied' }, /not allowed to use your location/],
    ['approximate location', { answer: 'approximate' }, /Turn on precise location/],
    ['location services that are off', { isOn: false }, /Location is switched off/],
  ])('explains %s and offers the system settings', async (_name, locatorState, expectedMessage) => {
    Object.assign(locator, locatorState);
    await tapButton('Use current location');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getControl('button', 'Open settings')).toBeOnTheScreen();
  });

  test('needs a radius at least as wide as the position’s uncertainty', async () => {
    locator.position = { ...GREENWICH, accuracyM: 340 };
    await tapButton('Use current location');
    expect(screen.getByText(/too imprecise for a 200 m radius/)).toBeOnTheScreen();
    await tapControl('radio', '500 m');
    expect(getControl('button', 'Save')).toBeEnabled();
  });

  test('guards its unsaved changes', async () => {
    await tapButton('Cancel');
    expect(getDialog().getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing place', () => {
  beforeEach(async () => {
    await renderApp({ places: [buildPlace()] });
    await tapButton('Settings');
    await tapButton('Home, 200 m radius');
  });

  test('can be edited', async () => {
    await tapControl('radio', '100 m');
    await tapButton('Save');
    expect(getControl('button', 'Home, 100 m radius')).toBeOnTheScreen();
  });

  test('can be deleted after a confirmation', async () => {
    await tapButton('Delete place');
    await tapButton('Delete');
    expect(getControl('button', 'Add place')).toBeOnTheScreen();
    expect(screen.queryByText('Home')).toBeNull();
  });
});
