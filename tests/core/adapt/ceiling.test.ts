import { ceilingProgress } from '@/core/adapt/ceiling';
import { describeOffer } from '@/core/adapt/describe';

import { did, held, lift, next, TOP, userWith } from './fixture';

const offers = ({ change, state }) =>
  change.offers.map((offer) => describeOffer(change, offer, state.catalogue, state.preferences.units));
const topOut = (state, id, weight, options = {}) =>
  lift(state, id, weight, Array(3).fill(next(state, id).repMax), 'right', options);

describe('the ceiling', () => {
  const user = userWith([['bench']]);

  test('starts from the working weight: target 60, logged 55 × 12, 12, 12 gives 57.5', () => {
    expect(next(user, 'bench').targetWeightKg).toBe(60);
    const { state, text } = lift(user, 'bench', 55, TOP);
    expect(next(state, 'bench')).toMatchObject({ targetWeightKg: 57.5, targetReps: 8, isGuess: false });
    expect(text).toEqual({
      name: 'bench',
      headline: '55 → 57.5 kg',
      reason: 'Every set reached the top of the range',
      notice: 'Add weight: 55 → 57.5 kg, and start again at 8 reps.',
    });
  });

  test('the working weight is the median, and the lower of two middles', () => {
    expect(lift(user, 'bench', [100, 50, 60], TOP).change.from.weightKg).toBe(60);
    expect(lift(user, 'bench', [50, 55, 60, 65], [...TOP, 12]).change.from.weightKg).toBe(55);
  });

  test.each([
    [[12, 12], {}, { atTop: 2, needed: 3, reached: false }],
    [[12, 11, 12], {}, { atTop: 2, needed: 3, reached: false }],
    [[14, 13, 12, 6], {}, { atTop: 3, needed: 3, reached: true }],
    [[12, 12], { swappedOutSets: 1 }, { atTop: 2, needed: 3, reached: false }],
    [[12], { sets: 1 }, { atTop: 1, needed: 2, reached: false }],
  ])('needs every prescribed set: %j with %j', (reps, more, progress) => {
    expect(ceilingProgress(did(user, 'bench', 60, reps, more))).toEqual(progress);
  });

  test('a warm-up or a drop set beside the prescribed sets counts neither way', () => {
    expect(lift(user, 'bench', [20, 60, 60, 60], [12, 12, 12, 9]).changes).toEqual([]);
    expect(lift(user, 'bench', [20, 60, 60, 60], [5, ...TOP]).change.to.weightKg).toBe(62.5);
    expect(next(lift(user, 'bench', [60, 60, 60, 40], [10, 10, 10, 5]).state, 'bench').targetReps).toBe(11);
  });

  test('at 500 kg the weight stays', () => {
    expect(lift(user, 'bench', 500, TOP).change.to).toMatchObject({ weightKg: 500, repMax: 15 });
  });
});

describe('a listed rack of 4, 8 and 12 kg', () => {
  const user = userWith([['row', 'goblet']], { dumbbells: [4, 8, 12] });

  test('8 kg × 12 gives 8 kg for 8–15, says why it waits and offers 12 kg anyway', () => {
    const result = lift(user, 'row', 8, TOP);
    expect(next(result.state, 'row')).toMatchObject({
      targetWeightKg: 8,
      repMin: 8,
      repMax: 15,
      targetReps: 13,
    });
    expect(result.text.notice).toBe(
      'Time to add weight, but 12 kg each is a big jump for now. Build up to 15 reps with 8 kg each first.',
    );
    expect(offers(result)).toEqual(['Use 12 kg each anyway']);
  });

  test('taking the offer adds the weight and offers the way back', () => {
    const result = lift(user, 'row', 8, TOP, 'right', { routes: { row: 'weight' } });
    expect(next(result.state, 'row')).toMatchObject({ targetWeightKg: 12, repMax: 12, targetReps: 8 });
    expect(offers(result)).toEqual(['Do 8–15 reps instead']);
  });

  test("the top rises until Epley predicts 8 reps at 12 kg, then the range is the goal's again", () => {
    let state = user;
    const steps = Array.from({ length: 6 }, () => {
      state = topOut(state, 'row', 8).state;
      return `${next(state, 'row').targetWeightKg}×${next(state, 'row').repMax}`;
    });
    expect(steps).toEqual(['8×15', '8×18', '8×21', '8×24', '8×27', '12×12']);
  });

  test('"too easy" is bridged as well', () => {
    expect(lift(user, 'row', 8, [10, 10, 10], 'easy').change.to).toMatchObject({ weightKg: 8, repMax: 15 });
  });

  test('the top rises past the reps that were done', () => {
    expect(lift(user, 'row', 8, [20, 20, 20]).change.to).toMatchObject({ repMax: 21, targetReps: 21 });
  });

  test('"too easy" crosses the gap only on the reps that were done, and else says why it waits', () => {
    const { state } = lift(user, 'row', 4, [29, 29, 29]);
    const result = lift(state, 'row', 4, [15, 15, 15], 'easy');
    expect(result.text.headline).toBe('No change: the next weight is a big jump');
    expect(offers(result)).toEqual(['Use 8 kg each anyway']);
  });

  test('a weight under the lightest goes up to it', () => {
    expect(lift(user, 'row', 3, TOP).text.headline).toBe('3 → 4 kg each');
  });

  test('added reps turn back into weight at the other place and under another goal', () => {
    const { state } = lift(user, 'row', 8, [23, 23, 23]);
    expect(next(state, 'row', { place: 'gym' })).toMatchObject({ targetWeightKg: 10, repMax: 12 });
    const general = { ...state, profile: { ...state.profile, goal: 'general' } };
    expect(next(general, 'row')).toMatchObject({ targetWeightKg: 8, repMax: 15 });
  });

  test('"too hard" takes added reps back before it halves the weight', () => {
    const { state } = lift(user, 'row', 8, TOP);
    expect(lift(state, 'row', 8, [13, 12, 11], 'hard').change.to).toMatchObject({ weightKg: 8, repMax: 12 });
  });

  test('at the heaviest weight: more reps up to 30, then the harder variation, or it says so', () => {
    let state = user;
    for (let outing = 0; outing < 6; outing += 1)
      state = topOut(topOut(state, 'row', 12).state, 'goblet', 12).state;
    expect(next(state, 'goblet')).toMatchObject({ targetWeightKg: 12, repMax: 30 });
    expect(held(topOut(state, 'goblet', 12).state, 0)).toEqual(['row', 'front']);
    expect(topOut(state, 'row', 12).text).toMatchObject({
      headline: 'No change: there is no harder step from here',
      notice: expect.stringContaining('12 kg each is the heaviest available'),
    });
  });
});

