import type { Credentials } from '@/core/account/credentials';
import type { LinkRequestReply, SignInReply } from '@/core/account/protocol';

import { serverAddress } from '../api/address';
import { createApi, type Api } from '../api/client';
import { failedWith } from '../api/failure';
import { enter, leave } from './current';
import type { Account } from './account';

function signedOutApi(): Api {
  return createApi({ baseURL: serverAddress() });
}

export async function createAccount(credentials: Credentials): Promise<void> {
  await enter(await signedOutApi().register(credentials), 'created');
}

export async function signInWithPassword(credentials: Credentials): Promise<void> {
  await enter(await signedOutApi().login(credentials), 'signedIn');
}

export function requestLink(email: string): Promise<LinkRequestReply> {
  return signedOutApi().requestLink(email);
}

export async function signInWithLink(token: string): Promise<Pick<SignInReply, 'email' | 'hasPassword'>> {
  const reply = await signedOutApi().redeemLink(token);
  await enter(reply, 'signedIn');
  return { email: reply.email, hasPassword: reply.hasPassword };
}

async function leavingOn401(account: Account, call: Promise<void>): Promise<void> {
  try {
    await call;
  } catch (error) {
    if (failedWith(error, 'signed_out')) await leave(account, 'expired');
    throw error;
  }
}

export function setPassword(account: Account, password: string): Promise<void> {
  return leavingOn401(account, account.api.setPassword(password));
}

/** Works offline. The token is forgotten here in any case, and revoked if the server can be reached. */
export async function signOutHere(account: Account): Promise<void> {
  await leave(account, 'signedOut');
  account.api.logout().catch(() => undefined);
}

/** Nothing is removed from the device until the server has confirmed. */
export async function deleteAccount(account: Account): Promise<void> {
  await leavingOn401(account, account.api.deleteAccount());
  await leave(account, 'deleted');
}
