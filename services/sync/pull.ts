import type { PullReply } from '@/core/sync/protocol';
import type { DeviceDb } from '@/db/database';
import { dropSuperseded } from '@/db/syncQueue';
import { noteStamps } from '@/db/syncStamps';
import { firstFetchDone, historyToFetch, markFirstFetchDone, syncPosition } from '@/db/syncState';
import type { Transaction } from '@/db/transaction';

import type { Link } from './link';

export interface PullProgress {
  readonly received: number;
  readonly remaining: number;
}
export type OnPage = (progress: PullProgress) => void;

async function keepPage(tx: Transaction, { changes }: PullReply): Promise<void> {
  await tx.receive(changes);
  await noteStamps(tx, changes);
  if (await dropSuperseded(tx)) tx.announce('queue');
}

/** The plan and the recent sessions. From then on `pullChanges` brings what is new, and `pullHistory` the rest. */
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

/** The older history, newest first, for as long as `goOn` allows. Each page is on its way while the last is stored. */
export async function pullHistory(
  db: DeviceDb,
  link: Link,
  onPage: OnPage,
  goOn: () => boolean,
): Promise<void> {
  const due = await db.read(historyToFetch.read);
  if (!due || !goOn()) return;
  const position = await db.read(syncPosition.read);
  const ask = (until: string, checkpoint?: string): Promise<PullReply> =>
    link.call((api) => api.earlier({ until, checkpoint, bytes: link.bytes() }));

  for (let next: Promise<PullReply> | undefined = ask(due.until, position?.checkpoint); next;) {
    const page: PullReply = await next;
    const { cursor: until, remaining, checkpoint } = page;
    next = page.hasMore && goOn() ? ask(until, checkpoint) : undefined;
    // If that call fails, it is reported on the next turn and not while this page is being stored.
    next?.catch(() => undefined);
    await db.write(async (tx) => {
      await keepPage(tx, page);
      await syncPosition.write(tx, { ...position, checkpoint });
      await (page.hasMore
        ? historyToFetch.write(tx, { ...due, until, remaining })
        : historyToFetch.clear(tx));
      tx.announce('device');
    });
    onPage({ received: due.total - remaining, remaining });
  }
}