describe('a gap that 30 reps do not bridge', () => {
  function triedAndEased(id, kit) {
    const user = userWith([[id]], { dumbbells: [4, 8], kit });
    const tried = topOut(lift(user, id, 4, [29, 29, 29]).state, id, 4);
    expect(tried.change.to).toMatchObject({ weightKg: 8, repMax: 12 });
    return lift(tried.state, id, 8, [1, 0, 0], 'hard');
  }

  test('is tried once, and "too hard" gives back the reps that were earned', () => {
    expect(triedAndEased('row').change.to).toMatchObject({ weightKg: 4, repMax: 30, targetReps: 27 });
  });

  test('then leads to the harder variation, else to a bodyweight one, with the weight on offer', () => {
    const [variation, bodyweight] = [undefined, ['dumbbells']].map((kit) =>
      topOut(triedAndEased('goblet', kit).state, 'goblet', 4),
    );
    expect([variation, bodyweight].map(({ text }) => text.headline)).toEqual([
      'goblet → front',
      'goblet → pistol',
    ]);
    expect(offers(bodyweight)).toEqual(['Use 8 kg each instead']);
  });

  test('is tried again where there is no other exercise', () => {
    expect(topOut(triedAndEased('row').state, 'row', 4).change.to.weightKg).toBe(8);
  });
});

test('a gap of 25% is bridged only after "too hard" has eased the user down from it', () => {
  const user = userWith([['row']], { dumbbells: [8, 10] });
  expect(lift(user, 'row', 8, TOP).change.to.weightKg).toBe(10);
  const { state } = lift(user, 'row', 10, [7, 6, 6], 'hard');
  expect(topOut(state, 'row', 8).change).toMatchObject({ obstacle: 'wide_gap', to: { weightKg: 8 } });
});

test('default steps are never bridged', () => {
  expect(lift(userWith([['row']]), 'row', 2, TOP).change.to).toMatchObject({ weightKg: 3, repMax: 12 });
});

describe('bodyweight and bands', () => {
  const user = userWith([['push-up', 'sit-up', 'pulldown']]);

  test('a bodyweight ceiling adds 2.5 kg, and offers the harder variation or more reps', () => {
    const result = lift(user, 'push-up', 0, TOP);
    expect(next(result.state, 'push-up')).toMatchObject({ targetWeightKg: 2.5, targetReps: 8 });
    expect(result.text.notice).toMatch(/^Add weight: carry 2.5 kg, in a backpack/);
    expect(offers(result)).toEqual(['Switch to decline', 'Do 8–15 reps instead']);
  });

  test('in pounds it adds 5 lb', () => {
    expect(lift(userWith([['push-up']], { units: 'lb' }), 'push-up', 0, TOP).text.headline).toBe(
      'Bodyweight → +5 lb',
    );
  });

  test('after the user logs no added weight when told to, the ceiling gives the variation, else reps', () => {
    const declined = (id) => lift(lift(user, id, 0, TOP).state, id, 0, [10, 10, 10]).state;
    expect(next(declined('push-up'), 'push-up').targetWeightKg).toBe(0);
    expect(lift(declined('push-up'), 'push-up', 0, TOP).change.to.exerciseId).toBe('decline');
    expect(lift(declined('sit-up'), 'sit-up', 0, TOP).change).toMatchObject({
      addWeight: false,
      to: { weightKg: 0, repMax: 15 },
    });
    expect(lift(declined('sit-up'), 'sit-up', 5, TOP).change.to.weightKg).toBe(7.5);
  });

  test('a band ceiling resets the reps and asks for a stronger band', () => {
    const { state, text } = lift(lift(user, 'pulldown', 0, [11, 11, 11]).state, 'pulldown', 0, TOP);
    expect(next(state, 'pulldown')).toMatchObject({ targetWeightKg: 0, targetReps: 8 });
    expect(text.notice).toBe('Add weight: take a stronger band and start again at 8 reps.');
  });

  test('a lowered range is won back before weight is added', () => {
    const { state } = lift(user, 'sit-up', 0, [7, 6, 6], 'hard');
    expect(topOut(state, 'sit-up', 0).change.to).toMatchObject({ weightKg: 0, repMin: 8, repMax: 12 });
  });
});
