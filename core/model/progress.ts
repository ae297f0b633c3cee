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
});
export type LiftProgress = Readonly<z.infer<typeof liftProgressSchema>>;

export function progressId(place: Place, exerciseId: string): string {
  return `${place}:${exerciseId}`;
}
