import * as z from 'zod/mini';

import { identifier, instant } from '@/core/model/fields';
import type { RecordVersion } from '@/core/sync/merge';

import { NO_SESSION, type RecordRow } from '../storage/tables';

export const VERSION_COLUMNS = ['entity', 'entity_id', 'updated_at', 'write_id', 'payload'] as const;
export type StoredVersion = Pick<RecordRow, (typeof VERSION_COLUMNS)[number]>;
/** What a first fetch finds a record by. */
export type Place = Pick<RecordRow, 'part_of' | 'started_at'>;

/** Roughly what a record's key, stamp and index entries take. */
export const RECORD_OVERHEAD_BYTES = 300;

export function bytesOf(version: StoredVersion | undefined): number {
  return version ? RECORD_OVERHEAD_BYTES + Buffer.byteLength(version.payload ?? '') : 0;
}

export function placeOf(entity: string, payload: Record<string, unknown> | null): Place {
  if (!payload) return { part_of: null, started_at: null };
  const isSession = entity === 'session';
  const [sessionId, startedAt] = isSession ? [payload.id, payload.startedAt] : [payload.sessionId];
  return {
    part_of: sessionId !== undefined && z.validate(identifier, sessionId) ? sessionId : NO_SESSION,
    started_at: isSession && z.validate(instant, startedAt) ? startedAt : null,
  };
}

export function toRecordVersion(stored: StoredVersion): RecordVersion {
  return {
    entity: stored.entity as RecordVersion['entity'],
    entityId: stored.entity_id,
    op: stored.payload === null ? 'delete' : 'upsert',
    payload: stored.payload === null ? null : JSON.parse(stored.payload),
    updatedAt: stored.updated_at,
    writeId: stored.write_id,
  };
}
