/** A mock of expo-location. */
import { Platform } from 'react-native';

import { taskState } from './expoTaskManager';

export const Accuracy = { Balanced: 3, High: 4 };
export const GeofencingEventType = { Enter: 1, Exit: 2 };
export const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };

export const locationState = {
  hasForeground: false,
  hasBackground: false,
  isPrecise: true,
  hasServices: true,
};

export async function getForegroundPermissionsAsync() {
  const { hasForeground, isPrecise } = locationState;
  const accuracy = Platform.select({
    ios: isPrecise ? 'full' : 'reduced',
    android: isPrecise ? 'fine' : 'coarse',
  });
  return { granted: hasForeground, [Platform.OS]: { accuracy } };
}

export async function getBackgroundPermissionsAsync() {
  return { granted: locationState.hasBackground };
}

export async function requestForegroundPermissionsAsync() {
  locationState.hasForeground = true;
}

export async function requestBackgroundPermissionsAsync() {
  locationState.hasBackground = locationState.hasForeground;
}

export async function hasServicesEnabledAsync() {
  return locationState.hasServices;
}

export async function getCurrentPositionAsync({ accuracy = Accuracy.Balanced } = {}) {
  return { coords: { latitude: 1, longitude: 2, accuracy: accuracy === Accuracy.High ? 10 : 100 } };
}

export async function startGeofencingAsync(taskName, regions) {
  if (regions.length === 0) throw new Error('regions is empty.');
  taskState.registrations.set(taskName, regions);
}
