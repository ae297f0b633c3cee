import { sql } from 'kysely';

import { PULL_PAGE_SIZE, type PullReply } from '@/core/sync/protocol';

import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { checkpointOf, requireKnownCheckpoint } from './checkpoints';
import { toRecordVersion, VERSION_COLUMNS } from './versions';

const PAGE_BYTES = 2 * 1024 * 1024;
/** A page looks this far past its cursor, so its cost has a bound whichever plan the database picks. */
const PAGE_REACH = 5 * PULL_PAGE_SIZE;

/** The counter of the record that fills the page, if one does. */
function pageEnd(sizes: readonly { counter: number; bytes: number | null }[]): number | undefined {
  let total = 0;
  return sizes.find(({ bytes }, index) => {
    total += bytes ?? 0;
    return total >= PAGE_BYTES || index + 1 === PULL_PAGE_SIZE;
  })?.counter;
}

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
  const reach = Math.min(since + PAGE_REACH, head.counter);
  const unseen = db
    .selectFrom('records')
    .where('account_id', '=', accountId)
    .where('counter', '>', since)
    .orderBy('counter');
  const sizes = await unseen
    .where('counter', '<=', reach)
    .select(['counter', sql<number | null>`octet_length(payload)`.as('bytes')])
    .limit(PULL_PAGE_SIZE)
    .execute();
  const cursor = pageEnd(sizes) ?? reach;
  const rows = await unseen.select(VERSION_COLUMNS).where('counter', '<=', cursor).execute();
  return {
    changes: rows.map(toRecordVersion),
    cursor: String(cursor),
    hasMore: cursor < head.counter,
    remaining: head.counter - cursor,
    checkpoint: checkpointOf(head),
  };
}
