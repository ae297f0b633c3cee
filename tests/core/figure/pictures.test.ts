import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { FIGURES } from '@/core/figure/figures';
import { filmFor, stillFor } from '@/core/figure/library';
import { momentAt } from '@/core/figure/motion';
import { outline } from '@/core/figure/outline';

const catalogue = openCatalogue(BUNDLED_CATALOGUE);

/** The longest time that a figure stays at its end pose. */
function holdSec(id) {
  const film = filmFor(catalogue.get(id));
  const frames = Array.from({ length: film.frameCount }, (_, index) =>
    momentAt(FIGURES[id], index / film.framesPerSec),
  );
  return frames.filter(({ progress }) => progress === 1).length / film.framesPerSec;
}

test('every still is a few well-formed paths, and marks a muscle', () => {
  const stills = catalogue.exercises.map((exercise) => ({ id: exercise.id, ...stillFor(exercise) }));
  expect(stills.filter(({ layers }) => layers.length > 30).map(({ id }) => id)).toEqual([]);
  expect(stills.filter((still) => /NaN|Infinity/.test(JSON.stringify(still))).map(({ id }) => id)).toEqual(
    [],
  );
  expect(
    stills.filter(({ layers }) => !layers.some(({ ink }) => ink === 'muscle')).map(({ id }) => id),
  ).toEqual([]);
});

test('an exercise from a newer catalogue has no figure', () => {
  expect(stillFor(catalogue.get('sled_push'))).toBeNull();
  expect(filmFor(catalogue.get('constructor'))).toBeNull();
});

test('a figure holds where its exercise holds', () => {
  expect(holdSec('bodyweight_squat')).toBeLessThan(0.5);
  expect(holdSec('paused_squat')).toBeCloseTo(2, 0);
  const timed = catalogue.exercises.filter(
    ({ countedIn, pattern }) => countedIn === 'seconds' && pattern !== 'carry',
  );
  expect(timed.filter(({ id }) => holdSec(id) < 5)).toEqual([]);
  expect(timed.length).toBeGreaterThan(5);
});

test('the frames of a pause are one picture, so nothing is drawn again', () => {
  const film = filmFor(catalogue.get('plank'));
  expect(film.frame(3 * film.framesPerSec)).toBe(film.end);
  expect(film.frame(film.frameCount)).toBe(film.start);
});

test('an outline goes round the outer circles and leaves out the inner ones', () => {
  const corners = [
    [0, 0],
    [10, 0],
    [10, 10],
    [0, 10],
  ].map(([x, y]) => ({ x, y, radius: 1 }));
  const square = outline(corners);
  expect(
    square
      .match(/L[-\d. ]+/g)
      .slice(-4)
      .sort(),
  ).toEqual(['L-1 0', 'L0 11', 'L10 -1', 'L11 10']);
  expect(outline([...corners, { x: 5, y: 5, radius: 3 }])).toBe(square);
});
