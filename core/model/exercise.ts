import * as z from 'zod/mini';

import { identifier, kilograms, seconds, wholeNumber } from './fields';
import { EQUIPMENT, EXPERIENCES, LOADS, MUSCLES, PATTERNS, SORE_AREAS, type Equipment } from './vocabulary';

export const exerciseSchema = z.object({
  id: identifier,
  name: z.string(),
  pattern: z.enum(PATTERNS),
  equipment: z.array(z.enum(EQUIPMENT)),
  difficulty: wholeNumber(1, 5),
  easierId: z.optional(identifier),
  harderId: z.optional(identifier),
  isCompound: z.boolean(),
  defaultRestSec: seconds,
  load: z.enum(LOADS),
  /** Holds and carries are timed. */
  countedIn: z.enum(['reps', 'seconds']),
  /** Given for every dumbbell exercise. The weight is always that of one dumbbell. */
  dumbbells: z.optional(z.literal([1, 2])),
  /** Each set is done on one side and then the other, so it takes twice as long. */
  oneSided: z.boolean(),
  /** The main one comes first. */
  muscles: z.array(z.enum(MUSCLES)),
  /** Someone with one of these sore areas is steered round this exercise. */
  strains: z.array(z.enum(SORE_AREAS)),
  /** Other names that gyms and other apps give to this very exercise. */
  aliases: z.array(z.string()),
  /** Exercises that do the same job, such as "row" or "curl". Plans and swaps choose within it first. */
  family: z.string(),
  /** Who gets it in a generated plan. Among a family's staples, the earlier in the catalogue is preferred. */
  stapleFor: z.array(z.enum(EXPERIENCES)),
  /** Empty in the bundled catalogue, so read these two through `guideFor`. */
  cues: z.array(z.string()),
  /** The commonest mistake, and how to put it right. */
  mistake: z.optional(z.string()),
  /** A cautious first weight for 8–12 reps: one dumbbell's, the help on an assisted lift, and 0 for bodyweight and bands. */
  startWeightKg: z.record(z.enum(EXPERIENCES), kilograms),
  /** Still named in plans and history, but never newly offered. */
  retired: z.optional(z.boolean()),
  /** Made by the user. It has no figure, cues or starting weights. */
  own: z.optional(z.boolean()),
});
export type Exercise = Readonly<z.infer<typeof exerciseSchema>>;

export type Guide = Pick<Exercise, 'cues' | 'mistake'>;
/** By exercise id. */
export type Guides = Readonly<Partial<Record<string, Guide>>>;

/** The catalogue as the server sends it and the device stores it. */
export const catalogueDataSchema = z.object({ version: z.int(), exercises: z.array(exerciseSchema) });
export type CatalogueData = Readonly<z.infer<typeof catalogueDataSchema>>;

export interface Catalogue {
  readonly version: number;
  readonly exercises: readonly Exercise[];
  /** Never fails: an id from a newer catalogue gives a retired stand-in, so history and plans still open. */
  readonly get: (id: string) => Exercise;
}

/** Whether an exercise may be offered to someone with this equipment. */
export function fitsKit(exercise: Exercise, kit: readonly Equipment[]): boolean {
  return !exercise.retired && exercise.equipment.every((item) => kit.includes(item));
}
