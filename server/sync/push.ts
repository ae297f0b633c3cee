import { wins, type Stamp } from '@/core/sync/merge';
import type { PushReply, PushResult } from '@/core/sync/protocol';

import type { Db } from '../storage/tables';
import type { Transact } from '../storage/transact';
import { Refusal } from '../refusal';
import { newId } from '../secrets';
import { checkpointOf, requireKnownCheckpoint, saveCheckpoint, type Head } from './checkpoints';
import { readChange, toRecordVersion, VERSION_COLUMNS, type StoredVersion } from './versions';

const nameOf = (version: StoredVersion): string => `${version.entity} ${version.entity_id}`;
const keyOf = (accountId: string, version: StoredVersion): string => `${accountId} ${nameOf(version)}`;
const stampOf = (version: StoredVersion): Stamp => ({
  updatedAt: version.updated_at,
  writeId: version.write_id,
});

/** Takes `count` numbers. The row stays locked until the commit, so numbers become visible in order. */
async function advance(tx: Db, accountId: string, count: number): Promise<Head> {
  const head = await tx
    .updateTable('accounts')
    .set((row) => ({ counter: row('counter', '+', count), mark: newId() }))
    .where('id', '=', accountId)
    .returning(['id', 'counter', 'mark'])
    .executeTakeFirst();
  if (!head) throw new Refusal('signed_out');
  await saveCheckpoint(tx, head);
  return head;
}

async function readHeld(tx: Db, accountId: string, offered: StoredVersion[]): Promise<StoredVersion[]> {
  if (offered.length === 0) return [];
  return tx
    .selectFrom('records')
    .select(VERSION_COLUMNS)
    .where(
      'key',
      'in',
      offered.map((version) => keyOf(accountId, version)),
    )
    .execute();
}

async function keep(tx: Db, head: Head, versions: StoredVersion[]): Promise<void> {
  if (versions.length === 0) return;
  const first = head.counter - versions.length + 1;
  await tx
    .insertInto('records')
    .values(
      versions.map((version, index) => ({
        ...version,
        key: keyOf(head.id, version),
        account_id: head.id,
        counter: first + index,
      })),
    )
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({
        counter: row.ref('excluded.counter'),
        updated_at: row.ref('excluded.updated_at'),
        write_id: row.ref('excluded.write_id'),
        payload: row.ref('excluded.payload'),
      })),
    )
    .execute();
}

function resultFor(version: StoredVersion, winner = version): PushResult {
  const writeId = version.write_id;
  if (!wins(stampOf(winner), stampOf(version))) return { writeId, status: 'applied' };
  return { writeId, status: 'stale', code: 409, winner: toRecordVersion(winner) };
}

export function push(
  transact: Transact,
  accountId: string,
  changes: unknown[],
  checkpoint?: string,
): Promise<PushReply> {
  const items = changes.map(readChange);
  const offered = items.filter((item): item is StoredVersion => !('status' in item));
  return transact(async (tx) => {
    const head = await advance(tx, accountId, Math.max(offered.length, 1));
    await requireKnownCheckpoint(tx, accountId, checkpoint);

    const winners = new Map((await readHeld(tx, accountId, offered)).map((held) => [nameOf(held), held]));
    for (const version of offered) {
      const held = winners.get(nameOf(version));
      if (wins(stampOf(version), held && stampOf(held))) winners.set(nameOf(version), version);
    }
    await keep(
      tx,
      head,
      offered.filter((version) => winners.get(nameOf(version)) === version),
    );

    const results = items.map((item) =>
      'status' in item ? item : resultFor(item, winners.get(nameOf(item))),
    );
    return { results, checkpoint: checkpointOf(head) };
  });
}
