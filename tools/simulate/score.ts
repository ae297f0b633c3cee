import type { Judged } from './train';

/** Percentages of prescriptions, each judged against the goal's range and never the prescribed one. */
export interface Score {
  readonly rightSecond: number;
  readonly rightFromSeventh: number;
  readonly otherRange: number;
  readonly farTooHeavy: number;
}

function percent(outings: readonly Judged[], holds: (outing: Judged) => boolean): number {
  return Number(((100 * outings.filter(holds).length) / outings.length).toFixed(2));
}

export function isRight({ capacity, goal }: Judged): boolean {
  return capacity >= goal.repMin && capacity <= goal.repMax + 4;
}

export function score(outings: readonly Judged[]): Score {
  return {
    rightSecond: percent(
      outings.filter(({ nth }) => nth === 2),
      isRight,
    ),
    rightFromSeventh: percent(
      outings.filter(({ nth }) => nth >= 7),
      isRight,
    ),
    otherRange: percent(
      outings.filter(({ lift }) => !lift.isGuess),
      ({ lift, goal }) => lift.repMin !== goal.repMin || lift.repMax !== goal.repMax,
    ),
    farTooHeavy: percent(outings, ({ capacity, goal }) => capacity < goal.repMin / 2),
  };
}
