import type { AccountRow } from '../auth/tables';
import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';

/**
 * Each push leaves a random mark beside the account's counter. A restored server reaches the same counter
 * again, but with other marks, so a device that shows a lost mark is known to hold lost writes.
 */
export type Head = Pick<AccountRow, 'id' | 'counter' | 'mark'>;

const CHECKPOINT_FORMAT = /^([\w-]{16})\.(\d{1,15})\.([\w-]{16})$/;

export function checkpointOf({ id, counter, mark }: Head): string {
  return `${id}.${counter}.${mark}`;
}

export async function saveCheckpoint(tx: Db, { id, counter, mark }: Head): Promise<void> {
  await tx.insertInto('checkpoints').values({ account_id: id, counter, mark }).execute();
}

export async function requireKnownCheckpoint(db: Db, accountId: string, checkpoint?: string): Promise<void> {
  if (checkpoint === undefined) return;
  const [, id = '', counter, mark] = CHECKPOINT_FORMAT.exec(checkpoint) ?? [];
  if (id !== accountId) {
    const erased = await db
      .selectFrom('erased_accounts')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    throw new Refusal(erased ? 'erased' : 'reset');
  }
  const known = await db
    .selectFrom('checkpoints')
    .select('mark')
    .where('account_id', '=', accountId)
    .where('counter', '=', Number(counter))
    .executeTakeFirst();
  if (known?.mark !== mark) throw new Refusal('reset');
}
