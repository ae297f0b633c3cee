import { did, finish, held, lift, next, TOP, userWith } from './fixture';

const MIDDLE = [10, 10, 10];
const SHORT = [7, 6, 6];

describe('too easy', () => {
  test('moves to the harder variation, at an estimate scaled from the lift and rounded down', () => {
    const { state, text } = lift(userWith([['goblet']]), 'goblet', 22, MIDDLE, 'easy');
    expect(text).toMatchObject({ headline: 'goblet → front', reason: 'You rated it too easy' });
    expect(next(state, 'front')).toMatchObject({ targetWeightKg: 42.5, targetReps: 8, isGuess: true });
  });

  test('one tap takes the weight instead', () => {
    const options = { routes: { goblet: 'weight' } };
    const { state, change, text } = lift(userWith([['goblet']]), 'goblet', 22, MIDDLE, 'easy', options);
    expect([text.headline, held(state, 0)]).toEqual(['22 → 23 kg each', ['goblet']]);
    expect(change.offers.map((offer) => offer.to.exerciseId)).toEqual(['front']);
  });

  test.each([
    ['does not fit the kit', userWith([['goblet']], { kit: ['dumbbells'] })],
    ['is in the same session', userWith([['goblet', 'front']])],
    ['is in another template that it would enter', userWith([['goblet'], ['front', 'goblet']])],
  ])('adds 5%% when the variation %s', (_, user) => {
    expect(lift(user, 'goblet', 40, MIDDLE, 'easy').change).toMatchObject({
      to: { weightKg: 42 },
      offers: [],
    });
  });

  test('with the ceiling too, the reps reset and the notice shows, and the rises do not stack', () => {
    const { state } = lift(userWith([['bench']]), 'bench', 100, MIDDLE);
    expect(lift(state, 'bench', 100, TOP, 'easy').changes).toMatchObject([
      { cause: 'easy', addWeight: true, to: { weightKg: 105, targetReps: 8 } },
    ]);
    expect(lift(state, 'bench', 100, MIDDLE, 'easy').changes).toMatchObject([
      { addWeight: false, to: { weightKg: 105, targetReps: 11 } },
    ]);
  });

  test('at 0 kg with no variation it does what the ceiling would', () => {
    const user = userWith([['sit-up', 'pulldown']]);
    expect(lift(user, 'sit-up', 0, MIDDLE, 'easy').change).toMatchObject({
      addWeight: true,
      to: { weightKg: 2.5 },
    });
    expect(lift(user, 'pulldown', 0, MIDDLE, 'easy').text.headline).toBe('A stronger band');
  });

  test('never makes a lift with no done set harder', () => {
    const user = userWith([['goblet']]);
    const { state, text } = lift(user, 'goblet', 0, [], 'easy');
    expect(text.headline).toBe('No change: no sets were logged');
    expect(state).toBe(user);
  });
});

describe('too hard', () => {
  test('takes 10% off the target when no set was done', () => {
    expect(lift(userWith([['bench']]), 'bench', 0, [], 'hard').text.headline).toBe('60 → 55 kg');
  });

  test('steps down once, and loses 10% the next time, so that variations do not alternate', () => {
    const down = lift(userWith([['front']]), 'front', 50, SHORT, 'hard').state;
    expect(held(down, 0)).toEqual(['goblet']);
    expect(next(down, 'goblet').targetWeightKg).toBe(21);
    const up = lift(down, 'goblet', 30, TOP, 'easy').state;
    expect(next(up, 'front').targetWeightKg).toBe(50);
    expect(lift(up, 'front', 50, SHORT, 'hard').text.headline).toBe('50 → 45 kg');
  });

  test('at the lightest weight gives a lighter exercise of the pattern, then fewer reps, then says so', () => {
    expect(lift(userWith([['bench']]), 'bench', 20, SHORT, 'hard').text.headline).toBe('bench → chest-press');
    let state = userWith([['row']]);
    const headlines = Array.from({ length: 5 }, () => {
      const result = lift(state, 'row', 1, [1, 1, 1], 'hard');
      state = result.state;
      return result.text.headline;
    });
    expect(headlines).toEqual([
      '8–12 → 6–10 reps',
      '6–10 → 4–8 reps',
      '4–8 → 2–6 reps',
      '2–6 → 1–5 reps',
      'No change: there is no easier step from here',
    ]);
  });

  test('at 0 kg with no variation lowers the range by 2, unless even that is far out of reach', () => {
    const user = userWith([['pull-up']]);
    expect(lift(user, 'pull-up', 0, SHORT, 'hard').change.to).toMatchObject({
      repMin: 6,
      repMax: 10,
      targetReps: 6,
    });
    expect(lift(user, 'pull-up', 0, [2, 1, 1], 'hard').change.to.exerciseId).toBe('pulldown');
  });

  test('a weight typed for a band is not one to take 10% off', () => {
    expect(lift(userWith([['pulldown']]), 'pulldown', 10, SHORT, 'hard').text.headline).toBe(
      '8–12 → 6–10 reps',
    );
  });

  test('coming back down to a bodyweight variation adds 3 to its top, and the next time the range drops', () => {
    const up = lift(userWith([['knee-push-up']]), 'knee-push-up', 0, TOP, 'easy').state;
    const down = lift(up, 'push-up', 0, SHORT, 'hard').state;
    expect(next(down, 'knee-push-up')).toMatchObject({ repMin: 8, repMax: 15 });
    const upAgain = lift(down, 'knee-push-up', 0, [15, 15, 15], 'easy').state;
    expect(lift(upAgain, 'push-up', 0, SHORT, 'hard').text.headline).toBe('8–12 → 6–10 reps');
  });
});

