/** Runs the app without its UI. The tests that use this need Jest's fake timers. */
import { SYNC_DELAY_MS } from '@/services/sync/dailyReminderSync';
import { startSync } from '@/services/sync/startSync';
import { createStores } from '@/stores/stores';

import { seedStorage } from './builders';
import { createFakeDevice } from './fakes/createFakeDevice';

/** The second Tuesday of its month. */
export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

/** Creates a phone at 07:00 UTC on `TODAY`. A reminder that `seed` turns on has its permissions. */
export function createDevice({ time = `${TODAY}T07:00:00Z`, timeZone = 'UTC', ...seed } = {}) {
  const device = createFakeDevice();
  device.clock.setTime(time);
  device.clock.timeZone = timeZone;
  if (Object.keys(seed).length > 0) seedStorage(device.storage, seed);
  device.notifier.isGranted = Boolean(
    seed.settings?.dailyReminderOn || seed.settings?.leaveReminderOn,
  );
  if (seed.settings?.leaveReminderOn) device.locator.permission = 'always';
  return device;
}

const stopCallbacks = new Map();

/** Ends the process that is running on `device`, if any. */
export function stopProcess(device) {
  stopCallbacks.get(device)?.();
  stopCallbacks.delete(device);
}

afterEach(() => [...stopCallbacks.keys()].forEach(stopProcess));

/** Starts a new process on `device`, as the entry point does, without waiting for its load. */
export function startProcess(device) {
  stopProcess(device);
  const stores = createStores(device);
  stopCallbacks.set(device, startSync(device, stores));
  return stores;
}

export function waitForSync() {
  return jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
}

/** Starts a new process and waits until it has loaded and synchronized. */
export async function launchProcess(device) {
  const stores = startProcess(device);
  await waitForSync();
  return { ...stores, getData: stores.dataStore.getState };
}

/** Sends the app to the background, runs `changeDevice`, and brings the app back. */
export async function leaveAndReturn(device, changeDevice = () => {}) {
  device.lifecycle.setForeground(false);
  await waitForSync();
  changeDevice();
  device.lifecycle.setForeground(true);
  await waitForSync();
}
