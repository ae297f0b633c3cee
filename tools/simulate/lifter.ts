import { createHash } from 'node:crypto';

import type { Exercise } from '@/core/model/exercise';
import type { TrainingState } from '@/core/model/state';
import { EXPERIENCES, needsWeight } from '@/core/model/vocabulary';

/** The part of the body that a bodyweight exercise moves. Added weight goes on top of it. */
const BODY_KG = 45;
/** How much more strength a bodyweight exercise needs for each level of difficulty. */
const PER_LEVEL = 1.15;
const NEXT_SET_SHARE = 0.94;

/** An invented person with a hidden strength. Nothing here is shared with the rules that it judges. */
export interface Lifter {
  readonly strength: number;
  /** Goes on to the top of the range, where others do only the reps filled in. */
  readonly goesToTop: boolean;
  /** The share of their true spare reps that they report. */
  readonly reports: number;
  newDay(): void;
  /** The reps that set number `set`, from 0, has in it today. */
  capacity(exercise: Exercise, weightKg: number, set: number): number;
  trained(exercise: Exercise): void;
}

export function inventLifter({ catalogue, profile }: TrainingState, seed: string): Lifter {
  const chance = (what: string): number =>
    createHash('md5').update(`${seed}:${what}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number, what: string): number => low + (high - low) * chance(what);
  const strength = between(0.6, 2.4, 'strength');
  const curve = between(26, 38, 'curve');
  /** Variations of one family share their gains. */
  const gains = new Map<string, { readonly outings: number; readonly gain: number }>();
  let day = 0;

  /** Difficulty, with half a level between neighbouring variations that share one. */
  function levelOf({ difficulty, easierId }: Exercise): number {
    return (
      difficulty + (easierId !== undefined && catalogue.get(easierId).difficulty === difficulty ? 0.5 : 0)
    );
  }

  /** The first guess is taken to imply 12 reps. Strength counts for less where the body is the load, as it grows too. */
  function maxKg(exercise: Exercise): number {
    const levelsUnder = EXPERIENCES.indexOf(profile.experience) + 1 - levelOf(exercise);
    const twelveRepKg = needsWeight(exercise.load)
      ? exercise.startWeightKg[profile.experience] * strength
      : BODY_KG * PER_LEVEL ** levelsUnder * strength ** 0.25;
    const build = between(0.9, 1.1, exercise.family) * between(0.95, 1.05, exercise.id);
    const form = chance(`tired ${day}`) < 0.25 ? 0.96 : 1;
    return twelveRepKg * (1 + 12 / curve) * build * form * (gains.get(exercise.family)?.gain ?? 1);
  }

  return {
    strength,
    goesToTop: chance('top') < 0.5,
    reports: between(0.6, 1.1, 'reports'),
    newDay: () => void (day += 1),
    capacity(exercise, weightKg, set) {
      const fresh = curve * (maxKg(exercise) / (weightKg + (needsWeight(exercise.load) ? 0 : BODY_KG)) - 1);
      return Math.max(0, Math.floor(fresh * NEXT_SET_SHARE ** set));
    },
    trained({ family }) {
      const { outings, gain } = gains.get(family) ?? { outings: 0, gain: 1 };
      gains.set(family, { outings: outings + 1, gain: gain * (1 + 0.01 / (1 + outings / 25)) });
    },
  };
}
