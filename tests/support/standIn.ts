import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { PUBLISHED_CATALOGUE } from '@/core/catalogue/published';
import { buildServer, type ServerOptions } from '@/server/buildServer';
import { openSqlite } from '@/server/storage/connect';

import { restoreBackup, takeBackup, type Backup } from './serverBackup';

/** The real server on an in-memory database. The switches act on calls to `url`, not on `app.inject`. */
export async function startStandIn(options: Partial<ServerOptions> = {}) {
  const switches = { delayMs: 0, offline: false, unauthorized: false };
  const links: string[] = [];
  const stopped = new AbortController();

  const front = createServer(async (request, response) => {
    if (switches.delayMs) await sleep(switches.delayMs, null, { signal: stopped.signal }).catch(() => null);
    if (switches.offline || stopped.signal.aborted) return void request.socket.destroy();
    if (switches.unauthorized) delete request.headers.authorization;
    app.routing(request, response);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;

  const db = options.db ?? (await openSqlite(':memory:'));
  const app = await buildServer({
    db,
    catalogue: PUBLISHED_CATALOGUE,
    publicUrl: url,
    linkSender: { delivery: 'email', send: async (_email, link) => void links.push(link.web) },
    ...options,
  });
  await app.ready();

  return {
    url,
    switches,
    /** The links that would have been mailed, oldest first. */
    links,
    app,
    db,
    backup: () => takeBackup(db),
    restore: (backup: Backup) => restoreBackup(db, backup),
    async close() {
      stopped.abort();
      front.close().closeAllConnections();
      await app.close();
      await db.destroy();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
