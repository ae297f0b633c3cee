import * as SecureStore from 'expo-secure-store';

import { unreadableVault } from './problems';

const KEY = 'signIn';
// A token that came along in a backup would be shared by two phones.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS).catch(unreadableVault);
}

export function writeVault(text: string | null): Promise<void> {
  return text === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, text, OPTIONS);
}
