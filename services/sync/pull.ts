import type { PullReply } from '@/core/sync/protocol';
import type { PullProgress } from '@/core/sync/status';
import type { DeviceDb } from '@/db/database';
import { dropSuperseded } from '@/db/syncQueue';
import { noteStamps } from '@/db/syncStamps';
import { firstFetchDone, historyToFetch, markFirstFetchDone, syncPosition } from '@/db/syncState';
import type { Transaction } from '@/db/transaction';

import type { Link } from './link';

export type OnPage = (progress: PullProgress) => void;

export async function keepPage(tx: Transaction, { changes }: PullReply): Promise<void> {
  await tx.receive(changes);
  await noteStamps(tx, changes);
  if (await dropSuperseded(tx)) tx.announce('queue');
}

/** The plan and the recent sessions. From then on `pullChanges` brings what is new, and `pullOlderHistory` the rest. */
export async function pullRecent(db: DeviceDb, link: Link, onPage: OnPage): Promise<void> {
  for (let received = 0; ;) {
    const { since, recentUntil: until, checkpoint } = (await db.read(syncPosition.read)) ?? {};
    if (since !== undefined && until === undefined) return;
    const page = await link.call((api) =>
      api.earlier({ only: 'recent', until, checkpoint, bytes: link.bytes() }),
    );
    await db.write(async (tx) => {
      if (since === undefined && page.newest !== '0') {
        const total = Number(page.newest);
        await historyToFetch.write(tx, { until: page.newest, remaining: total, total });
        tx.announce('device');
      }
      await keepPage(tx, page);
      const recentUntil = page.hasMore ? page.cursor : undefined;
      await syncPosition.write(tx, { since: since ?? page.newest, recentUntil, checkpoint: page.checkpoint });
    });
    received += page.changes.length;
    onPage({ received, remaining: page.remaining });
  }
}

export async function pullChanges(db: DeviceDb, link: Link, onPage: OnPage): Promise<void> {
  for (let received = 0; ;) {
    const { since, checkpoint } = (await db.read(syncPosition.read)) ?? {};
    const page = await link.call((api) => api.pull({ since, checkpoint, bytes: link.bytes() }));
    const finishesFirstFetch = !page.hasMore && !(await db.read(firstFetchDone.read));
    if (finishesFirstFetch || page.cursor !== since || page.checkpoint !== checkpoint) {
      await db.write(async (tx) => {
        await keepPage(tx, page);
        await syncPosition.write(tx, { since: page.cursor, checkpoint: page.checkpoint });
        if (finishesFirstFetch) await markFirstFetchDone(tx);
      });
    }
    received += page.changes.length;
    onPage({ received, remaining: page.remaining });
    if (!page.hasMore) return;
  }
}
