import type * as z from 'zod/mini';

import { entitlementSchema, milestoneSchema, noteSchema } from './extras';
import { knownWeightSchema } from './outing';
import { ownExerciseSchema } from './ownExercise';
import { PLAN_SCHEMAS } from './plan';
import { preferenceSchema } from './preferences';
import { planAnswerSchema } from './profile';
import { SESSION_SCHEMAS } from './session';

const PLAN = { planAnswer: planAnswerSchema, ...PLAN_SCHEMAS } as const;
const TRAINING = {
  ...PLAN,
  preference: preferenceSchema,
  ownExercise: ownExerciseSchema,
  knownWeight: knownWeightSchema,
} as const;

/** Every kind of record that is stored on the device and synced. One record holds one act of the user. */
export const ENTITY_SCHEMAS = {
  ...TRAINING,
  ...SESSION_SCHEMAS,
  note: noteSchema,
  milestone: milestoneSchema,
  entitlement: entitlementSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export type RecordOf<E extends Entity> = Readonly<z.infer<(typeof ENTITY_SCHEMAS)[E]>>;

/** The entities that make up the plan. */
export const PLAN_ENTITIES = Object.keys(PLAN) as (keyof typeof PLAN)[];

/** The entities that the training rules read. Their number does not grow with the history. */
export const TRAINING_ENTITIES = Object.keys(TRAINING) as (keyof typeof TRAINING)[];
export type TrainingRecords = { readonly [E in keyof typeof TRAINING]: readonly RecordOf<E>[] };

/** A write to any of these changes the training state. */
export const TRAINING_TOPICS = [...TRAINING_ENTITIES, 'catalogue', 'history'] as const;

export const NO_RECORDS = Object.fromEntries(
  TRAINING_ENTITIES.map((entity) => [entity, []]),
) as unknown as TrainingRecords;
