import type { DeviceDb } from './database';

const IDLE_MS = 1500;
const LONG_LOG_PAGES = 64;

/**
 * An app is killed and not closed, so each launch reads the whole write-ahead log again. Moving it into the file
 * once the writes pause keeps it short. A short one keeps its length on disk, since overwriting is quicker than
 * growing. Gives the function that ends this.
 */
export function checkpointWhenIdle(db: DeviceDb): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const checkpoint = (): Promise<void> =>
    db.read(async (sql) => {
      const [moved] = await sql.all<{ log: number }>('PRAGMA wal_checkpoint(PASSIVE)');
      if (moved!.log > LONG_LOG_PAGES) await sql.all('PRAGMA wal_checkpoint(TRUNCATE)');
    });
  const stopListening = db.onCommit(() => {
    clearTimeout(timer);
    // If it fails, as on a full disk, the log still holds everything.
    timer = setTimeout(() => void checkpoint().catch(() => undefined), IDLE_MS);
  });
  return () => {
    stopListening();
    clearTimeout(timer);
  };
}
