import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import {
  REST_ALERT_ID,
  REST_ALERT_TITLE,
  REST_VIBRATION,
  type NotificationService,
} from '@/types/notifications';

const CHANNEL_ID = 'rest-timer';

// In the foreground the timer vibrates by itself, so the notification stays silent and hidden.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifications: NotificationService = {
  schedule: (at, text) =>
    scheduleNotificationAsync({
      identifier: REST_ALERT_ID,
      // iOS vibrates only for a notification that has a sound.
      content: { title: REST_ALERT_TITLE, body: text, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    }),
  cancel: (id) => cancelScheduledNotificationAsync(id),
  async permission(ask = false) {
    // Android 13 shows no prompt until the app has a channel.
    if (ask && Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Rest timer',
        importance: AndroidImportance.HIGH,
        enableVibrate: true,
        vibrationPattern: REST_VIBRATION,
      });
    }
    const held = await getPermissionsAsync();
    const { granted, status } =
      ask && !held.granted && held.canAskAgain ? await requestPermissionsAsync() : held;
    return granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';
  },
};
