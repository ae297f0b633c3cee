import type { DoneSet } from '@/core/model/session';
import type { Place } from '@/core/model/vocabulary';
import { performedSession } from '@/core/session/slots';
import { readOutings } from '@/db/recentSessions';
import { readRecord } from '@/db/records';
import type { DeviceDb } from '@/db/database';

const LOOK_BACK_OUTINGS = 4;

export interface LiftMemory {
  /** The last outing at this place, or else the last one at the other. */
  readonly lastTime: { readonly place: Place; readonly sets: readonly DoneSet[] } | null;
  readonly note: string;
}

export function loadLiftMemory(db: DeviceDb, exerciseId: string, place: Place): Promise<LiftMemory> {
  return db.read(async (sql) => {
    const outings = (await readOutings(sql, exerciseId, LOOK_BACK_OUTINGS))
      .flatMap((log) => performedSession(log).exercises)
      .filter((lift) => lift.exerciseId === exerciseId && lift.doneSets.length > 0);
    const last = outings.find((lift) => lift.place === place) ?? outings[0];
    return {
      lastTime: last ? { place: last.place, sets: last.doneSets } : null,
      note: (await readRecord(sql, 'note', exerciseId))?.text ?? '',
    };
  });
}

export function saveNote(db: DeviceDb, note: { id: string; text: string }): Promise<void> {
  return db.write((tx) => tx.save('note', [{ id: note.id, text: note.text.trim() }]));
}
