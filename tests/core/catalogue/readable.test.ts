import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { readableCatalogue } from '@/core/catalogue/readable';

const known = BUNDLED_CATALOGUE.exercises;
const like = (changes) => ({ ...known[0], ...changes });
const swing = like({ id: 'swing', equipment: ['kettlebell'] });

test('an exercise that this app cannot read costs it only that one and the links to it', () => {
  const added = like({ id: 'added', easierId: 'push_up', harderId: 'swing' });
  expect(readableCatalogue({ version: 99, exercises: [swing, ...known, null, added] }, known)).toStrictEqual({
    version: 99,
    exercises: [...known, like({ id: 'added', easierId: 'push_up' })],
  });
});

test.each([0, 6])('known exercise %i keeps its form and its place when it becomes unreadable', (index) => {
  const exercises = known.map((exercise, at) =>
    at === index ? { ...exercise, muscles: ['neck'] } : exercise,
  );
  expect(readableCatalogue({ version: 99, exercises }, known).exercises).toEqual(known);
});

test.each([[undefined], ['<html>'], [{ version: 99 }], [{ version: 99, exercises: [swing] }]])(
  'a download with nothing readable is passed over: %#',
  (download) => {
    expect(readableCatalogue(download, known)).toBeUndefined();
  },
);
