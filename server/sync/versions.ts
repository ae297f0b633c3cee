import * as z from 'zod/mini';

import { ENTITY_SCHEMAS, type Entity } from '@/core/model/entities';
import { identifier, instant } from '@/core/model/fields';
import type { RecordVersion } from '@/core/sync/merge';
import { MAX_PAYLOAD_BYTES, type PushResult } from '@/core/sync/protocol';

import type { RecordRow } from '../storage/tables';

/** A record version in the form that is stored. */
export type StoredVersion = Omit<RecordRow, 'key' | 'account_id' | 'counter'>;
export const VERSION_COLUMNS = ['entity', 'entity_id', 'updated_at', 'write_id', 'payload'] as const;

const envelopeSchema = z.object({
  entity: z.enum(Object.keys(ENTITY_SCHEMAS) as Entity[]),
  entityId: identifier,
  op: z.enum(['upsert', 'delete']),
  payload: z.optional(z.unknown()),
  updatedAt: instant,
  writeId: identifier,
});

function faultIn(subject: string, error: z.core.$ZodError): string {
  return `${[subject, ...(error.issues[0]?.path ?? [])].join('.')} is missing or not valid.`;
}

/** Gives the version to store, or what is wrong with it. */
function check(change: unknown): StoredVersion | string {
  const envelope = envelopeSchema.safeParse(change);
  if (!envelope.success) return faultIn('change', envelope.error);
  const { entity, entityId, op, payload, updatedAt, writeId } = envelope.data;
  const tombstone = { entity, entity_id: entityId, updated_at: updatedAt, write_id: writeId, payload: null };
  if (op === 'delete') return entity === 'setLog' ? 'A logged set is never deleted by sync.' : tombstone;

  const record = z.safeParse(ENTITY_SCHEMAS[entity], payload);
  if (!record.success) return faultIn(entity, record.error);
  if (record.data.id !== entityId) return `${entity}.id differs from entityId.`;
  // Stored as it came, so that fields added by a newer app reach the user's other devices.
  const json = JSON.stringify(payload);
  if (Buffer.byteLength(json) > MAX_PAYLOAD_BYTES)
    return `A record may be at most ${MAX_PAYLOAD_BYTES} bytes.`;
  return { ...tombstone, payload: json };
}

export function readChange(change: unknown): StoredVersion | PushResult {
  const checked = check(change);
  if (typeof checked !== 'string') return checked;
  const writeId = (change as { writeId?: unknown } | null)?.writeId;
  return { writeId: typeof writeId === 'string' ? writeId : '', status: 'rejected', message: checked };
}

export function toRecordVersion(stored: StoredVersion): RecordVersion {
  return {
    entity: stored.entity,
    entityId: stored.entity_id,
    op: stored.payload === null ? 'delete' : 'upsert',
    payload: stored.payload === null ? null : JSON.parse(stored.payload),
    updatedAt: stored.updated_at,
    writeId: stored.write_id,
  };
}
