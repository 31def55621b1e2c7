import * as TaskManager from 'expo-task-manager';

import { UserError } from '@/domain/userError';
import type { ShortcutHandler, ShortcutTask } from '@/services/shortcutTask';

/** native/OutingIntents.swift runs the task by this name. */
const TASK_NAME = 'outing-shortcut';

/** Must be called synchronously from the entry file, like `createExpoGeofence`. */
export function createExpoShortcutTask(): ShortcutTask {
  let currentHandler: ShortcutHandler | undefined;

  TaskManager.defineTask(TASK_NAME, async ({ data }) => {
    if (!currentHandler) throw new Error(`Task "${TASK_NAME}" has no handler.`);
    try {
      return JSON.stringify(await currentHandler(data));
    } catch (error) {
      throw error instanceof UserError ? new TaskManager.UserFacingTaskError(error.message) : error;
    }
  });

  return {
    onRun(handler) {
      currentHandler = handler;
      return () => {
        currentHandler = undefined;
      };
    },
  };
}
