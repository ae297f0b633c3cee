import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import { ROUTES } from '@/core/sync/protocol';

import { serverAddress } from '../api/address';
import type { SyncEngine } from './engine';

// Left to itself, netinfo polls a Google address. Ours tells us when a server that was down is back.
NetInfo.configure({
  reachabilityUrl: `${serverAddress()}${ROUTES.health}`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.status === 204,
  reachabilityShouldRun: () => Boolean(serverAddress()),
  reachabilityShortTimeout: 15_000,
  useNativeReachability: false,
});

// In Chrome, netinfo listens for changes in the connection's speed and not for these events.
if (Platform.OS === 'web')
  for (const event of ['online', 'offline']) addEventListener(event, () => void NetInfo.refresh());

/** Syncs on launch, on coming to the foreground and on reconnecting. Gives the function that ends it. */
export function wakeOnDeviceEvents(sync: SyncEngine): () => void {
  let connected: boolean | undefined;
  let serverWasDown = false;
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false;
    if (online !== connected || (serverWasDown && isInternetReachable)) sync.setOnline(online);
    connected = online;
    if (isInternetReachable !== null) serverWasDown = online && isInternetReachable === false;
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // iOS reports no network changes to an app in the background.
    void NetInfo.refresh();
    sync.syncNow();
  });
  return () => {
    stopListening();
    foreground.remove();
  };
}
