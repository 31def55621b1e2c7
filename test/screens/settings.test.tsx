import { screen } from '@testing-library/react-native';

import { buildItems, buildPlace } from '@/test/builders';
import {
  getControl,
  getDialog,
  renderApp,
  restartApp,
  switchAwayAndBack,
  tapControl,
  tapButton,
  sendExternalEvent,
  typeText,
} from '@/test/renderApp';

const DAILY = 'Remind me every day';
const LEAVE = 'Remind me when I leave';
const BOTH_ON = {
  settings: { dailyReminderOn: true, leaveReminderOn: true },
  places: [buildPlace()],
};

async function openSettings(options) {
  const app = await renderApp(options);
  await tapButton('Settings');
  return app;
}

function readSwitches() {
  return [DAILY, LEAVE].map((name) => getControl('switch', name).props.accessibilityState.checked);
}

test('nothing prompts at launch', async () => {
  const { device } = await renderApp(BOTH_ON);
  expect([device.notifier.promptCount, device.locator.prompts]).toEqual([0, []]);
});

describe('daily reminder', () => {
  test.each([
    ['07:30', 'Next: today at 07:30'],
    ['06:15', 'Next: tomorrow at 06:15'],
  ])('set to %s at 07:00, it shows "%s"', async (time, expectedText) => {
    await openSettings(BOTH_ON);
    await tapButton(/^Time/);
    await typeText('time picker', time);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the time follows the phone’s 12-hour setting', async () => {
    const { device } = await openSettings();
    await switchAwayAndBack(device, () => (device.clock.is24Hour = false));
    expect(getControl('button', 'Time, 7:30 am')).toBeOnTheScreen();
  });

  test('a missing exact-alarm permission is offered, and granting it reschedules', async () => {
    const { device } = await openSettings();
    device.notifier.allowsExactAlarms = false;
    await tapControl('switch', DAILY);
    await tapButton('Allow on-time reminders');
    expect(screen.queryByText('The reminder may be late')).toBeNull();
    expect([...device.notifier.pending.values()].filter(({ isExact }) => isExact)).toHaveLength(60);
  });

  test('a scheduling failure is shown until a retry succeeds', async () => {
    const { device } = await openSettings();
    device.notifier.failsScheduling = true;
    await tapControl('switch', DAILY);
    expect(screen.getByText('Daily reminder not updated')).toBeOnTheScreen();
    device.notifier.failsScheduling = false;
    await tapButton('Try again');
    expect(screen.queryByText('Daily reminder not updated')).toBeNull();
  });
});

describe('leave-place reminder', () => {
  test('the location request is explained before any location prompt', async () => {
    const { device } = await openSettings();
    await tapControl('switch', LEAVE);
    expect(getDialog().getByText('Allow location all the time')).toBeOnTheScreen();
    expect(device.locator.prompts).toEqual([]);
  });

  test('declining the explanation leaves the toggle off', async () => {
    await openSettings();
    await tapControl('switch', LEAVE);
    await tapButton('Not now');
    expect(readSwitches()).toEqual([false, false]);
  });

  test('granting foreground and then background location registers the places', async () => {
    const { device } = await openSettings({ places: [buildPlace()] });
    await tapControl('switch', LEAVE);
    await tapButton('Continue');
    expect(device.locator.prompts).toEqual(['foreground', 'background']);
    expect(device.geofence.places).toEqual([buildPlace()]);
  });

  test.each([
    ['foreground', 'Location access needed'],
    ['approximate', 'Precise location needed'],
  ])('%s location is not enough', async (answer, expectedTitle) => {
    const { device, getData } = await openSettings();
    device.locator.answer = answer;
    await tapControl('switch', LEAVE);
    await tapButton('Continue');
    expect(getDialog().getByText(expectedTitle)).toBeOnTheScreen();
    expect(getData().settings.leaveReminderOn).toBe(false);
  });

  test('with location services off, the place list shows "Location unavailable"', async () => {
    const { device } = await openSettings();
    await switchAwayAndBack(device, () => (device.locator.isOn = false));
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test.each([
    [
      'a refused registration',
      (device) => switchAwayAndBack(device, () => (device.geofence.failsRegistration = true)),
    ],
    ['a later monitoring error', (device) => sendExternalEvent(device.geofence.emitError)],
  ])('%s is shown', async (_name, causeFailure) => {
    const { device } = await openSettings(BOTH_ON);
    await causeFailure(device);
    expect(screen.getByText('Leave-place reminder not working')).toBeOnTheScreen();
  });

  test('turning on a 21st place is refused', async () => {
    const enabledPlaces = Array.from({ length: 20 }, (_, index) =>
      buildPlace({ name: `Place ${index}` }),
    );
    await openSettings({ places: [...enabledPlaces, buildPlace({ name: 'Gym', enabled: false })] });
    await tapControl('switch', 'Gym');
    expect(getDialog().getByText(/Up to 20 places can be on at once/)).toBeOnTheScreen();
    await tapButton('OK');
    expect(getControl('switch', 'Gym')).not.toBeChecked();
  });
});

describe('permissions', () => {
  test.each([DAILY, LEAVE])('denying notifications reverts "%s" and explains why', async (name) => {
    const { device } = await openSettings();
    device.notifier.grantsPermission = false;
    await tapControl('switch', name);
    expect(getDialog().getByText('Notifications are off')).toBeOnTheScreen();
    await tapButton('Not now');
    expect(readSwitches()).toEqual([false, false]);
  });

  test.each([
    ['notifications are revoked', (device) => (device.notifier.isGranted = false), [false, false]],
    [
      'location is limited to the foreground',
      (device) => (device.locator.permission = 'foreground'),
      [true, false],
    ],
    [
      'location becomes approximate',
      (device) => (device.locator.permission = 'approximate'),
      [true, false],
    ],
    ['location services are turned off', (device) => (device.locator.isOn = false), [true, false]],
  ])(
    'when %s, the next foreground turns off what cannot fire',
    async (_name, revoke, expectedSwitches) => {
      const { device } = await openSettings(BOTH_ON);
      await switchAwayAndBack(device, () => revoke(device));
      expect(readSwitches()).toEqual(expectedSwitches);
    },
  );

  test('a revocation found at launch is explained on the checklist', async () => {
    const { device } = await renderApp(BOTH_ON);
    device.notifier.isGranted = false;
    await restartApp(device);
    expect(screen.getByText('Reminders turned off')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await openSettings({ ...BOTH_ON, items: buildItems('Keys') }));
    await tapButton('Delete all data');
    await tapButton('Continue');
  });

  test('one confirmation deletes nothing', async () => {
    await tapButton('Keep my data');
    expect(device.storage.values.get('outing/items')).toContain('Keys');
  });

  test('two confirmations return to the empty checklist', async () => {
    await tapButton('Delete all');
    expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
  });

  test('two confirmations remove every key, notification and geofence', async () => {
    await tapButton('Delete all');
    expect([
      device.storage.values.size,
      device.notifier.pending.size,
      device.geofence.places,
    ]).toEqual([0, 0, []]);
  });
});
