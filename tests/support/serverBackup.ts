import type { Db } from '@/server/storage/tables';

const TABLES = [
  'accounts',
  'erased_accounts',
  'tokens',
  'links',
  'attempts',
  'records',
  'checkpoints',
] as const;

export type Backup = readonly (readonly object[])[];

export function takeBackup(db: Db): Promise<Backup> {
  return db
    .transaction()
    .execute((tx) => Promise.all(TABLES.map((table) => tx.selectFrom(table).selectAll().execute())));
}

export function restoreBackup(db: Db, backup: Backup): Promise<void> {
  return db.transaction().execute(async (tx) => {
    for (const [index, table] of TABLES.entries()) {
      await tx.deleteFrom(table).execute();
      for (const row of backup[index]) await tx.insertInto(table).values(row).execute();
    }
  });
}
