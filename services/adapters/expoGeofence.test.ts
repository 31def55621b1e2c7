import { buildItem, buildPlace } from '@/test/builders';
import { GeofencingEventType, GeofencingRegionState } from '@/test/mocks/expoLocation';
import { taskState } from '@/test/mocks/expoTaskManager';
import { createDevice, launchProcess, startProcess } from '@/test/process';

import { createExpoGeofence } from './expoGeofence';

jest.mock('expo-location', () => jest.requireActual('@/test/mocks/expoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('@/test/mocks/expoTaskManager'));
jest.useFakeTimers();

const TASK_NAME = 'outing-geofence';
const HOME = buildPlace();

let device;

function reportRegion(eventType, state) {
  const region = { identifier: HOME.id, state: GeofencingRegionState[state] };
  return taskState.runTask(TASK_NAME, {
    data: { eventType: GeofencingEventType[eventType], region },
  });
}

beforeEach(() => {
  taskState.registrations.clear();
  const seed = { items: [buildItem()], places: [HOME], settings: { leaveReminderOn: true } };
  device = { ...createDevice(seed), geofence: createExpoGeofence() };
});

test('a region has an identifier and both transitions', async () => {
  await device.geofence.register([HOME]);
  expect(taskState.registrations.get(TASK_NAME)).toEqual([
    {
      identifier: HOME.id,
      latitude: HOME.latitude,
      longitude: HOME.longitude,
      radius: 200,
      notifyOnEnter: true,
      notifyOnExit: true,
    },
  ]);
});

test('clear unregisters the task', async () => {
  await device.geofence.register([HOME]);
  await device.geofence.clear();
  expect(taskState.registrations.size).toBe(0);
});

test('clear succeeds when nothing is registered', async () => {
  await expect(device.geofence.clear()).resolves.toBeUndefined();
});

test('a cold background task has notified by the time it ends', async () => {
  await launchProcess(device);
  await reportRegion('Enter', 'Inside');
  device.lifecycle.setForeground(false);
  startProcess(device);
  await reportRegion('Exit', 'Outside');
  expect(device.notifier.delivered).toMatchObject([{ body: '1 item to check before you go' }]);
});

test('an exit event with an unknown state is not an exit', async () => {
  await launchProcess(device);
  await reportRegion('Enter', 'Inside');
  await reportRegion('Exit', 'Unknown');
  expect(device.notifier.delivered).toEqual([]);
});

test('a task error is reported', async () => {
  const { reminderStore } = await launchProcess(device);
  await taskState.runTask(TASK_NAME, { error: { code: 1, message: 'Geofencing not available.' } });
  expect(reminderStore.getState().hasGeofencingFailed).toBe(true);
});
