import { describeChange } from '@/core/adapt/describe';
import { finishSession } from '@/core/adapt/finish';
import { prescribe } from '@/core/adapt/prescribe';
import { DEFAULT_PREFERENCES } from '@/core/model/profile';
import { EQUIPMENT, GOAL_RANGE } from '@/core/model/vocabulary';
import { toKg } from '@/core/weights/units';

const KIT = {
  barbell: ['barbell'],
  dumbbell: ['dumbbells'],
  machine: ['machines'],
  band: ['bands'],
  bodyweight: [],
};

const exercise = (id, pattern, load, difficulty, kg, links = {}) => ({
  id,
  name: id,
  pattern,
  load,
  difficulty,
  equipment: KIT[load],
  isCompound: true,
  defaultRestSec: 90,
  cues: [],
  startWeightKg: { new: kg / 2, some: kg, experienced: kg * 2 },
  ...links,
});

/** A catalogue of its own, so that the examples don't move when the bundled one is edited. */
const EXERCISES = [
  exercise('goblet', 'squat', 'dumbbell', 2, 16, { harderId: 'front' }),
  exercise('front', 'squat', 'barbell', 3, 32, { easierId: 'goblet' }),
  exercise('pistol', 'squat', 'bodyweight', 4, 0),
  exercise('bench', 'push_h', 'barbell', 3, 60),
  exercise('chest-press', 'push_h', 'machine', 2, 30),
  exercise('knee-push-up', 'push_h', 'bodyweight', 1, 0, { harderId: 'push-up' }),
  exercise('push-up', 'push_h', 'bodyweight', 2, 0, { easierId: 'knee-push-up', harderId: 'decline' }),
  exercise('decline', 'push_h', 'bodyweight', 3, 0, { easierId: 'push-up' }),
  exercise('row', 'pull_h', 'dumbbell', 2, 8),
  exercise('pulldown', 'pull_v', 'band', 1, 0),
  exercise('pull-up', 'pull_v', 'bodyweight', 4, 0),
  exercise('sit-up', 'core', 'bodyweight', 1, 0),
];
const catalogue = { version: 1, exercises: EXERCISES, get: (id) => EXERCISES.find((item) => item.id === id) };

/** A user who trains at both places, three sets of 8–12, with these exercises in each template. */
export function userWith(templates, { units = 'kg', dumbbells, kit = EQUIPMENT, goal = 'muscle' } = {}) {
  const slots = ['gym', 'home'].flatMap((place) =>
    templates.flatMap((ids, templateIndex) =>
      ids.map((exerciseId, order) => {
        const dose = { sets: 3, ...GOAL_RANGE[goal], restSec: 90 };
        return { place, templateIndex, order, exerciseId, generatedId: exerciseId, ...dose };
      }),
    ),
  );
  return {
    catalogue,
    profile: {
      goal,
      experience: 'some',
      sessionMinutes: 45,
      location: 'both',
      equipment: { gym: kit, home: kit },
      planId: 'plan',
    },
    preferences: { ...DEFAULT_PREFERENCES, units, racks: dumbbells ? { home: { units, dumbbells } } : {} },
    plan: { id: 'plan', templateCount: templates.length, nextTemplateIndex: 0, version: 1, slots },
    progress: {},
  };
}

export const next = (state, exerciseId, more = {}) =>
  prescribe(state, { exerciseId, place: 'home', sets: 3, restSec: 90, ...more });

export const held = (state, templateIndex, place = 'home') =>
  state.plan.slots
    .filter((slot) => slot.place === place && slot.templateIndex === templateIndex)
    .map((slot) => slot.exerciseId);

/** One exercise as performed, under its own id. `weight` is one for all sets or one for each. */
export function did(state, exerciseId, weight, reps, more = {}) {
  const doneSets = reps.map((count, index) => ({
    weightKg: toKg(weight[index] ?? weight, state.preferences.units),
    reps: count,
  }));
  return {
    ...next(state, exerciseId),
    id: exerciseId,
    swappedFromId: null,
    swappedOutSets: 0,
    doneSets,
    ...more,
  };
}

export const sessionOf = (exercises, more = {}) => ({
  planId: 'plan',
  templateIndex: 0,
  lighter: false,
  exercises,
  ...more,
});

/** Finishes a session, by default with everything ticked. `change` and `text` are those of the first change. */
export function finish(state, exercises, rating, { ticked, routes = {}, ...more } = {}) {
  const feedback = { rating, ticked: ticked ?? exercises.map((lift) => lift.id), routes };
  const result = finishSession(state, sessionOf(exercises, more), feedback);
  const [change] = result.changes;
  return { ...result, change, text: change && describeChange(change, catalogue, state.preferences.units) };
}

/** Finishes a session of one exercise. */
export const lift = (state, exerciseId, weight, reps, rating = 'right', options = {}) =>
  finish(state, [did(state, exerciseId, weight, reps)], rating, options);

export const TOP = [12, 12, 12];
