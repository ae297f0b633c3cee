import type { Edit } from '../model/edits';
import { isEvidence, type Decision, type Feedback, type Outing } from '../model/outing';
import { liftId } from '../model/prescription';
import type { TrainingState } from '../model/state';
import { replacing } from '../plan/replace';
import { withEdits } from '../plan/state';

import { recallAll, withOutings } from './recall';
import { prefersVariation, variationFor } from './variation';

export interface Finished {
  /** By the lift's id in the session. */
  readonly decisions: Readonly<Record<string, Decision>>;
  /** The variations that enter the plan. Weights and reps are not stored: they follow from the sets. */
  readonly edits: readonly Edit[];
  readonly outings: readonly Outing[];
  readonly state: TrainingState;
}

/** The session's other exercises at this lift's place. */
export function othersBeside(outing: Outing, outings: readonly Outing[]): string[] {
  return outings.filter(({ place }) => place === outing.place).map(({ exerciseId }) => exerciseId);
}

function movedToId(state: TrainingState, outing: Outing, session: readonly Outing[]): string | undefined {
  const lift = recallAll(state).get(liftId(outing));
  // An outing that a later one has overtaken, or that showed nothing new, leaves the plan alone.
  if (lift?.latest !== outing || lift.evidence.sequence !== outing.sequence) return undefined;
  const option = outing.decision?.option;
  const wanted =
    option === 'variation' ||
    ((option === undefined || option === 'lifted') && prefersVariation(state, lift));
  return wanted ? variationFor(state, lift, othersBeside(outing, session)) : undefined;
}

/** Decides what becomes of each lift of a rated session, in the session's order. */
export function finishSession(
  before: TrainingState,
  session: readonly Outing[],
  feedback: Feedback,
): Finished {
  const outings = session.map((outing): Outing & { decision: Decision } => {
    const decision = {
      ratingApplied: feedback.ticked.includes(outing.id),
      option: feedback.options[outing.id],
    };
    return { ...outing, rating: feedback.rating, decision };
  });
  const edits: Edit[] = [];
  let state = withOutings(before, outings.filter(isEvidence));
  for (const [index, outing] of outings.entries()) {
    const toId = movedToId(state, outing, session);
    if (toId === undefined) continue;
    const made = replacing(state, { place: outing.place, fromId: outing.exerciseId, toId });
    outings[index] = { ...outing, decision: { ...outing.decision, movedToId: toId } };
    edits.push(...made);
    state = withOutings(withEdits(state, made), [outings[index]]);
  }
  const decided = outings.filter(
    ({ decision }) => decision.ratingApplied || decision.option || decision.movedToId,
  );
  return {
    decisions: Object.fromEntries(decided.map(({ id, decision }) => [id, decision])),
    edits,
    outings,
    state,
  };
}
