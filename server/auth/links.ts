import { LINK_LIFETIME_MINUTES, type SignInReply } from '@/core/account/protocol';

import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { digest, newSecret } from '../secrets';
import { createAccount, lockAccount } from './accounts';
import { issueToken } from './tokens';
import type { AccountRow } from './tables';

const SET_PASSWORD_WINDOW_MS = 60 * 60_000;

export async function createLinkToken(db: Db, email: string): Promise<string> {
  const token = newSecret();
  const expiresAt = Date.now() + LINK_LIFETIME_MINUTES * 60_000;
  await db
    .insertInto('links')
    .values({ hash: digest(token), email, expires_at: expiresAt })
    .execute();
  return token;
}

/** Anyone could have registered this address, so its owner's first link ends every earlier way in. */
async function confirmAddress(tx: Db, account: AccountRow): Promise<AccountRow> {
  await tx.deleteFrom('tokens').where('account_id', '=', account.id).execute();
  return tx
    .updateTable('accounts')
    .set({ password_hash: null, confirmed_at: Date.now() })
    .where('id', '=', account.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function redeemLink(db: Db, token: string): Promise<SignInReply> {
  return db.transaction().execute(async (tx) => {
    const link = await tx
      .deleteFrom('links')
      .where('hash', '=', digest(token))
      .where('expires_at', '>', Date.now())
      .returning('email')
      .executeTakeFirst();
    const account =
      link && ((await createAccount(tx, link.email, null)) ?? (await lockAccount(tx, 'email', link.email)));
    if (!account) throw new Refusal('link_expired');
    const confirmed = account.confirmed_at === null ? await confirmAddress(tx, account) : account;
    return issueToken(tx, confirmed, Date.now() + SET_PASSWORD_WINDOW_MS);
  });
}
