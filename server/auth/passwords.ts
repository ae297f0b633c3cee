import { hash } from '@node-rs/argon2';

import type { Credentials } from '@/core/account/credentials';
import type { PasswordChange, SignInReply } from '@/core/account/protocol';

import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { createAccount, findAccount, lockAccount } from './accounts';
import { allowance } from './attempts';
import { tryPassword } from './guesses';
import { issueToken, type Caller } from './tokens';

/** The library's algorithm is Argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export async function register(
  db: Db,
  network: string,
  { email, password }: Credentials,
): Promise<SignInReply> {
  if (await findAccount(db, 'email', email)) throw new Refusal('email_taken');
  await allowance(db, 'signUpsFromNetwork', network).spend();
  const passwordHash = await hash(password, COST);
  return db.transaction().execute(async (tx) => {
    const account = await createAccount(tx, email, passwordHash);
    if (!account) throw new Refusal('email_taken');
    return issueToken(tx, account);
  });
}

export async function logIn(db: Db, network: string, credentials: Credentials): Promise<SignInReply> {
  const passwordHash = await tryPassword(db, network, credentials);
  if (!passwordHash) throw new Refusal('wrong_credentials');
  return db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, 'email', credentials.email);
    if (account?.password_hash !== passwordHash) throw new Refusal('wrong_credentials');
    return issueToken(tx, account);
  });
}

/** Ends every other way in that there was before: the old password, other devices and unused links. */
export async function setPassword(
  db: Db,
  network: string,
  caller: Caller,
  { password, currentPassword }: PasswordChange,
): Promise<void> {
  const account = await findAccount(db, 'id', caller.account_id);
  if (!account) throw new Refusal('signed_out');
  const { id, email } = account;
  if (currentPassword !== undefined) {
    if (!(await tryPassword(db, network, { email, password: currentPassword })))
      throw new Refusal('wrong_password');
  } else if (Date.now() > caller.may_set_password_until) throw new Refusal('link_required');

  const passwordHash = await hash(password, COST);
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('accounts').set({ password_hash: passwordHash }).where('id', '=', id).execute();
    // Hashing takes a while, and the address's owner may have ended this device's token meanwhile.
    const own = await tx
      .selectFrom('tokens')
      .select('hash')
      .where('hash', '=', caller.hash)
      .executeTakeFirst();
    if (!own) throw new Refusal('signed_out');
    await tx.deleteFrom('tokens').where('account_id', '=', id).where('hash', '!=', caller.hash).execute();
    await tx.deleteFrom('links').where('email', '=', email).execute();
  });
}
