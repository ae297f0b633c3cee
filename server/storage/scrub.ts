import { setImmediate as letOthersRun } from 'node:timers/promises';

import { isSqlite, runSql } from './plainSql';
import type { Db } from './tables';

const ROWS_AT_ONCE = 1000;
/** Rewriting the file holds up every request, for about 5 ms a megabyte. A larger one is rewritten once an hour. */
const SMALL_FILE_BYTES = 50e6;
const LARGE_FILE_REST_MS = 60 * 60_000;
const rewrittenAt = new WeakMap<Db, number>();

async function removeRecords(db: Db, accountId: string): Promise<void> {
  const some = db.selectFrom('records').select('key').where('account_id', '=', accountId).limit(ROWS_AT_ONCE);
  while ((await db.deleteFrom('records').where('key', 'in', some).executeTakeFirst()).numDeletedRows > 0) {
    await letOthersRun();
  }
}

/** SQLite zeroes the rows that it deletes, but not the copies that it left when it moved them between pages. */
async function rewriteFile(db: Db): Promise<boolean> {
  const [file] = await runSql<{ bytes: number }>(
    db,
    'select page_count * page_size as bytes from pragma_page_count, pragma_page_size',
  );
  const rested = Date.now() - (rewrittenAt.get(db) ?? 0) > LARGE_FILE_REST_MS;
  if (file!.bytes > SMALL_FILE_BYTES && !rested) return false;
  rewrittenAt.set(db, Date.now());
  await db.connection().execute(async (alone) => {
    // The new copy of the database may be too large for memory.
    await runSql(alone, 'pragma temp_store = FILE');
    await runSql(alone, 'vacuum').finally(() => runSql(alone, 'pragma temp_store = MEMORY'));
  });
  return true;
}

/** Says whether nothing deleted is left in SQLite's files. A backup that is being read keeps the log in use. */
async function wipeFiles(db: Db): Promise<boolean> {
  const rewritten = await rewriteFile(db);
  const [log] = await runSql<{ busy: number }>(db, 'pragma wal_checkpoint(TRUNCATE)');
  return rewritten && log?.busy === 0;
}

/**
 * Removes what deleted accounts have left. Call it outside any transaction. It never fails, because the accounts
 * are already gone: the next sweep finishes whatever is left.
 */
export async function scrubDeleted(db: Db): Promise<void> {
  try {
    const due = await db.selectFrom('erased_accounts').select('id').where('scrubbed', '=', 0).execute();
    for (const { id } of due) await removeRecords(db, id);
    if (due.length === 0 || (isSqlite(db) && !(await wipeFiles(db)))) return;
    for (const { id } of due) {
      await db.updateTable('erased_accounts').set({ scrubbed: 1 }).where('id', '=', id).execute();
    }
  } catch (error) {
    console.error(`Could not finish removing a deleted account: ${(error as Error).message}`);
  }
}
