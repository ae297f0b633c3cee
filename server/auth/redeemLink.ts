import type { LinkAnswer, LinkUse, SignInReply } from '@/core/account/protocol';

import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { digest } from '../secrets';
import { createAccount, deleteAccount, lockAccount } from './accounts';
import { tryPassword } from './guesses';
import type { SignInOptions } from './routes';
import type { AccountRow } from './tables';
import { findCaller, issueToken } from './tokens';

const SET_PASSWORD_WINDOW_MS = 60 * 60_000;

async function newAccount(tx: Db, email: string): Promise<AccountRow> {
  const account = await createAccount(tx, email, null);
  if (!account) throw new Refusal('email_taken');
  return account;
}

/**
 * Anyone can register any address with a password. So the first link, which proves whose address it is, leaves
 * the earlier ways in open only if its holder has one of them too.
 */
async function claim(tx: Db, account: AccountRow, answer?: LinkAnswer): Promise<AccountRow> {
  if (answer === 'reset') {
    await tx.deleteFrom('tokens').where('account_id', '=', account.id).execute();
    return { ...account, password_hash: null };
  }
  if (answer === 'clean') {
    await deleteAccount(tx, account.id);
    return newAccount(tx, account.email);
  }
  throw new Refusal('first_link', `${account.email} already has an account, made with a password.`);
}

/** A refusal rolls everything back, so the link still works when the question has been answered. */
export async function redeemLink(
  { db, signUpClosed }: SignInOptions,
  network: string,
  { token, answer, password, signedInWith }: LinkUse,
): Promise<SignInReply> {
  const link = await db.selectFrom('links').selectAll().where('hash', '=', digest(token)).executeTakeFirst();
  if (!link || link.expires_at <= Date.now()) throw new Refusal('link_expired');
  const { email, hash } = link;
  const knownHash = password && (await tryPassword(db, network, { email, password }));
  if (password && !knownHash) throw new Refusal('wrong_password');

  return db.transaction().execute(async (tx) => {
    let account = await lockAccount(tx, 'email', email);
    const unused = await tx.deleteFrom('links').where('hash', '=', hash).returning('hash').executeTakeFirst();
    if (!unused) throw new Refusal('link_expired');
    if (!account) {
      if (signUpClosed) throw new Refusal('sign_up_closed');
      if (answer !== 'create') throw new Refusal('no_account', `${email} has no account yet.`);
      account = await newAccount(tx, email);
    } else if (account.confirmed_at === null) {
      const signedIn = signedInWith ? await findCaller(tx, signedInWith) : undefined;
      const isOwn = knownHash === account.password_hash || signedIn?.account_id === account.id;
      if (!isOwn) account = await claim(tx, account, answer);
    }
    await tx
      .updateTable('accounts')
      .set({ password_hash: account.password_hash, confirmed_at: account.confirmed_at ?? Date.now() })
      .where('id', '=', account.id)
      .execute();
    return issueToken(tx, account, Date.now() + SET_PASSWORD_WINDOW_MS);
  });
}
