import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { digest } from '../secrets';

const WINDOW_MS = 15 * 60_000;

/**
 * Tries allowed in one window. A whole hospital may share a network address, so no limit on a network refuses an
 * account's right password or its link.
 */
export const ATTEMPT_LIMITS = {
  signUpsFromNetwork: 1000,
  linksToNewAddressesFromNetwork: 200,
  linksToEmail: 5,
  /** Past this, each e-mail address gets only `GUESSES_FROM_NOISY_NETWORK` tries from that network. */
  wrongPasswordsFromNetwork: 1000,
  guessesFromNetworkAtEmail: 10,
  guessesAtEmail: 50,
} as const;
export const GUESSES_FROM_NOISY_NETWORK = 3;

export interface Allowance {
  /** Counts one try, and refuses it if that is more than `most`. */
  spend(most?: number): Promise<void>;
  /** Counts one try without refusing it. */
  count(): Promise<unknown>;
  /** Takes back a try that came to nothing. */
  refund(): Promise<unknown>;
  clear(): Promise<unknown>;
  isSpent(): Promise<boolean>;
}

/** Counts in the database, so that a limit holds across instances and restarts. */
export function allowance(db: Db, limit: keyof typeof ATTEMPT_LIMITS, subject: string): Allowance {
  const hash = digest(`${limit} ${subject}`);

  async function count(): Promise<{ count: number; expires_at: number }> {
    await db.deleteFrom('attempts').where('hash', '=', hash).where('expires_at', '<=', Date.now()).execute();
    return db
      .insertInto('attempts')
      .values({ hash, count: 1, expires_at: Date.now() + WINDOW_MS })
      .onConflict((conflict) =>
        conflict.column('hash').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  return {
    count,
    async spend(most = ATTEMPT_LIMITS[limit]) {
      const tries = await count();
      if (tries.count <= most) return;
      const minutes = Math.ceil((tries.expires_at - Date.now()) / 60_000);
      throw new Refusal('rate_limited', `Too many tries. Try again in ${minutes} min.`);
    },
    refund: () =>
      db
        .updateTable('attempts')
        .set((row) => ({ count: row('count', '-', 1) }))
        .where('hash', '=', hash)
        .execute(),
    clear: () => db.deleteFrom('attempts').where('hash', '=', hash).execute(),
    async isSpent() {
      const tries = await db.selectFrom('attempts').selectAll().where('hash', '=', hash).executeTakeFirst();
      return tries !== undefined && tries.expires_at > Date.now() && tries.count >= ATTEMPT_LIMITS[limit];
    },
  };
}
