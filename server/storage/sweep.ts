import { EXPIRING_TABLES } from '../auth/tables';
import { scrubDeleted } from './scrub';
import type { Db } from './tables';

/** Expired rows already count for nothing. This frees their space and forgets their addresses. */
export async function sweepExpired(db: Db): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
  }
  await scrubDeleted(db);
}
