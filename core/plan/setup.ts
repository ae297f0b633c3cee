import { fitsKit } from '../model/exercise';
import type { Plan, PlanSlot } from '../model/plan';
import { planInputsSchema, SINGLE_ID, type PlanInputs } from '../model/profile';
import type { TrainingState } from '../model/state';
import { GOAL_RANGE, placesOf, type Experience, type Place } from '../model/vocabulary';
import { generateTemplates } from './generate';
import { withFittedRests } from './time';

/** Without a profile and a plan at first setup. */
type Previous = Pick<TrainingState, 'catalogue' | 'preferences' | 'progress'> &
  Partial<Pick<TrainingState, 'profile' | 'plan'>>;
type Placement = Pick<PlanSlot, 'place' | 'templateIndex' | 'order' | 'generatedId' | 'exerciseId'>;

export const SETS_BY_EXPERIENCE: Readonly<Record<Experience, number>> = { new: 2, some: 3, experienced: 4 };

/** What the user had made of this generated exercise by a variation or a kept swap, if it still fits. */
function keptId(
  { catalogue, plan }: Previous,
  inputs: PlanInputs,
  slot: Omit<Placement, 'exerciseId'>,
): string {
  const earlier =
    plan?.slots.filter((old) => old.place === slot.place && old.generatedId === slot.generatedId) ?? [];
  const match =
    earlier.find((old) => old.templateIndex === slot.templateIndex) ??
    earlier.find((old) => old.exerciseId !== old.generatedId);
  const fits = match && fitsKit(catalogue.get(match.exerciseId), inputs.equipment[slot.place]);
  return fits ? match.exerciseId : slot.generatedId;
}

/** A kept exercise that would be in the template twice gives way to the generated one. */
function withoutRepeats(template: readonly Placement[]): readonly Placement[] {
  const repeat = template.find(
    (slot) =>
      slot.exerciseId !== slot.generatedId &&
      template.some((other) => other !== slot && other.exerciseId === slot.exerciseId),
  );
  if (!repeat) return template;
  return withoutRepeats(
    template.map((slot) => (slot === repeat ? { ...slot, exerciseId: slot.generatedId } : slot)),
  );
}

function slotsAt(previous: Previous, inputs: PlanInputs, place: Place): PlanSlot[] {
  const dose = { sets: SETS_BY_EXPERIENCE[inputs.experience], ...GOAL_RANGE[inputs.goal] };
  return generateTemplates(previous.catalogue, inputs, place).flatMap((exercises, templateIndex) => {
    const placements = exercises.map(({ id }, order) => {
      const slot = { place, templateIndex, order, generatedId: id };
      return { ...slot, exerciseId: keptId(previous, inputs, slot) };
    });
    const slots = withoutRepeats(placements).map((slot) => ({ ...slot, ...dose }));
    return withFittedRests(previous.catalogue, slots, inputs.sessionMinutes);
  });
}

export function keptPosition(plan: Plan, inputs: PlanInputs): number {
  return plan.nextTemplateIndex % inputs.daysPerWeek;
}

export function sameInputs(a: PlanInputs, b: PlanInputs): boolean {
  // Parsing drops a profile's other fields and puts the rest in one order.
  return JSON.stringify(planInputsSchema.parse(a)) === JSON.stringify(planInputsSchema.parse(b));
}

/** Makes the first plan, or the next version after an edit. Progress is untouched: it belongs to the exercises. */
export function applyPlanInputs(
  previous: Previous,
  inputs: PlanInputs,
  stamp: { readonly planId: string; readonly now: number },
): TrainingState {
  const { catalogue, preferences, progress, profile, plan } = previous;
  return {
    catalogue,
    preferences,
    progress,
    profile: { ...inputs, id: SINGLE_ID, planId: stamp.planId, createdAt: profile?.createdAt ?? stamp.now },
    plan: {
      id: stamp.planId,
      templateCount: inputs.daysPerWeek,
      nextTemplateIndex: plan ? keptPosition(plan, inputs) : 0,
      version: (plan?.version ?? 0) + 1,
      slots: placesOf(inputs.location).flatMap((place) => slotsAt(previous, inputs, place)),
    },
  };
}
