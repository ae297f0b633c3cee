import { expect } from '@playwright/test';

import { RATING_LOOK } from '@/constants/ratings';
import { suggestTicks } from '@/core/adapt/suggest';
import { planSession } from '@/core/plan/today';
import { weightNumber } from '@/core/weights/units';
import { begun } from '@/tools/replay/answer';
import { prescriptionText } from '@/utils/liftText';

import { button, heading, leaveSummary, repsField, start, tick, weightField } from './journey';

export const exactly = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const checklistRow = (page, name) => page.getByRole('checkbox').filter({ has: exactly(page, name) });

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
export async function logAsPerformed(page, { catalogue, preferences: { units } }, { exercises }) {
  await start(page);
  for (const [index, lift] of exercises.entries()) {
    if (index > 0) await button(page, 'Next exercise').click();
    await expect(heading(page, catalogue.get(lift.exerciseId).name)).toBeVisible();
    await expect(weightField(page, 1)).toHaveValue(weightNumber(lift.targetWeightKg, units));
    await expect(repsField(page, 1)).toHaveValue(String(lift.targetReps));
    for (const [row, { weightKg, reps }] of lift.doneSets.entries()) {
      await tick(page, row + 1, { weight: weightNumber(weightKg, units), reps });
    }
  }
  await button(page, 'Finish and rate').click();
}

/** Taps a rating, checks the checklist against the rules, and returns the suggested verdict. */
export async function chooseRating(page, state, performed, rating) {
  await page.getByRole('button', { name: RATING_LOOK[rating].label }).click();
  const rows = rating === 'right' ? [] : suggestTicks(performed, rating);
  for (const { id, suggested, reason } of rows) {
    await expect(checklistRow(page, state.catalogue.get(id).name)).toBeChecked({ checked: suggested });
    await expect(checklistRow(page, state.catalogue.get(id).name)).toContainText(reason);
  }
  return { rating, ticked: rows.filter((row) => row.suggested).map((row) => row.id), routes: {} };
}

export const expectSummary = (page) => expect(page.getByRole('heading', { name: 'Next time' })).toBeVisible();

/** From the checklist, through the summary, to Home. */
export async function confirmRating(page) {
  await button(page, 'Done').click();
  await expectSummary(page);
  await leaveSummary(page);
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
