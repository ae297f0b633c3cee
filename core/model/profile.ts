import * as z from 'zod/mini';

import { identifier, instant, seconds, wholeNumber } from './fields';
import {
  EQUIPMENT,
  EXPERIENCES,
  GOALS,
  LOCATIONS,
  MAX_DAYS_PER_WEEK,
  PLACES,
  SESSION_MINUTES,
  UNITS,
} from './vocabulary';

export const planInputsSchema = z.object({
  goal: z.enum(GOALS),
  experience: z.enum(EXPERIENCES),
  daysPerWeek: wholeNumber(1, MAX_DAYS_PER_WEEK),
  sessionMinutes: z.literal(SESSION_MINUTES),
  location: z.enum(LOCATIONS),
  /** A list for each place. Bodyweight only is an empty list; a place outside `location` is ignored. */
  equipment: z.record(z.enum(PLACES), z.array(z.enum(EQUIPMENT))),
});
export type PlanInputs = Readonly<z.infer<typeof planInputsSchema>>;

/**
 * Written only when a plan is generated. It names its plan, so a phone that is still training on an older
 * plan cannot undo the new one.
 */
export const profileSchema = z.extend(planInputsSchema, {
  id: identifier,
  planId: identifier,
  createdAt: instant,
});
export type UserProfile = Readonly<z.infer<typeof profileSchema>>;

const listedWeight = z.number().check(z.positive(), z.lte(1200));
const listedWeights = z.array(listedWeight).check(z.maxLength(100));

/** The weights at one place, in the unit they are marked in. Whatever is left out takes the default steps. */
export const rackSchema = z.object({
  units: z.enum(UNITS),
  dumbbells: z.optional(listedWeights),
  bar: z.optional(listedWeight),
  /** One entry for each pair of plates. */
  plates: z.optional(listedWeights),
  machineStep: z.optional(listedWeight),
});
export type Rack = Readonly<z.infer<typeof rackSchema>>;

/** Choices that never regenerate the plan. */
export const preferencesSchema = z.object({
  id: identifier,
  units: z.enum(UNITS),
  /** null rests by exercise. */
  defaultRestSec: z.nullable(seconds),
  racks: z.partialRecord(z.enum(PLACES), rackSchema),
  /** Whether the one-time offer to list the user's weights has been made. */
  rackOffered: z.boolean(),
});
export type Preferences = Readonly<z.infer<typeof preferencesSchema>>;

/** The id of the records that an account has one of. */
export const SINGLE_ID = 'me';

export const DEFAULT_PREFERENCES: Preferences = {
  id: SINGLE_ID,
  units: 'kg',
  defaultRestSec: null,
  racks: {},
  rackOffered: false,
};
