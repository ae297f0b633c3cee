import type { Feedback, Outing } from '../model/outing';
import type { Rating } from '../model/vocabulary';

/** A row of the checklist on Rate Session. */
export interface TickRow {
  readonly outing: Outing;
  readonly suggested: boolean;
  readonly skipped: number;
}

function rowFor(outing: Outing, rating: 'easy' | 'hard'): TickRow {
  const { sets, setsDue, asked } = outing;
  const skipped = Math.max(0, setsDue - sets.length);
  const atTop = sets.every((set) => set.reps >= (asked?.repMax ?? Infinity));
  const under = sets.some((set) => set.reps < (asked?.repMin ?? 0));
  return { outing, skipped, suggested: rating === 'easy' ? atTop : under || skipped > 0 };
}

/** The lifts to list for a rating. If none stands out, all are ticked. */
export function tickRows(outings: readonly Outing[], rating: Rating): TickRow[] {
  if (rating === 'right') return [];
  const rows = outings
    .filter(({ sets, setsDue }) => sets.length > 0 || (rating === 'hard' && setsDue > 0))
    .map((outing) => rowFor(outing, rating));
  return rows.some((row) => row.suggested) ? rows : rows.map((row) => ({ ...row, suggested: true }));
}

/** A rating with the ticks that the app suggests for it. */
export function suggestedFeedback(outings: readonly Outing[], rating: Rating): Feedback {
  const ticked = tickRows(outings, rating).flatMap(({ outing, suggested }) => (suggested ? [outing.id] : []));
  return { rating, ticked, options: {} };
}
