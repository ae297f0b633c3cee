import * as z from 'zod/mini';

import { ENTITY_SCHEMAS } from '@/core/model/entities';
import { identifier, instant } from '@/core/model/fields';
import { MAX_PAYLOAD_BYTES, type PushResult } from '@/core/sync/protocol';

import { placeOf, type Place, type StoredVersion } from './versions';

export type Offered = StoredVersion & Place;

const MAX_VALUES = 2000;
const MAX_DEPTH = 16;
/** Phones send nothing more than a minute ahead. The rest allows for instances whose clocks differ. */
const MAX_AHEAD_MS = 5 * 60_000;

const envelopeSchema = z.compile(
  z.object({
    entity: z.string().check(z.regex(/^[a-z][a-zA-Z\d]{0,39}$/)),
    entityId: identifier,
    op: z.enum(['upsert', 'delete']),
    payload: z.optional(z.unknown()),
    updatedAt: instant,
    writeId: identifier,
  }),
);
const SCHEMAS = new Map<string, z.ZodMiniType>(
  Object.entries(ENTITY_SCHEMAS).map(([entity, schema]) => [entity, z.compile(schema)]),
);
/** A newer app's entity is passed on unread. */
const ANY_RECORD = z.object({ id: identifier });

/** How many more values are allowed after this one and all inside it. It stops as soon as that is negative. */
function roomAfter(value: unknown, room: number, depth = 0): number {
  if (typeof value !== 'object' || value === null) return room - 1;
  if (depth === MAX_DEPTH) return -1;
  let left = room - 1;
  for (const inner of Object.values(value)) {
    left = roomAfter(inner, left, depth + 1);
    if (left < 0) break;
  }
  return left;
}

function faultIn(subject: string, schema: z.ZodMiniType, value: unknown): string {
  const path = z.safeParse(schema, value).error?.issues[0]?.path ?? [];
  return `${[subject, ...path].join('.')} is missing or not valid.`;
}

/** Gives the version to store, or what is wrong with it. */
function check(change: unknown): Offered | string {
  if (!z.validate(envelopeSchema, change)) return faultIn('change', envelopeSchema, change);
  const { entity, entityId, op, updatedAt, writeId } = change;
  if (updatedAt > Date.now() + MAX_AHEAD_MS) return "A change is dated later than the server's clock.";

  const payload = op === 'delete' ? null : (change.payload as Record<string, unknown>);
  if (op === 'upsert') {
    // A schema lists every fault that it finds, which takes far more memory than the record, so measure first.
    if (roomAfter(payload, MAX_VALUES) < 0)
      return `A record may hold ${MAX_VALUES} values, ${MAX_DEPTH} deep.`;
    const schema = SCHEMAS.get(entity) ?? ANY_RECORD;
    if (!z.validate(schema, payload)) return faultIn(entity, schema, payload);
    if (payload?.id !== entityId) return `${entity}.id differs from entityId.`;
  } else if (entity === 'setLog') return 'A logged set is never deleted by sync.';

  // It is stored as it came, so that fields added by a newer app reach the user's other devices.
  const json = payload && JSON.stringify(payload);
  if (json && Buffer.byteLength(json) > MAX_PAYLOAD_BYTES)
    return `A record may be at most ${MAX_PAYLOAD_BYTES} bytes.`;
  const { part_of, started_at } = placeOf(entity, payload);
  return {
    entity,
    entity_id: entityId,
    updated_at: updatedAt,
    write_id: writeId,
    payload: json,
    part_of,
    started_at,
  };
}

export function readChange(change: unknown): Offered | PushResult {
  const checked = check(change);
  if (typeof checked !== 'string') return checked;
  const writeId = (change as { writeId?: unknown } | null)?.writeId;
  return { writeId: typeof writeId === 'string' ? writeId : '', status: 'rejected', message: checked };
}
