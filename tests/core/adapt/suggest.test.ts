import { shouldOfferRack } from '@/core/adapt/mismatch';
import { suggestTicks } from '@/core/adapt/suggest';

import { did, sessionOf, TOP, userWith } from './fixture';

const user = userWith([['bench', 'row', 'goblet', 'push-up']]);

describe('the suggestion', () => {
  const session = sessionOf([
    did(user, 'bench', 60, TOP),
    did(user, 'row', 8, [10, 9]),
    did(user, 'goblet', 16, [9, 8, 7]),
    did(user, 'push-up', 0, []),
  ]);

  test('for easy ticks what reached the top, and leaves out what was not done', () => {
    expect(suggestTicks(session, 'easy')).toEqual([
      { id: 'bench', suggested: true, reason: '12, 12, 12: top of the range' },
      { id: 'row', suggested: false, reason: '10, 9: within the range, 1 set skipped' },
      { id: 'goblet', suggested: false, reason: '9, 8, 7: under 8 reps' },
    ]);
  });

  test('for hard ticks what fell short or was skipped', () => {
    const rows = suggestTicks(session, 'hard');
    expect(rows.map((row) => row.suggested)).toEqual([false, true, true, true]);
    expect(rows[3].reason).toBe('3 sets skipped');
  });

  test('ticks everything when nothing stands out, and sets handed over are not skipped', () => {
    const even = sessionOf([
      did(user, 'bench', 60, [10], { swappedOutSets: 2 }),
      did(user, 'row', 8, [9, 9, 9]),
    ]);
    expect(suggestTicks(even, 'hard').map((row) => row.suggested)).toEqual([true, true]);
    expect(suggestTicks(even, 'easy').map((row) => row.suggested)).toEqual([true, true]);
  });
});

test('listing weights is offered once, when another weight was lifted and none are listed', () => {
  const offer = (state, id, weight) => shouldOfferRack(state, sessionOf([did(state, id, weight, TOP)]));
  expect(offer(user, 'row', 10)).toBe('home');
  expect(offer(user, 'row', 8)).toBeUndefined();
  expect(offer(user, 'push-up', 5)).toBeUndefined();
  expect(offer(userWith([['row']], { dumbbells: [8, 10] }), 'row', 10)).toBeUndefined();
  expect(
    offer({ ...user, preferences: { ...user.preferences, rackOffered: true } }, 'row', 10),
  ).toBeUndefined();
});
