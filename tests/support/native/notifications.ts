import { randomUUID } from 'node:crypto';
import { isAndroid } from './modules';
import { phone } from './phone';

/** Android 13 and later say "denied" until they are asked (NotificationPermissionsModule.kt). */
const permission = () => ({
  status: isAndroid() && phone.notificationPermission !== 'granted' ? 'denied' : phone.notificationPermission,
  granted: phone.notificationPermission === 'granted',
  canAskAgain: phone.notificationPermission !== 'denied',
});

export const notifications = () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  async setNotificationChannelAsync(id, channel) {
    // Expo Go registers no provider of channels (NotificationsChannelProviderAccessor.kt).
    if (phone.inExpoGo) throw new Error('null cannot be cast to NotificationsChannelsProvider');
    phone.channels.set(id, channel);
  },
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (phone.notificationPermission === 'undetermined') {
      // The system's prompt takes the app out of the foreground for a moment.
      phone.setAppState(isAndroid() ? 'background' : 'inactive');
      phone.notificationPermission = phone.notificationAnswer;
      phone.setAppState('active');
    }
    return permission();
  },
  async scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
    phone.notifications.set(identifier, { content, trigger });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id) => void phone.notifications.delete(id),
  dismissNotificationAsync: async (id) => void phone.tray.delete(id),
});
