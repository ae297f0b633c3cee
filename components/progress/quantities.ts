import { loadText } from '@/core/weights/text';
import { needsWeight, type Units } from '@/core/model/vocabulary';
import type { Exercise } from '@/core/model/exercise';
import type { Measure } from '@/core/stats/lifts';
import { fromKg, toKg, weightText } from '@/core/weights/units';
import { counted, volumeText } from '@/utils/format';

/** How a chart reads its stored values. */
export interface Quantity {
  readonly title: string;
  /** What a point shows when it stands for several sessions. */
  readonly summary: 'mean' | 'best';
  /** The value in the user's unit. */
  readonly plot: (value: number) => number;
  readonly text: (value: number) => string;
}

export function volumeQuantity(units: Units): Quantity {
  return {
    title: 'Total volume per session',
    summary: 'mean',
    plot: (kg) => fromKg(kg, units),
    text: (kg) => volumeText(kg, units),
  };
}

export function exerciseQuantity(measure: Measure, exercise: Exercise, units: Units): Quantity {
  if (measure === 'reps') {
    return {
      title: 'Most reps in a set',
      summary: 'best',
      plot: (reps) => reps,
      text: (reps) => counted(reps, 'rep'),
    };
  }
  const weight = { summary: 'best', plot: (kg: number) => fromKg(kg, units) } as const;
  if (!needsWeight(exercise.load))
    return { ...weight, title: 'Added weight', text: (kg) => weightText(kg, units) };
  if (measure === 'weightKg')
    return { ...weight, title: 'Best weight', text: (kg) => loadText(kg, exercise, units) };
  const toTenth = (kg: number): number => toKg(Math.round(fromKg(kg, units) * 10) / 10, units);
  return { ...weight, title: 'Estimated 1RM', text: (kg) => loadText(toTenth(kg), exercise, units) };
}
