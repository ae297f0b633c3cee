import { randomUUID } from 'node:crypto';
import { phone } from './phone';

function checkedKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const secureStore = () => ({
  getItemAsync: async (key) => phone.keychain.get(checkedKey(key)) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(checkedKey(key), value),
  deleteItemAsync: async (key) => void phone.keychain.delete(checkedKey(key)),
});

export const crypto = () => ({ randomUUID });

export const netInfo = () => {
  const api = {
    configure: jest.fn(),
    fetch: async () => phone.network(),
    refresh: async () => phone.network(),
    addEventListener(listener) {
      phone.networkListeners.add(listener);
      listener(phone.network());
      return () => phone.networkListeners.delete(listener);
    },
  };
  return { __esModule: true, default: api, ...api };
};

export const appState = () => ({
  get currentState() {
    return phone.appState;
  },
  addEventListener(event, listener) {
    if (event === 'change') phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  },
});

export const vibration = () => ({ vibrate: (pattern) => phone.vibrations.push(pattern), cancel() {} });

export const haptics = () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: async () => void phone.haptics.push('selection'),
  impactAsync: async (style = 'medium') => void phone.haptics.push(style),
  notificationAsync: async (type = 'success') => void phone.haptics.push(type),
  performAndroidHapticsAsync: async (type) => void phone.haptics.push(type),
});

export const keepAwake = () => ({
  useKeepAwake(tag = 'default') {
    jest.requireActual('react').useEffect(() => {
      phone.awakeTags.add(tag);
      return () => void phone.awakeTags.delete(tag);
    }, [tag]);
  },
  activateKeepAwakeAsync: async (tag = 'default') => void phone.awakeTags.add(tag),
  deactivateKeepAwake: async (tag = 'default') => void phone.awakeTags.delete(tag),
});

const permission = () => ({
  status: phone.notificationPermission,
  granted: phone.notificationPermission === 'granted',
  canAskAgain: phone.notificationPermission !== 'denied',
});

export const notifications = () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (phone.notificationPermission === 'undetermined')
      phone.notificationPermission = phone.notificationAnswer;
    return permission();
  },
  async scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
    phone.notifications.set(identifier, { content, trigger });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id) => void phone.notifications.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.notifications.clear(),
  dismissNotificationAsync: async () => {},
});
