import { saving } from '@/core/model/edits';
import { alternativesFor } from '@/core/plan/alternatives';
import { adding, moving, renaming, resetting, takingOut } from '@/core/plan/arrange';
import { dosing } from '@/core/plan/ownDose';
import { withEdits } from '@/core/plan/state';
import { templateSlots } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';

import { after, answered, preferring, replaced, rotationIds, stateFor, trained } from '../../support/plans';

const A = { place: 'home', templateIndex: 0 };
const slotsOf = ({ plan }, templateIndex = 0) => templateSlots(plan, 'home', templateIndex);
const next = (state) => planSession(state, { place: 'home' }).exercises;
const OWN = { sets: 5, range: { repMin: 5, repMax: 7 }, restSec: 150 };
const dosed = (state, everywhere = true) => after(state, dosing, slotsOf(state)[0], OWN, everywhere);

test('adding, removing and moving change one session, and outlast an edit of the kit', () => {
  const start = stateFor();
  let state = after(start, adding, A, 'plank', 1);
  state = after(state, takingOut, slotsOf(state)[1]);
  state = after(state, moving, slotsOf(state).at(-1), -1);
  const keys = ['squat', 'row', 'romanian', 'added.plank', 'overhead'];
  expect(slotsOf(state).map(({ key }) => key)).toEqual(keys);
  expect(slotsOf(state)[3]).toMatchObject({ repMin: 30, repMax: 60 });
  expect(rotationIds(state).slice(1)).toEqual(rotationIds(start).slice(1));
  expect(slotsOf(answered(state, { home: ['barbell', 'bench'] })).map(({ key }) => key)).toEqual(keys);
  expect(after(after(dosed(state), renaming, 0, 'Nights'), resetting).plan).toEqual(start.plan);
});

test('an added lift earns its variation, and the first one can then be added again', () => {
  const state = trained(after(stateFor(), adding, A, 'push_up', 1), {
    rating: 'hard',
    lifted: { push_up: { reps: 3 } },
  });
  expect(rotationIds(after(state, adding, A, 'push_up', 2))[0].slice(-2)).toEqual([
    'knee_push_up',
    'push_up',
  ]);
});

test('two phones that each remove half of a session leave it whole, and never empty', () => {
  const state = stateFor();
  const merged = withEdits(
    state,
    slotsOf(state).flatMap((slot) => takingOut(state, slot)),
  );
  expect(rotationIds(merged)).toEqual(rotationIds(state));
});

test('a name is tidied, and a blank one gives the generated name back', () => {
  const named = after(stateFor(), renaming, 0, '  Night   shift ');
  expect(planSession(named, A).name).toBe('Night shift');
  expect(planSession(after(named, renaming, 0, ' '), A).name).toBe('Session A');
});

describe('a lift’s own sets, range and rest', () => {
  test('hold in one session or all, over the default rest', () => {
    expect([0, 1].map((index) => slotsOf(dosed(stateFor(), false), index)[0].sets)).toEqual([5, 3]);
    const [squat, press] = next(preferring(trained(dosed(stateFor())), { defaultRestSec: 45 }));
    expect([squat.sets, squat.restSec, press.restSec]).toEqual([5, 150, 45]);
  });

  test('outlast a new goal, another split and a variation', () => {
    const state = answered(replaced(dosed(stateFor()), 'goblet_squat', 'dumbbell_front_squat'), {
      goal: 'general',
      daysPerWeek: 4,
    });
    expect(slotsOf(state, 1)[0]).toMatchObject({
      exerciseId: 'dumbbell_front_squat',
      sets: 5,
      repMax: 7,
      restSec: 150,
    });
  });

  test('the top of the own range adds weight and resets the reps', () => {
    const session = (state, reps) => trained(state, { lifted: { goblet_squat: { weightKg: 20, reps } } });
    const state = session(session(dosed(stateFor()), 6), 7);
    expect(next(state)[0]).toMatchObject({ targetWeightKg: 21, targetReps: 5, repMin: 5, repMax: 7 });
  });

  test('a range in reps does not apply to a hold that takes the slot', () => {
    expect(slotsOf(replaced(dosed(stateFor()), 'goblet_squat', 'wall_sit'))[0]).toMatchObject({
      sets: 5,
      repMax: 60,
    });
  });
});

test('an own exercise is offered, planned and adapted, and hiding it keeps its name', () => {
  const own = {
    id: 'own-1',
    name: 'Sandbag squat',
    pattern: 'squat',
    family: 'squat',
    equipment: ['dumbbells'],
    load: 'dumbbell',
    countedIn: 'reps',
  };
  const made = withEdits(stateFor(), saving('ownExercise', [own]));
  expect(alternativesFor(made, { exerciseId: 'goblet_squat', place: 'home', exclude: [] })[0].id).toBe(
    'own-1',
  );
  const session = (state, reps) => trained(state, { lifted: { 'own-1': { weightKg: 20, reps } } });
  const state = session(session(replaced(made, 'goblet_squat', 'own-1'), 10), 12);
  expect(next(state)[0]).toMatchObject({ exerciseId: 'own-1', targetWeightKg: 21, targetReps: 8 });
  const hidden = withEdits(state, saving('ownExercise', [{ ...own, hidden: true }]));
  expect([next(hidden)[0].exerciseId, hidden.catalogue.get('own-1').name]).toEqual([
    'goblet_squat',
    'Sandbag squat',
  ]);
});
