import { PULL_PAGE_SIZE, type PullReply } from '@/core/sync/protocol';

import type { Db } from '../db/tables';
import { Refusal } from '../refusal';
import { checkpointOf, requireKnownCheckpoint } from './checkpoints';
import { toRecordVersion, VERSION_COLUMNS } from './versions';

export async function pull(
  db: Db,
  accountId: string,
  since: number,
  checkpoint?: string,
): Promise<PullReply> {
  await requireKnownCheckpoint(db, accountId, checkpoint);
  const head = await db
    .selectFrom('accounts')
    .select(['id', 'counter', 'mark'])
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!head) throw new Refusal('signed_out');
  if (since > head.counter) throw new Refusal('reset');

  // Nothing newer than the head is sent, so the reply's checkpoint covers every record in it.
  const rows = await db
    .selectFrom('records')
    .select([...VERSION_COLUMNS, 'counter'])
    .where('account_id', '=', accountId)
    .where('counter', '>', since)
    .where('counter', '<=', head.counter)
    .orderBy('counter')
    .limit(PULL_PAGE_SIZE)
    .execute();
  const cursor = rows[PULL_PAGE_SIZE - 1]?.counter ?? head.counter;
  return {
    changes: rows.map(toRecordVersion),
    cursor: String(cursor),
    hasMore: cursor < head.counter,
    remaining: head.counter - cursor,
    checkpoint: checkpointOf(head),
  };
}
