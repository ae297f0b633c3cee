import { parseDecimal, refused, type Parsed } from '../input/number';
import type { Catalogue } from '../model/exercise';
import type { Units } from '../model/vocabulary';
import { setNames } from '../stats/lifts';

import type { Draft } from './draft';
import { changesIn, faultsIn, readSet } from './draftSet';
import type { Mend, SetMend } from './mend';

const MAX_MINUTES = 24 * 60;

export function parseMinutes(typed: string): Parsed {
  const parsed = parseDecimal(typed.replace(/\s*min(ute)?s?\s*$/i, ''));
  if (parsed.ok && Number.isInteger(parsed.value) && parsed.value >= 1 && parsed.value <= MAX_MINUTES)
    return parsed;
  return refused(`Enter whole minutes, from 1 to ${MAX_MINUTES}.`);
}

export interface DraftReading {
  readonly mend: Mend;
  readonly isChanged: boolean;
  readonly minutesFault?: string;
  /** Why it cannot be saved: the first fault, and where it is. */
  readonly problem?: string;
}

/** What differs between the form and the session that it was opened with. */
export function readDraft(draft: Draft, opened: Draft, catalogue: Catalogue, units: Units): DraftReading {
  const minutes =
    draft.minutesText.trim() === opened.minutesText ? undefined : parseMinutes(draft.minutesText);
  const minutesFault = minutes?.ok === false ? minutes.message : undefined;
  const faults = minutesFault ? [`Duration: ${minutesFault}`] : [];
  const sets: SetMend[] = [];

  const keptIds = new Set(draft.lifts.flatMap((lift) => lift.sets.map(({ id }) => id)));
  for (const { exerciseId, sets: rows } of opened.lifts) {
    for (const { id, sessionExerciseId } of rows)
      if (!keptIds.has(id)) sets.push({ id, sessionExerciseId, exerciseId, shown: null });
  }
  for (const { exerciseId, sets: rows } of draft.lifts) {
    const exercise = catalogue.get(exerciseId);
    const names = setNames(rows);
    for (const [index, row] of rows.entries()) {
      const reading = readSet(row, exercise, units);
      faults.push(...faultsIn(reading).map((fault) => `${exercise.name}, ${names[index]}: ${fault}`));
      if (reading.weight.changed || reading.count.changed)
        sets.push({
          id: row.id,
          sessionExerciseId: row.sessionExerciseId,
          exerciseId,
          shown: changesIn(reading),
        });
    }
  }
  if (keptIds.size === 0) faults.push('A session needs at least one set. Add an exercise.');

  const startedAt = draft.startedAt === opened.startedAt ? undefined : draft.startedAt;
  return {
    mend: { startedAt, durationSec: minutes?.ok ? minutes.value * 60 : undefined, sets },
    isChanged: startedAt !== undefined || minutes !== undefined || sets.length > 0,
    minutesFault,
    problem: faults[0],
  };
}
