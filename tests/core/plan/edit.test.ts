import { canReplace, templatesChanged } from '@/core/plan/replace';
import { withEdits } from '@/core/plan/state';
import { counterpartId, makeNext, templateSlots } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';

import { answered, replaced, rotationIds, stateFor, trained } from '../../support/plans';

const column = (state, order, place = 'home') => rotationIds(state, place).map((ids) => ids[order]);
const liftAt = (state, order) => planSession(state, { place: 'home' }).exercises[order];
const withGoblet = (weightKg) => trained(stateFor(), { lifted: { goblet_squat: { weightKg, reps: 8 } } });
const FOUR_DAYS = { daysPerWeek: 4, sessionMinutes: 60, home: ['dumbbells', 'cable'] };

describe('replacing', () => {
  test('reaches every template at that place, and not the other place', () => {
    const state = replaced(
      stateFor({ location: 'both', gym: ['dumbbells'] }),
      'goblet_squat',
      'paused_squat',
    );
    expect(column(state, 0)).toEqual(Array(3).fill('paused_squat'));
    expect(column(state, 0, 'gym')).toEqual(Array(3).fill('goblet_squat'));
    expect(counterpartId(state.plan, 0, { place: 'home', exerciseId: 'paused_squat' }, 'gym')).toBe(
      'goblet_squat',
    );
  });

  test('can be kept to one template, and going back leaves no trace', () => {
    const state = replaced(stateFor(), 'goblet_squat', 'paused_squat', { templateIndex: 1 });
    expect(column(state, 0)).toEqual(['goblet_squat', 'paused_squat', 'goblet_squat']);
    expect(replaced(state, 'paused_squat', 'goblet_squat').records.exerciseChoice).toEqual([]);
  });

  test('never puts an exercise in a template twice', () => {
    const state = stateFor();
    const move = { place: 'home', fromId: 'one_arm_dumbbell_row', toId: 'dumbbell_pullover' };
    expect(canReplace(state.plan, move)).toBe(false);
    expect(canReplace(state.plan, { ...move, templateIndex: 0 })).toBe(true);
    expect(canReplace(state.plan, { ...move, fromId: 'deadlift' })).toBe(false);
    expect(templatesChanged(state.plan, move).map(({ name }) => name)).toEqual(['Session A', 'Session C']);
    expect(column(replaced(state, move.fromId, move.toId), 2)).toEqual([move.toId, move.fromId, move.toId]);
  });

  test('and replacing back leaves the session that always had the other exercise', () => {
    const state = stateFor(FOUR_DAYS);
    const there = replaced(state, 'dumbbell_curl', 'hammer_curl');
    expect(
      rotationIds(there)
        .flat()
        .filter((id) => id === 'hammer_curl'),
    ).toHaveLength(2);
    expect(rotationIds(replaced(there, 'hammer_curl', 'dumbbell_curl'))).toEqual(rotationIds(state));
    expect(rotationIds(replaced(there, 'hammer_curl', 'dumbbell_curl', { seenIn: 2 }))[2]).toContain(
      'dumbbell_curl',
    );
  });

  test('gives the new exercise its own rest, and a hold its range in seconds', () => {
    const state = stateFor({ home: ['barbell'], sessionMinutes: 60, experience: 'new' });
    const first = ({ plan }) => templateSlots(plan, 'home', 0)[0];
    expect([first(state).restSec, first(replaced(state, 'back_squat', 'paused_squat')).restSec]).toEqual([
      180, 90,
    ]);
    expect(first(replaced(state, 'back_squat', 'wall_sit'))).toMatchObject({ repMin: 20, repMax: 40 });
  });

  test('starts from a scaled guess, and changing back finds the old weight', () => {
    const state = withGoblet(30);
    const there = replaced(state, 'goblet_squat', 'dumbbell_front_squat');
    expect(liftAt(there, 0)).toMatchObject({ exerciseId: 'dumbbell_front_squat', isGuess: true });
    expect(liftAt(there, 0).targetWeightKg).toBeGreaterThanOrEqual(16);
    expect(liftAt(replaced(there, 'dumbbell_front_squat', 'goblet_squat'), 0)).toEqual(liftAt(state, 0));
  });
});

