import * as z from 'zod/mini';

import { identifier, kilograms, repCount } from './fields';
import { GOALS, PLACES, type Place } from './vocabulary';

/** What is remembered about one exercise at one place. */
export const liftProgressSchema = z.object({
  id: identifier,
  place: z.enum(PLACES),
  exerciseId: identifier,
  /** The goal these numbers were earned under. They are rescaled on reading when the goal has changed. */
  goal: z.enum(GOALS),
  targetWeightKg: kilograms,
  repMin: repCount,
  repMax: repCount,
  targetReps: repCount,
  /** The weight is an estimate for a variation that has not been logged yet. */
  isGuess: z.optional(z.boolean()),
  /** "Too hard" has moved the user from this exercise to an easier one before. */
  steppedDown: z.optional(z.boolean()),
  /** The weight that "too hard" last eased them down from, until they are past it. */
  easedFromKg: z.optional(kilograms),
  /** They logged no added weight when told to, so this bodyweight exercise no longer asks for any. */
  staysUnweighted: z.optional(z.boolean()),
});
export type LiftProgress = Readonly<z.infer<typeof liftProgressSchema>>;

export function progressId(place: Place, exerciseId: string): string {
  return `${place}:${exerciseId}`;
}
