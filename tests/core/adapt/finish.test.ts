import { undoFinish } from '@/core/adapt/undo';
import { nextTemplateWith } from '@/core/adapt/upcoming';
import { replaceInPlan } from '@/core/plan/replace';

import { did, finish, held, lift, next, TOP, userWith } from './fixture';

const withGoal = (state, goal) => ({
  ...state,
  profile: { ...state.profile, goal },
  plan: { ...state.plan, id: 'newer' },
});

test('the rotation steps on from the session that was done, and wraps', () => {
  const user = userWith([['bench'], ['row'], ['goblet']]);
  const after = (templateIndex) => finish(user, [], 'right', { templateIndex }).state.plan.nextTemplateIndex;
  expect([0, 1, 2].map(after)).toEqual([1, 2, 0]);
});

test('a change reaches every template at that place that holds the exercise, and nothing else', () => {
  const user = userWith([['goblet', 'bench'], ['row', 'goblet'], ['bench']]);
  const { state } = lift(user, 'goblet', 16, TOP, 'easy');
  expect([0, 1, 2].map((index) => held(state, index))).toEqual([
    ['front', 'bench'],
    ['row', 'front'],
    ['bench'],
  ]);
  expect(held(state, 0, 'gym')).toEqual(['goblet', 'bench']);
  expect(Object.keys(state.progress)).toEqual(['home:goblet', 'home:front']);
});

test('two lifts that lead to one variation take it in slot order', () => {
  const user = userWith([['knee-push-up', 'decline']]);
  const first = { ...user.catalogue.get('decline'), harderId: 'push-up' };
  const get = (id) => (id === 'decline' ? first : user.catalogue.get(id));
  const lifts = [did(user, 'knee-push-up', 0, TOP), did(user, 'decline', 0, TOP)];
  const { state } = finish({ ...user, catalogue: { ...user.catalogue, get } }, lifts, 'easy');
  expect(held(state, 0)).toEqual(['push-up', 'decline']);
});

test('a swap for one session changes its own weight, and leaves the plan and the lift it stood in for', () => {
  const user = userWith([['bench'], ['goblet']]);
  const { state } = finish(user, [did(user, 'goblet', 20, TOP, { swappedFromId: 'bench' })], 'easy');
  expect(state.plan.slots).toBe(user.plan.slots);
  expect(Object.values(state.progress)).toMatchObject([{ exerciseId: 'goblet', targetWeightKg: 21 }]);
});

test('an exercise done at both places changes at each, and one done twice at a place changes once', () => {
  const user = userWith([['bench']]);
  const begun = did(user, 'bench', 60, [12, 12], { swappedOutSets: 1 });
  const rest = did(user, 'bench', 60, [12], { id: 'rest', sets: 1 });
  expect(finish(user, [begun, rest], 'right').changes).toMatchObject([{ to: { weightKg: 62.5 } }]);
  const moved = finish(user, [begun, { ...rest, place: 'gym' }], 'hard');
  expect(moved.changes.map((change) => change.place)).toEqual(['home', 'gym']);
});

test('a record that did not change stays the same object', () => {
  const { state } = lift(userWith([['bench']]), 'bench', 60, [9, 9, 9]);
  expect(lift(state, 'bench', 60, [10, 9, 9]).state.progress).toBe(state.progress);
});

test('a session that began under another goal is remembered under that goal', () => {
  const user = userWith([['bench']]);
  const { state } = finish(withGoal(user, 'strength'), [did(user, 'bench', 60, TOP)], 'right');
  expect(next(state, 'bench')).toMatchObject({ targetWeightKg: 67.5, repMin: 4, repMax: 6 });
});

describe('a lighter day', () => {
  const known = lift(userWith([['bench']]), 'bench', 60, [10, 10, 10]).state;
  const lighter = (reps, rating) => {
    const performed = did(known, 'bench', 55, reps, next(known, 'bench', { lighter: true }));
    return finish(known, [performed], rating, { lighter: true });
  };

  test('leaves the stored target, and a tick for "too easy" says why', () => {
    expect(lighter(TOP, 'right').state.progress).toBe(known.progress);
    expect(lighter(TOP, 'easy').state.progress).toBe(known.progress);
    expect(lighter(TOP, 'easy').text.headline).toMatch(/^No change: a lighter day/);
  });

  test('eases it after "too hard"', () => {
    expect(next(lighter([6, 6, 5], 'hard').state, 'bench').targetWeightKg).toBe(50);
  });
});

describe('reopening', () => {
  const user = userWith([['goblet', 'bench'], ['goblet'], ['front']]);
  const { state, undo } = finish(user, [did(user, 'goblet', 16, TOP), did(user, 'bench', 60, TOP)], 'easy');

  test('takes back the changes and the step in the rotation', () => {
    expect(undoFinish(state, JSON.parse(JSON.stringify(undo)))).toEqual(user);
  });

  test('keeps a replacement made in between', () => {
    const plan = replaceInPlan(state, { place: 'home', fromId: 'bench', toId: 'push-up' });
    expect(held(undoFinish({ ...state, plan }, undo), 0)).toEqual(['goblet', 'push-up']);
  });

  test('takes a variation out of a regenerated plan, where the old exercise still fits', () => {
    const edited = withGoal(state, 'strength');
    expect([0, 2].map((index) => held(undoFinish(edited, undo), index))).toEqual([
      ['goblet', 'bench'],
      ['front'],
    ]);
    const barbellOnly = {
      ...edited,
      profile: { ...edited.profile, equipment: { gym: [], home: ['barbell'] } },
    };
    expect(held(undoFinish(barbellOnly, undo), 0)).toEqual(['front', 'bench']);
  });
});

test('a change says where its lift comes up next', () => {
  const user = userWith([['goblet', 'bench', 'row'], ['sit-up'], ['bench']]);
  const lifts = [did(user, 'goblet', 16, TOP), did(user, 'bench', 60, TOP), did(user, 'push-up', 0, TOP)];
  const { state, changes } = finish(user, lifts, 'easy');
  expect(changes.map((change) => nextTemplateWith(state.plan, change))).toEqual([0, 2, undefined]);
});
