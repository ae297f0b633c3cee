import type { SignInReply } from '@/core/account/protocol';

import { readVault, writeVault } from './vault';

/** The name of the database that belongs to no account. An account's is its user id. */
export const LOCAL = 'local';

export type Arrival = 'signedIn' | 'created';

/**
 * All that the vault holds. Each change is written here first and carried out afterwards, so a launch finishes
 * whatever a kill cut short. Signing out drops only the token.
 */
export interface Saved extends Partial<Omit<SignInReply, 'hasPassword'>> {
  /** A sign-in whose database has not been checked yet. */
  readonly arrival?: Arrival;
  /** There is training that belongs to no account. Beside a token, it is waiting to join that account. */
  readonly local?: true;
  /** The name of a database that must be erased. */
  readonly erasing?: string;
  /** Tokens that were signed out of, until the server has ended them. */
  readonly endedTokens?: readonly string[];
}

export async function readSaved(): Promise<Saved> {
  return JSON.parse((await readVault()) ?? '{}');
}

export function writeSaved(saved: Saved): Promise<void> {
  const text = JSON.stringify(saved);
  return writeVault(text === '{}' ? null : text);
}

export function signedOut({ token, arrival: _, ...saved }: Saved): Saved {
  return token ? { ...saved, endedTokens: [...(saved.endedTokens ?? []), token] } : saved;
}

/** Forgets the account, and marks its database for erasing. */
export function deleted({ userId, local, endedTokens }: Saved): Saved {
  return { erasing: userId, local, endedTokens };
}
