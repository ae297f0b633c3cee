import { MAX_PUSH_CHANGES } from '@/core/sync/protocol';
import type { DeviceDb } from '@/db/database';
import { acknowledge, dropSuperseded, enqueueEverything, hold, readQueued } from '@/db/syncQueue';
import { emptyDatabase, markFirstFetchDone, firstFetchDone, syncPosition } from '@/db/syncState';

import type { Api } from '../api/client';
import { failedWith } from '../api/failure';

export interface PullProgress {
  readonly received: number;
  readonly remaining: number;
}

async function pushQueue(db: DeviceDb, api: Api): Promise<void> {
  for (;;) {
    const changes = await db.read((sql) => readQueued(sql, MAX_PUSH_CHANGES));
    if (changes.length === 0) return;
    const position = await db.read(syncPosition.read);
    const { results, checkpoint } = await api.push({ changes, checkpoint: position?.checkpoint });
    const settled = new Set(
      results.flatMap((result) => (result.status === 'rejected' ? [] : result.writeId)),
    );
    await db.write(async (tx) => {
      await acknowledge(
        tx,
        changes.filter((change) => settled.has(change.writeId)),
      );
      await hold(
        tx,
        changes.filter((change) => !settled.has(change.writeId)),
      );
      await tx.receive(results.flatMap((result) => (result.status === 'stale' ? result.winner : [])));
      await syncPosition.write(tx, { ...position, checkpoint });
      tx.announce('queue');
    });
  }
}

async function pullChanges(db: DeviceDb, api: Api, onPage: (progress: PullProgress) => void): Promise<void> {
  let received = 0;
  for (;;) {
    const position = await db.read(syncPosition.read);
    const { changes, cursor, checkpoint, hasMore, remaining } = await api.pull(position ?? {});
    await db.write(async (tx) => {
      await tx.receive(changes);
      if (await dropSuperseded(tx)) tx.announce('queue');
      await syncPosition.write(tx, { since: cursor, checkpoint });
      if (!hasMore && !(await firstFetchDone.read(tx))) await markFirstFetchDone(tx);
    });
    received += changes.length;
    onPage({ received, remaining });
    if (!hasMore) return;
  }
}

/** Says whether the refusal was one that the device can put right. */
async function startOver(db: DeviceDb, refusal: unknown): Promise<boolean> {
  if (failedWith(refusal, 'erased')) await db.write(emptyDatabase);
  else if (failedWith(refusal, 'reset')) {
    await db.write(async (tx) => {
      await syncPosition.clear(tx);
      await enqueueEverything(tx, db.now());
      tx.announce('queue');
    });
  } else return false;
  return true;
}

/**
 * Sends all that is queued, then fetches all that is new. Each reply commits whole, so it is safe to be cut
 * off anywhere. Two must not run at once on one store.
 */
export async function exchange(
  db: DeviceDb,
  api: Api,
  onPage: (progress: PullProgress) => void,
): Promise<void> {
  async function pushThenPull(): Promise<void> {
    await pushQueue(db, api);
    await pullChanges(db, api, onPage);
  }
  try {
    await pushThenPull();
  } catch (error) {
    if (!(await startOver(db, error))) throw error;
    await pushThenPull();
  }
}