describe('editing the answers', () => {
  test('wraps the position, and the way back finds it again', () => {
    const state = stateFor({ daysPerWeek: 4 });
    const fewer = answered(withEdits(state, makeNext(state.plan, 3)), { daysPerWeek: 2 });
    expect([fewer, answered(fewer, { daysPerWeek: 4 })].map(({ plan }) => plan.nextTemplateIndex)).toEqual([
      1, 3,
    ]);
  });

  test('keeps the weights, converted for a new goal', () => {
    expect(liftAt(answered(withGoblet(30), { daysPerWeek: 2 }), 0).targetWeightKg).toBe(30);
    expect(liftAt(answered(withGoblet(30), { goal: 'strength' }), 0)).toMatchObject({
      targetWeightKg: 33,
      repMax: 6,
    });
  });

  test('ticking Bench starts the new press from the trained one', () => {
    const state = trained(stateFor(), { lifted: { dumbbell_bench_press: { weightKg: 24, reps: 8 } } });
    const press = liftAt(answered(state, { home: ['dumbbells', 'bench'] }), 1);
    expect(press.exerciseId).toBe('flat_bench_dumbbell_press');
    expect(press.targetWeightKg).toBeGreaterThanOrEqual(22);
    expect(press.targetWeightKg).toBeLessThanOrEqual(27);
  });

  test('Cable curl is back after 4 days, 2 days and 4 again', () => {
    const state = replaced(stateFor(FOUR_DAYS), 'dumbbell_curl', 'cable_curl');
    expect(answered(answered(state, { ...FOUR_DAYS, daysPerWeek: 2 }), FOUR_DAYS).plan).toEqual(state.plan);
    expect(rotationIds(state)[0]).toContain('cable_curl');
  });

  test.each([
    { experience: 'experienced' },
    { experience: 'new' },
    { goal: 'strength' },
    { sessionMinutes: 20 },
    { daysPerWeek: 6 },
    { home: ['bench'] },
  ])('a Knee push-up from "too hard" holds after %j', (edit) => {
    const state = trained(stateFor({ home: [] }), { rating: 'hard', lifted: { push_up: { reps: 4 } } });
    expect(rotationIds(answered(state, { home: [], ...edit }))[0]).toContain('knee_push_up');
  });

  test('a choice holds when Bench is ticked, and a later one goes back with it', () => {
    const bench = answered(replaced(stateFor(), 'dumbbell_bench_press', 'push_up'), {
      home: ['dumbbells', 'bench'],
    });
    expect(column(bench, 1)).toEqual(Array(3).fill('push_up'));
    expect(column(answered(replaced(bench, 'push_up', 'decline_push_up'), {}), 1)).toEqual(
      Array(3).fill('decline_push_up'),
    );
  });

  test('new weights are used in place of a variation reached without any, which returns without them', () => {
    const equipped = answered(replaced(stateFor({ home: [] }), 'push_up', 'knee_push_up'), {});
    expect(column(equipped, 1)[0]).toBe('dumbbell_bench_press');
    expect(column(answered(equipped, { home: [] }), 1)[0]).toBe('knee_push_up');
  });

  test('a choice for an exercise that does two jobs holds in both', () => {
    const answers = { home: [], experience: 'new', daysPerWeek: 4, sessionMinutes: 60 };
    const state = replaced(stateFor(answers), 'glute_bridge', 'single_leg_hip_thrust');
    expect(rotationIds(answered(state, { home: [] }))[0]).toContain('single_leg_hip_thrust');
  });

  test('carries a choice into another split', () => {
    const ids = rotationIds(
      answered(replaced(stateFor(), 'goblet_squat', 'paused_squat'), { daysPerWeek: 4 }),
    ).flat();
    expect(ids).toContain('paused_squat');
    expect(ids).not.toContain('goblet_squat');
  });

  test('keeps a one-template choice to its template', () => {
    const state = replaced(stateFor(), 'goblet_squat', 'paused_squat', { templateIndex: 1 });
    expect(column(answered(state, { sessionMinutes: 60 }), 0)).toEqual([
      'goblet_squat',
      'paused_squat',
      'goblet_squat',
    ]);
  });

  test('sets aside a choice whose equipment has gone', () => {
    const state = replaced(stateFor({ home: ['dumbbells', 'bands'] }), 'goblet_squat', 'band_squat');
    expect(column(answered(state, { home: ['dumbbells'] }), 0)).toEqual(Array(3).fill('goblet_squat'));
  });

  test('sets aside a choice that the new plan would hold twice', () => {
    const state = replaced(stateFor(), 'one_arm_dumbbell_row', 'bent_over_dumbbell_row');
    const pull = rotationIds(answered(state, { daysPerWeek: 5 }))[1];
    expect(pull.filter((id) => id.endsWith('_row'))).toEqual([
      'one_arm_dumbbell_row',
      'bent_over_dumbbell_row',
    ]);
  });
});
