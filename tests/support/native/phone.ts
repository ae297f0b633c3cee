import { storage } from './sqlite';
import { stopTimers } from './timers';

const settings = () => ({
  online: true,
  /** `undetermined` until the app asks; the user then gives `notificationAnswer`. */
  notificationPermission: 'undetermined',
  notificationAnswer: 'granted',
  keychain: new Map<string, string>(),
  notifications: new Map<string, { content: any; trigger: any }>(),
  /** The ids of the notifications that have arrived and not been dismissed. */
  tray: new Set<string>(),
  inExpoGo: false,
  channels: new Map<string, any>(),
  haptics: [] as string[],
  /** Every call to the vibrator. Each ends the one before, so only the last is felt in full. */
  vibrations: [] as unknown[],
  soundsPlayed: 0,
  audioMode: undefined as object | undefined,
  /** What a screen reader was told to say. */
  announcements: [] as string[],
  /** What the user picks in the system's file picker. With none, they cancel. */
  fileToPick: undefined as { name: string; content: string | Uint8Array } | undefined,
  sharedFiles: [] as { name: string; text: string; mimeType?: string }[],
  awakeTags: new Set<string>(),
});

/** The simulated phone: what the app did to it, and switches for what it does to the app. */
export const phone = {
  ...settings(),
  storage,
  networkListeners: new Set<(state: object) => void>(),
  appStateListeners: new Set<(state: string) => void>(),
  appState: 'active',

  network: () => ({
    type: phone.online ? 'wifi' : 'none',
    isConnected: phone.online,
    isInternetReachable: phone.online,
  }),
  setOnline(online: boolean) {
    phone.online = online;
    phone.networkListeners.forEach((listener) => listener(phone.network()));
  },
  setAppState(state: 'active' | 'inactive' | 'background') {
    // What fell due while the app was away has arrived.
    for (const [id, { trigger }] of phone.appState === 'active' ? [] : phone.notifications)
      if (trigger.date <= Date.now() && phone.notifications.delete(id)) phone.tray.add(id);
    phone.appState = state;
    phone.appStateListeners.forEach((listener) => listener(state));
  },
  killApp() {
    storage.kill();
    stopTimers();
    phone.networkListeners.clear();
    phone.appStateListeners.clear();
    phone.awakeTags.clear();
    phone.appState = 'active';
  },
  factoryReset() {
    phone.killApp();
    storage.wipe();
    Object.assign(phone, settings());
  },
};
