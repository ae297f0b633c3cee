import { StorageProblem } from '@/db/storageProblem';

import { CallFailure } from '../api/failure';

/** The saved sign-in cannot be decrypted, as when Android's key store has lost the key. The databases are whole. */
export class UnreadableVault extends StorageProblem {}

export function unreadableVault(): never {
  throw new UnreadableVault('This phone could not read your saved sign-in.');
}

/** A library's own error text is for the console, never for the screen. */
export function wordsFor(error: Error): string {
  if (error instanceof CallFailure || error instanceof StorageProblem) return error.message;
  return 'The app could not use this phone’s storage. Check that there is free space, then try again.';
}
