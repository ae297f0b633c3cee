import type { Generated, Kysely } from 'kysely';

import type { AccountTables } from '../auth/tables';

export const NO_SESSION = '';

export interface RecordRow {
  /** Account, entity and id in one column. Given three, PostgreSQL may scan a whole history on each push. */
  key: string;
  account_id: string;
  /** It may be one that only a newer app knows. */
  entity: string;
  entity_id: string;
  counter: number;
  updated_at: number;
  write_id: string;
  /** JSON, or null for a tombstone. */
  payload: string | null;
  /** The id of the session that it is part of, `NO_SESSION`, or null for a tombstone. */
  part_of: string | null;
  /** Set on a session's own record alone. */
  started_at: number | null;
}

export interface Tables extends AccountTables {
  schema_versions: { version: number };
  /** `stored_bytes` is what the account's records count against its limit. */
  accounts: AccountTables['accounts'] & { stored_bytes: Generated<number> };
  /** `scrubbed` becomes 1 once nothing of the account is left. */
  erased_accounts: AccountTables['erased_accounts'] & { scrubbed: Generated<number> };
  records: RecordRow;
  checkpoints: { account_id: string; counter: number; mark: string };
}

export type Db = Kysely<Tables>;
