import { expect } from '@playwright/test';

import { RATING_LOOK } from '@/constants/ratings';
import { suggestTicks } from '@/core/adapt/suggest';
import { planSession } from '@/core/plan/today';
import { weightNumber } from '@/core/weights/units';
import { begun } from '@/tools/replay/answer';
import { prescriptionText } from '@/utils/liftText';

import { button } from './account';

/** Earlier screens stay mounted under the one on show. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const tickBox = (page, name) => page.getByRole('checkbox').filter({ has: shown(page, name) });

/** The next session by the rules, with `effort(lift, index)` giving each lift's `reps` and perhaps a `weightKg`. */
export function performNext(state, place, effort) {
  const session = begun(state, planSession(state, { place }));
  const exercises = session.exercises.map((lift, index) => {
    const { reps, weightKg = lift.targetWeightKg } = effort(lift, index);
    return { ...lift, doneSets: Array(lift.sets).fill({ weightKg, reps }) };
  });
  return { ...session, exercises };
}

/** Logs a session from Home to the rating, checking each lift's name and what its first row asks for. */
export async function logSession(page, { catalogue, preferences: { units } }, { exercises }) {
  await button(page, 'Start').click();
  for (const [index, lift] of exercises.entries()) {
    if (index > 0) await button(page, 'Next exercise').click();
    await expect(
      page.getByRole('heading', { name: catalogue.get(lift.exerciseId).name, exact: true }),
    ).toBeVisible();
    await expect(page.getByLabel(`Set 1 weight in ${units}`)).toHaveValue(
      weightNumber(lift.targetWeightKg, units),
    );
    await expect(page.getByLabel('Set 1 reps')).toHaveValue(String(lift.targetReps));
    for (const [row, { weightKg, reps }] of lift.doneSets.entries()) {
      await page.getByLabel(`Set ${row + 1} weight in ${units}`).fill(weightNumber(weightKg, units));
      await page.getByLabel(`Set ${row + 1} reps`).fill(String(reps));
      await page.getByRole('checkbox', { name: `Set ${row + 1} done` }).click();
      await expect(page.getByRole('checkbox', { name: `Set ${row + 1} done` })).toBeChecked();
    }
  }
  await button(page, 'Finish and rate').click();
}

/** Taps a rating, checks the checklist against the rules, and returns the suggested verdict. */
export async function chooseRating(page, state, performed, rating) {
  await page.getByRole('button', { name: RATING_LOOK[rating].label }).click();
  const rows = rating === 'right' ? [] : suggestTicks(performed, rating);
  for (const { id, suggested, reason } of rows) {
    await expect(tickBox(page, state.catalogue.get(id).name)).toBeChecked({ checked: suggested });
    await expect(tickBox(page, state.catalogue.get(id).name)).toContainText(reason);
  }
  return { rating, ticked: rows.filter((row) => row.suggested).map((row) => row.id), routes: {} };
}

export const expectSummary = (page) => expect(page.getByRole('heading', { name: 'Next time' })).toBeVisible();

export async function leaveSummary(page) {
  await expectSummary(page);
  await button(page, 'Done').click();
  await expect(button(page, 'Start')).toBeVisible();
}

export async function expectHomeToFollowRules(page, state, place) {
  const { name, exercises } = planSession(state, { place });
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  for (const lift of exercises) {
    const exercise = state.catalogue.get(lift.exerciseId);
    const row = exercise.name + prescriptionText(lift, exercise.load, state.preferences.units);
    await expect(page.getByTestId('planned-lifts')).toContainText(row);
  }
}
