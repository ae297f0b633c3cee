import * as z from 'zod/mini';

import { identifier, kilograms, repCount } from './fields';
import { PLACES, type Rating } from './vocabulary';

const liftTargetSchema = z.object({
  exerciseId: identifier,
  weightKg: kilograms,
  repMin: repCount,
  repMax: repCount,
  targetReps: repCount,
});
export type LiftTarget = Readonly<z.infer<typeof liftTargetSchema>>;

const ROUTES = ['variation', 'weight', 'reps'] as const;
/** The ways a lift can be made harder or easier. */
export type Route = (typeof ROUTES)[number];

const offerSchema = z.object({ route: z.enum(ROUTES), to: liftTargetSchema });
/** Another change that the user may take in place of the one made. */
export type Offer = Readonly<z.infer<typeof offerSchema>>;

const OBSTACLES = ['wide_gap', 'heaviest', 'lightest', 'lighter_day', 'no_sets'] as const;
/** Why a lift did not simply move by weight, or did not move at all. */
export type Obstacle = (typeof OBSTACLES)[number];

/** What finishing a session did to one exercise. Numbers only, so that it reads right in either unit. */
export const changeSchema = z.object({
  sessionExerciseId: identifier,
  place: z.enum(PLACES),
  /** `logged`: the target follows a weight that the user lifted in place of the suggested one. */
  cause: z.enum(['easy', 'hard', 'ceiling', 'logged']),
  /** Left out when the rating or the ceiling could change nothing; `obstacle` then says why. */
  route: z.optional(z.enum(ROUTES)),
  from: liftTargetSchema,
  to: liftTargetSchema,
  /** Whether the summary shows an "add weight" notice. */
  addWeight: z.boolean(),
  obstacle: z.optional(z.enum(OBSTACLES)),
  offers: z.array(offerSchema),
});
export type Change = Readonly<z.infer<typeof changeSchema>>;

/** The user's answer on Rate Session. Exercises are named by their id in the session. */
export interface Feedback {
  readonly rating: Rating;
  readonly ticked: readonly string[];
  /** Offers taken in place of the default change. */
  readonly routes: Readonly<Record<string, Route>>;
}
