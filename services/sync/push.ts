import type { RecordVersion } from '@/core/sync/merge';
import { batchOf } from '@/core/sync/batch';
import { MAX_PUSH_CHANGES } from '@/core/sync/protocol';
import type { DeviceDb } from '@/db/database';
import { acknowledge, hold, readQueued } from '@/db/syncQueue';
import { noteStamps } from '@/db/syncStamps';
import { lastRejection, syncPosition } from '@/db/syncState';

import type { Link } from './link';
import { correctStamps, mayBeAhead, neverChecked } from './stamps';

async function pushBatch(db: DeviceDb, link: Link, changes: readonly RecordVersion[]): Promise<void> {
  // The stamps are noted first, because the server may take them even though its reply is lost.
  await db.write((tx) => noteStamps(tx, changes));
  const position = await db.read(syncPosition.read);
  const {
    results,
    cursors: [before, after],
    checkpoint,
  } = await link.call((api) => api.push({ changes, checkpoint: position?.checkpoint }));
  const rejection = results.find((result) => result.status === 'rejected');
  const settled = new Set(results.flatMap((result) => (result.status === 'rejected' ? [] : result.writeId)));
  const winners = results.flatMap((result) => (result.status === 'stale' ? result.winner : []));
  await db.write(async (tx) => {
    await acknowledge(
      tx,
      changes.filter((change) => settled.has(change.writeId)),
    );
    if (rejection) await lastRejection.write(tx, rejection.message);
    await hold(
      tx,
      changes.filter((change) => !settled.has(change.writeId)),
    );
    await tx.receive(winners);
    await noteStamps(tx, winners);
    const since = (position?.since ?? '0') === before ? after : position?.since;
    await syncPosition.write(tx, { ...position, since, checkpoint });
    tx.announce('queue');
  });
}

export async function pushQueue(db: DeviceDb, link: Link): Promise<void> {
  if (await neverChecked(db)) await correctStamps(db, link);
  for (;;) {
    const changes = batchOf(await db.read((sql) => readQueued(sql, MAX_PUSH_CHANGES)), link.bytes());
    if (changes.length === 0) return;
    if (await mayBeAhead(db, link, changes)) await correctStamps(db, link);
    else await pushBatch(db, link, changes);
  }
}
