import type { Kysely } from 'kysely';

import type { Entity } from '@/core/model/entities';

import type { AccountTables } from '../auth/tables';

export interface RecordRow {
  /** Account, entity and id in one column. Given three, PostgreSQL may scan a whole history on each push. */
  key: string;
  account_id: string;
  entity: Entity;
  entity_id: string;
  counter: number;
  updated_at: number;
  write_id: string;
  /** JSON, or null for a tombstone. */
  payload: string | null;
}

export interface Tables extends AccountTables {
  schema_versions: { version: number };
  records: RecordRow;
  checkpoints: { account_id: string; counter: number; mark: string };
}

export type Db = Kysely<Tables>;
