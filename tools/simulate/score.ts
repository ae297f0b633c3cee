import type { Outing } from './train';

/** Percentages of the prescriptions from a lift's third outing on. `unloadable` counts every outing. */
export interface Score {
  readonly within: number;
  readonly heavy: number;
  readonly light: number;
  readonly farTooHeavy: number;
  readonly unloadable: number;
}

function percent(outings: readonly Outing[], holds: (outing: Outing) => boolean): number {
  return (100 * outings.filter(holds).length) / outings.length;
}

export function score(outings: readonly Outing[]): Score {
  const settled = outings.filter(({ nth }) => nth >= 3);
  const heavy = percent(settled, ({ capacity, lift }) => capacity < lift.repMin);
  const light = percent(settled, ({ capacity, lift }) => capacity > lift.repMax + 4);
  return {
    within: 100 - heavy - light,
    heavy,
    light,
    farTooHeavy: percent(settled, ({ capacity, lift }) => capacity < lift.repMin / 2),
    unloadable: percent(outings, ({ loadable }) => !loadable),
  };
}
