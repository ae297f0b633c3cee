import type { Stamp } from '@/core/sync/merge';
import type { DeviceDb } from '@/db/database';
import { hasRecords, newestStamp, restampQueued, yieldFutureRecords } from '@/db/syncStamps';

import type { Link } from './link';

/** A clock that is less fast than this is taken as it is. */
const ALLOWED_AHEAD_MS = 60_000;

function limitOf(serverNow: number, newest = 0): number {
  return Math.max(serverNow + ALLOWED_AHEAD_MS, newest + 1);
}

/**
 * Asks the server for the time, and corrects the stamps that are in the future before they leave the phone, so
 * that every copy of a write has the same one. A corrected write still beats every version that the phone has seen.
 */
export async function correctStamps(db: DeviceDb, link: Link): Promise<void> {
  const askedAt = db.now();
  const { now } = await link.call((api) => api.push({ changes: [] }));
  await db.write(async (tx) => {
    const known = await newestStamp.read(tx);
    const limit = limitOf(now, known);
    if (known === undefined) {
      await yieldFutureRecords(tx, limit, askedAt);
      await newestStamp.write(tx, now);
    }
    await restampQueued(tx, { limit, aheadMs: askedAt - now, earliest: (known ?? now) + 1, latest: now });
  });
}

/** True until a database with records of its own has been compared with the server's clock. */
export function neverChecked(db: DeviceDb): Promise<boolean> {
  return db.read(async (sql) => (await newestStamp.read(sql)) === undefined && hasRecords(sql));
}

export async function mayBeAhead(db: DeviceDb, link: Link, versions: readonly Stamp[]): Promise<boolean> {
  const serverNow = link.serverNow();
  if (serverNow === undefined) return true;
  const limit = limitOf(serverNow, await db.read(newestStamp.read));
  return versions.some((version) => version.updatedAt > limit);
}
