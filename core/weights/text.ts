import type { Exercise } from '../model/exercise';
import type { RepRange, Units } from '../model/vocabulary';

import { weightText } from './units';

export function rangeText({ repMin, repMax }: RepRange, exercise?: Exercise): string {
  return `${repMin === repMax ? repMin : `${repMin}–${repMax}`}${exercise?.countedIn === 'seconds' ? ' s' : ''}`;
}

/** "10 reps", or "30 s" for a hold. */
export function countText(count: number, { countedIn }: Exercise): string {
  return countedIn === 'seconds' ? `${count} s` : `${count} ${count === 1 ? 'rep' : 'reps'}`;
}

export function takesTwoDumbbells({ load, dumbbells }: Exercise): boolean {
  return load === 'dumbbell' && dumbbells !== 1;
}

/** "62.5 kg", "12 kg each", "bodyweight + 2.5 kg", "35 kg of help". */
export function loadText(kg: number, exercise: Exercise, units: Units): string {
  const weight = weightText(kg, units);
  switch (exercise.load) {
    case 'band':
      return kg === 0 ? 'band' : weight;
    case 'bodyweight':
      return kg === 0 ? 'bodyweight' : `bodyweight + ${weight}`;
    case 'assisted':
      return kg === 0 ? 'no help' : `${weight} of help`;
    default:
      return takesTwoDumbbells(exercise) ? `${weight} each` : weight;
  }
}
