import { readableCatalogue } from '@/core/catalogue/readable';
import type { DeviceDb } from '@/db/database';
import { downloadedCatalogue, readCatalogue } from '@/db/trainingState';

import type { Api } from '../api/client';

/** An exercise that this version of the app cannot read is passed over, and the others are taken. */
export async function updateCatalogue(db: DeviceDb, api: Api): Promise<void> {
  const { version, exercises } = await db.read(readCatalogue);
  const known = exercises.filter(({ own }) => !own);
  const newer = readableCatalogue(await api.catalogue(version), known);
  if (!newer) return;
  await db.write(async (tx) => {
    await downloadedCatalogue.write(tx, newer);
    tx.announce('catalogue');
  });
}
