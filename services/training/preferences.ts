import { DEFAULT_PREFERENCES, SINGLE_ID, type Preferences } from '@/core/model/profile';
import { readRecord } from '@/db/records';
import type { Store } from '@/db/store';

export function changePreferences(store: Store, change: Partial<Omit<Preferences, 'id'>>): Promise<void> {
  return store.write(async (tx) => {
    const current = (await readRecord(tx, 'preferences', SINGLE_ID)) ?? DEFAULT_PREFERENCES;
    await tx.save('preferences', [{ ...current, ...change }]);
  });
}
