import { createHash } from 'node:crypto';

import type { Exercise } from '@/core/model/exercise';
import type { PerformedExercise, PerformedSession, Prescription } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { EXPERIENCES, needsWeight, type Rating } from '@/core/model/vocabulary';
import { estimatedMaxKg } from '@/core/weights/epley';
import { loadableFor } from '@/core/weights/loadable';

/** The part of the body that a bodyweight exercise moves. Added weight goes on top of it. */
const BODY_KG = 45;
/** How much more strength a bodyweight exercise needs for each level of difficulty. */
const PER_LEVEL = 1.15;

export interface Workout {
  readonly performed: PerformedSession;
  readonly rating: Rating;
  /** For each exercise, the reps that its last prescribed set had in it. */
  readonly capacities: readonly number[];
}

/** Difficulty, with half a level between neighbouring variations that share one. */
function levelOf({ catalogue }: TrainingState, { difficulty, easierId }: Exercise): number {
  const sharesLevel = easierId !== undefined && catalogue.get(easierId).difficulty === difficulty;
  return difficulty + (sharesLevel ? 0.5 : 0);
}

/** Too hard if more lifts fell short than had 3 reps to spare, and the other way round. A tie is too hard. */
function ratingFor(lifts: readonly PerformedExercise[], capacities: readonly number[]): Rating {
  const felt = lifts.flatMap((lift, index) =>
    lift.doneSets.length ? [{ ...lift, reps: capacities[index] ?? 0 }] : [],
  );
  const short = felt.filter(({ reps, repMin }) => reps < repMin).length;
  const spare = felt.filter(({ reps, repMax }) => reps >= repMax + 3).length;
  return spare > short ? 'easy' : short > 0 ? 'hard' : 'right';
}

/**
 * An invented lifter with a hidden strength. The returned function trains one session: the suggested weight, or
 * the nearest that `state` can load, for as many reps as they can up to the top of the range.
 */
export function inventLifter(state: TrainingState, seed: string): (session: PerformedSession) => Workout {
  const { catalogue, profile, preferences } = state;
  const chance = (what: string): number =>
    createHash('md5').update(`${seed}:${what}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number, what: string): number => low + (high - low) * chance(what);
  const hasBackpack = chance('backpack') < 0.5;
  /** Variations of one family share their gains. */
  const trained = new Map<string, { readonly outings: number; readonly gain: number }>();
  let day = 0;
  let kept = 1;

  function maxKg(exercise: Exercise): number {
    const levelsUnder = EXPERIENCES.indexOf(profile.experience) + 1 - levelOf(state, exercise);
    const usualKg = needsWeight(exercise.load)
      ? exercise.startWeightKg[profile.experience]
      : BODY_KG * PER_LEVEL ** levelsUnder;
    const build = between(0.9, 1.2, 'build') * between(0.92, 1.08, exercise.id);
    return estimatedMaxKg(usualKg, 12) * build * kept * (trained.get(exercise.family)?.gain ?? 1);
  }

  function attempt(lift: Prescription, form: number): { readonly weightKg: number; readonly reps: number[] } {
    const exercise = catalogue.get(lift.exerciseId);
    const loaded = needsWeight(exercise.load);
    const weightKg =
      loaded || hasBackpack
        ? loadableFor(preferences, lift.place, exercise.load).nearest(lift.targetWeightKg)
        : 0;
    const fresh = 30 * ((maxKg(exercise) * form) / (weightKg + (loaded ? 0 : BODY_KG)) - 1);
    return {
      weightKg,
      reps: Array.from({ length: lift.sets }, (_, set) => Math.max(0, Math.floor(fresh - set / 2))),
    };
  }

  function grow({ exerciseId }: Prescription): void {
    const { family } = catalogue.get(exerciseId);
    const { outings, gain } = trained.get(family) ?? { outings: 0, gain: 1 };
    trained.set(family, { outings: outings + 1, gain: gain * (1 + 0.01 / (1 + outings / 25)) });
  }

  return (session) => {
    day += 1;
    if (chance(`gap ${day}`) < 0.03) kept *= 0.97;
    const form = chance(`tired ${day}`) < 0.25 ? 0.96 : 1;
    const allSets = session.exercises.reduce((sum, lift) => sum + lift.sets, 0);
    let setsLeft =
      chance(`cut ${day}`) < 0.08 ? Math.ceil(allSets * between(0.4, 0.9, `stop ${day}`)) : allSets;
    const capacities: number[] = [];
    const exercises = session.exercises.map((lift) => {
      const { weightKg, reps } = attempt(lift, form);
      const doneSets = reps
        .slice(0, setsLeft)
        .map((most) => ({ weightKg, reps: Math.min(most, lift.repMax) }));
      capacities.push(reps.at(-1) ?? 0);
      setsLeft -= doneSets.length;
      if (doneSets.length > 0) grow(lift);
      return { ...lift, doneSets };
    });
    return { performed: { ...session, exercises }, rating: ratingFor(exercises, capacities), capacities };
  };
}
