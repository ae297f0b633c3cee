import type { Credentials } from '@/core/account/credentials';
import type { LinkRequestReply, LinkUse, PasswordChange, SignInReply } from '@/core/account/protocol';

import { failedWith } from '../api/failure';
import { signedOutApi, type Account } from './account';
import { lose, move } from './current';
import { presence } from './presence';
import { readSaved, signedOut, writeSaved, type Arrival } from './saved';
import { checkStorage } from './storage';

export type SignedIn = Pick<SignInReply, 'email' | 'hasPassword'>;

/** Takes the place of whoever is signed in. */
async function enter(arrival: Arrival, ask: () => Promise<SignInReply>): Promise<SignedIn> {
  await checkStorage();
  const { email, userId, accountId, token, hasPassword } = await ask();
  await move((saved) => ({ ...signedOut(saved), email, userId, accountId, token, arrival }));
  return { email, hasPassword };
}

export async function startWithoutAccount(): Promise<void> {
  await checkStorage();
  await move((saved) => (saved.token ? saved : { ...saved, local: true, arrival: 'created' }));
}

export function createAccount(credentials: Credentials): Promise<SignedIn> {
  return enter('created', () => signedOutApi().register(credentials));
}

export function signInWithPassword(credentials: Credentials): Promise<SignedIn> {
  return enter('signedIn', () => signedOutApi().login(credentials));
}

export function requestLink(email: string): Promise<LinkRequestReply> {
  return signedOutApi().requestLink(email);
}

export function signInWithLink(use: LinkUse): Promise<SignedIn> {
  return enter('signedIn', async () =>
    signedOutApi().redeemLink({ ...use, signedInWith: (await readSaved()).token }),
  );
}

export async function setPassword(account: Account, change: PasswordChange): Promise<void> {
  try {
    await account.api.setPassword(change);
  } catch (error) {
    if (failedWith(error, 'signed_out')) await lose(account, 'expired');
    throw error;
  }
}

/** Works offline. The database stays on the device, and the token is ended once the server can be reached. */
export function signOutHere(): Promise<void> {
  return move(signedOut);
}

/** Gives up a vault that cannot be read. Every database stays, and opens again with its sign-in. */
export async function forgetSavedSignIn(): Promise<void> {
  await writeSaved({});
  presence.setState({ launched: true, departure: 'unreadable' }, true);
}
