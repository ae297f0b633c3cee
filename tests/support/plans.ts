import { finishSession } from '@/core/adapt/finish';
import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { saving } from '@/core/model/edits';
import { NO_RECORDS } from '@/core/model/entities';
import { preferenceRecords } from '@/core/model/preferences';
import { answersOf } from '@/core/model/profile';
import { STARTING_EQUIPMENT } from '@/core/plan/equipment';
import { replacing } from '@/core/plan/replace';
import { trainingStateOf, withEdits } from '@/core/plan/state';
import { makeNext, templateSlots } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';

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

/** The state after one of the plan's rules, such as `after(state, takingOut, slot)`. */
export const after = (state, rule, ...given) => withEdits(state, rule(state, ...given));

export const answered = (state, answers) =>
  withEdits(state, saving('planAnswer', answersOf(inputsFor(answers))));

export const preferring = (state, change) =>
  withEdits(state, saving('preference', preferenceRecords(change)));

export const replaced = (state, fromId, toId, more = {}) =>
  after(state, replacing, { place: 'home', fromId, toId, ...more });

/** Does the next session as prescribed and rates it. `lifted` gives other sets by exercise, and only those are ticked. */
export function trained(state, { rating = 'right', lifted = {}, timing = undefined, ...options } = {}) {
  const { exercises, templateIndex } = planSession(state, { place: 'home', ...options });
  const sequence = 1 + Math.max(0, ...Object.values(state.outings).map(([latest]) => latest.sequence));
  const outings = exercises.map((asked, order) => ({
    id: asked.exerciseId,
    sessionId: `session-${sequence}`,
    sequence,
    order,
    exerciseId: asked.exerciseId,
    place: asked.place,
    lighter: false,
    asked,
    tookOver: false,
    standsIn: false,
    setsDue: asked.sets,
    sets: Array(asked.sets).fill({
      weightKg: asked.targetWeightKg,
      reps: asked.targetReps,
      ...lifted[asked.exerciseId],
    }),
    rating: null,
    timing: timing?.(asked),
  }));
  const finished = finishSession(state, outings, { rating, ticked: Object.keys(lifted), options: {} }).state;
  return withEdits(finished, makeNext(finished.plan, templateIndex + 1));
}
