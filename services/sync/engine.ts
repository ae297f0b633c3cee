import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceDb } from '@/db/database';
import { readQueued, releaseHeld } from '@/db/syncQueue';

import type { Api } from '../api/client';
import { CallFailure, failedWith } from '../api/failure';
import { updateCatalogue } from './catalogue';
import { exchange, type PullProgress } from './exchange';

export const MAX_ATTEMPTS = 8;
const FIRST_BACKOFF_MS = 1000;
/** Long enough for the screen to have shown the write. */
const AFTER_WRITE_MS = 800;

export interface SyncStatus {
  readonly online: boolean;
  /** Failed attempts in a row. At `MAX_ATTEMPTS` no more are made until `syncNow`. */
  readonly failures: number;
  /** Why the last one failed. */
  readonly problem?: string;
  readonly progress?: PullProgress;
}

export interface SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  /** Re-arms the attempts and the held items, and syncs at once unless offline. */
  syncNow(): void;
  /** Like `syncNow`, for a caller that needs the server's records. Rejects if they could not be fetched. */
  catchUp(): Promise<void>;
  setOnline(online: boolean): void;
  /** Resolves once the store is no longer in use. */
  stop(): Promise<void>;
}

/** Decides when to sync: one attempt at a time, soon after a write, and with backoff after a failure. */
export function startSync(db: DeviceDb, api: Api, onSignedOut: () => void): SyncEngine {
  const status = createStore<SyncStatus>(() => ({ online: true, failures: 0 }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let stopped = false;
  let asked = false;

  async function attempt(): Promise<void> {
    const thorough = asked || status.getState().failures > 0;
    if (asked) {
      asked = false;
      await db.write(async (tx) => (await releaseHeld(tx)) && tx.announce('queue'));
    }
    if (!thorough && (await db.read((sql) => readQueued(sql, 1))).length === 0) return;
    await exchange(db, api, (progress) => status.setState({ progress, problem: undefined }));
    if (thorough) await updateCatalogue(db, api);
    const recovered = status.getState().failures > 0;
    status.setState({ failures: 0, problem: undefined });
    // Writes made during a backoff set no timer of their own.
    if (recovered) schedule(AFTER_WRITE_MS);
  }

  function afterFailure(error: Error): void {
    if (stopped) return;
    if (failedWith(error, 'signed_out')) {
      stopped = true;
      return onSignedOut();
    }
    if (asked) return;
    const failures = status.getState().failures + 1;
    status.setState({ failures, problem: error.message });
    clearTimeout(timer);
    if (failures < MAX_ATTEMPTS) schedule(FIRST_BACKOFF_MS * 2 ** (failures - 1));
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    const failuresThen = status.getState().failures;
    timer = setTimeout(() => {
      running = running.then(async () => {
        const { online, failures } = status.getState();
        // The attempt that this one waited for may have failed, and then its backoff stands.
        if (!stopped && online && (asked || failures <= failuresThen)) await attempt().catch(afterFailure);
      });
    }, delayMs);
  }

  function syncNow(): void {
    asked = true;
    status.setState({ failures: 0, problem: undefined });
    schedule(0);
  }

  const unsubscribe = db.onCommit(({ topics }) => {
    if (topics.has('queue') && !asked && status.getState().failures === 0) schedule(AFTER_WRITE_MS);
  });

  return {
    status,
    syncNow,
    catchUp() {
      const result = running.then(() => {
        if (stopped || !status.getState().online) throw new CallFailure();
        asked = true;
        return attempt();
      });
      running = result.catch(afterFailure);
      return result;
    },
    setOnline(online) {
      status.setState({ online });
      if (online) syncNow();
    },
    stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(timer);
      return running;
    },
  };
}
