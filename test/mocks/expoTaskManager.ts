/** A mock of expo-task-manager. */
const executors = new Map();

export const taskState = {
  /** The options of each registered task, by name. */
  registrations: new Map(),
  runTask: (name, body) => executors.get(name)({ data: null, error: null, ...body }),
};

export class UserFacingTaskError extends Error {}

export function defineTask(name, executor) {
  executors.set(name, executor);
}

export async function isTaskRegisteredAsync(name) {
  return taskState.registrations.has(name);
}

export async function unregisterTaskAsync(name) {
  if (!taskState.registrations.delete(name)) throw new Error(`Task "${name}" is not registered.`);
}
