/** The native code cannot be compiled in CI, so this checks the names that it shares with JS. */
import { readFileSync } from 'node:fs';

const QUICK_ACTIONS = 'node_modules/expo-quick-actions';
const KOTLIN_MODULE = `${QUICK_ACTIONS}/android/src/main/java/expo/modules.quickactions/ExpoQuickActionsModule.kt`;

function readText(path) {
  return readFileSync(path, 'utf8');
}

test.each([
  [`${QUICK_ACTIONS}/ios/AppDelegate.swift`, 'initialAction = shortcutItem'],
  [`${QUICK_ACTIONS}/ios/ExpoQuickActionsModule.swift`, 'Function("consumePendingActionId")'],
  [KOTLIN_MODULE, 'QuickActionsSingleton.launchAction = action'],
  [KOTLIN_MODULE, 'Function("consumePendingActionId")'],
])('the patch is applied to %s: %s', (path, expectedText) => {
  expect(readText(path)).toContain(expectedText);
});

describe('the App Intents', () => {
  const swift = readText('native/OutingIntents.swift');

  test('run the task that JavaScript defines', () => {
    const [, taskName] = swift.match(/taskName = "(.+)"/);
    expect(readText('services/adapters/expoShortcutTask.ts')).toContain(
      `TASK_NAME = '${taskName}'`,
    );
  });

  test('send the three actions that JavaScript handles', () => {
    const sentActions = [...swift.matchAll(/"action": "(\w+)"/g)].map(([, action]) => action);
    const handlerSource = readText('services/sync/shortcutRequests.ts');
    expect(sentActions).toEqual(
      [...handlerSource.matchAll(/case '(\w+)'/g)].map(([, action]) => action),
    );
    expect(sentActions).toHaveLength(3);
  });

  test('name the app in every Siri phrase', () => {
    expect(swift.match(/phrases: .*/g)).toEqual(
      Array(3).fill(expect.stringContaining('\\(.applicationName)')),
    );
  });
});
