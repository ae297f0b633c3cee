import { StorageProblem } from '@/db/storageProblem';

import { unreadableVault } from './problems';

/** A browser has no keychain. The text is encrypted under a key that scripts can use but never read. */
interface Sealed {
  readonly key: CryptoKey;
  readonly iv: Uint8Array<ArrayBuffer>;
  readonly data: ArrayBuffer;
}

const NAME = 'signIn';

async function inVault<T>(
  mode: IDBTransactionMode,
  act: (vault: IDBObjectStore) => IDBRequest<T>,
): Promise<T> {
  if (!isSecureContext) {
    throw new StorageProblem(
      'A browser lets this app store your training only over https:// or on localhost. Open it at such an address.',
    );
  }
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open(NAME);
    opening.onupgradeneeded = () => opening.result.createObjectStore(NAME);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
  return new Promise<T>((resolve, reject) => {
    const transaction = database.transaction(NAME, mode, { durability: 'strict' });
    const request = act(transaction.objectStore(NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export async function readVault(): Promise<string | null> {
  const sealed = await inVault<Sealed | undefined>('readonly', (vault) => vault.get(NAME));
  if (!sealed) return null;
  const { key, iv, data } = sealed;
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, data).catch(unreadableVault),
  );
}

export async function writeVault(text: string | null): Promise<void> {
  if (text === null) return inVault('readwrite', (vault) => vault.delete(NAME));
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(text));
  await inVault('readwrite', (vault) => vault.put({ key, iv, data } satisfies Sealed, NAME));
}
