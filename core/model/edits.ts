import type { Entity, RecordOf } from './entities';

/** One record to write. The rules return these, and a transaction applies them. */
export interface Edit {
  readonly entity: Entity;
  readonly id: string;
  /** With null the record is deleted. */
  readonly record: object | null;
}

export function saving<E extends Entity>(entity: E, records: readonly RecordOf<E>[]): Edit[] {
  return records.map((record) => ({ entity, id: record.id, record }));
}

export function removing(entity: Entity, ids: readonly string[]): Edit[] {
  return ids.map((id) => ({ entity, id, record: null }));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Whether two values would be stored alike, whatever the order of their fields. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => sameValue(a[key], b[key]));
}

/** Puts back the fields of `held` that this version cannot read. `readable` is what it can read of `held`. */
export function withUnknownFields<T>(edited: T, held: unknown, readable: unknown): T {
  if (!isObject(edited) || !isObject(held) || !isObject(readable) || Array.isArray(edited)) return edited;
  const merged: Record<string, unknown> = { ...edited };
  for (const key of Object.keys(held)) {
    merged[key] = key in readable ? withUnknownFields(edited[key], held[key], readable[key]) : held[key];
  }
  return merged as T;
}
