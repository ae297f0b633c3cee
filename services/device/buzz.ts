import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { REST_VIBRATION } from '@/types/notifications';

/** Vibrates long enough to be felt in a pocket. */
export function buzz(): void {
  // A browser's pattern starts with a vibration, and a phone's with a wait.
  Vibration.vibrate(Platform.OS === 'web' ? REST_VIBRATION.slice(1) : REST_VIBRATION);
  // Everywhere else a haptic uses the same vibrator, and would cut the pattern short.
  if (Platform.OS === 'ios') notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
