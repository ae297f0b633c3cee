import { prescribe } from '../adapt/prescribe';
import type { Edit } from '../model/edits';
import type { Prescription } from '../model/prescription';
import type { TrainingState } from '../model/state';
import type { UsualPlace } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { canReplace, replacing, type Replacement } from '../plan/replace';
import { sessionExerciseFor } from './lifecycle';
import { withRecord, type OpenSession } from './openSession';
import { planSession } from './planned';
import { withSetsSoFar } from './refit';
import { isDone, liftsOf, slotsOf, type Slot } from './slots';

function setsRemaining(slot: Slot): number {
  const { sets, swappedOutSets } = slot.exercise;
  return Math.max(0, sets - swappedOutSets - slot.rows.filter(isDone).length);
}

/** Passes the sets that remain to another exercise. Sets already done stay with the one they were done on. */
function passSetsTo(
  open: OpenSession,
  slot: Slot,
  to: Prescription,
  swappedFromId: string | null,
  id: string,
): OpenSession {
  const from = slot.exercise;
  const remaining = setsRemaining(slot);
  const position = {
    id,
    sessionId: from.sessionId,
    order: from.order,
    swapNumber: from.swapNumber + 1,
    swappedFromId,
  };
  const next = sessionExerciseFor({ ...to, sets: Math.max(1, remaining), restSec: from.restSec }, position);
  const closed = { ...from, swappedOutSets: from.swappedOutSets + remaining };
  return { ...open, exercises: [...withRecord(open.exercises, closed), { ...next, skipped: from.skipped }] };
}

export interface SwapOption {
  readonly prescription: Prescription;
  /** False when the plan no longer holds the exercise, or the session in the plan already has this one. */
  readonly keepable: boolean;
}

function plannedId({ exercise }: Slot): string {
  return exercise.swappedFromId ?? exercise.exerciseId;
}

/** The change that "keep in plan" makes: in every session that can take it, or else in this one alone. */
function planChange(
  state: TrainingState,
  open: OpenSession,
  slot: Slot,
  toId: string,
): Replacement | undefined {
  const everywhere = { place: slot.exercise.place, fromId: plannedId(slot), toId };
  return [everywhere, { ...everywhere, templateIndex: open.session.templateIndex ?? undefined }].find(
    (change) => canReplace(state.plan, change),
  );
}

export function swapOptions(state: TrainingState, open: OpenSession, slot: Slot): SwapOption[] {
  const from = slot.exercise;
  const known = withSetsSoFar(state, open);
  const others = liftsOf(slotsOf(open)).filter(({ exercise }) => exercise.order !== from.order);
  const exclude = others.map(({ exercise }) => exercise.exerciseId);
  return alternativesFor(state, { exerciseId: from.exerciseId, place: from.place, exclude }).map(
    ({ id }) => ({
      prescription: prescribe(known, {
        exerciseId: id,
        place: from.place,
        sets: Math.max(1, setsRemaining(slot)),
        restSec: from.restSec,
        lighter: open.session.lighter,
      }),
      keepable: id === plannedId(slot) || planChange(state, open, slot, id) !== undefined,
    }),
  );
}

export interface SwapChoice {
  readonly sessionExerciseId: string;
  readonly exerciseId: string;
  readonly keepInPlan: boolean;
}

export function swapExercise(
  state: TrainingState,
  open: OpenSession,
  choice: SwapChoice,
  id: string,
): { edits: Edit[]; open: OpenSession } {
  const slot = slotsOf(open).find(({ exercise }) => exercise.id === choice.sessionExerciseId);
  const option =
    slot &&
    swapOptions(state, open, slot).find(({ prescription }) => prescription.exerciseId === choice.exerciseId);
  if (!slot || !option) return { edits: [], open };
  const change = choice.keepInPlan ? planChange(state, open, slot, choice.exerciseId) : undefined;
  const inPlan = change !== undefined || choice.exerciseId === plannedId(slot);
  return {
    edits: change ? replacing(state, change) : [],
    open: passSetsTo(open, slot, option.prescription, inPlan ? null : plannedId(slot), id),
  };
}

/** The two forms of a session match only within the plan that it started from. */
export function canChangePlace(state: TrainingState, open: OpenSession): boolean {
  return (
    state.profile.location === 'both' &&
    state.plan.templates[open.session.templateIndex ?? -1]?.key === open.session.templateKey
  );
}

export function changePlace(
  state: TrainingState,
  open: OpenSession,
  place: UsualPlace,
  newId: () => string,
): OpenSession {
  if (place === open.session.place || !canChangePlace(state, open)) return open;
  const { lighter } = open.session;
  const templateIndex = open.session.templateIndex ?? undefined;
  const there = planSession(state, { place, templateIndex, lighter }).exercises;
  return slotsOf(open).reduce<OpenSession>(
    (moved, slot) => {
      const counterpart = there[slot.exercise.order];
      const stays = !counterpart || slot.exercise.place === place || slot.rows.every(isDone);
      return stays ? moved : passSetsTo(moved, slot, counterpart, null, newId());
    },
    { ...open, session: { ...open.session, place } },
  );
}
