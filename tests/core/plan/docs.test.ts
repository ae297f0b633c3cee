import { readFileSync } from 'node:fs';

import { placesOf } from '@/core/model/vocabulary';

import { catalogue, rotationIds, stateFor } from '../../support/plans';

const page = readFileSync('docs/plans.md', 'utf8');

test.each([
  ['Muscle, some experience, 3 days of 45 min, dumbbells at home', {}],
  [
    'Strength, some experience, 4 days of 60 min, a usual gym',
    { goal: 'strength', daysPerWeek: 4, sessionMinutes: 60, location: 'gym' },
  ],
  [
    'General fitness, new, 2 days of 30 min, a usual gym and bands at home',
    {
      goal: 'general',
      experience: 'new',
      daysPerWeek: 2,
      sessionMinutes: 30,
      location: 'both',
      home: ['bands'],
    },
  ],
])('the documented plan is the generated one: %s', (heading, answers) => {
  const table = page.split(`### ${heading}\n\n`)[1].split('\n\n')[0];
  const rows = table
    .split('\n')
    .slice(2)
    .map((row) =>
      row
        .split('|')
        .slice(1, 3)
        .map((cell) => cell.trim()),
    );
  const state = stateFor(answers);
  const generated = placesOf(state.profile.location).flatMap((place) =>
    rotationIds(state, place).map((ids, index) => [
      `${'ABCD'[index]}, ${place}`,
      ids.map((id) => catalogue.get(id).name).join(', '),
    ]),
  );
  expect(rows).toEqual(generated);
});
