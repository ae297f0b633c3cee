import { removing, saving, type Edit } from '../model/edits';
import type { SessionLog, SetLog } from '../model/session';
import { PLACES, type Place } from '../model/vocabulary';
import { unplannedLift } from '../session/lifecycle';
import { logEdits } from '../session/records';
import { liftIdFor } from './ids';
import type { MatchedLift } from './matching';
import { setsBrought } from './overlap';
import type { FileSession } from './readHistory';

/** What an import adds for one session of the file. */
export interface Addition extends Omit<FileSession, 'lifts'> {
  readonly id: string;
  readonly lifts: readonly MatchedLift[];
  /** Given when the session is in History already, and `lifts` are the sets that it has gained. */
  readonly held?: SessionLog;
}

export interface Import {
  readonly importedAt: number;
  /** For a file that names none. */
  readonly place: Place;
}

function withLifts(log: SessionLog, lifts: readonly MatchedLift[], place: Place, mark: object): SessionLog {
  const { id: sessionId, startedAt: loggedAt } = log.session;
  const exercises = new Map(log.exercises.map((lift) => [lift.id, lift]));
  const sets: SetLog[] = [];
  const brought = setsBrought(log);
  for (const lift of lifts) {
    const exerciseId = lift.exercise.id;
    const held = log.exercises.findLast((other) => other.exerciseId === exerciseId);
    const order = Math.max(-1, ...[...exercises.values()].map((other) => other.order)) + 1;
    const id = held?.id ?? liftIdFor(sessionId, order, lift.nameKey);
    const last = Math.max(
      0,
      ...brought.filter((set) => set.sessionExerciseId === id).map((set) => set.setNumber),
    );
    const count = last + lift.sets.length;
    const liftPlace = PLACES.find((known) => known === lift.place) ?? place;
    exercises.set(
      id,
      held
        ? { ...held, sets: count, rowCount: count }
        : unplannedLift({ id, sessionId, order, exerciseId, place: liftPlace, sets: count }),
    );
    lift.sets.forEach((set, index) => {
      const setNumber = last + index + 1;
      sets.push({
        id: `${id}:${setNumber}`,
        sessionId,
        sessionExerciseId: id,
        setNumber,
        ...set,
        done: true,
        loggedAt,
        ...mark,
      });
    });
  }
  return { session: log.session, exercises: [...exercises.values()], sets };
}

/** An imported session has no template, so it does not move the rotation. */
export function additionEdits(addition: Addition, { importedAt, place }: Import): Edit[] {
  const { id, name, startedAt, durationSec = 0, lifts, held } = addition;
  if (held) return logEdits(withLifts(held, lifts, held.session.place, { importedAt }));
  const session: SessionLog['session'] = {
    id,
    name: name || 'Imported session',
    focus: '',
    source: 'import',
    importedAt,
    templateIndex: null,
    place: PLACES.find((known) => known === lifts.at(-1)?.place) ?? place,
    lighter: false,
    startedAt,
    sequence: startedAt,
    endedAt: startedAt + Math.round(durationSec * 1000),
    status: 'completed',
    reopened: false,
    rating: null,
    decisions: {},
  };
  return logEdits(withLifts({ session, exercises: [], sets: [] }, lifts, place, {}));
}

/** A set is never deleted, so an import takes one back by unticking it. */
export function takingBack(sets: readonly SetLog[], importedAt: number): Edit[] {
  return saving(
    'setLog',
    sets.map((set) => ({ ...set, done: false, importedAt })),
  );
}

/** The parts of a deleted session stay behind its tombstone, and must not reappear when its id is used again. */
export function clearingRemains(parts: readonly Edit[], importedAt: number): Edit[] {
  return parts.flatMap(({ entity, id, record }) =>
    entity === 'setLog' ? takingBack([record as SetLog], importedAt) : removing(entity, [id]),
  );
}
