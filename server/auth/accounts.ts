import type { Db } from '../storage/tables';
import { newId } from '../secrets';
import { saveCheckpoint } from '../sync/checkpoints';
import type { AccountRow } from './tables';

/** Gives nothing if the address already has an account. */
export async function createAccount(
  tx: Db,
  email: string,
  passwordHash: string | null,
): Promise<AccountRow | undefined> {
  const account = await tx
    .insertInto('accounts')
    .values({
      id: newId(),
      email,
      password_hash: passwordHash,
      confirmed_at: null,
      counter: 0,
      mark: newId(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (account) await saveCheckpoint(tx, account);
  return account;
}

/** Holds the account until the transaction ends. An update that changes nothing does so in both databases. */
export function lockAccount(tx: Db, key: 'id' | 'email', value: string): Promise<AccountRow | undefined> {
  return tx
    .updateTable('accounts')
    .set((row) => ({ counter: row.ref('counter') }))
    .where(key, '=', value)
    .returningAll()
    .executeTakeFirst();
}

export function findAccount(db: Db, key: 'id' | 'email', value: string): Promise<AccountRow | undefined> {
  return db.selectFrom('accounts').selectAll().where(key, '=', value).executeTakeFirst();
}

/** Only its random id is kept. Call `scrubDeleted` after the transaction, to remove its records. */
export async function deleteAccount(tx: Db, id: string): Promise<void> {
  const account = await tx.deleteFrom('accounts').where('id', '=', id).returning('email').executeTakeFirst();
  if (!account) return;
  await tx.deleteFrom('links').where('email', '=', account.email).execute();
  await tx.insertInto('erased_accounts').values({ id }).execute();
}

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('erased_accounts').select('id').where('id', '=', id).execute()).length > 0;
}
