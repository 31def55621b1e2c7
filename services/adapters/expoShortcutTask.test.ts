import { buildItems } from '@/test/builders';
import { taskState, UserFacingTaskError } from '@/test/mocks/expoTaskManager';
import { createDevice, startProcess, TODAY } from '@/test/process';

import { createExpoShortcutTask } from './expoShortcutTask';

jest.mock('expo-task-manager', () => jest.requireActual('@/test/mocks/expoTaskManager'));
jest.useFakeTimers();

let device;

/** Starts a process without UI and runs the task before the data has loaded. */
function runFromColdStart(data) {
  device = {
    ...createDevice({ items: buildItems('Keys', 'Wallet') }),
    shortcutTask: createExpoShortcutTask(),
  };
  device.lifecycle.setForeground(false);
  startProcess(device);
  return taskState.runTask('outing-shortcut', { data });
}

test('Get unchecked count returns a JSON number', async () => {
  expect(await runFromColdStart({ action: 'getUncheckedCount', dayOffset: 0 })).toBe('2');
});

test('Get checklist returns a JSON array', async () => {
  expect(await runFromColdStart({ action: 'getChecklist', dayOffset: 2 })).toBe(
    '["Keys","Wallet"]',
  );
});

test('Check item returns the title once the record is stored', async () => {
  expect(await runFromColdStart({ action: 'checkItem', titleOrId: 'keys', deadline: 9e12 })).toBe(
    '"Keys"',
  );
  expect(device.storage.values.get(`outing/records/${TODAY}`)).toContain('id-Keys');
});

test('an error for the user is marked as user-facing', async () => {
  await expect(runFromColdStart({ action: 'getChecklist', dayOffset: 3 })).rejects.toBeInstanceOf(
    UserFacingTaskError,
  );
});

test('an internal error is not marked as user-facing', async () => {
  await expect(runFromColdStart({ action: 'unknown' })).rejects.not.toBeInstanceOf(
    UserFacingTaskError,
  );
});
