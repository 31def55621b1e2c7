import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationRequest,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { parseCalendarDay } from '@/domain/dates';
import { toLocalDateTime } from '@/domain/timeZones';
import type { Clock } from '@/services/clock';
import type { Notifier, PendingNotification } from '@/services/notifier';

const CHANNEL_ID = 'reminders';
const TITLE = 'Outing Checklist';

function createTrigger(time: number | null, clock: Clock): NotificationTriggerInput {
  if (time === null) return { channelId: CHANNEL_ID };
  if (Platform.OS === 'android') {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    };
  }
  // A calendar trigger without `timezone` follows the phone into another time zone.
  const local = toLocalDateTime(time, clock.getTimeZone());
  const { year, monthIndex, dayOfMonth } = parseCalendarDay(local.date);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year,
    month: monthIndex + 1,
    day: dayOfMonth,
    hour: Number(local.time.slice(0, 2)),
    minute: Number(local.time.slice(3)),
    repeats: false,
  };
}

/** Reads the time from `content.data`, because each platform reports triggers in its own shape. */
function toPendingNotification({ identifier, content }: NotificationRequest): PendingNotification {
  return {
    id: identifier,
    time: Number(content.data?.time),
    body: content.body ?? '',
    isExact: Boolean(content.data?.isExact),
  };
}

async function hasExactAlarmPermission(): Promise<boolean> {
  return (await getExactAlarmPermissionsAsync()).granted;
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

/** Tests `status`, because Android can report `granted: true` while notifications are disabled. */
async function hasPermission(): Promise<boolean> {
  const { status } = await getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked());
}

export function createExpoNotifier(clock: Clock): Notifier {
  return {
    async schedule(id, time, body) {
      const data = { time: time ?? clock.getTimestamp(), isExact: await hasExactAlarmPermission() };
      await scheduleNotificationAsync({
        identifier: id,
        content: { title: TITLE, body, sound: true, data },
        trigger: createTrigger(time, clock),
      });
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),

    async listPending() {
      return (await getAllScheduledNotificationsAsync()).map(toPendingNotification);
    },

    hasPermission,

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Reminders',
          importance: AndroidImportance.HIGH,
        });
      }
      await requestPermissionsAsync();
      return hasPermission();
    },

    hasExactAlarmPermission,

    async requestExactAlarmPermission() {
      await requestExactAlarmPermissionsAsync();
    },

    onOpen(handler) {
      function handleResponse(): void {
        // The library keeps the last response, and would report it again at the next subscription.
        clearLastNotificationResponse();
        handler();
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      if (getLastNotificationResponse()) handleResponse();
      return () => subscription.remove();
    },
  };
}
