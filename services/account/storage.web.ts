/** After a reload, the old page takes a moment to let go. */
const PATIENCE_MS = 500;

let claim: Promise<void> | undefined;

/** Only one tab can open the database files. It keeps them, and so the lock, until it is closed. */
export function claimStorage(onWait: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const waiting = setTimeout(onWait, PATIENCE_MS);
    navigator.locks
      .request('database', () => {
        clearTimeout(waiting);
        resolve();
        // Asks the browser not to evict the files when space runs low.
        void navigator.storage.persist();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
  return claim;
}

/**
 * expo-sqlite keeps its files in a pool of six that it never grows, and once the pool is full no database opens.
 * It adopts any empty file in its folder when the page loads, so each account adds a database's and a log's worth.
 */
export async function makeRoomFor(userId: string): Promise<void> {
  const pool = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite', { create: true });
  const names = [`${userId}-a`, `${userId}-b`, 'spare-a', 'spare-b', 'spare-c', 'spare-d'];
  await Promise.all(names.map((name) => pool.getFileHandle(name, { create: true })));
}
