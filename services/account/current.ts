import { createStore } from 'zustand/vanilla';

import { serialQueue } from '@/core/serialQueue';

import { cancelRestAlert } from '../rest/alert';
import { deleteAccountFile, openAccount, type Account, type Arrival, type SignIn } from './account';
import { claimStorage, makeRoomFor } from './storage';
import { readVault, writeVault } from './vault';

export type Departure = 'signedOut' | 'expired' | 'deleted';

export interface Presence {
  /** False until the saved sign-in has been read and its database opened. */
  readonly launched: boolean;
  readonly launchFailure?: Error;
  readonly inOtherTab?: boolean;
  readonly account?: Account;
  /** While signed out: who was last signed in here, and why they no longer are. */
  readonly lastEmail?: string;
  readonly departure?: Departure;
}

/** Who is signed in on this device. */
export const presence = createStore<Presence>(() => ({ launched: false }));

/** The token is dropped on signing out. The address stays, to fill in the form. */
type Saved = SignIn | { readonly email: string; readonly token?: undefined };

async function readSaved(): Promise<Saved | null> {
  return JSON.parse((await readVault()) ?? 'null');
}

/** A 401 can land in the middle of any other change, so each waits for the one before. */
const inOrder = serialQueue();

async function waitForStorage(): Promise<void> {
  await claimStorage(() => presence.setState({ inOtherTab: true }));
  presence.setState({ inOtherTab: false });
}

async function open(signIn: SignIn, arrival: Arrival): Promise<Account> {
  const account: Account = await openAccount(signIn, arrival, () => void leave(account, 'expired'));
  return account;
}

async function close(account: Account, departure: Departure): Promise<void> {
  const lastEmail = departure === 'deleted' ? undefined : account.email;
  await writeVault(lastEmail ? JSON.stringify({ email: lastEmail }) : null);
  const wasOpen = presence.getState().account === account;
  presence.setState({ launched: true, lastEmail, departure }, true);
  if (wasOpen) await Promise.all([cancelRestAlert(), account.close()]);
}

/** Uses nothing but the device. */
export function launch(): Promise<void> {
  return inOrder(async () => {
    if (presence.getState().launched) return;
    if ((await readSaved())?.token) await waitForStorage();
    // Read again, because the tab that was waited for may have signed out.
    const saved = await readSaved();
    const found =
      saved?.token === undefined ? { lastEmail: saved?.email } : { account: await open(saved, 'launch') };
    presence.setState({ launched: true, ...found }, true);
  }).catch((launchFailure: Error) => presence.setState({ launchFailure }));
}

/** Takes the place of whoever is signed in. */
export function enter({ email, userId, token }: SignIn, arrival: Arrival): Promise<void> {
  return inOrder(async () => {
    const before = presence.getState().account;
    if (before) {
      await close(before, 'signedOut');
      before.api.logout().catch(() => undefined);
    }
    await waitForStorage();
    await makeRoomFor(userId);
    const account = await open({ email, userId, token }, arrival);
    try {
      await writeVault(JSON.stringify({ email, userId, token }));
    } catch (error) {
      await account.close();
      throw error;
    }
    presence.setState({ launched: true, account }, true);
  });
}

/** The account's database stays on the device, unless the account was deleted. */
export function leave(account: Account, departure: Departure): Promise<void> {
  return inOrder(async () => {
    const current = presence.getState().account;
    // A sync that was on its way during a deletion may have met a 401 and closed the account first.
    if (current === account || (!current && departure === 'deleted')) await close(account, departure);
    if (departure === 'deleted') await deleteAccountFile(account);
  });
}
