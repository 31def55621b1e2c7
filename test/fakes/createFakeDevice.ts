import { FakeClock } from './FakeClock';
import { FakeLinks, FakeQuickActions, FakeShortcutTask } from './FakeEntryPoints';
import { FakeGeofence } from './FakeGeofence';
import { FakeLocator } from './FakeLocator';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';
import { FakeBackButton, FakeHaptics, FakeLifecycle, FakeScreenReader } from './FakeSystem';

/** Every service except the components. It outlives the app's process, as a phone does. */
export function createFakeDevice(storage = new FakeStorage()) {
  const clock = new FakeClock();
  return {
    storage,
    clock,
    createId: (): string => crypto.randomUUID(),
    lifecycle: new FakeLifecycle(),
    notifier: new FakeNotifier(clock),
    geofence: new FakeGeofence(),
    locator: new FakeLocator(),
    quickActions: new FakeQuickActions(),
    shortcutTask: new FakeShortcutTask(),
    links: new FakeLinks(),
    haptics: new FakeHaptics(),
    screenReader: new FakeScreenReader(),
    backButton: new FakeBackButton(),
    hideSplashScreen: (): void => {},
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
