import { en } from 'zod/locales';
import * as z from 'zod/mini';

import { repCount } from '@/core/model/fields';
import { planInputsSchema, rackSchema } from '@/core/model/profile';
import { EQUIPMENT, PLACES, RATINGS, UNITS } from '@/core/model/vocabulary';

const placeSchema = z.strictObject({
  equipment: z.array(z.enum(EQUIPMENT)),
  dumbbells: rackSchema.shape.dumbbells,
});

const profileSchema = z.strictObject({
  ...z.omit(planInputsSchema, { location: true, equipment: true }).shape,
  units: z.enum(UNITS),
  places: z
    .partialRecord(z.enum(PLACES), placeSchema)
    .check(z.refine((places) => Object.keys(places).length > 0, 'name "home", "gym" or both')),
});
export type ProfileRequest = z.infer<typeof profileSchema>;

const nextSchema = z.strictObject({
  place: z.optional(z.enum(PLACES)),
  minutes: z.optional(z.int().check(z.positive())),
  lighter: z.optional(z.boolean()),
});
export type NextRequest = z.infer<typeof nextSchema>;

const finishSchema = z.strictObject({
  sets: z.record(z.string(), z.array(z.tuple([z.number().check(z.gte(0)), repCount]))),
  rating: z.enum(RATINGS),
  ticked: z.optional(z.array(z.string())),
});
export type FinishRequest = z.infer<typeof finishSchema>;

const requestSchema = z
  .partial(
    z.strictObject({
      setup: profileSchema,
      edit: profileSchema,
      next: nextSchema,
      finish: finishSchema,
      catalogue: z.literal(true),
    }),
  )
  .check(
    z.refine(
      (request) => Object.keys(request).length === 1,
      'A line holds exactly one of "setup", "edit", "next", "finish" and "catalogue"',
    ),
  );

export function parseRequest(line: string): z.infer<typeof requestSchema> {
  const result = requestSchema.safeParse(JSON.parse(line), { error: en().localeError });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean));
  throw new Error(problems.map((parts) => parts.join(': ')).join('; '));
}
