import * as z from 'zod/mini';

import type { Exercise } from './exercise';
import { identifier, instant, kilograms, repCount, seconds, smallCount, wholeNumber } from './fields';
import { decisionSchema, type DoneSet } from './outing';
import { prescriptionSchema } from './prescription';
import { PLACES, RATINGS } from './vocabulary';

const label = z.string().check(z.maxLength(100));

/** It needs no plan. How it ended is a record of its own, so that no later write here can unfinish it. */
const sessionSchema = z.object({
  id: identifier,
  name: label,
  /** Such as "Full body". It may be empty. */
  focus: label,
  /** `logged` was written down afterwards. Only `plan` has prescriptions that mean anything. */
  source: z.enum(['plan', 'logged', 'import']),
  /** The same for every session that one import brought. */
  importedAt: z.optional(instant),
  templateIndex: z.nullable(smallCount),
  templateKey: z.optional(identifier),
  /** Where it began. `placeDone` says where its sets were done. */
  place: z.enum(PLACES),
  lighter: z.boolean(),
  /** The session's date. */
  startedAt: instant,
  /** What `startedAt` was before the date was mended. The times of the sets and of the end go with this one. */
  firstStartedAt: z.optional(instant),
  /**
   * Puts sessions in the order that they were done in, even when a clock was wrong. It is the start time, or
   * just after the latest sequence that this phone had seen if that is later.
   */
  sequence: instant,
});
export type SessionRecord = Readonly<z.infer<typeof sessionSchema>>;

const lengthSec = wholeNumber(0, 86_400);

/**
 * Finishing and reopening write the record whose id is the session's. Stop writes another, which counts only
 * while the first does not exist, so a phone that never saw the finish cannot undo it.
 */
const sessionEndSchema = z.object({
  id: identifier,
  sessionId: identifier,
  status: z.enum(['in_progress', 'completed', 'abandoned']),
  /** A session that is reopened keeps its first end. */
  endedAt: instant,
  /** The time spent training, without pauses and idle gaps. Read it through `durationSec`. */
  activeSec: z.optional(lengthSec),
  /** The user was called away, so the sets that were not reached were not due. */
  cutShort: z.optional(z.boolean()),
  reopened: z.boolean(),
  rating: z.nullable(z.enum(RATINGS)),
  /** By the lift's id in the session. */
  decisions: z.record(identifier, decisionSchema),
});
export type SessionEnd = Readonly<z.infer<typeof sessionEndSchema>>;

/** The user's correction of how long a session took. Its id is the session's. */
const sessionLengthSchema = z.object({ id: identifier, sessionId: identifier, correctedSec: lengthSec });
export type SessionLength = Readonly<z.infer<typeof sessionLengthSchema>>;

export type Session = SessionRecord &
  Omit<SessionEnd, 'sessionId' | 'endedAt'> & {
    readonly endedAt: number | null;
    readonly correctedSec?: number;
  };

/**
 * Its exercise never changes. A swap or a change of place adds a record with the same `order`, or goes back to one
 * that the slot already has.
 */
const sessionExerciseSchema = z.extend(prescriptionSchema, {
  id: identifier,
  sessionId: identifier,
  order: smallCount,
  /** Rises with each swap or change of place within one `order`. The highest is the lift now being done. */
  swapNumber: smallCount,
  /** It came into its slot after another lift. Without this field, a `swapNumber` over 0 says so. */
  tookOver: z.optional(z.boolean()),
  /** The user added its slot to this session. */
  added: z.optional(z.object({ inPlan: z.boolean() })),
  /** The user's default rest when `restSec` was set, if they had one. */
  defaultRestSec: z.optional(seconds),
  /** The plan's exercise that this one stands in for, for this session alone. */
  swappedFromId: z.nullable(identifier),
  /** Prescribed sets that were done on other lifts while this one was swapped out. They do not count as skipped. */
  swappedOutSets: smallCount,
  /** Rows on the screen, after the user added or removed some. */
  rowCount: smallCount,
  warmUpCount: z.optional(smallCount),
  skipped: z.boolean(),
});
export type SessionExercise = Readonly<z.infer<typeof sessionExerciseSchema>>;

/** A hold has no reps and an assisted set no weight, so weight times reps is the volume of every kind of set. */
const setLogSchema = z.object({
  id: identifier,
  sessionId: identifier,
  sessionExerciseId: identifier,
  /** Warm-ups are numbered on their own. */
  setNumber: smallCount,
  weightKg: kilograms,
  reps: repCount,
  seconds: z.optional(lengthSec),
  assistKg: z.optional(kilograms),
  warmUp: z.optional(z.boolean()),
  spare: z.optional(repCount),
  /** Given when a later import added the set to a session, so that undoing that import finds it. */
  importedAt: z.optional(instant),
  done: z.boolean(),
  loggedAt: instant,
});
export type SetLog = Readonly<z.infer<typeof setLogSchema>>;
export type SetValues = Pick<SetLog, 'weightKg' | 'reps' | 'seconds' | 'assistKg'>;

export const SESSION_SCHEMAS = {
  session: sessionSchema,
  sessionEnd: sessionEndSchema,
  sessionLength: sessionLengthSchema,
  sessionExercise: sessionExerciseSchema,
  setLog: setLogSchema,
} as const;

/** A session with all of its records. */
export interface SessionLog {
  readonly session: Session;
  readonly exercises: readonly SessionExercise[];
  readonly sets: readonly SetLog[];
}

export function asShown({ weightKg, reps, seconds, assistKg, spare }: SetLog): DoneSet {
  return { weightKg: assistKg ?? weightKg, reps: seconds ?? reps, ...(spare !== undefined && { spare }) };
}

export function asStored({ load, countedIn }: Exercise, { weightKg, reps }: DoneSet): SetValues {
  return {
    ...(load === 'assisted' ? { weightKg: 0, assistKg: weightKg } : { weightKg }),
    ...(countedIn === 'seconds' ? { reps: 0, seconds: reps } : { reps }),
  };
}

/** Takes sets as they are stored. */
export function volumeKg(sets: readonly SetValues[]): number {
  return sets.reduce((sum, set) => sum + set.weightKg * set.reps, 0);
}
