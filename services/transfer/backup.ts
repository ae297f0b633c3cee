import { backupText, type Backup } from '@/core/export/backup';
import { readBackupEntries } from '@/db/backup';
import type { DeviceDb } from '@/db/database';
import { enqueue } from '@/db/syncQueue';
import { saveMilestones } from '@/services/history/milestones';

import type { OnProgress } from './saveImport';

const BATCH_RECORDS = 2500;

export async function makeBackup(db: DeviceDb): Promise<string> {
  return backupText(db.now(), await db.read(readBackupEntries));
}

/** Records keep their stamps and merge as they do in sync, so an old backup cannot undo anything newer. */
export function restoreBackup(db: DeviceDb, { versions }: Backup, onProgress?: OnProgress): Promise<void> {
  return db.write(async (tx) => {
    for (let start = 0; start < versions.length; start += BATCH_RECORDS) {
      await enqueue(tx, await tx.receive(versions.slice(start, start + BATCH_RECORDS)), db.now());
      onProgress?.(Math.min(1, (start + BATCH_RECORDS) / versions.length));
    }
    tx.announce('queue');
    await saveMilestones(tx);
  });
}
