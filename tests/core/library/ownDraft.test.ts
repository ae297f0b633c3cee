import { newDraft, problemsOf, withLoad } from '@/core/library/ownDraft';
import { findExercises } from '@/core/library/search';
import { withOwnExercises } from '@/core/plan/state';

import { catalogue as shipped } from '../../support/plans';

const own = { ...newDraft('Sandbag squat'), id: 'own-1', pattern: 'squat', family: 'squat' };
const catalogue = withOwnExercises(shipped, {
  ownExercise: [own, { ...own, id: 'own-2', name: 'Sled', hidden: true }],
});

test.each([
  ['   ', /Give it a name/],
  [' goblet  SQUAT ', /^Goblet squat is in the library already/],
  ['sandbag squat', /already/],
  ['Sled', /hidden exercise/],
])('the name "%s" is refused with its reason', (name, reason) => {
  expect(problemsOf(catalogue, newDraft(name)).name).toMatch(reason);
});

test('an exercise may keep its own name, and needs a movement', () => {
  expect(problemsOf(catalogue, own)).toEqual({});
  expect(problemsOf(catalogue, newDraft('Tyre flip'))).toEqual({ movement: 'Pick the closest movement.' });
});

test('the kit follows the kind of load', () => {
  const press = withLoad(withLoad({ ...newDraft('Press'), equipment: ['bench'] }, 'barbell'), 'dumbbell');
  expect(press).toMatchObject({ equipment: ['dumbbells', 'bench'], dumbbells: 2 });
});

test('its movement gives it muscles to be found by, and areas that it loads', () => {
  expect(findExercises(catalogue.exercises, 'quads').filter((found) => found.own)).toMatchObject([
    { id: 'own-1', strains: ['knee'] },
  ]);
});
