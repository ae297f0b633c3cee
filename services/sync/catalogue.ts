import { catalogueDataSchema } from '@/core/model/exercise';
import type { DeviceDb } from '@/db/database';
import { downloadedCatalogue, readCatalogue } from '@/db/trainingState';

import type { Api } from '../api/client';

/** A catalogue that this version of the app cannot read is passed over, and the one in use stays. */
export async function updateCatalogue(db: DeviceDb, api: Api): Promise<void> {
  const { version } = await db.read(readCatalogue);
  const newer = catalogueDataSchema.safeParse(await api.catalogue(version));
  if (!newer.success) return;
  await db.write(async (tx) => {
    await downloadedCatalogue.write(tx, newer.data);
    tx.announce('catalogue');
  });
}
