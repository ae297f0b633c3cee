import { AppState } from 'react-native';

import { serialQueue } from '@/core/serialQueue';
import type { DeviceDb } from '@/db/database';
import { buzz } from '@/services/device/buzz';
import { loadChime } from '@/services/device/chime';
import { notifications } from '@/services/device/notifications';
import type { AlertText } from '@/types/notifications';
import { afterPaint } from '@/utils/afterPaint';

import { readAlertSettings } from './settings';

/** A timer that fires later than this was suspended with the app, and the notification has done its job. */
const LATE_MS = 1500;
const REST_OVER: AlertText = { title: 'Rest is over', body: 'Your next set is ready.' };

interface Alert {
  readonly endsAt: number;
  readonly text: AlertText;
  readonly db: DeviceDb;
}

let pending: Alert | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let asked = false;
const inOrder = serialQueue();

/** Brings the system's notification in line with `pending`. Calls run in order, so a cancel is never overtaken. */
function updateNotification(): void {
  inOrder(async () => {
    const ask = pending !== null && !asked;
    asked ||= ask;
    const allowed = pending !== null && (await notifications.permission(ask)) === 'granted';
    if (allowed && pending !== null && pending.endsAt > Date.now())
      await notifications.schedule(pending.endsAt, pending.text);
    else await notifications.cancel();
  })
    // The countdown and the vibration work without it.
    .catch((error: unknown) => console.warn('The rest notification could not be set.', error));
}

/** Resolves to the function that plays the chime, or to nothing if the sound is off or cannot be loaded. */
function wantedChime(db: DeviceDb): Promise<(() => Promise<void>) | void> {
  return readAlertSettings(db)
    .then(({ sound }) => (sound ? loadChime() : undefined))
    .catch(chimeFailed);
}

function chimeFailed(error: unknown): void {
  console.warn('The chime could not be played.', error);
}

function reachZero(alert: Alert): void {
  if (AppState.currentState === 'background' || Date.now() - alert.endsAt > LATE_MS) return;
  buzz();
  wantedChime(alert.db)
    .then((play) => play?.())
    .catch(chimeFailed);
  cancelRestAlert();
}

function countDown(): void {
  clearTimeout(timer);
  const alert = pending;
  if (alert === null) return;
  if (alert.endsAt > Date.now()) timer = setTimeout(() => reachZero(alert), alert.endsAt - Date.now());
  // The user is back after the end, so the notification has no more to say, whether it has arrived or not.
  else if (AppState.currentState === 'active') cancelRestAlert();
}

// Timers stand still while the app is suspended.
AppState.addEventListener('change', countDown);

/**
 * At `endsAt` the phone vibrates and chimes if the app is in front, and shows `text` as a notification if it is
 * not. There is one alert at a time, so this takes the place of any other. `db` holds the sound setting.
 */
export function setRestAlert(endsAt: number, db: DeviceDb, text: AlertText = REST_OVER): void {
  pending = { endsAt, text, db };
  // A browser starts audio only just after a tap, so the chime is loaded as soon as that tap's result has shown.
  afterPaint(() => void wantedChime(db));
  countDown();
  updateNotification();
}

export function cancelRestAlert(): void {
  if (pending === null) return;
  pending = null;
  countDown();
  updateNotification();
}
