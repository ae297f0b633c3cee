import type * as z from 'zod/mini';

import { entitlementSchema, noteSchema, milestoneSchema } from './extras';
import { planSchema } from './plan';
import { preferencesSchema, profileSchema } from './profile';
import { liftProgressSchema } from './progress';
import { sessionExerciseSchema, sessionSchema, setLogSchema } from './session';

/** Every kind of record that is stored on the device and synced. */
export const ENTITY_SCHEMAS = {
  profile: profileSchema,
  preferences: preferencesSchema,
  plan: planSchema,
  progress: liftProgressSchema,
  session: sessionSchema,
  sessionExercise: sessionExerciseSchema,
  setLog: setLogSchema,
  note: noteSchema,
  milestone: milestoneSchema,
  entitlement: entitlementSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export type RecordOf<E extends Entity> = Readonly<z.infer<(typeof ENTITY_SCHEMAS)[E]>>;
