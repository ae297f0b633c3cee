import * as z from 'zod/mini';

import { effortCount, identifier, instant, kilograms, repRange } from './fields';
import type { Prescription } from './prescription';
import { PLACES, type Place, type Rating } from './vocabulary';

/** What the user can pick in place of the usual change. */
export const OPTIONS = ['variation', 'weight', 'reps', 'leap', 'lifted', 'deload'] as const;
export type Option = (typeof OPTIONS)[number];

/** What was decided for one lift when its session was rated. The numbers are worked out when they are needed. */
export const decisionSchema = z.object({
  ratingApplied: z.boolean(),
  option: z.optional(z.enum(OPTIONS)),
  /** The variation that took the lift's place in the plan. */
  movedToId: z.optional(identifier),
});
export type Decision = Readonly<z.infer<typeof decisionSchema>>;

/** The user's answer on Rate Session. Lifts are named by their id in the session. */
export interface Feedback {
  readonly rating: Rating;
  readonly ticked: readonly string[];
  readonly options: Readonly<Record<string, Option>>;
}

/** A set as its row shows it: a hold's seconds are its reps, and the assistance is its weight. */
export interface DoneSet {
  readonly weightKg: number;
  readonly reps: number;
  /** How many more the user said that they could have done. */
  readonly spare?: number;
}

/** How long a lift's sets took to come round. */
export interface Timing {
  /** For each set, the time since the session's tick before it. */
  readonly gapsSec: readonly number[];
  readonly restSec: number;
}

/** One lift in one session. This is all the evidence that adaptation has. */
export interface Outing {
  /** The lift's id in its session. */
  readonly id: string;
  readonly sessionId: string;
  readonly sequence: number;
  /** Given where the session moved the rotation on from this template. */
  readonly templateIndex?: number;
  readonly order: number;
  readonly exerciseId: string;
  readonly place: Place;
  readonly lighter: boolean;
  /** Left out for a session that was imported or logged afterwards. */
  readonly asked?: Omit<Prescription, 'exerciseId' | 'place' | 'restSec'>;
  /** It took over from another lift, so it may have had only the last set. */
  readonly tookOver: boolean;
  /** It stood in for the plan's exercise for this session alone, so it cannot change the plan. */
  readonly standsIn: boolean;
  /** The sets that the user was left to do. Those that went to a swap are not among them. */
  readonly setsDue: number;
  /** Without warm-ups. */
  readonly sets: readonly DoneSet[];
  /** The session's, or null when it was stopped or has none. */
  readonly rating: Rating | null;
  readonly decision?: Decision;
  /** Only a session that was logged as it went has this. */
  readonly timing?: Timing;
}

/** A weight and reps that the user gave for a lift. Its id is the `liftId`, and a later outing takes its place. */
export const knownWeightSchema = z.object({
  id: identifier,
  place: z.enum(PLACES),
  exerciseId: identifier,
  sequence: instant,
  weightKg: kilograms,
  reps: effortCount,
  weightsKey: z.optional(identifier),
  /** Given for a target that came over from format 1: its range, and the goal's range at the time. */
  carried: z.optional(
    z.object({ asked: repRange, usual: repRange, isGuess: z.boolean(), tooHardKg: z.optional(kilograms) }),
  ),
});
export type KnownWeight = Readonly<z.infer<typeof knownWeightSchema>>;

/** A lift with no set says something only when it was rated too hard. */
export function isEvidence({ sets, rating, decision }: Outing): boolean {
  return sets.length > 0 || (rating === 'hard' && decision?.ratingApplied === true);
}
