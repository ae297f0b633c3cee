import type { Db } from './tables';

/** Expired rows already count for nothing. This frees their space and forgets their addresses. */
export async function sweepExpired(db: Db): Promise<void> {
  for (const table of ['links', 'attempts'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
  }
}
