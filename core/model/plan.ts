import * as z from 'zod/mini';

import { identifier, instant, repRange, seconds, smallCount, wholeNumber } from './fields';
import { SORE_AREAS, USUAL_PLACES, type RepRange, type UsualPlace } from './vocabulary';

export const MAX_TEMPLATE_NAME_LENGTH = 40;
export const MAX_SETS = 10;
export const MAX_SLOTS = 20;

/** The position in the rotation. It is wrapped on reading, so fewer days and back again leaves it where it was. */
const rotationSchema = z.object({
  id: identifier,
  nextTemplateIndex: smallCount,
  /** The `sequence` of the latest session that it took into account. */
  asOf: z.optional(instant),
});

/** What the user does in place of a generated exercise, by a replacement, a kept swap or an earned variation. */
const exerciseChoiceSchema = z.object({
  id: identifier,
  place: z.enum(USUAL_PLACES),
  generatedId: identifier,
  /** With null it holds in every template that has no choice of its own. */
  templateKey: z.nullable(identifier),
  exerciseId: identifier,
  /** What it took over from, so that going back can be told from a new choice. */
  previousId: z.optional(identifier),
  /** The slot that it was made in. It stays with that job when a plan edit generates another exercise there. */
  madeIn: z.optional(z.object({ templateKey: identifier, slotKey: identifier })),
  /** It was made for a stand-in, and ends when the stand-in does. */
  forStandIn: z.optional(z.boolean()),
});
export type ExerciseChoice = Readonly<z.infer<typeof exerciseChoiceSchema>>;

export function choiceId({
  place,
  generatedId,
  templateKey,
}: Pick<ExerciseChoice, 'place' | 'generatedId' | 'templateKey'>): string {
  return [place, generatedId, templateKey ?? 'all'].join(':');
}

const inTemplate = { id: identifier, place: z.enum(USUAL_PLACES), templateKey: identifier };
const inSlot = { ...inTemplate, slotKey: identifier };
/** `sharedId` is the slot's `generatedId` when the value was set for every session, so that other splits have it too. */
const dose = { ...inSlot, sharedId: z.optional(identifier) };
const ownRangeSchema = z.extend(repRange, { countedIn: z.enum(['reps', 'seconds']) });

/** The records that, with the plan answers, make the plan. A null sets, range or rest is the usual one. */
export const PLAN_SCHEMAS = {
  rotation: rotationSchema,
  exerciseChoice: exerciseChoiceSchema,
  addedSlot: z.object({
    ...inSlot,
    exerciseId: identifier,
    previousId: z.optional(identifier),
    addedAt: instant,
  }),
  removedSlot: z.object(inSlot),
  slotSets: z.object({ ...dose, value: z.nullable(wholeNumber(1, MAX_SETS)) }),
  slotRange: z.object({ ...dose, value: z.nullable(ownRangeSchema) }),
  slotRest: z.object({ ...dose, value: z.nullable(seconds) }),
  slotOrder: z.object({ ...inTemplate, slotKeys: z.array(identifier).check(z.maxLength(100)) }),
  /** Its id is the template's key, so a session has one name at both places. */
  templateName: z.object({
    id: identifier,
    name: z.string().check(z.minLength(1), z.maxLength(MAX_TEMPLATE_NAME_LENGTH)),
  }),
  /** The answer to the offer to fill the time, with the user's pace when they gave it. */
  fillTime: z.object({ id: identifier, on: z.boolean(), pace: z.number().check(z.gte(0.1), z.lte(10)) }),
  soreArea: z.object({ id: z.enum(SORE_AREAS) }),
  /** Its id is the exercise's. With `hurts`, it lasts as long as that area is sore. */
  barredExercise: z.object({ id: identifier, hurts: z.optional(z.enum(SORE_AREAS)) }),
} as const;

export interface Template {
  /** Stays the same through plan edits that keep this template. */
  readonly key: string;
  readonly name: string;
  readonly focus: string;
}

/** What the user has set for one slot in place of the usual. */
export interface OwnDose {
  readonly sets?: number;
  readonly range?: RepRange;
  readonly restSec?: number;
}

/** One position in one template at one place. For a hold, the range is in seconds. */
export interface PlanSlot extends RepRange {
  readonly place: UsualPlace;
  readonly templateIndex: number;
  readonly order: number;
  /** Names the slot within its template. A generated slot has the same key at both places. */
  readonly key: string;
  readonly exerciseId: string;
  /** What generation put here, or its stand-in. It differs from `exerciseId` after a choice. */
  readonly generatedId: string;
  /** The choice that put `exerciseId` here. */
  readonly choice?: ExerciseChoice;
  /** The exercise that the last replacement took out. */
  readonly previousId?: string;
  /** The generated exercise that is barred, hurts or doesn't suit the user's dumbbells. */
  readonly standsInForId?: string;
  readonly isAdded: boolean;
  readonly sets: number;
  readonly restSec: number;
  readonly own: OwnDose;
}

/** Worked out on every read and never stored, so no merge can put an exercise in a session twice. */
export interface Plan {
  readonly templates: readonly Template[];
  readonly nextTemplateIndex: number;
  /** The `sequence` of the latest session that the position takes into account. */
  readonly asOf: number;
  readonly slots: readonly PlanSlot[];
}
