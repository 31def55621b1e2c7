/** A mock of expo-notifications, with the differences between iOS and Android. */
import { Platform } from 'react-native';

import { createListeners } from './createListeners';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date', CALENDAR: 'calendar' };

const listeners = createListeners();

export const notificationsState = {
  reset() {
    Object.assign(notificationsState, {
      permission: { status: Platform.OS === 'android' ? 'denied' : 'undetermined', granted: false },
      allowsExactAlarms: Platform.OS === 'ios',
      channels: new Map(),
      requests: new Map(),
      lastResponse: null,
    });
  },
  tapNotification() {
    notificationsState.lastResponse = { actionIdentifier: 'default' };
    listeners.emit(notificationsState.lastResponse);
  },
};

export async function scheduleNotificationAsync(request) {
  if (Platform.OS === 'android' && request.trigger?.type === 'calendar') {
    throw new Error('Android does not support calendar triggers.');
  }
  notificationsState.requests.set(request.identifier, request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationsState.requests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationsState.requests.values()].map(({ identifier, content }) => ({
    identifier,
    content: JSON.parse(JSON.stringify(content)),
  }));
}

export async function requestPermissionsAsync() {
  const showsPrompt = Platform.OS === 'ios' || notificationsState.channels.size > 0;
  if (showsPrompt) notificationsState.permission = { status: 'granted', granted: true };
  return notificationsState.permission;
}

export async function requestExactAlarmPermissionsAsync() {
  notificationsState.allowsExactAlarms = true;
}

export async function setNotificationChannelAsync(id, channel) {
  if (!notificationsState.channels.has(id)) notificationsState.channels.set(id, channel);
}

export function clearLastNotificationResponse() {
  notificationsState.lastResponse = null;
}

export const getPermissionsAsync = async () => notificationsState.permission;
export const getExactAlarmPermissionsAsync = async () => ({
  granted: notificationsState.allowsExactAlarms,
});
export const getNotificationChannelAsync = async (id) =>
  notificationsState.channels.get(id) ?? null;
export const getLastNotificationResponse = () => notificationsState.lastResponse;
export const addNotificationResponseReceivedListener = listeners.addListener;
