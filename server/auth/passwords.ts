import { hash, verify } from '@node-rs/argon2';

import type { Credentials } from '@/core/account/credentials';
import type { SignInReply } from '@/core/account/protocol';

import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { createAccount, lockAccount } from './accounts';
import { issueToken, type Caller } from './tokens';

/** The library's algorithm is Argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export async function register(db: Db, { email, password }: Credentials): Promise<SignInReply> {
  const passwordHash = await hash(password, COST);
  return db.transaction().execute(async (tx) => {
    const account = await createAccount(tx, email, passwordHash);
    if (!account) throw new Refusal('email_taken');
    return issueToken(tx, account);
  });
}

export async function logIn(db: Db, { email, password }: Credentials): Promise<SignInReply> {
  const found = await db
    .selectFrom('accounts')
    .select('password_hash')
    .where('email', '=', email)
    .executeTakeFirst();
  const passwordHash = found?.password_hash;
  if (!passwordHash || !(await verify(passwordHash, password))) throw new Refusal('wrong_credentials');
  return db.transaction().execute(async (tx) => {
    // The password may have been ended while it was being verified.
    const account = await lockAccount(tx, 'email', email);
    if (account?.password_hash !== passwordHash) throw new Refusal('wrong_credentials');
    return issueToken(tx, account);
  });
}

/** Whoever knew the old password is signed out. */
export async function setPassword(db: Db, caller: Caller, password: string): Promise<void> {
  if (Date.now() > caller.may_set_password_until) throw new Refusal('link_required');
  const passwordHash = await hash(password, COST);
  await db.transaction().execute(async (tx) => {
    await tx
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', caller.account_id)
      .execute();
    await tx
      .deleteFrom('tokens')
      .where('account_id', '=', caller.account_id)
      .where('hash', '!=', caller.hash)
      .execute();
  });
}
