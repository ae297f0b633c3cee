import { canReplace, replaceInPlan } from '@/core/plan/replace';
import { replaceForGood } from '@/core/plan/replaceForGood';
import { applyPlanInputs } from '@/core/plan/setup';
import { templateSlots } from '@/core/plan/templates';
import { planSession } from '@/core/session/planned';

import { inputsFor, rotationIds, stateFor } from '../../support/plans';

const edited = (state, answers) => applyPlanInputs(state, inputsFor(answers), { planId: 'plan-2', now: 99 });
const replaced = (state, fromId, toId, more = {}) => ({
  ...state,
  plan: replaceInPlan(state, { place: 'home', fromId, toId, ...more }),
});
const column = (state, order, place = 'home') => rotationIds(state, place).map((ids) => ids[order]);
const withGoblet = (state, targetWeightKg) => {
  const lift = { id: 'home:goblet_squat', place: 'home', exerciseId: 'goblet_squat', goal: 'muscle' };
  return {
    ...state,
    progress: { [lift.id]: { ...lift, targetWeightKg, repMin: 8, repMax: 12, targetReps: 9 } },
  };
};

describe('replacing', () => {
  test('reaches every template at that place, and not the other place', () => {
    const state = replaced(
      stateFor({ location: 'both', gym: ['dumbbells'] }),
      'goblet_squat',
      'paused_squat',
    );
    expect(column(state, 0)).toEqual(Array(3).fill('paused_squat'));
    expect(column(state, 0, 'gym')).toEqual(Array(3).fill('goblet_squat'));
  });

  test('can be kept to one template', () => {
    const state = replaced(stateFor(), 'goblet_squat', 'paused_squat', { templateIndex: 1 });
    expect(column(state, 0)).toEqual(['goblet_squat', 'paused_squat', 'goblet_squat']);
  });

  test('never puts an exercise in a template twice', () => {
    const state = stateFor();
    const move = { place: 'home', fromId: 'one_arm_dumbbell_row', toId: 'dumbbell_pullover' };
    expect(canReplace(state.plan, move)).toBe(false);
    expect(canReplace(state.plan, { ...move, templateIndex: 0 })).toBe(true);
    expect(canReplace(state.plan, { ...move, fromId: 'deadlift' })).toBe(false);
    expect(column(replaced(state, move.fromId, move.toId), 2)).toEqual([move.toId, move.fromId, move.toId]);
  });

  test('gives the new exercise its own rest', () => {
    const state = stateFor({ home: ['barbell'], sessionMinutes: 60, experience: 'new' });
    const restOf = ({ plan }) => templateSlots(plan, 'home', 0)[0].restSec;
    expect([restOf(state), restOf(replaced(state, 'back_squat', 'paused_squat'))]).toEqual([180, 90]);
  });

  test('for good starts from a scaled guess, and changing back finds the old weight', () => {
    const first = (state) => planSession(state, { place: 'home' }).exercises[0];
    const there = replaceForGood(withGoblet(stateFor(), 30), {
      place: 'home',
      fromId: 'goblet_squat',
      toId: 'dumbbell_front_squat',
    });
    expect(first(there)).toMatchObject({
      exerciseId: 'dumbbell_front_squat',
      targetWeightKg: 20,
      isGuess: true,
    });
    const back = replaceForGood(there, {
      place: 'home',
      fromId: 'dumbbell_front_squat',
      toId: 'goblet_squat',
    });
    expect(first(back)).toMatchObject({ targetWeightKg: 30, targetReps: 9, isGuess: false });
  });
});

describe('editing plan inputs', () => {
  test('makes the next version, and keeps the position modulo the new count', () => {
    const state = stateFor({ daysPerWeek: 4 });
    const after = edited({ ...state, plan: { ...state.plan, nextTemplateIndex: 3 } }, { daysPerWeek: 2 });
    expect(after.plan).toMatchObject({ id: 'plan-2', version: 2, templateCount: 2, nextTemplateIndex: 1 });
    expect(after.profile).toMatchObject({ planId: 'plan-2', daysPerWeek: 2, createdAt: 0 });
  });

  test('keeps progress, rescaled and rounded down for a new goal', () => {
    const state = withGoblet(stateFor(), 30);
    const first = (answers) => planSession(edited(state, answers), { place: 'home' }).exercises[0];
    expect(first({ daysPerWeek: 2 })).toMatchObject({ targetWeightKg: 30, targetReps: 9 });
    expect(first({ goal: 'strength' })).toMatchObject({ targetWeightKg: 33, repMin: 4, repMax: 6 });
  });

  test('carries a swap into another split', () => {
    const ids = rotationIds(
      edited(replaced(stateFor(), 'goblet_squat', 'paused_squat'), { daysPerWeek: 4 }),
    ).flat();
    expect(ids).toContain('paused_squat');
    expect(ids).not.toContain('goblet_squat');
  });

  test('keeps a one-template swap to its template', () => {
    const state = replaced(stateFor(), 'goblet_squat', 'paused_squat', { templateIndex: 1 });
    expect(column(edited(state, { sessionMinutes: 60 }), 0)).toEqual([
      'goblet_squat',
      'paused_squat',
      'goblet_squat',
    ]);
  });

  test('drops a swap whose equipment has gone', () => {
    const state = replaced(stateFor({ home: ['dumbbells', 'bands'] }), 'goblet_squat', 'band_squat');
    expect(column(edited(state, { home: ['dumbbells'] }), 0)).toEqual(Array(3).fill('goblet_squat'));
  });

  test('drops a swap that the new plan would hold twice', () => {
    const state = replaced(stateFor(), 'one_arm_dumbbell_row', 'bent_over_dumbbell_row');
    const pull = rotationIds(edited(state, { daysPerWeek: 5 }))[1];
    expect(pull.filter((id) => id.endsWith('_row'))).toEqual([
      'one_arm_dumbbell_row',
      'bent_over_dumbbell_row',
    ]);
  });
});
