import * as z from 'zod/mini';

import { identifier, smallCount } from './fields';
import { USUAL_PLACES, type RepRange, type UsualPlace } from './vocabulary';

/** The position in the rotation. It is wrapped on reading, so fewer days and back again leaves it where it was. */
const rotationSchema = z.object({ id: identifier, nextTemplateIndex: smallCount });

/** What the user does in place of a generated exercise, by a replacement, a kept swap or an earned variation. */
const exerciseChoiceSchema = z.object({
  id: identifier,
  place: z.enum(USUAL_PLACES),
  generatedId: identifier,
  /** With null it holds in every template that has no choice of its own. */
  templateKey: z.nullable(identifier),
  exerciseId: identifier,
});
export type ExerciseChoice = Readonly<z.infer<typeof exerciseChoiceSchema>>;

export function choiceId({
  place,
  generatedId,
  templateKey,
}: Omit<ExerciseChoice, 'id' | 'exerciseId'>): string {
  return [place, generatedId, templateKey ?? 'all'].join(':');
}

/** The records that, with the plan answers, make the plan. */
export const PLAN_SCHEMAS = { rotation: rotationSchema, exerciseChoice: exerciseChoiceSchema } as const;

export interface Template {
  /** Stays the same through plan edits that keep this template. */
  readonly key: string;
  readonly name: string;
  readonly focus: string;
}

/** One position in one template at one place. For a hold, the range is in seconds. */
export interface PlanSlot extends RepRange {
  readonly place: UsualPlace;
  readonly templateIndex: number;
  readonly order: number;
  readonly exerciseId: string;
  /** What generation put here. It differs from `exerciseId` after a choice. */
  readonly generatedId: string;
  readonly sets: number;
  readonly restSec: number;
}

/** Worked out on every read and never stored, so no merge can put an exercise in a session twice. */
export interface Plan {
  readonly templates: readonly Template[];
  readonly nextTemplateIndex: number;
  readonly slots: readonly PlanSlot[];
}
