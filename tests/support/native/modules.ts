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

export const isAndroid = () => require('react-native').Platform.OS === 'android';

export const vibration = () => ({ vibrate: (pattern) => phone.vibrations.push(pattern), cancel() {} });

/** On Android a haptic drives the one vibrator, and so ends whatever that was doing (HapticsModule.kt). */
async function feel(kind) {
  phone.haptics.push(kind);
  if (isAndroid()) phone.vibrations.push(kind);
}

export const haptics = () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: () => feel('selection'),
  impactAsync: (style = 'medium') => feel(style),
  notificationAsync: (type = 'success') => feel(type),
});

/** A player stays at the end of its sound, and is silent until it is wound back. */
export const audio = () => ({
  setAudioModeAsync: async (mode) => void (phone.audioMode = mode),
  createAudioPlayer() {
    let atEnd = false;
    return {
      seekTo: async (seconds) => void (atEnd = seconds > 0),
      play() {
        if (!atEnd) phone.soundsPlayed++;
        atEnd = true;
      },
    };
  },
});

/** The library's own mock, with its events sent by `DeviceEventEmitter.emit('keyboardDidShow')`. */
export const keyboardController = () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardEvents: require('react-native').Keyboard,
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
