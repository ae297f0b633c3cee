import { prescribe } from '../adapt/prescribe';
import { setsDue } from '../adapt/sets';
import type { Prescription } from '../model/session';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { canReplace, type Replacement } from '../plan/replace';
import { replaceForGood } from '../plan/replaceForGood';
import { planSession } from '../plan/today';
import { sessionExerciseFor } from './lifecycle';
import { withRecord, type OpenSession } from './open';
import { isDone, liftsOf, performedOf, stationsOf, type Station } from './stations';

function setsRemaining(station: Station): number {
  const performed = performedOf(station);
  return Math.max(0, setsDue(performed) - performed.doneSets.length);
}

/** Passes the sets that remain to another exercise. Sets already done stay with the one they were done on. */
function handOver(
  open: OpenSession,
  station: Station,
  to: Prescription,
  swappedFromId: string | null,
  id: string,
): OpenSession {
  const from = station.exercise;
  const remaining = setsRemaining(station);
  const position = { id, sessionId: from.sessionId, order: from.order, turn: from.turn + 1, swappedFromId };
  const next = sessionExerciseFor({ ...to, sets: Math.max(1, remaining), restSec: from.restSec }, position);
  const closed = { ...from, handedOverSets: from.handedOverSets + remaining };
  return { ...open, exercises: [...withRecord(open.exercises, closed), { ...next, skipped: from.skipped }] };
}

export interface SwapOption {
  readonly prescription: Prescription;
  /** False when the plan no longer holds the exercise, or the session in the plan already has this one. */
  readonly keepable: boolean;
}

function plannedId({ exercise }: Station): string {
  return exercise.swappedFromId ?? exercise.exerciseId;
}

/** The change that "keep in plan" makes: in every session that can take it, or else in this one alone. */
function planChange(
  state: TrainingState,
  open: OpenSession,
  station: Station,
  toId: string,
): Replacement | undefined {
  const everywhere = { place: station.exercise.place, fromId: plannedId(station), toId };
  return [everywhere, { ...everywhere, templateIndex: open.session.templateIndex }].find((change) =>
    canReplace(state.plan, change),
  );
}

export function swapOptions(state: TrainingState, open: OpenSession, station: Station): SwapOption[] {
  const from = station.exercise;
  const others = liftsOf(stationsOf(open)).filter(({ exercise }) => exercise.order !== from.order);
  const exclude = others.map(({ exercise }) => exercise.exerciseId);
  return alternativesFor(state, { exerciseId: from.exerciseId, place: from.place, exclude }).map(
    ({ id }) => ({
      prescription: prescribe(state, {
        exerciseId: id,
        place: from.place,
        sets: Math.max(1, setsRemaining(station)),
        restSec: from.restSec,
        lighter: open.session.lighter,
        standsInFor: from,
      }),
      keepable: id === plannedId(station) || planChange(state, open, station, id) !== undefined,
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
): { state: TrainingState; open: OpenSession } {
  const station = stationsOf(open).find(({ exercise }) => exercise.id === choice.sessionExerciseId);
  const option =
    station &&
    swapOptions(state, open, station).find(
      ({ prescription }) => prescription.exerciseId === choice.exerciseId,
    );
  if (!station || !option) return { state, open };
  const change = choice.keepInPlan ? planChange(state, open, station, choice.exerciseId) : undefined;
  const inPlan = change !== undefined || choice.exerciseId === plannedId(station);
  return {
    state: change ? replaceForGood(state, change) : state,
    open: handOver(open, station, option.prescription, inPlan ? null : plannedId(station), id),
  };
}

/** The two forms of a session match only within the plan that it started from. */
export function canChangePlace(state: TrainingState, open: OpenSession): boolean {
  return state.profile.location === 'both' && state.plan.id === open.session.planId;
}

export function changePlace(
  state: TrainingState,
  open: OpenSession,
  place: Place,
  newId: () => string,
): OpenSession {
  if (place === open.session.place || !canChangePlace(state, open)) return open;
  const { templateIndex, lighter } = open.session;
  const there = planSession(state, { place, templateIndex, lighter }).exercises;
  return stationsOf(open).reduce<OpenSession>(
    (moved, station) => {
      const counterpart = there[station.exercise.order];
      const stays = !counterpart || station.exercise.place === place || station.rows.every(isDone);
      return stays ? moved : handOver(moved, station, counterpart, null, newId());
    },
    { ...open, session: { ...open.session, place } },
  );
}
