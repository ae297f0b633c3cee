import * as z from 'zod/mini';

import { effortCount, identifier, kilograms, repRange, seconds, smallCount } from './fields';
import { PLACES } from './vocabulary';

/** For a hold the reps are seconds, and for an assisted lift the weight is the assistance. */
export const prescriptionSchema = z.object({
  exerciseId: identifier,
  place: z.enum(PLACES),
  sets: smallCount,
  repMin: effortCount,
  repMax: effortCount,
  targetReps: effortCount,
  targetWeightKg: kilograms,
  /** The weights of the first rows, where they rise to `targetWeightKg`. */
  rampKg: z.optional(z.array(kilograms).check(z.maxLength(20))),
  restSec: seconds,
  /** The weight is still being found. */
  isGuess: z.boolean(),
  /** The goal's range or the user's own, and the weight before a lighter day took some off. */
  usual: z.optional(z.extend(repRange, { weightKg: kilograms })),
  /** Names the weights that could be loaded at the time. */
  weightsKey: z.optional(identifier),
  /** A heavier weight that proved too hard, for as long as the lift is under it. */
  tooHardKg: z.optional(kilograms),
});
/** What the user is asked to do for one lift. */
export type Prescription = Readonly<z.infer<typeof prescriptionSchema>>;

export function liftId({ place, exerciseId }: Pick<Prescription, 'place' | 'exerciseId'>): string {
  return `${place}:${exerciseId}`;
}
