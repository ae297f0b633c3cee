import { en } from 'zod/locales';
import * as z from 'zod/mini';

import { effortCount, repCount } from '@/core/model/fields';
import { RATINGS, USUAL_PLACES } from '@/core/model/vocabulary';

import { profileSchema } from '../trainee/profile';

const weight = z.number().check(z.gte(0));

const nextSchema = z.strictObject({
  place: z.optional(z.enum(USUAL_PLACES)),
  minutes: z.optional(z.int().check(z.positive())),
  lighter: z.optional(z.boolean()),
});
export type NextRequest = z.infer<typeof nextSchema>;

const setSchema = z.strictObject({ id: z.string(), weight, reps: effortCount, spare: z.optional(repCount) });
export type SetRequest = z.infer<typeof setSchema>;

const finishSchema = z.strictObject({
  sets: z.record(z.string(), z.array(z.tuple([weight, effortCount]))),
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
      set: setSchema,
      finish: finishSchema,
      catalogue: z.literal(true),
    }),
  )
  .check(
    z.refine(
      (request) => Object.keys(request).length === 1,
      'A line holds exactly one of "setup", "edit", "next", "set", "finish" and "catalogue"',
    ),
  );

export function parseRequest(line: string): z.infer<typeof requestSchema> {
  const result = requestSchema.safeParse(JSON.parse(line), { error: en().localeError });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean));
  throw new Error(problems.map((parts) => parts.join(': ')).join('; '));
}
