import type { ComponentType, PropsWithChildren } from 'react';

import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Geofence } from './geofence';
import type { Links } from './links';
import type { Locator } from './locator';
import type { Notifier } from './notifier';
import type { QuickActions } from './quickActions';
import type { ShortcutTask } from './shortcutTask';
import type { KeyValueStorage } from './storage';
import type { BackButton, Haptics, Lifecycle, ScreenReader } from './system';

/** The device capabilities that the stores and the background work use. */
export interface CoreServices {
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  lifecycle: Lifecycle;
  notifier: Notifier;
  geofence: Geofence;
  locator: Locator;
  quickActions: QuickActions;
  shortcutTask: ShortcutTask;
}

/** Every device capability. The entry point chooses the implementations. */
export interface Services extends CoreServices {
  links: Links;
  haptics: Haptics;
  screenReader: ScreenReader;
  backButton: BackButton;
  hideSplashScreen: () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
