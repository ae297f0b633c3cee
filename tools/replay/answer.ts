import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import type { Exercise } from '@/core/model/exercise';
import type { TrainingState } from '@/core/model/state';
import { placesOf, type Place } from '@/core/model/vocabulary';
import { planSession } from '@/core/session/planned';
import { fromKg } from '@/core/weights/units';
import { startSession } from '@/services/session/logging';

import { newTrainee, type Trainee } from '../trainee/trainee';

import { parseRequest, type NextRequest } from './requests';
import { discard, replayFinish, replaySet } from './sets';

const BETWEEN_SESSIONS_MS = 2 * 86_400_000;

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

async function replayNext(trainee: Trainee, request: NextRequest): Promise<object> {
  const options = { ...request, place: placeFor(await trainee.state(), request) };
  await discard(trainee);
  trainee.clock.now += BETWEEN_SESSIONS_MS;
  const state = await trainee.state();
  const { templateIndex, name, focus, place, lighter, estimatedMinutes, exercises } = planSession(
    state,
    options,
  );
  await startSession(trainee.db, options);
  const shown = (kg: number): number => fromKg(kg, state.preferences.units);
  const lifts = exercises.map(
    ({ exerciseId, sets, repMin, repMax, targetReps, restSec, isGuess, targetWeightKg, rampKg }) => ({
      ...exerciseReply(state.catalogue.get(exerciseId)),
      ...{ sets, repMin, repMax, targetReps, restSec, isGuess },
      weight: shown(targetWeightKg),
      weights: Array.from({ length: sets }, (_, row) => shown(rampKg?.[row] ?? targetWeightKg)),
    }),
  );
  return { templateIndex, name, focus, place, lighter, estimatedMinutes, exercises: lifts };
}

/** Returns the function that answers each line. A bad line changes nothing. */
export function openReplay(): (line: string) => Promise<object> {
  let trainee: Trainee | undefined;

  async function answer(line: string): Promise<object> {
    const { setup, edit, next, set, finish, catalogue } = parseRequest(line);
    if (catalogue) return { exercises: BUNDLED_CATALOGUE.exercises.map(exerciseReply) };
    if (setup) {
      await trainee?.db.close();
      trainee = await newTrainee(setup);
    } else if (!trainee) throw new Error('There is no user yet: send "setup" first');
    if (next) return replayNext(trainee, next);
    if (set) return replaySet(trainee, set);
    if (finish) return replayFinish(trainee, finish);
    if (edit) await trainee.edit(edit);
    return { ok: true };
  }

  return (line) =>
    answer(line).catch((error: Error) => ({
      error: error instanceof SyntaxError ? `The line is not JSON: ${error.message}` : error.message,
    }));
}
