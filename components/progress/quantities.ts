import type { Exercise } from '@/core/model/exercise';
import { needsWeight, type Units } from '@/core/model/vocabulary';
import type { Measure } from '@/core/stats/bests';
import { loadText } from '@/core/weights/text';
import { fromKg, toKg, weightText } from '@/core/weights/units';
import type { WorkMeasure } from '@/services/history/charts';
import { counted, volumeText } from '@/utils/format';
import { heldText } from '@/utils/workText';

/** How a chart reads its stored values. */
export interface Quantity {
  readonly title: string;
  /** What a point shows when it stands for several sessions. */
  readonly summary: 'mean' | 'most' | 'least';
  /** The value in the user's unit. */
  readonly plot: (value: number) => number;
  readonly text: (value: number) => string;
}

const REPS = { plot: (reps: number) => reps, text: (reps: number) => counted(Math.round(reps), 'rep') };
const SECONDS = { plot: (sec: number) => sec, text: heldText };

export function workQuantity(measure: WorkMeasure, units: Units): Quantity {
  const summary = 'mean';
  if (measure === 'bodyweightReps') return { ...REPS, summary, title: 'Bodyweight reps per session' };
  if (measure === 'heldSec') return { ...SECONDS, summary, title: 'Time held per session' };
  return {
    title: 'Total volume per session',
    summary,
    plot: (kg) => fromKg(kg, units),
    text: (kg) => volumeText(kg, units),
  };
}

export function exerciseQuantity(measure: Measure, exercise: Exercise, units: Units): Quantity {
  const summary = 'most';
  const plot = (kg: number): number => fromKg(kg, units);
  const text = (kg: number): string => loadText(kg, exercise, units);
  switch (measure) {
    case 'reps':
      return { ...REPS, summary, title: 'Most reps in a set' };
    case 'seconds':
      return { ...SECONDS, summary, title: 'Longest hold' };
    case 'assistKg':
      return { summary: 'least', plot, text, title: 'Least help' };
    case 'estimatedMaxKg':
      return {
        summary,
        plot,
        text: (kg) => text(toKg(Math.round(plot(kg) * 10) / 10, units)),
        title: 'Estimated 1RM',
      };
    case 'weightKg':
      return needsWeight(exercise.load)
        ? { summary, plot, text, title: 'Best weight' }
        : { summary, plot, text: (kg) => weightText(kg, units), title: 'Added weight' };
  }
}
