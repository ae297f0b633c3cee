import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import { serialQueue } from '@/core/serialQueue';
import { notifications } from '@/services/device/notifications';
import { REST_ALERT_ID, REST_VIBRATION } from '@/types/notifications';

/** A timer that fires later than this was suspended with the app, and the notification has done its job. */
const LATE_MS = 1500;

let deadline: number | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let asked = false;
const inOrder = serialQueue();

/** Brings the system's pending alert in line with `deadline`. Calls run in order, so a cancel is never overtaken. */
function updateNotification(): void {
  inOrder(async () => {
    const ask = deadline !== null && !asked;
    asked ||= ask;
    const allowed = deadline !== null && (await notifications.permission(ask)) === 'granted';
    if (allowed && deadline !== null && deadline > Date.now())
      await notifications.schedule(deadline, 'Your next set is ready.');
    else await notifications.cancel(REST_ALERT_ID);
  })
    // The countdown and the vibration work without it.
    .catch((error: unknown) => console.warn('The rest notification could not be set.', error));
}

function reachZero(endsAt: number): void {
  if (AppState.currentState === 'background' || Date.now() - endsAt > LATE_MS) return;
  // Haptics alone are faint on Android and off in iOS Low Power Mode.
  Vibration.vibrate(REST_VIBRATION);
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  cancelRestAlert();
}

function countDown(): void {
  clearTimeout(timer);
  const endsAt = deadline;
  if (endsAt === null) return;
  if (endsAt > Date.now()) timer = setTimeout(() => reachZero(endsAt), endsAt - Date.now());
  // The user is back after the rest. An alert that the system has put off must not arrive now.
  else if (AppState.currentState === 'active') cancelRestAlert();
}

// Timers stand still while the app is suspended.
AppState.addEventListener('change', countDown);

/** At `endsAt` the phone vibrates if the app is in front, and shows a notification if it is not. */
export function setRestAlert(endsAt: number): void {
  deadline = endsAt;
  countDown();
  updateNotification();
}

export function cancelRestAlert(): void {
  if (deadline === null) return;
  deadline = null;
  countDown();
  updateNotification();
}
