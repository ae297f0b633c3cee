import { expect } from '@playwright/test';

/** Answers the five steps, from the first question to Home. `equipment` names the boxes to tap for home. */
export async function onboard(page, answers = {}) {
  await answerQuestions(page, answers);
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('progressbar', { name: 'Setup progress' })).toBeHidden();
}

/** Stops before Finish. The defaults are 3 days of 45 minutes at home with dumbbells. */
export async function answerQuestions(
  page,
  {
    goal = 'Build muscle',
    experience = 'Some experience',
    days = 3,
    minutes = 45,
    location = 'Home',
    equipment = location === 'Gym' ? [] : ['Dumbbells'],
    units = 'kg',
  } = {},
) {
  for (const answer of [goal, experience, `${days} day`, `${minutes} min`, location]) {
    await page.getByRole('radio', { name: new RegExp(`^${answer}`) }).click();
  }
  for (const name of equipment) {
    await page
      .getByRole('group', { name: 'Home equipment' })
      .getByRole('checkbox', { name, exact: true })
      .click();
  }
  if (units !== 'kg') await page.getByRole('radio', { name: units }).click();
}
