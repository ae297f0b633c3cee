import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { REST_ALERT_ID, REST_VIBRATION, type NotificationService } from '@/types/notifications';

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

/** Expo Go cannot make channels. The alert then goes out on the library's own. */
async function makeChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Rest timer',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: REST_VIBRATION,
  }).catch(() => undefined);
}

export const notifications: NotificationService = {
  async schedule(at, text) {
    await scheduleNotificationAsync({
      identifier: REST_ALERT_ID,
      // iOS vibrates only for a notification that has a sound, and a Focus lets in only a time-sensitive one.
      content: { ...text, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },
  async cancel() {
    await cancelScheduledNotificationAsync(REST_ALERT_ID);
    await dismissNotificationAsync(REST_ALERT_ID);
  },
  async permission(ask = false) {
    // Android 13 shows no prompt until the app has a channel.
    if (ask && Platform.OS === 'android') await makeChannel();
    const held = await getPermissionsAsync();
    const { granted, canAskAgain } =
      ask && !held.granted && held.canAskAgain ? await requestPermissionsAsync() : held;
    // The status is no guide, because Android 13 says "denied" before it has ever asked.
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  },
};
