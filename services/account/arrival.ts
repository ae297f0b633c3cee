import type { DeviceDb } from '@/db/database';
import { deviceValue } from '@/db/deviceValues';
import { firstFetchDone, markFirstFetchDone, syncPosition } from '@/db/syncState';
import { readTrainingState } from '@/db/trainingState';

import { signedOutApi } from './account';
import { eraseDb, withDb } from './files';
import { LOCAL, type Saved } from './saved';
import { makeRoomFor } from './storage';

const owner = deviceValue<string>('accountId');

/** The id of the account that a database belongs to. Release 1.0 kept it only at the start of the checkpoint. */
export function readOwner(db: DeviceDb): Promise<string | undefined> {
  return db.read(
    async (sql) => (await owner.read(sql)) ?? (await syncPosition.read(sql))?.checkpoint?.split('.')[0],
  );
}

/**
 * Gets a database ready for its first use after a sign-in, or after starting without an account. What a deleted
 * account with the same address left in it is erased here, before anything can be shown, added or sent.
 */
export async function prepareDb({ token, userId, accountId, arrival }: Saved): Promise<void> {
  const name = token ? userId! : LOCAL;
  await makeRoomFor(name);
  const claim = (db: DeviceDb): Promise<void> =>
    db.write(async (tx) => {
      if (token) await owner.write(tx, accountId!);
      // A new account has nothing to fetch. Any other may have been set up on another phone meanwhile.
      if (arrival === 'created') await markFirstFetchDone(tx);
      else if (!(await readTrainingState(tx))) await firstFetchDone.clear(tx);
    });
  const isLeftOver = await withDb(name, async (db) => {
    const before = await readOwner(db);
    if (before && before !== accountId && (await signedOutApi().wasDeleted(before))) return true;
    await claim(db);
    return false;
  });
  if (!isLeftOver) return;
  await eraseDb(name);
  await withDb(name, claim);
}
