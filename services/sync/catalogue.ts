import { catalogueDataSchema } from '@/core/model/exercise';
import type { Store } from '@/db/store';
import { downloadedCatalogue, readCatalogue } from '@/db/trainingState';

import type { Api } from '../api/client';

/** A catalogue that this version of the app cannot read is passed over, and the one in use stays. */
export async function updateCatalogue(store: Store, api: Api): Promise<void> {
  const { version } = await store.read(readCatalogue);
  const newer = catalogueDataSchema.safeParse(await api.catalogue(version));
  if (!newer.success) return;
  await store.write(async (tx) => {
    await downloadedCatalogue.write(tx, newer.data);
    tx.announce('catalogue');
  });
}
