import { buildItems, buildPlace, buildRecord } from '@/test/builders';
import {
  createDevice,
  launchProcess,
  leaveAndReturn,
  startProcess,
  TODAY,
  TOMORROW,
  waitForSync,
} from '@/test/process';

jest.useFakeTimers();

const ITEMS = buildItems('A', 'B', 'C');
const HOME = buildPlace({ name: 'Home' });
const OFFICE = buildPlace({ name: 'Office', latitude: 51.5 });

/** Launches with Home and Office registered, and the phone inside Home. */
async function launchAtHome() {
  const device = createDevice({
    items: ITEMS,
    records: [buildRecord(ITEMS[0], TODAY)],
    places: [HOME, OFFICE],
    settings: { leaveReminderOn: true },
  });
  const process = await launchProcess(device);
  await device.geofence.emitEnter(HOME.id);
  return { device, geofence: device.geofence, delivered: device.notifier.delivered, ...process };
}

/** Starts a process without UI, as the operating system does for a region event. */
function startInBackground(device) {
  device.lifecycle.setForeground(false);
  startProcess(device);
}

describe('exits', () => {
  test('a real exit notifies with today’s unchecked count', async () => {
    const { geofence, delivered } = await launchAtHome();
    await geofence.emitExit(HOME.id);
    expect(delivered).toMatchObject([{ body: '2 items to check before you go' }]);
  });

  test('a background launch loads the data and counts the current day', async () => {
    const { device, geofence, delivered } = await launchAtHome();
    device.clock.setTime(`${TOMORROW}T08:00Z`);
    startInBackground(device);
    await geofence.emitExit(HOME.id);
    expect(delivered).toMatchObject([{ body: '3 items to check before you go' }]);
  });

  test('an exit from a place that the phone was never inside is ignored', async () => {
    const { geofence, delivered } = await launchAtHome();
    await geofence.emitExit(OFFICE.id);
    expect(delivered).toEqual([]);
  });

  test('the state report of a later launch does not repeat the notification', async () => {
    const { device, geofence, delivered } = await launchAtHome();
    await geofence.emitExit(HOME.id);
    device.clock.setTime(`${TODAY}T12:00Z`);
    startInBackground(device);
    await geofence.emitExit(HOME.id);
    expect(delivered).toHaveLength(1);
  });

  test('two simultaneous reports of one exit notify once', async () => {
    const { geofence, delivered } = await launchAtHome();
    await Promise.all([geofence.emitExit(HOME.id), geofence.emitExit(HOME.id)]);
    expect(delivered).toHaveLength(1);
  });

  test('the 10-minute rule holds across restarts', async () => {
    const { device, geofence, delivered } = await launchAtHome();
    for (const time of ['08:00:00', '08:09:59', '08:10:01']) {
      device.clock.setTime(`${TODAY}T${time}Z`);
      startInBackground(device);
      await geofence.emitEnter(HOME.id);
      await geofence.emitExit(HOME.id);
    }
    expect(delivered.map(({ time }) => new Date(time).toISOString().slice(11, 19))).toEqual([
      '08:00:00',
      '08:10:01',
    ]);
  });

  test('the 10-minute rule applies to each place separately', async () => {
    const { geofence, delivered } = await launchAtHome();
    await geofence.emitExit(HOME.id);
    await geofence.emitEnter(OFFICE.id);
    await geofence.emitExit(OFFICE.id);
    expect(delivered).toHaveLength(2);
  });

  test('full storage does not cost the notification', async () => {
    const { device, geofence, delivered } = await launchAtHome();
    device.storage.remainingWrites = 0;
    await expect(geofence.emitExit(HOME.id)).rejects.toThrow('write failure');
    expect(delivered).toHaveLength(1);
  });

  test.each([
    ['the toggle is turned off', [(data) => data.updateSettings({ leaveReminderOn: false })]],
    ['the place is deleted', [(data) => data.deletePlace(HOME.id)]],
    ['the place is turned off', [(data) => data.savePlace({ ...HOME, enabled: false })]],
    ['the place is moved', [(data) => data.savePlace({ ...HOME, latitude: 10 })]],
    [
      'monitoring stops and starts again',
      [
        (data) => data.updateSettings({ leaveReminderOn: false }),
        (data) => data.updateSettings({ leaveReminderOn: true }),
      ],
    ],
  ])('an exit is ignored after %s', async (_name, changes) => {
    const { geofence, delivered, getData } = await launchAtHome();
    for (const applyChange of changes) {
      await applyChange(getData());
      await waitForSync();
    }
    await geofence.emitExit(HOME.id);
    expect(delivered).toEqual([]);
  });

  test('renaming a place keeps its state', async () => {
    const { geofence, delivered, getData } = await launchAtHome();
    await getData().savePlace({ ...HOME, name: 'Flat' });
    await waitForSync();
    await geofence.emitExit(HOME.id);
    expect(delivered).toHaveLength(1);
  });
});

describe('registration', () => {
  test('only the enabled places are registered', async () => {
    const { geofence, getData } = await launchAtHome();
    await getData().savePlace({ ...OFFICE, enabled: false });
    await waitForSync();
    expect(geofence.places).toEqual([HOME]);
  });

  test('every foreground registers again', async () => {
    const { device, geofence } = await launchAtHome();
    geofence.places = [];
    await leaveAndReturn(device);
    expect(geofence.places).toEqual([HOME, OFFICE]);
  });

  test('a background launch does not register', async () => {
    const { device, geofence } = await launchAtHome();
    geofence.registrationCount = 0;
    startInBackground(device);
    await waitForSync();
    expect(geofence.registrationCount).toBe(0);
  });

  test('deleting a place removes its coordinates from storage', async () => {
    const { device, getData } = await launchAtHome();
    await getData().deletePlace(HOME.id);
    await waitForSync();
    expect([...device.storage.values.values()].join()).not.toContain(String(HOME.latitude));
  });
});
