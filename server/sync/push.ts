import { wins, type Stamp } from '@/core/sync/merge';
import type { PushReply, PushResult } from '@/core/sync/protocol';

import type { Caller } from '../auth/tokens';
import type { Db } from '../storage/tables';
import { replyAt, requireKnownCheckpoint } from './checkpoints';
import { keep, lockAccountOf, readHeld } from './pushStatements';
import type { Offered } from './readChange';
import { bytesOf, toRecordVersion, type StoredVersion } from './versions';

export interface Push {
  readonly caller: Caller;
  /** Each change as it was read: a version to store, or its rejection. */
  readonly items: readonly (Offered | PushResult)[];
  readonly checkpoint?: string;
  readonly limitBytes: number;
}

const FULL =
  'This account has filled its space on the server. New training is safe on this phone. ' +
  'Ask whoever runs the server for more space.';

function stampOf(version: StoredVersion): Stamp {
  return { updatedAt: version.updated_at, writeId: version.write_id };
}

function resultFor(version: StoredVersion, held: StoredVersion | undefined): PushResult {
  const writeId = version.write_id;
  if (!held || wins(stampOf(version), stampOf(held))) return { writeId, status: 'rejected', message: FULL };
  if (!wins(stampOf(held), stampOf(version))) return { writeId, status: 'applied' };
  return { writeId, status: 'stale', code: 409, winner: toRecordVersion(held) };
}

export async function push(tx: Db, { caller, items, checkpoint, limitBytes }: Push): Promise<PushReply> {
  const account = await lockAccountOf(tx, caller);
  await requireKnownCheckpoint(tx, account, checkpoint);

  const keys = items.map((item) =>
    'status' in item ? '' : `${account.id} ${item.entity} ${item.entity_id}`,
  );
  const held = keys.length > 0 ? await readHeld(tx, keys) : new Map<string, StoredVersion>();
  const winners = new Map<string, Offered>();
  let storedBytes = account.stored_bytes;
  for (const [index, item] of items.entries()) {
    if ('status' in item) continue;
    const key = keys[index]!;
    const before = held.get(key);
    const growth = bytesOf(item) - bytesOf(before);
    // A full account can still delete, and make edits that take no more room.
    const fits = growth <= 0 || storedBytes + growth <= limitBytes;
    if (!fits || !wins(stampOf(item), before && stampOf(before))) continue;
    storedBytes += growth;
    held.set(key, item);
    winners.set(key, item);
  }

  const head = winners.size > 0 ? await keep(tx, account, winners, storedBytes) : account;
  const results = items.map((item, index) =>
    'status' in item ? item : resultFor(item, held.get(keys[index]!)),
  );
  return { results, cursors: [String(account.counter), String(head.counter)], ...replyAt(head) };
}
