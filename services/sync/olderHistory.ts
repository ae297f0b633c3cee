import type { PullReply } from '@/core/sync/protocol';
import type { DeviceDb } from '@/db/database';
import { historyToFetch, syncPosition } from '@/db/syncState';

import type { Link } from './link';
import { keepPage, type OnPage } from './pull';

/** A commit rewrites much of the indexes, so pages share one. Screens wait for it, so it takes no more after this. */
const COMMIT_AFTER_MS = 400;

interface Coming {
  readonly reply: Promise<PullReply>;
  arrived?: PullReply;
}

function askFor(link: Link, until: string, checkpoint?: string): Coming {
  const coming: Coming = {
    reply: link.call((api) => api.earlier({ until, checkpoint, bytes: link.bytes() })),
  };
  // A failure is reported when the reply is awaited, and not while the page before it is being stored.
  coming.reply.then(
    (page) => (coming.arrived = page),
    () => undefined,
  );
  return coming;
}

/** The rest of a first fetch, newest first, while `goOn` allows. Each page is on its way as the last is stored. */
export async function pullOlderHistory(
  db: DeviceDb,
  link: Link,
  onPage: OnPage,
  goOn: () => boolean,
): Promise<void> {
  const due = await db.read(historyToFetch.read);
  if (!due || !goOn()) return;
  const position = await db.read(syncPosition.read);

  let next: Coming | undefined = askFor(link, due.until, position?.checkpoint);
  while (next) {
    let page = await next.reply;
    await db.write(async (tx) => {
      const commitAt = performance.now() + COMMIT_AFTER_MS;
      for (;;) {
        next = page.hasMore && goOn() ? askFor(link, page.cursor, page.checkpoint) : undefined;
        await keepPage(tx, page);
        // The database is never held while waiting for the network.
        if (!next?.arrived || performance.now() > commitAt) break;
        page = next.arrived;
      }
      const { cursor: until, remaining, checkpoint, hasMore } = page;
      await syncPosition.write(tx, { ...position, checkpoint });
      await (hasMore ? historyToFetch.write(tx, { ...due, until, remaining }) : historyToFetch.clear(tx));
      tx.announce('device');
    });
    onPage({ received: due.total - page.remaining, remaining: page.remaining });
  }
}
