import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { DEFAULT_PREFERENCES } from '@/core/model/profile';
import { STARTING_EQUIPMENT } from '@/core/plan/equipment';
import { applyPlanInputs } from '@/core/plan/setup';
import { templateSlots } from '@/core/plan/templates';

export const catalogue = openCatalogue(BUNDLED_CATALOGUE);

/** By default: 3 days of 45 minutes at home with dumbbells, for muscle, with some experience. */
export function inputsFor({ gym = STARTING_EQUIPMENT.gym, home = ['dumbbells'], ...answers } = {}) {
  const defaults = {
    goal: 'muscle',
    experience: 'some',
    daysPerWeek: 3,
    sessionMinutes: 45,
    location: 'home',
  };
  return { ...defaults, equipment: { gym, home }, ...answers };
}

export function stateFor(answers = {}) {
  const blank = { catalogue, preferences: DEFAULT_PREFERENCES, progress: {} };
  return applyPlanInputs(blank, inputsFor(answers), { planId: 'plan-1', now: 0 });
}

/** The exercise ids of each template at a place. */
export function rotationIds({ plan }, place = 'home') {
  return Array.from({ length: plan.templateCount }, (_, index) =>
    templateSlots(plan, place, index).map((slot) => slot.exerciseId),
  );
}
