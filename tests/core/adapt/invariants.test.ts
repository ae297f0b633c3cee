import { changeFrom } from '@/core/adapt/changes';
import { describeChange } from '@/core/adapt/wording';
import { GOAL_RANGE, needsWeight } from '@/core/model/vocabulary';
import { nextSlotOf } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';
import { loadableFor } from '@/core/weights/loadable';
import { weightNumber } from '@/core/weights/units';

import { liveHistory } from './histories';

const SEEDS = Number(process.env.ADAPT_SEEDS ?? 16);
const HAIR = 1e-6;

/** One lift after a rating or an edit, with the prescription that the next session holding it would give. */
function observe(state, done) {
  const { lift, outing, rating, reps, count } = done;
  const change = changeFrom(state, outing);
  const slot = change && nextSlotOf(state.plan, { place: lift.place, exerciseId: change.next.exerciseId });
  if (!slot) return [];
  const next = planSession(state, slot).exercises[slot.order];
  const [from, to] = [lift, next].map(({ exerciseId }) => state.catalogue.get(exerciseId));
  const isCeiling = count === lift.sets && count > 1 && reps >= lift.repMax && rating !== 'hard';
  const sameGoal = next.usual.repMin === lift.usual.repMin;
  return {
    ...done,
    next,
    from,
    to,
    sameGoal,
    said: describeChange(change, state),
    units: state.preferences.units,
    goal: GOAL_RANGE[state.profile.goal],
    weights: loadableFor(state.preferences, lift.place, from.load),
    earned: !outing.lighter && count > 0 && (rating === 'easy' || isCeiling) && reps >= lift.repMin,
    // The next weight on the old exercise and under the old goal, by the catalogue's proportions and Epley's formula.
    convertedKg:
      next.targetWeightKg * (from === to ? 1 : from.startWeightKg.experienced / to.startWeightKg.experienced),
  };
}

const finished = [];
const edited = [];
beforeAll(
  async () => {
    for (let seed = 1; seed <= SEEDS; seed++) {
      await liveHistory(seed, 40, {
        finished: (state, lift) => finished.push(...[observe(state, lift)].flat()),
        edited: (state, lift) => edited.push(...[observe(state, lift)].flat()),
      });
    }
  },
  3000 * SEEDS + 30_000,
);

/** Checks a rule on every case that it is about, of which there must be plenty. */
function always(cases, holds) {
  const broken = cases.filter((each) => !holds(each));
  expect(
    broken
      .slice(0, 4)
      .map(({ lift, weightKg, reps, count, rating, outing, next, said }) =>
        [
          `${lift.exerciseId} asked ${lift.targetWeightKg} × ${lift.targetReps} (${lift.repMin}–${lift.repMax})`,
          `${lift.isGuess ? 'guess ' : ''}${outing.lighter ? 'lighter ' : ''}did ${count} of ${weightKg} × ${reps}, ${rating}`,
          `next ${next.exerciseId} ${next.targetWeightKg} × ${next.targetReps} (${next.repMin}–${next.repMax})`,
          `said ${said.line} ${said.note}`,
        ].join('; '),
      ),
  ).toEqual([]);
  expect(cases.length).toBeGreaterThan(8);
}

const weighted = ({ from, to }) => needsWeight(from.load) && needsWeight(to.load);
const stays = ({ from, to }) => from === to;
const usualKg = ({ lift, weightKg, count, outing }) =>
  count === 0 || outing.lighter ? Math.max(lift.usual.weightKg, count && weightKg) : weightKg;

describe('1. harder is harder', () => {
  test('the same lift gets more weight or more reps, until there is no step left', () => {
    always(
      finished.filter((each) => each.earned && stays(each) && each.from.load !== 'band'),
      ({ next, weightKg, reps, from, said }) =>
        (from.load === 'assisted' ? next.targetWeightKg < weightKg : next.targetWeightKg > weightKg + HAIR) ||
        (Math.abs(next.targetWeightKg - weightKg) < HAIR &&
          (next.targetReps > reps || said.note?.startsWith('There is no harder step'))),
    );
  });

  test('a variation starts from what was just lifted, and a number that falls is explained', () => {
    always(
      finished.filter((each) => each.earned && !stays(each) && weighted(each)),
      ({ convertedKg, weightKg, next, said }) =>
        convertedKg > weightKg - HAIR && (next.targetWeightKg >= weightKg || said.note !== undefined),
    );
  });
});

