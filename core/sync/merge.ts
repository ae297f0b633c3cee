import type { Entity } from '../model/entities';

export interface Stamp {
  readonly updatedAt: number;
  readonly writeId: string;
}

/** One version of one record, as it travels between a device and the server. A delete has no payload. */
export interface RecordVersion extends Stamp {
  readonly entity: Entity;
  readonly entityId: string;
  readonly op: 'upsert' | 'delete';
  readonly payload: object | null;
}

/** The later stamp wins and a tie goes to the larger write id. A repeat does not win. */
export function wins(incoming: Stamp, held: Stamp | undefined): boolean {
  if (!held) return true;
  return incoming.updatedAt === held.updatedAt
    ? incoming.writeId > held.writeId
    : incoming.updatedAt > held.updatedAt;
}

/** An edit always beats the version it was made from, even on a phone whose clock is behind. */
export function nextUpdatedAt(now: number, previous: Stamp | undefined): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}
