import { MAX_PUSH_CHANGES } from '@/core/sync/protocol';
import type { Store } from '@/db/store';
import { acknowledge, dropSuperseded, enqueueEverything, hold, readQueued } from '@/db/syncQueue';
import { emptyDatabase, markRestored, restored, syncPosition } from '@/db/syncState';

import type { Api } from '../api/client';
import { failedWith } from '../api/failure';

export interface PullProgress {
  readonly received: number;
  readonly remaining: number;
}

async function pushQueue(store: Store, api: Api): Promise<void> {
  for (;;) {
    const changes = await store.read((sql) => readQueued(sql, MAX_PUSH_CHANGES));
    if (changes.length === 0) return;
    const position = await store.read(syncPosition.read);
    const { results, checkpoint } = await api.push({ changes, checkpoint: position?.checkpoint });
    const settled = new Set(
      results.flatMap((result) => (result.status === 'rejected' ? [] : result.writeId)),
    );
    await store.write(async (tx) => {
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

async function pullChanges(store: Store, api: Api, onPage: (progress: PullProgress) => void): Promise<void> {
  let received = 0;
  for (;;) {
    const position = await store.read(syncPosition.read);
    const { changes, cursor, checkpoint, hasMore, remaining } = await api.pull(position ?? {});
    await store.write(async (tx) => {
      await tx.receive(changes);
      if (await dropSuperseded(tx)) tx.announce('queue');
      await syncPosition.write(tx, { since: cursor, checkpoint });
      if (!hasMore && !(await restored.read(tx))) await markRestored(tx);
    });
    received += changes.length;
    onPage({ received, remaining });
    if (!hasMore) return;
  }
}

/** Says whether the refusal was one that the device can put right. */
async function startOver(store: Store, refusal: unknown): Promise<boolean> {
  if (failedWith(refusal, 'erased')) await store.write(emptyDatabase);
  else if (failedWith(refusal, 'reset')) {
    await store.write(async (tx) => {
      await syncPosition.clear(tx);
      await enqueueEverything(tx, store.now());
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
  store: Store,
  api: Api,
  onPage: (progress: PullProgress) => void,
): Promise<void> {
  async function pushThenPull(): Promise<void> {
    await pushQueue(store, api);
    await pullChanges(store, api, onPage);
  }
  try {
    await pushThenPull();
  } catch (error) {
    if (!(await startOver(store, error))) throw error;
    await pushThenPull();
  }
}
