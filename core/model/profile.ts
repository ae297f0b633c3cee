import * as z from 'zod/mini';

import { instant, wholeNumber } from './fields';
import { settingSchema, settingsOf, valuesOf, type Setting } from './setting';
import {
  EQUIPMENT,
  EXPERIENCES,
  GOALS,
  LOCATIONS,
  MAX_DAYS_PER_WEEK,
  SESSION_MINUTES,
  USUAL_PLACES,
} from './vocabulary';

/** The id of the records that an account has one of. */
export const SINGLE_ID = 'me';

/** Bodyweight only is an empty list. */
export const kitSchema = z.array(z.enum(EQUIPMENT));

const QUESTIONS = {
  goal: z.enum(GOALS),
  experience: z.enum(EXPERIENCES),
  daysPerWeek: wholeNumber(1, MAX_DAYS_PER_WEEK),
  sessionMinutes: z.literal(SESSION_MINUTES),
  location: z.enum(LOCATIONS),
};

/** The kit of a place outside `location` is kept, and ignored until the user trains there again. */
export const planInputsSchema = z.object({
  ...QUESTIONS,
  equipment: z.record(z.enum(USUAL_PLACES), kitSchema),
});
export type PlanInputs = Readonly<z.infer<typeof planInputsSchema>>;
export type UserProfile = PlanInputs & { readonly createdAt: number };

const ANSWERS = { ...QUESTIONS, 'equipment:gym': kitSchema, 'equipment:home': kitSchema, createdAt: instant };
export const planAnswerSchema = settingSchema(ANSWERS);
export type PlanAnswer = Setting<typeof ANSWERS>;

export function answersOf({ equipment, ...inputs }: PlanInputs & Partial<UserProfile>): PlanAnswer[] {
  return settingsOf<typeof ANSWERS>({
    ...inputs,
    'equipment:gym': equipment.gym,
    'equipment:home': equipment.home,
  });
}

/** Undefined until every question has an answer. */
export function profileOf(answers: readonly PlanAnswer[]): UserProfile | undefined {
  const {
    'equipment:gym': gym,
    'equipment:home': home,
    createdAt = 0,
    ...others
  } = valuesOf<typeof ANSWERS>(answers);
  const inputs = planInputsSchema.safeParse({ ...others, equipment: { gym, home } }).data;
  return inputs && { ...inputs, createdAt };
}

export function sameInputs(a: PlanInputs, b: PlanInputs): boolean {
  // Parsing drops a profile's other fields and puts the rest in one order.
  return JSON.stringify(planInputsSchema.parse(a)) === JSON.stringify(planInputsSchema.parse(b));
}
