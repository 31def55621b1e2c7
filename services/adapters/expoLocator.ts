import * as Location from 'expo-location';

import type { Locator } from '@/services/locator';

export const expoLocator: Locator = {
  async getPermission() {
    const foreground = await Location.getForegroundPermissionsAsync();
    if (!foreground.granted) return 'denied';
    const isPrecise =
      foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine';
    if (!isPrecise) return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { latitude: coords.latitude, longitude: coords.longitude, accuracyM: coords.accuracy };
  },
};
