import { guideFor } from '@/core/catalogue/guideFor';
import { PUBLISHED_CATALOGUE } from '@/core/catalogue/published';

import { catalogue } from '../../support/plans';

const { exercises } = PUBLISHED_CATALOGUE;
const idsWhere = (isWrong) =>
  exercises.filter((exercise) => isWrong(exercise.cues.join(' '), exercise)).map(({ id }) => id);

test('the server sends a mistake and two to four cues for each, short enough to fit beside the figure', () => {
  expect(idsWhere((_, { mistake }) => !mistake)).toEqual([]);
  expect(idsWhere((text, { cues }) => cues.length < 2 || cues.length > 4 || text.length > 260)).toEqual([]);
});

test('a cue that trusts furniture, a door frame or a knot says what it must bear', () => {
  const trusts = /\b(chair|sofa|table|worktop|door frame|doorway|Tie the band)\b/;
  const hangs = ({ equipment }) => equipment.includes('pullup_bar');
  expect(
    idsWhere((text, lift) => (trusts.test(text) || hangs(lift)) && !/must (each )?bear/.test(text)),
  ).toEqual([]);
});

test('an exercise is one-sided exactly when its cues ask for each side', () => {
  const asksForEach = /Do the (reps|time) (on|with) each|step with each leg/;
  expect(idsWhere((text, { oneSided }) => asksForEach.test(text) !== oneSided)).toEqual([]);
});

test('cues use no gym jargon', () => {
  const jargon =
    /\b(braced?|glutes|hamstrings|lats|core|lockout|scapula\w*|neutral|spotter|hinge (at|over|forward))\b/i;
  expect(idsWhere((text, { mistake }) => jargon.test(`${text} ${mistake}`))).toEqual([]);
});

test('downloaded cues win over bundled ones, and an unknown exercise has none', () => {
  const guide = { cues: ['Newer.', 'Better.'], mistake: 'Reading the old ones.' };
  expect(guideFor({ ...catalogue.get('plank'), ...guide })).toEqual(guide);
  expect(guideFor(catalogue.get('landmine_press')).cues).toEqual([]);
});
