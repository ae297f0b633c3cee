import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { NO_RECORDS } from '@/core/model/entities';
import { answersOf } from '@/core/model/profile';
import { STARTING_EQUIPMENT } from '@/core/plan/equipment';
import { trainingStateOf } from '@/core/plan/state';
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
  return trainingStateOf(BUNDLED_CATALOGUE, { ...NO_RECORDS, planAnswer: answersOf(inputsFor(answers)) }, {});
}

/** The exercise ids of each template at a place. */
export function rotationIds({ plan }, place = 'home') {
  return plan.templates.map((_, index) => templateSlots(plan, place, index).map((slot) => slot.exerciseId));
}
