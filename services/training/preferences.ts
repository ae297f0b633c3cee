import { DEFAULT_PREFERENCES, SINGLE_ID, type Preferences } from '@/core/model/profile';
import { readRecord } from '@/db/records';
import type { DeviceDb } from '@/db/database';

export function changePreferences(db: DeviceDb, change: Partial<Omit<Preferences, 'id'>>): Promise<void> {
  return db.write(async (tx) => {
    const current = (await readRecord(tx, 'preferences', SINGLE_ID)) ?? DEFAULT_PREFERENCES;
    await tx.save('preferences', [{ ...current, ...change }]);
  });
}
