import type { Exercise } from '@/core/model/exercise';
import type { PerformedSession } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { placesOf, type Place } from '@/core/model/vocabulary';
import { planSession, type PlannedSession } from '@/core/plan/today';
import { fromKg } from '@/core/weights/units';

import { replayFinish } from './finish';
import { CATALOGUE, stateWith } from './profile';
import { parseRequest, type NextRequest } from './requests';

interface Replay {
  readonly state?: TrainingState;
  /** The last `next`, until it is finished. */
  readonly open?: PerformedSession;
}

function exerciseReply({
  cues,
  mistake,
  aliases,
  startWeightKg,
  stapleFor,
  family,
  ...fields
}: Exercise): object {
  return fields;
}

function placeFor({ profile }: TrainingState, { place }: NextRequest): Place {
  const places = placesOf(profile.location);
  const [chosen, another] = place ? places.filter((own) => own === place) : places;
  if (!chosen || another) throw new Error(`next.place: this profile trains at ${places.join(' or ')}`);
  return chosen;
}

function sessionReply({ preferences }: TrainingState, { exercises, ...session }: PlannedSession): object {
  return {
    ...session,
    exercises: exercises.map(({ exerciseId, place, targetWeightKg, ...dose }) => ({
      ...exerciseReply(CATALOGUE.get(exerciseId)),
      ...dose,
      weight: fromKg(targetWeightKg, preferences.units),
    })),
  };
}

/** A planned session with nothing logged yet. Its exercises go by their catalogue ids. */
export function begun(
  { plan }: TrainingState,
  { templateIndex, lighter, exercises }: PlannedSession,
): PerformedSession {
  const untouched = { swappedFromId: null, swappedOutSets: 0, doneSets: [] };
  return {
    planId: plan.id,
    templateIndex,
    lighter,
    exercises: exercises.map((lift) => ({ ...lift, ...untouched, id: lift.exerciseId })),
  };
}

function step({ state, open }: Replay, line: string): Replay & { readonly reply: object } {
  const { setup, edit, next, finish, catalogue } = parseRequest(line);
  if (catalogue) return { state, open, reply: { exercises: CATALOGUE.exercises.map(exerciseReply) } };
  if (setup) return { state: stateWith(setup), reply: { ok: true } };
  if (!state) throw new Error('There is no user yet: send "setup" first');
  if (edit) return { state: stateWith(edit, state), open, reply: { ok: true } };
  if (next) {
    const planned = planSession(state, { ...next, place: placeFor(state, next) });
    return { state, open: begun(state, planned), reply: sessionReply(state, planned) };
  }
  if (!open || !finish) throw new Error('There is no session to finish: send "next" first');
  return replayFinish(state, open, finish);
}

/** Returns the function that answers each line. A bad line changes nothing. */
export function openReplay(): (line: string) => object {
  let replay: Replay = {};
  return (line) => {
    try {
      const { reply, ...after } = step(replay, line);
      replay = after;
      return reply;
    } catch (error) {
      const { message } = error as Error;
      return { error: error instanceof SyntaxError ? `The line is not JSON: ${message}` : message };
    }
  };
}
