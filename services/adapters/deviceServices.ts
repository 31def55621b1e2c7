import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/services';

import { deviceClock } from './deviceClock';
import {
  deviceBackButton,
  deviceHaptics,
  deviceLifecycle,
  deviceScreenReader,
} from './deviceSystem';
import { createExpoGeofence } from './expoGeofence';
import { expoLinks } from './expoLinks';
import { expoLocator } from './expoLocator';
import { createExpoNotifier } from './expoNotifier';
import { createExpoQuickActions } from './expoQuickActions';
import { createExpoShortcutTask } from './expoShortcutTask';
import { NativeDateTimePicker } from './NativeDateTimePicker';

/** Creates the phone's services and defines the background tasks. */
export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: deviceClock,
    createId: randomUUID,
    lifecycle: deviceLifecycle,
    notifier: createExpoNotifier(deviceClock),
    geofence: createExpoGeofence(),
    locator: expoLocator,
    quickActions: createExpoQuickActions(deviceLifecycle),
    shortcutTask: createExpoShortcutTask(),
    links: expoLinks,
    haptics: deviceHaptics,
    screenReader: deviceScreenReader,
    backButton: deviceBackButton,
    hideSplashScreen: SplashScreen.hide,
    DateTimePicker: NativeDateTimePicker,
    SafeAreaProvider,
  };
}
