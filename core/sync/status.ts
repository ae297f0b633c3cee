export const MAX_ATTEMPTS = 8;

export interface PullProgress {
  readonly received: number;
  readonly remaining: number;
}

export interface QueueCounts {
  readonly pending: number;
  /** Those of the pending that the server refused. */
  readonly held: number;
  /** The server's reason, while any are held. */
  readonly rejection?: string;
}

export interface SyncStatus {
  readonly online: boolean;
  /** Failed attempts in a row. At `MAX_ATTEMPTS` no more are made until `syncNow`. */
  readonly failures: number;
  /** Why the last one failed. */
  readonly problem?: string;
  readonly progress?: PullProgress;
  /** The last look at the server brought everything, and no other has been asked for since. */
  readonly upToDate: boolean;
}

export type Standing = 'offline' | 'issue' | 'sending' | 'retrying' | 'checking' | 'synced';

export function standingOf(
  { online, failures, upToDate }: SyncStatus,
  { pending, held }: QueueCounts,
): Standing {
  if (!online) return 'offline';
  if (failures >= MAX_ATTEMPTS || held > 0) return 'issue';
  if (pending > 0) return 'sending';
  if (failures > 0) return 'retrying';
  return upToDate ? 'synced' : 'checking';
}
