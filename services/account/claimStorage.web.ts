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
