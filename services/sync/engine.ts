import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_ATTEMPTS, type PullProgress, type SyncStatus } from '@/core/sync/status';
import type { DeviceDb } from '@/db/database';
import { readQueued, releaseHeld } from '@/db/syncQueue';
import { historyToFetch } from '@/db/syncState';

import type { Api } from '../api/client';
import { CallFailure, failedWith } from '../api/failure';
import { updateCatalogue } from './catalogue';
import { exchange } from './exchange';
import { linkTo } from './link';

const FIRST_BACKOFF_MS = 1000;
/** Long enough for the screen to have shown the write. */
const AFTER_WRITE_MS = 800;

export interface SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  /** Re-arms the attempts and the held items, and syncs at once unless offline. */
  syncNow(): void;
  /** Looks for other phones' changes without making anyone wait. After a failure, the backoff stands. */
  refresh(): void;
  /** Like `syncNow`, for a caller that needs the server's records. Rejects if they could not be fetched. */
  catchUp(): Promise<void>;
  setOnline(online: boolean): void;
  /** Resolves once the database is no longer in use. */
  stop(): Promise<void>;
}

/** Decides when to sync: one attempt at a time, soon after a write, and with backoff after a failure. */
export function startSync(db: DeviceDb, api: Api, onSignedOut: () => void): SyncEngine {
  const status = createStore<SyncStatus>(() => ({ online: true, failures: 0, upToDate: false }));
  const link = linkTo(api);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  /** Attempts that wait for the running one. Fetching older history gives way to them. */
  let waiting = 0;
  let stopped = false;
  let asked = false;
  let pullDue = false;
  let catalogueDue = false;

  function onPage(progress: PullProgress): void {
    // A long fetch that is getting on must not run out of attempts.
    status.setState({ progress, ...(progress.remaining > 0 && { failures: 0, problem: undefined }) });
  }

  async function attempt(withHistory: boolean): Promise<void> {
    const recovering = status.getState().failures > 0;
    const due = asked || pullDue || recovering;
    pullDue = false;
    if (asked) {
      [asked, catalogueDue] = [false, true];
      await db.write(async (tx) => (await releaseHeld(tx)) && tx.announce('queue'));
    }
    if (due || (await db.read((sql) => readQueued(sql, 1))).length > 0) {
      await exchange(db, api, onPage, { link, goOn: () => withHistory && !stopped && waiting === 0 });
    }
    if (catalogueDue) await updateCatalogue(db, api);
    catalogueDue = false;
    if (await db.read(historyToFetch.read)) pullDue = true;
    status.setState({ failures: 0, problem: undefined, upToDate: !asked && !pullDue });
    // Writes made during a backoff set no timer of their own. An attempt that is waiting will do what is left.
    if ((pullDue || recovering) && waiting === 0) schedule(pullDue ? 0 : AFTER_WRITE_MS);
  }

  function afterFailure(error: Error): void {
    if (stopped) return;
    status.setState({ upToDate: false });
    if (failedWith(error, 'signed_out')) {
      stopped = true;
      return onSignedOut();
    }
    if (asked) return;
    const failures = failedWith(error, 'update_required') ? MAX_ATTEMPTS : status.getState().failures + 1;
    const problem =
      error instanceof CallFailure
        ? error.message
        : 'Syncing could not save to this phone. Check its free space.';
    status.setState({ failures, problem });
    clearTimeout(timer);
    if (failures < MAX_ATTEMPTS) schedule(FIRST_BACKOFF_MS * 2 ** (failures - 1));
  }

  function inTurn(task: () => Promise<void>): Promise<void> {
    waiting++;
    const result = running.then(() => {
      waiting--;
      return task();
    });
    running = result.catch(afterFailure);
    return result;
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (stopped) return;
    const failuresThen = status.getState().failures;
    timer = setTimeout(() => {
      void inTurn(async () => {
        const { online, failures } = status.getState();
        // The attempt that this one waited for may have failed, and then its backoff stands.
        if (!stopped && online && (asked || failures <= failuresThen)) await attempt(true);
      });
    }, delayMs);
  }

  function syncNow(): void {
    asked = true;
    status.setState({ failures: 0, problem: undefined, upToDate: false });
    schedule(0);
  }

  const unsubscribe = db.onCommit(({ topics }) => {
    if (topics.has('queue') && !asked && !pullDue && status.getState().failures === 0)
      schedule(AFTER_WRITE_MS);
  });

  return {
    status,
    syncNow,
    refresh() {
      if (status.getState().failures > 0) return;
      pullDue = true;
      status.setState({ upToDate: false });
      schedule(0);
    },
    catchUp: () =>
      inTurn(async () => {
        if (stopped || !status.getState().online) throw new CallFailure();
        asked = true;
        await attempt(false);
      }),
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
