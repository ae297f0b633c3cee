import { ACCOUNT_ERROR_STATUS, ACCOUNT_ROUTES } from '../account/protocol';
import type { RecordVersion } from './merge';

/** The routes of the server. Requests and replies are JSON; those marked "token" need the bearer token. */
export const ROUTES = {
  ...ACCOUNT_ROUTES,
  /** POST `PushRequest` → `PushReply`. Token. */
  push: '/sync/push',
  /** GET `PullQuery` → `PullReply`. Token. */
  pull: '/sync/pull',
  /** GET `EarlierQuery` → `PullReply`, newest first. Token. */
  earlier: '/sync/earlier',
  /** GET `?version=` → `CatalogueData` if the server's is newer, else 204. */
  catalogue: '/catalogue',
  /** GET → 204 while the database answers. */
  health: '/health',
} as const;

/** The shape of the records. Each sync call names it in `FORMAT_HEADER`, and each reply in `format`. */
export const FORMAT = 2;
export const FORMAT_HEADER = 'sync-format';

export const MAX_PUSH_CHANGES = 100;
export const MAX_PUSH_BYTES = 256 * 1024;
export const MAX_PAYLOAD_BYTES = 64 * 1024;
export const PULL_PAGE_SIZE = 2500;
export const MAX_PAGE_BYTES = 1024 * 1024;
/** A first fetch brings this many sessions along with the plan. */
export const RECENT_SESSIONS = 30;

/** Every refusal, with its HTTP status. Only `signed_out` is a 401 on a call that carries a token. */
export const ERROR_STATUS = {
  ...ACCOUNT_ERROR_STATUS,
  invalid: 400,
  signed_out: 401,
  not_found: 404,
  /** The server has lost writes: forget the cursor and checkpoint, queue every record and sync again. */
  reset: 410,
  /** The device's records are from an account that was deleted: empty the database and sync again. */
  erased: 410,
  too_large: 413,
  /** The app writes an older format. It keeps its queue until it is updated. */
  update_required: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  readonly error: ErrorCode;
  /** Fit to show to the user. */
  readonly message: string;
}

/**
 * Every sync reply carries an opaque `checkpoint` that names the server's history so far. The device saves it
 * along with the reply's effects and sends it with its next call, leaving it out only when it has none. A server
 * that does not know the checkpoint changes nothing and answers `reset` or `erased`.
 */
export interface PushRequest {
  readonly changes: readonly RecordVersion[];
  readonly checkpoint?: string;
}

/** A repeat counts as applied. A delete of a set log is rejected, and so is a stamp in the future. */
export type PushResult = { readonly writeId: string } & (
  | { readonly status: 'applied' }
  | { readonly status: 'stale'; readonly code: 409; readonly winner: RecordVersion }
  | { readonly status: 'rejected'; readonly message: string }
);

export interface SyncReply {
  readonly format: number;
  /** The server's clock. A push of no changes is the way to ask for it. */
  readonly now: number;
  readonly checkpoint: string;
}

export interface PushReply extends SyncReply {
  /** One for each change, in the same order. */
  readonly results: readonly PushResult[];
  /** The cursors before and after this push. A device that was at the first need not pull its own writes back. */
  readonly cursors: readonly [string, string];
}

export interface PageQuery {
  /** The page ends with the record that takes it past this size, before compression. */
  readonly bytes?: number;
  readonly checkpoint?: string;
}

export interface PullQuery extends PageQuery {
  /** The last reply's `cursor`. Leave it out to start from the beginning. */
  readonly since?: string;
}

export interface EarlierQuery extends PageQuery {
  /** The last reply's `cursor`. Leave it out to start from the newest record. */
  readonly until?: string;
  /** Only what Home needs: the records that belong to no session, and the recent sessions. */
  readonly only?: 'recent';
}

export interface PullReply extends SyncReply {
  readonly changes: readonly RecordVersion[];
  readonly cursor: string;
  /** Go by this alone: a page may be short or empty with more to come. */
  readonly hasMore: boolean;
  /** At most this many records follow this page, for a progress bar. */
  readonly remaining: number;
  /** The cursor of the account's newest record. */
  readonly newest: string;
}
