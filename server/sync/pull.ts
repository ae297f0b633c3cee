import type { RecordVersion } from '@/core/sync/merge';
import { PULL_PAGE_SIZE, RECENT_SESSIONS, type PullReply } from '@/core/sync/protocol';

import { Refusal } from '../refusal';
import { NO_SESSION, type Db } from '../storage/tables';
import { replyAt, type Head } from './checkpoints';
import { readPage, type Records } from './page';

/** A page looks this far past its cursor, so its cost has a bound whichever plan the database picks. */
const PAGE_REACH = 5 * PULL_PAGE_SIZE;
/** Far more than a plan or the recent sessions come to. Any beyond it arrive with the older history. */
const MAX_RECENT_RECORDS = 5000;

function replyWith(head: Head, changes: RecordVersion[], cursor: number, remaining: number): PullReply {
  const newest = String(head.counter);
  return { changes, cursor: String(cursor), hasMore: remaining > 0, remaining, newest, ...replyAt(head) };
}

function between(db: Db, head: Head, after: number, until: number): Records {
  return db
    .selectFrom('records')
    .where('account_id', '=', head.id)
    .where('counter', '>', after)
    .where('counter', '<=', until);
}

/** Nothing newer than the head is sent by any pull, so the reply's checkpoint covers every record in it. */
export async function pullSince(db: Db, head: Head, since = 0, bytes?: number): Promise<PullReply> {
  if (since > head.counter) throw new Refusal('reset');
  const reach = Math.min(since + PAGE_REACH, head.counter);
  const { changes, filledAt = reach } = await readPage(between(db, head, since, reach), 'asc', bytes);
  return replyWith(head, changes, filledAt, head.counter - filledAt);
}

/** A record that is rewritten meanwhile leaves this range, and reaches the device by `pullSince`. */
export async function pullEarlier(
  db: Db,
  head: Head,
  until = head.counter,
  bytes?: number,
): Promise<PullReply> {
  if (until > head.counter) throw new Refusal('reset');
  const reach = Math.max(until - PAGE_REACH, 0);
  const { changes, filledAt = reach + 1 } = await readPage(between(db, head, reach, until), 'desc', bytes);
  return replyWith(head, changes, filledAt - 1, filledAt - 1);
}

/** The counters of what Home needs, highest first. They are read from the indexes alone. */
async function recentCounters(db: Db, accountId: string): Promise<number[]> {
  const records = db.selectFrom('records').where('account_id', '=', accountId);
  const sessions = await records
    .select('entity_id')
    .where('started_at', 'is not', null)
    .orderBy('started_at', 'desc')
    .limit(RECENT_SESSIONS)
    .execute();
  const counters: number[] = [];
  for (const owners of [[NO_SESSION], sessions.map((session) => session.entity_id)]) {
    if (owners.length === 0) continue;
    const rows = await records
      .select('counter')
      .where('part_of', 'in', owners)
      .limit(MAX_RECENT_RECORDS)
      .execute();
    counters.push(...rows.map((row) => row.counter));
  }
  return counters.sort((a, b) => b - a);
}

export async function pullRecent(
  db: Db,
  head: Head,
  until = head.counter,
  bytes?: number,
): Promise<PullReply> {
  if (until > head.counter) throw new Refusal('reset');
  const due = (await recentCounters(db, head.id)).filter((counter) => counter <= until);
  if (due.length === 0) return replyWith(head, [], 0, 0);
  const records = db
    .selectFrom('records')
    .where('account_id', '=', head.id)
    .where('counter', 'in', due.slice(0, PULL_PAGE_SIZE));
  const { changes, filledAt = due.slice(0, PULL_PAGE_SIZE).at(-1)! } = await readPage(records, 'desc', bytes);
  return replyWith(head, changes, filledAt - 1, due.filter((counter) => counter < filledAt).length);
}
