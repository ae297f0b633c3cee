import { FORMAT, type SyncReply } from '@/core/sync/protocol';

import type { AccountRow } from '../auth/tables';
import { Refusal } from '../refusal';
import { runSql } from '../storage/plainSql';
import type { Db } from '../storage/tables';

/**
 * Each push leaves a random mark beside the account's counter. A restored server reaches the same counter
 * again, but with other marks, so a device that shows a lost mark is known to hold lost writes.
 */
export type Head = Pick<AccountRow, 'id' | 'counter' | 'mark'>;

const CHECKPOINT_FORMAT = /^([\w-]{16})\.(\d{1,15})\.([\w-]{16})$/;
/** A device that is more writes behind than this sends all its records again, as after a restore. */
export const REMEMBERED_WRITES = 200_000;

function checkpointOf({ id, counter, mark }: Head): string {
  return `${id}.${counter}.${mark}`;
}

export function replyAt(head: Head): SyncReply {
  return { format: FORMAT, now: Date.now(), checkpoint: checkpointOf(head) };
}

export async function saveCheckpoint(tx: Db, { id, counter, mark }: Head): Promise<void> {
  await runSql(tx, 'insert into checkpoints (account_id, counter, mark) values (?, ?, ?)', [
    id,
    counter,
    mark,
  ]);
  if (counter <= REMEMBERED_WRITES) return;
  await runSql(tx, 'delete from checkpoints where account_id = ? and counter < ?', [
    id,
    counter - REMEMBERED_WRITES,
  ]);
}

export async function requireKnownCheckpoint(db: Db, head: Head, checkpoint?: string): Promise<void> {
  if (checkpoint === undefined || checkpoint === checkpointOf(head)) return;
  const [, id = '', counter, mark] = CHECKPOINT_FORMAT.exec(checkpoint) ?? [];
  if (id !== head.id) {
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
    .where('account_id', '=', id)
    .where('counter', '=', Number(counter))
    .executeTakeFirst();
  if (known?.mark !== mark) throw new Refusal('reset');
}

export async function readHead(db: Db, accountId: string, checkpoint?: string): Promise<Head> {
  const head = await db
    .selectFrom('accounts')
    .select(['id', 'counter', 'mark'])
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!head) throw new Refusal('signed_out');
  await requireKnownCheckpoint(db, head, checkpoint);
  return head;
}
