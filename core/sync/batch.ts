import type { RecordVersion } from './merge';
import { MAX_PUSH_BYTES } from './protocol';

/** Room for the checkpoint and the brackets around the changes. */
const WRAPPING_BYTES = 1024;

/** The first of these that fit in one push of this size, and at least one. */
export function batchOf(queued: readonly RecordVersion[], bytes: number): readonly RecordVersion[] {
  const encoder = new TextEncoder();
  let room = Math.min(bytes, MAX_PUSH_BYTES - WRAPPING_BYTES);
  const firstLeft = queued.findIndex(
    (version) => (room -= encoder.encode(JSON.stringify(version)).length) < 0,
  );
  return firstLeft < 0 ? queued : queued.slice(0, Math.max(firstLeft, 1));
}
