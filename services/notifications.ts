import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Services } from './types';

const CHANNEL_ID = 'reminders';

/** The only channel carries the app's name, which is the same in every language. */
export async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Ttobak',
    importance: AndroidImportance.DEFAULT,
  });
}

export function createNotifications(): Services['notifications'] {
  const mutex = new Mutex();

  return {
    replaceReminders: (reminders) =>
      mutex.runExclusive(async () => {
        await cancelAllScheduledNotificationsAsync();
        if (reminders.length > 0) await createReminderChannel();
        for (const { date, title, body } of reminders) {
          await scheduleNotificationAsync({
            content: { title, body },
            trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
          });
        }
      }),
  };
}
