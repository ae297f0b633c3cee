import * as z from 'zod/mini';

import { changeSchema } from './change';
import { identifier, instant, kilograms, repCount, seconds, smallCount } from './fields';
import { PLACES, RATINGS } from './vocabulary';

export const sessionSchema = z.object({
  id: identifier,
  planId: identifier,
  templateIndex: smallCount,
  /** Such as "Full body", as it was when the session started. */
  focus: z.string().check(z.maxLength(100)),
  /** Where the sets that remain are done. */
  place: z.enum(PLACES),
  lighter: z.boolean(),
  startedAt: instant,
  endedAt: z.nullable(instant),
  status: z.enum(['in_progress', 'completed', 'abandoned']),
  rating: z.nullable(z.enum(RATINGS)),
  /** A copy made when the session ended. Screens show the total of the sets. */
  totalVolumeKg: z.number().check(z.gte(0)),
  changes: z.array(changeSchema),
});
export type Session = Readonly<z.infer<typeof sessionSchema>>;

const prescriptionSchema = z.object({
  exerciseId: identifier,
  place: z.enum(PLACES),
  sets: smallCount,
  repMin: repCount,
  repMax: repCount,
  targetReps: repCount,
  targetWeightKg: kilograms,
  restSec: seconds,
  /** The weight is a starting guess: this exercise has not been logged here yet. */
  isGuess: z.boolean(),
});
/** What the user is asked to do for one exercise. */
export type Prescription = Readonly<z.infer<typeof prescriptionSchema>>;

/** Its exercise never changes: a swap or a change of place adds a record with the same `order`. */
export const sessionExerciseSchema = z.extend(prescriptionSchema, {
  id: identifier,
  sessionId: identifier,
  order: smallCount,
  /** Rises with each swap or change of place within one `order`: the highest is the exercise now being done. */
  swapNumber: smallCount,
  /** The plan's exercise that this one stands in for, for this session alone. */
  swappedFromId: z.nullable(identifier),
  /** Prescribed sets that passed to a swap or to the other place. They do not count as skipped. */
  swappedOutSets: smallCount,
  /** Rows on the screen, after the user added or removed some. */
  rowCount: smallCount,
  skipped: z.boolean(),
  ratingApplied: z.boolean(),
});
export type SessionExercise = Readonly<z.infer<typeof sessionExerciseSchema>>;

export const setLogSchema = z.object({
  id: identifier,
  sessionId: identifier,
  sessionExerciseId: identifier,
  setNumber: smallCount,
  weightKg: kilograms,
  reps: repCount,
  done: z.boolean(),
  loggedAt: instant,
});
export type SetLog = Readonly<z.infer<typeof setLogSchema>>;

export type DoneSet = Pick<SetLog, 'weightKg' | 'reps'>;

/** A session with all of its records. */
export interface SessionLog {
  readonly session: Session;
  readonly exercises: readonly SessionExercise[];
  readonly sets: readonly SetLog[];
}

export type PerformedExercise = Prescription &
  Pick<SessionExercise, 'id' | 'swappedFromId' | 'swappedOutSets'> & {
    readonly doneSets: readonly DoneSet[];
  };

/** What the training rules read of a session. Exercises are in slot order. */
export type PerformedSession = Pick<Session, 'planId' | 'templateIndex' | 'lighter'> & {
  readonly exercises: readonly PerformedExercise[];
};

export function volumeKg(sets: readonly DoneSet[]): number {
  return sets.reduce((sum, set) => sum + set.weightKg * set.reps, 0);
}

export function sessionName(templateIndex: number): string {
  return `Session ${String.fromCharCode(65 + templateIndex)}`;
}
