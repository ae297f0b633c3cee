import type { DeviceDb } from '@/db/database';
import { enqueueEverything } from '@/db/syncQueue';
import { emptyDatabase, historyToFetch, syncPosition, wipeFreeSpace } from '@/db/syncState';

import type { Api } from '../api/client';
import { failedWith } from '../api/failure';
import { linkTo, type Link } from './link';
import { pullOlderHistory } from './olderHistory';
import { pullChanges, pullRecent, type OnPage } from './pull';
import { pushQueue } from './push';

export interface Pacing {
  /** Pass the same one each time, so that what it learnt on a bad connection is kept. */
  readonly link?: Link;
  /** Asked before each page of older history. What is left waits for the next exchange. */
  readonly goOn?: () => boolean;
}

/** Says whether the refusal was one that the device can put right. */
async function startOver(db: DeviceDb, refusal: unknown): Promise<boolean> {
  if (failedWith(refusal, 'erased')) {
    await db.write(emptyDatabase);
    await db.read(wipeFreeSpace);
  } else if (failedWith(refusal, 'reset')) {
    await db.write(async (tx) => {
      await syncPosition.clear(tx);
      await historyToFetch.clear(tx);
      await enqueueEverything(tx, db.now());
      tx.announce('queue');
      tx.announce('device');
    });
  } else return false;
  return true;
}

/**
 * Sends all that is queued, then fetches all that is new. Each reply commits whole, so it is safe to be cut
 * off anywhere. Two must not run at once on one database.
 */
export async function exchange(
  db: DeviceDb,
  api: Api,
  onPage: OnPage,
  { link = linkTo(api), goOn = () => true }: Pacing = {},
): Promise<void> {
  async function pushThenPull(): Promise<void> {
    await pushQueue(db, link);
    await pullRecent(db, link, onPage);
    await pullChanges(db, link, onPage);
    await pullOlderHistory(db, link, onPage, goOn);
  }
  try {
    await pushThenPull();
  } catch (error) {
    if (!(await startOver(db, error))) throw error;
    await pushThenPull();
  }
}
