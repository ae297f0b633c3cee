import { StorageProblem } from '@/db/storageProblem';

/** After a reload, the old page takes a moment to let go. */
const PATIENCE_MS = 500;
const SPARES = ['spare-a', 'spare-b', 'spare-c', 'spare-d'];

let claim: Promise<boolean> | undefined;
let newSinceLoad = 0;

async function openPool(): Promise<FileSystemDirectoryHandle> {
  try {
    return await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
  } catch {
    throw new StorageProblem(
      'This browser will not let the app store your training. That is usual in a private tab, so open it in an ordinary one.',
    );
  }
}

/** Call it before asking the server, so that no account is made and no link is spent in vain. */
export async function checkStorage(): Promise<void> {
  await openPool();
}

/**
 * Only one tab can open the database files. It keeps them, and so the lock, until it is closed. Says whether
 * another tab had them first.
 */
export function claimStorage(onWait: () => void): Promise<boolean> {
  claim ??= new Promise((resolve, reject) => {
    function hold(waited: boolean): Promise<never> {
      resolve(waited);
      // This asks the browser not to evict the files when space runs low.
      void navigator.storage.persist();
      return new Promise(() => undefined);
    }
    function wait(): Promise<unknown> {
      const waiting = setTimeout(onWait, PATIENCE_MS);
      return navigator.locks.request('database', () => (clearTimeout(waiting), hold(true)));
    }
    navigator.locks
      .request('database', { ifAvailable: true }, (lock) => (lock ? hold(false) : wait()))
      .catch(reject);
  });
  return claim;
}

/**
 * expo-sqlite keeps its files in a pool that it counts once, when the page loads, adopting any empty file in its
 * folder. So each database adds two files, for itself and its log, and borrows spares until the next load. When the
 * spares run out, the page loads again and carries on from the vault.
 */
export async function makeRoomFor(name: string): Promise<void> {
  const pool = await openPool();
  if (await pool.getFileHandle(`${name}-a`).catch(() => undefined)) return;
  for (const file of [...SPARES, `${name}-b`, `${name}-a`]) await pool.getFileHandle(file, { create: true });
  if (++newSinceLoad * 2 <= SPARES.length) return;
  location.replace('/');
  await new Promise(() => undefined);
}
