import { setImmediate as settle } from 'node:timers/promises';

import { openDeviceDb } from '@/db/database';
import type { Api } from '@/services/api/client';
import { CallFailure } from '@/services/api/failure';
import { exchange } from '@/services/sync/exchange';

import { nodeConnection } from '../nodeDatabase';
import { oneByOne } from '../statements';

class Killed extends Error {}

/** The app's real store and sync on real SQLite, in a process that can die between any two statements. */
export async function simulatedPhone(api: Api, sources, onFault: (error: unknown) => void) {
  const disk = nodeConnection();

  async function boot() {
    const life = { statementsLeft: Infinity, syncing: false };
    const mortal =
      (call) =>
      async (...args) => {
        if (life.statementsLeft-- <= 0) throw new Killed();
        return call(...args);
      };
    const connection = {
      ...disk,
      all: mortal(disk.all),
      run: mortal(disk.run),
      exec: oneByOne(mortal(disk.exec)),
    };
    return Object.assign(life, { db: await openDeviceDb(connection, sources) });
  }
  let app = await boot();

  return {
    disk,
    get db() {
      return app.db;
    },
    killAfter: (statements: number) => void (app.statementsLeft = Math.min(app.statementsLeft, statements)),

    /** Says whether the app had died. What it had not committed is gone. */
    async reopenIfDead() {
      if (app.statementsLeft >= 0) return false;
      await disk.exec('ROLLBACK').catch(() => undefined);
      app = await boot();
      return true;
    },

    async use(action: (db) => Promise<unknown>) {
      await action(app.db).catch((error) => error instanceof Killed || Promise.reject(error));
    },

    async startSync() {
      const life = app;
      if (life.syncing) return;
      life.syncing = true;
      exchange(life.db, api, () => undefined)
        .catch((error) => {
          const expected = error instanceof CallFailure && ['unreachable', 'reset'].includes(error.reason);
          if (!expected && !(error instanceof Killed)) onFault(error);
        })
        .finally(() => (life.syncing = false));
      await settle();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof simulatedPhone>>;
