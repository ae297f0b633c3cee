import type { Family } from '../catalogue/families';
import type { Goal } from '../model/vocabulary';

/** The job of each slot in a template, in order. */
export type Outline = readonly Family[];

interface SplitDay {
  /** Stored in the user's choices, so it never changes. */
  readonly key: string;
  readonly focus: string;
  /** For eight exercises. A shorter session takes the first ones. */
  readonly outline: Outline;
}

const UPPER_A: Outline = ['press', 'row', 'overhead', 'pulldown', 'curl', 'triceps', 'raise', 'rear_delt'];
const UPPER_B: Outline = ['overhead', 'pulldown', 'incline', 'row', 'triceps', 'curl', 'fly', 'rear_delt'];
const LEGS_A: Outline = ['squat', 'romanian', 'lunge', 'leg_curl', 'brace', 'calf', 'leg_extension', 'march'];
const LEGS_B: Outline = ['deadlift', 'squat', 'lunge', 'bridge', 'crunch', 'calf', 'hip', 'oblique'];
const PUSH_A: Outline = ['press', 'overhead', 'incline', 'raise', 'triceps', 'fly', 'crunch', 'oblique'];
const PUSH_B: Outline = ['press', 'overhead', 'close_press', 'raise', 'triceps', 'fly', 'brace', 'march'];
const PULL_A: Outline = ['row', 'pulldown', 'row', 'rear_delt', 'curl', 'straight_arm', 'curl', 'march'];
const PULL_B: Outline = ['pulldown', 'row', 'straight_arm', 'rear_delt', 'curl', 'shrug', 'curl', 'crunch'];

const PUSH_PULL_LEGS: readonly SplitDay[] = [
  { key: 'push-a', focus: 'Push', outline: PUSH_A },
  { key: 'pull-a', focus: 'Pull', outline: PULL_A },
  { key: 'legs-a', focus: 'Legs', outline: LEGS_A },
];

/** By days a week. Fewer days than these train the full body. */
export const SPLITS: Readonly<Partial<Record<number, readonly SplitDay[]>>> = {
  4: [
    { key: 'upper-a', focus: 'Upper body', outline: UPPER_A },
    { key: 'legs-a', focus: 'Lower body', outline: LEGS_A },
    { key: 'upper-b', focus: 'Upper body', outline: UPPER_B },
    { key: 'legs-b', focus: 'Lower body', outline: LEGS_B },
  ],
  5: [
    ...PUSH_PULL_LEGS,
    { key: 'upper-b', focus: 'Push + pull', outline: UPPER_B },
    { key: 'legs-b', focus: 'Legs', outline: LEGS_B },
  ],
  6: [
    ...PUSH_PULL_LEGS,
    { key: 'push-b', focus: 'Push', outline: PUSH_B },
    { key: 'pull-b', focus: 'Pull', outline: PULL_B },
    { key: 'legs-b', focus: 'Legs', outline: LEGS_B },
  ],
};

/** Full-body templates share their leading lifts, so that a rating shows in the very next session. */
export interface FullBody {
  readonly shared: Outline;
  /** For Sessions A, B and C. */
  readonly endings: readonly Outline[];
}

/** With three slots, legs are what changes: that is the only way to both squat and hinge. */
function shortFullBody(hinge: Family): FullBody {
  return { shared: ['press', 'row'], endings: [['squat'], [hinge], ['lunge']] };
}

/** A heavy deadlift is too much for every session, so here the hinge is what changes. */
function strengthFullBody(count: number): FullBody {
  const shared: Outline = ['squat', 'press', 'row', 'overhead'];
  if (count === 5) return { shared, endings: [['deadlift'], ['pulldown'], ['bridge']] };
  if (count === 6) {
    return {
      shared,
      endings: [
        ['deadlift', 'brace'],
        ['pulldown', 'bridge'],
        ['romanian', 'march'],
      ],
    };
  }
  return {
    shared: [...shared, 'pulldown', 'lunge'],
    endings: [
      ['deadlift', 'brace'],
      ['bridge', 'curl'],
      ['romanian', 'march'],
    ],
  };
}

function balancedFullBody(count: number): FullBody {
  const shared: Outline = ['squat', 'press', 'row', 'romanian'];
  if (count === 5) return { shared, endings: [['overhead'], ['pulldown'], ['lunge']] };
  if (count === 6) {
    return {
      shared,
      endings: [
        ['overhead', 'brace'],
        ['pulldown', 'raise'],
        ['lunge', 'curl'],
      ],
    };
  }
  return {
    shared: [...shared, 'overhead', 'pulldown'],
    endings: [
      ['lunge', 'brace'],
      ['curl', 'triceps'],
      ['raise', 'march'],
    ],
  };
}

export function fullBody(goal: Goal, count: number): FullBody {
  if (count === 3) return shortFullBody(goal === 'strength' ? 'deadlift' : 'romanian');
  return goal === 'strength' ? strengthFullBody(count) : balancedFullBody(count);
}
