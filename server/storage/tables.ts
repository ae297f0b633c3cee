import type { Kysely } from 'kysely';

import type { Entity } from '@/core/model/entities';

export interface AccountRow {
  /** Random, so it is never given out twice, even after a restore. */
  id: string;
  email: string;
  password_hash: string | null;
  /** When a link first proved that the address is the user's. */
  confirmed_at: number | null;
  /** The last number given to one of this account's records. */
  counter: number;
  /** The mark of the newest checkpoint. */
  mark: string;
}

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

export interface Tables {
  schema_versions: { version: number };
  accounts: AccountRow;
  /** Only the random ids, so that a device still holding a deleted account's records can be told. */
  erased_accounts: { id: string };
  tokens: { hash: string; account_id: string; may_set_password_until: number };
  links: { hash: string; email: string; expires_at: number };
  attempts: { hash: string; count: number; expires_at: number };
  records: RecordRow;
  checkpoints: { account_id: string; counter: number; mark: string };
}

export type Db = Kysely<Tables>;
