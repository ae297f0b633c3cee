import * as z from 'zod/mini';

import { identifier, repCount, seconds, smallCount, wholeNumber } from './fields';
import { MAX_DAYS_PER_WEEK, PLACES } from './vocabulary';

/** One position in one template at one place. The target weight belongs to the exercise: see `LiftProgress`. */
export const planSlotSchema = z.object({
  place: z.enum(PLACES),
  templateIndex: smallCount,
  order: smallCount,
  exerciseId: identifier,
  /** What generation put here. It differs from `exerciseId` after a variation or a kept swap. */
  generatedId: identifier,
  sets: smallCount,
  repMin: repCount,
  repMax: repCount,
  restSec: seconds,
});
export type PlanSlot = Readonly<z.infer<typeof planSlotSchema>>;

/** A plan and its slots sync as one record, so a merge can never put an exercise in a session twice. */
export const planSchema = z.object({
  id: identifier,
  templateCount: wholeNumber(1, MAX_DAYS_PER_WEEK),
  nextTemplateIndex: smallCount,
  version: z.int(),
  slots: z.array(planSlotSchema),
});
export type Plan = Readonly<z.infer<typeof planSchema>>;
