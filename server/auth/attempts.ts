import type { Db } from '../storage/tables';
import { Refusal } from '../refusal';
import { digest } from '../secrets';

const WINDOW_MS = 15 * 60_000;

/** Tries allowed in one window. A whole workplace may share a network address, so those limits are wide. */
export const ATTEMPT_LIMITS = {
  callsFromNetwork: 1000,
  linksFromNetwork: 200,
  linksToEmail: 5,
  guessesFromNetworkAtEmail: 10,
  guessesAtEmail: 50,
} as const;
type Limit = keyof typeof ATTEMPT_LIMITS;

/** Counts in the database, so that a limit holds across instances and restarts. */
export async function countAttempt(db: Db, limit: Limit, subject: string): Promise<void> {
  const hash = digest(`${limit} ${subject}`);
  const now = Date.now();
  await db.deleteFrom('attempts').where('hash', '=', hash).where('expires_at', '<=', now).execute();
  const { count, expires_at } = await db
    .insertInto('attempts')
    .values({ hash, count: 1, expires_at: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.column('hash').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count <= ATTEMPT_LIMITS[limit]) return;
  const minutes = Math.ceil((expires_at - now) / 60_000);
  throw new Refusal('rate_limited', `Too many tries. Try again in ${minutes} min.`);
}

export async function forgetAttempts(db: Db, limit: Limit, subject: string): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('hash', '=', digest(`${limit} ${subject}`))
    .execute();
}
