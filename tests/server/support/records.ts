import { randomUUID } from 'node:crypto';

import type { RecordVersion } from '@/core/sync/merge';

const NOON = Date.UTC(2026, 5, 1, 12);

export function setLog(
  id: string,
  overrides: Partial<RecordVersion> = {},
  fields: object = {},
): RecordVersion {
  const payload = {
    id,
    sessionId: id,
    sessionExerciseId: id,
    setNumber: 1,
    weightKg: 62.5,
    reps: 8,
    done: true,
    loggedAt: NOON,
    ...fields,
  };
  return {
    entity: 'setLog',
    entityId: id,
    op: 'upsert',
    payload,
    updatedAt: NOON,
    writeId: randomUUID(),
    ...overrides,
  };
}

export function note(
  id: string,
  text: string,
  updatedAt = NOON,
  writeId: string = randomUUID(),
): RecordVersion {
  return { entity: 'note', entityId: id, op: 'upsert', payload: { id, text }, updatedAt, writeId };
}

export function tombstone(of: RecordVersion): RecordVersion {
  return { ...of, op: 'delete', payload: null, updatedAt: of.updatedAt + 1, writeId: randomUUID() };
}

export function setLogs(count: number): RecordVersion[] {
  return Array.from({ length: count }, () => setLog(randomUUID()));
}
