import * as z from 'zod/mini';

import { FAMILIES, type Family } from '../catalogue/families';
import type { Exercise } from './exercise';
import { identifier } from './fields';
import { kitSchema } from './profile';
import { LOADS, PATTERNS } from './vocabulary';

export const MAX_NAME_LENGTH = 100;

/** An exercise that the user made, or that an import brought. It can be hidden, and is never deleted. */
export const ownExerciseSchema = z.object({
  id: identifier,
  name: z.string().check(z.minLength(1), z.maxLength(MAX_NAME_LENGTH)),
  pattern: z.enum(PATTERNS),
  /** The job that it does, such as "row". It gives the muscles and the areas that it loads. An import may have none. */
  family: z.optional(identifier),
  equipment: kitSchema,
  load: z.enum(LOADS),
  countedIn: z.enum(['reps', 'seconds']),
  dumbbells: z.optional(z.literal([1, 2])),
  hidden: z.optional(z.boolean()),
});
export type OwnExercise = Readonly<z.infer<typeof ownExerciseSchema>>;

export function asExercise({ hidden, family = '', ...own }: OwnExercise): Exercise {
  const traits = Object.hasOwn(FAMILIES, family) ? FAMILIES[family as Family] : undefined;
  return {
    difficulty: 2,
    isCompound: traits?.isCompound ?? false,
    defaultRestSec: traits?.isCompound === false ? 60 : 90,
    family,
    stapleFor: [],
    cues: [],
    oneSided: false,
    muscles: [...(traits?.muscles ?? [])],
    strains: [...(traits?.strains ?? [])],
    aliases: [],
    startWeightKg: { new: 0, some: 0, experienced: 0 },
    ...own,
    own: true,
    retired: hidden,
  };
}
