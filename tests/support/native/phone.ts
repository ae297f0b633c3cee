import { storage } from './sqlite';
import { stopTimers } from './timers';

const settings = () => ({
  online: true,
  /** `undetermined` until the app asks; the user then gives `notificationAnswer`. */
  notificationPermission: 'undetermined',
  notificationAnswer: 'granted',
  keychain: new Map<string, string>(),
  notifications: new Map<string, { content: any; trigger: any }>(),
  channels: new Map<string, any>(),
  haptics: [] as string[],
  vibrations: [] as unknown[],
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
