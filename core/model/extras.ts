import * as z from 'zod/mini';

import { identifier, instant } from './fields';

export const MAX_NOTE_LENGTH = 200;

/** The user's own reminder for an exercise, such as a seat height. Its id is the exercise's. */
export const noteSchema = z.object({
  id: identifier,
  text: z.string().check(z.maxLength(MAX_NOTE_LENGTH)),
});

/** A copy of what follows from the sets. */
export const milestoneSchema = z.object({
  id: identifier,
  thresholdKg: z.int(),
  reachedAt: z.nullable(instant),
});

export const entitlementSchema = z.object({
  id: identifier,
  premium: z.boolean(),
  trial: z.boolean(),
  expiresAt: z.nullable(instant),
  lastVerifiedAt: instant,
});
export type Entitlement = Readonly<z.infer<typeof entitlementSchema>>;
