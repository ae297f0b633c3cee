import 'react-native-gesture-handler/jestSetup';
import * as mockModules from './modules';
import { notifications as mockNotifications } from './notifications';
import { phone as mockPhone } from './phone';
import * as mockFiles from './sharedFiles';
import { nativeSqlite as mockSqlite } from './sqlite';

// For each native module and view, at every launch, jest-expo reads every file on the stack. Jest keeps 100 frames.
Error.stackTraceLimit = 12;

const mockDefault = (value) => ({ __esModule: true, default: value });

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => mockDefault(mockSqlite));
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-secure-store', () => mockModules.secureStore());
jest.mock('expo-crypto', () => mockModules.crypto());
jest.mock('expo-haptics', () => mockModules.haptics());
jest.mock('expo-keep-awake', () => mockModules.keepAwake());
jest.mock('expo-notifications', () => mockNotifications());
jest.mock('expo-audio', () => mockModules.audio());
jest.mock('expo-document-picker', () => mockFiles.documentPicker());
jest.mock('expo-sharing', () => mockFiles.sharing());
jest.mock('react-native-keyboard-controller', () => mockModules.keyboardController());
jest.mock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo', () =>
  mockDefault({
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/AccessibilityInfo').default,
    announceForAccessibility: (text) => mockPhone.announcements.push(text),
  }),
);
jest.mock('@react-native-community/netinfo', () => mockModules.netInfo());
jest.mock('react-native/Libraries/AppState/AppState', () => mockDefault(mockModules.appState()));
jest.mock('react-native/Libraries/Vibration/Vibration', () => mockDefault(mockModules.vibration()));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Reanimated's mock loads all 300 files of the library, for constants that the app does not use.
jest.mock('react-native-reanimated/src/index', () => ({}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.setTimeout(120_000);
afterEach(() => mockPhone.factoryReset());
