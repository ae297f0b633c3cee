import 'react-native-gesture-handler/jestSetup';
import * as mockModules from './modules';
import { phone } from './phone';
import { nativeSqlite as mockSqlite } from './sqlite';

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
jest.mock('expo-notifications', () => mockModules.notifications());
jest.mock('@react-native-community/netinfo', () => mockModules.netInfo());
jest.mock('react-native/Libraries/AppState/AppState', () => mockDefault(mockModules.appState()));
jest.mock('react-native/Libraries/Vibration/Vibration', () => mockDefault(mockModules.vibration()));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.setTimeout(120_000);
afterEach(() => phone.factoryReset());