describe('2. easier is easier', () => {
  const eased = () => finished.filter(({ rating }) => rating === 'hard');

  test('no more weight once converted, and less weight or fewer reps on the same lift', () => {
    always(eased().filter(weighted), (each) => {
      const { convertedKg, next, lift, outing } = each;
      const askedReps = outing.lighter ? lift.usual.repMax : lift.targetReps;
      return (
        convertedKg < usualKg(each) - HAIR ||
        (convertedKg < usualKg(each) + HAIR &&
          (!stays(each) || next.targetReps < askedReps || next.targetReps === 1))
      );
    });
  });

  test("never more reps filled in than the goal's top", () => {
    always(
      eased().filter(({ to }) => to.countedIn === 'reps'),
      ({ next, goal }) => next.targetReps <= goal.repMax,
    );
  });
});

describe('3. what is said is what is asked', () => {
  test('Rate Session promised what the summary says', () => {
    always(finished, ({ promised, said }) => promised.line === said.line && promised.note === said.note);
  });

  test('the line has the exercise, weight and reps of the next session, after an edit too', () => {
    always([...finished, ...edited], (each) => {
      const { next, to, units, said } = each;
      const words = `${said.line} ${said.note}`;
      const hasWeight =
        next.targetWeightKg === 0 || words.includes(` ${weightNumber(next.targetWeightKg, units)} ${units}`);
      return (
        hasWeight &&
        new RegExp(` ${next.targetReps} (reps?|s)$`).test(said.line) &&
        (stays(each) || said.line.includes(to.name))
      );
    });
  });
});

describe('4. direction survives new weights, units or goal', () => {
  const kept = () =>
    edited.filter((each) => stays(each) && weighted(each) && !each.outing.lighter && each.count > 0);

  test('an earned rise lands on a heavier weight, or on more reps where none is near', () => {
    always(
      kept().filter(({ earned, sameGoal }) => earned && sameGoal),
      ({ next, weightKg, weights }) =>
        next.targetWeightKg > weightKg + HAIR ||
        (next.repMax > next.usual.repMax && !(weights.above(weightKg) <= weightKg * 1.2)) ||
        !weights.above(weightKg),
    );
  });

  test('under another goal it is heavier once converted', () => {
    always(
      kept().filter(
        ({ earned, sameGoal, weights, next }) =>
          earned && !sameGoal && weights.above(next.targetWeightKg) && next.repMax === next.usual.repMax,
      ),
      ({ next, weightKg, lift, reps }) =>
        next.targetWeightKg * (30 + next.targetReps) >
        weightKg * (30 + Math.min(reps, lift.usual.repMin)) - HAIR,
    );
  });

  test('an easing lands on a lighter weight, or on fewer reps where none is near', () => {
    always(
      kept().filter(({ rating }) => rating === 'hard'),
      ({ next, weightKg, weights }) =>
        next.targetWeightKg < weightKg - HAIR ||
        (!(weights.below(weightKg) >= (weightKg * 2) / 3) &&
          next.targetWeightKg <= Math.max(weightKg, weights.atMost(0)) + HAIR),
    );
  });

  test('anything else rounds down', () => {
    always(
      kept().filter(
        ({ earned, rating, sameGoal, reps, lift }) =>
          !earned && rating === 'right' && sameGoal && reps < lift.usual.repMax,
      ),
      ({ next, weightKg, weights, from, lift }) =>
        next.targetWeightKg <=
        Math.max(
          weightKg,
          weights.listed && from.load === 'dumbbell' && !lift.isGuess ? 0 : weights.atMost(0),
        ) +
          HAIR,
    );
  });
});

test('5. a weight that was lifted can be loaded', () => {
  always(
    finished.filter(
      ({ rating, earned, outing, count, reps, lift }) =>
        rating === 'right' &&
        !earned &&
        !outing.lighter &&
        count > 0 &&
        reps >= lift.repMin &&
        reps < lift.repMax,
    ),
    ({ next, weightKg }) => Math.abs(next.targetWeightKg - weightKg) < HAIR,
  );
});
