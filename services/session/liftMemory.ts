import type { DoneSet } from '@/core/model/session';
import type { Place } from '@/core/model/vocabulary';
import { performedSession } from '@/core/session/stations';
import { readOutings } from '@/db/recentSessions';
import { readRecord } from '@/db/records';
import type { Store } from '@/db/store';

const LOOK_BACK_OUTINGS = 4;

export interface LiftMemory {
  /** The last outing at this place, or else the last one at the other. */
  readonly lastTime: { readonly place: Place; readonly sets: readonly DoneSet[] } | null;
  readonly note: string;
}

export function loadLiftMemory(store: Store, exerciseId: string, place: Place): Promise<LiftMemory> {
  return store.read(async (sql) => {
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

export function saveNote(store: Store, note: { id: string; text: string }): Promise<void> {
  return store.write((tx) => tx.save('note', [{ id: note.id, text: note.text.trim() }]));
}
