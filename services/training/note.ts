import type { DeviceDb } from '@/db/database';
import { readRecord } from '@/db/records';

/** The user's note on an exercise, or an empty string. */
export async function loadNote(db: DeviceDb, exerciseId: string): Promise<string> {
  const note = await db.read((sql) => readRecord(sql, 'note', exerciseId));
  return note?.text ?? '';
}

export function saveNote(db: DeviceDb, { id, text }: { id: string; text: string }): Promise<void> {
  return db.write((tx) => tx.save('note', [{ id, text: text.trim() }]));
}
