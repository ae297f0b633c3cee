import type { PerformedExercise, PerformedSession } from '../model/session';

import { distinctLifts, setsDue } from './sets';

/** A row of the checklist on Rate Session. */
export interface TickRow {
  /** The exercise's id in the session. */
  readonly id: string;
  readonly suggested: boolean;
  readonly reason: string;
}

function rowFor(lift: PerformedExercise, rating: 'easy' | 'hard'): TickRow {
  const { id, doneSets } = lift;
  const skipped = Math.max(0, setsDue(lift) - doneSets.length);
  const skippedText = `${skipped} ${skipped === 1 ? 'set' : 'sets'} skipped`;
  if (doneSets.length === 0) return { id, suggested: true, reason: skippedText };

  const atTop = doneSets.every((set) => set.reps >= lift.repMax);
  const under = doneSets.some((set) => set.reps < lift.repMin);
  const standing = atTop ? 'top of the range' : under ? `under ${lift.repMin} reps` : 'within the range';
  const logged = `${doneSets.map((set) => set.reps).join(', ')}: ${standing}`;
  return {
    id,
    suggested: rating === 'easy' ? atTop : under || skipped > 0,
    reason: skipped > 0 ? `${logged}, ${skippedText}` : logged,
  };
}

/** The exercises to list for a rating. If none stands out, all are ticked. */
export function suggestTicks(performed: PerformedSession, rating: 'easy' | 'hard'): TickRow[] {
  const rows = distinctLifts(performed.exercises)
    .filter((lift) => rating === 'hard' || lift.doneSets.length > 0)
    .map((lift) => rowFor(lift, rating));
  return rows.some((row) => row.suggested) ? rows : rows.map((row) => ({ ...row, suggested: true }));
}