describe('a lift that is not ticked', () => {
  const known = lift(userWith([['bench', 'row']]), 'bench', 60, MIDDLE).state;
  const unticked = { ticked: [] };

  test('aims for its lowest set + 1 within the range, without a listed change', () => {
    expect(next(known, 'bench')).toMatchObject({ targetWeightKg: 60, targetReps: 11 });
    const { state, changes } = lift(known, 'bench', 60, [9, 7, 5], 'easy', unticked);
    expect([changes, next(state, 'bench').targetReps]).toEqual([[], 8]);
  });

  test('follows the nearest loadable weight to what was lifted', () => {
    expect(lift(known, 'bench', 51, MIDDLE).text).toMatchObject({
      headline: '60 → 50 kg',
      reason: 'It follows the weight you lifted',
    });
  });

  test('never gets a lower target after "too hard", unless that was a starting guess', () => {
    expect(lift(known, 'bench', 50, MIDDLE, 'hard', unticked).state.progress).toBe(known.progress);
    expect(lift(known, 'bench', 50, TOP, 'hard', unticked).state.progress).toBe(known.progress);
    expect(lift(known, 'row', 6, MIDDLE, 'hard', unticked).change.to.weightKg).toBe(6);
  });

  test('still takes the ceiling that it earned', () => {
    const lifts = [did(known, 'bench', 60, TOP), did(known, 'row', 8, SHORT)];
    expect(finish(known, lifts, 'hard', { ticked: ['row'] }).changes).toMatchObject([
      { cause: 'ceiling', to: { weightKg: 62.5 } },
      { cause: 'hard', to: { weightKg: 7 } },
    ]);
  });

  test('is left alone when no set was done', () => {
    expect(lift(known, 'row', 0, []).state).toBe(known);
  });
});

describe('a weight that the user worked up to and fell short on', () => {
  const pounds = lift(userWith([['row']], { units: 'lb' }), 'row', 15, TOP).state;
  const eased = lift(pounds, 'row', 20, [3, 3, 3], 'hard');

  test('comes off with a top that shows when it is within reach, and says so', () => {
    expect(eased.text).toMatchObject({
      headline: '20 → 15 lb each, 8–23 reps',
      notice: 'Build up to 23 reps before the weight goes up again.',
    });
  });

  test("each ceiling then adds weight, and the top comes down to the goal's as the steps get smaller", () => {
    let { state } = eased;
    const tops = [15, 20, 25, 30, 40, 60, 90].map((weight) => {
      const result = lift(state, 'row', weight, Array(3).fill(next(state, 'row').repMax));
      state = result.state;
      expect(result.change).toMatchObject({ route: 'weight', addWeight: true, to: { targetReps: 8 } });
      return result.change.to.repMax;
    });
    expect(tops).toEqual([20, 18, 17, 16, 14, 13, 12]);
  });

  test('"too hard" with a raised top still takes weight off', () => {
    expect(lift(eased.state, 'row', 15, MIDDLE, 'hard').text.headline).toBe('15 → 10 lb each');
  });

  test('the range stays for a starting guess, for sets within it, and where the step is small', () => {
    const bench = lift(userWith([['bench']]), 'bench', 60, MIDDLE).state;
    const results = [
      lift(userWith([['row']], { units: 'lb' }), 'row', 20, SHORT, 'hard'),
      lift(pounds, 'row', 20, MIDDLE, 'hard'),
      lift(bench, 'bench', 60, SHORT, 'hard'),
    ];
    expect(results.map(({ text }) => text.headline)).toEqual([
      '20 → 15 lb each',
      '20 → 15 lb each',
      '60 → 55 kg',
    ]);
  });

  test('a variation that was left far out of reach returns 10% lighter', () => {
    const down = lift(userWith([['front']]), 'front', 50, [2, 1, 1], 'hard').state;
    expect(lift(down, 'goblet', 20, TOP, 'easy').change.to).toMatchObject({
      exerciseId: 'front',
      weightKg: 45,
    });
  });
});

test('a heavier weight that was not lifted once does not become the target', () => {
  const known = lift(userWith([['bench']]), 'bench', 60, MIDDLE).state;
  expect(next(lift(known, 'bench', 100, [0]).state, 'bench').targetWeightKg).toBe(60);
});
