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

export interface AccountTables {
  accounts: AccountRow;
  /** Only the random ids, so that a device still holding a deleted account's records can be told. */
  erased_accounts: { id: string };
  tokens: { hash: string; account_id: string; may_set_password_until: number };
  links: { hash: string; email: string; expires_at: number };
  attempts: { hash: string; count: number; expires_at: number };
}

/** What format 2 changes in these tables, in SQL that both databases accept. */
export const ACCOUNT_TABLES_FORMAT_2: readonly string[] = [];

/** The tables whose rows are swept away once past their `expires_at`. */
export const EXPIRING_TABLES = ['links', 'attempts'] as const;
