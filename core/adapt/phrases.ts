import type { Load, RepRange, Units } from '../model/vocabulary';
import { weightNumber, weightText } from '../weights/units';

export function rangeText({ repMin, repMax }: RepRange): string {
  return `${repMin}–${repMax}`;
}

/** "62.5 kg", "12 kg each", "bodyweight + 2.5 kg". */
export function loadText(kg: number, load: Load, units: Units): string {
  if (load === 'bodyweight') return kg === 0 ? 'bodyweight' : `bodyweight + ${weightText(kg, units)}`;
  return load === 'dumbbell' ? `${weightText(kg, units)} each` : weightText(kg, units);
}

/** "60 → 62.5 kg", "Bodyweight → +2.5 kg". */
export function weightStepText(fromKg: number, toKg: number, load: Load, units: Units): string {
  if (load !== 'bodyweight') return `${weightNumber(fromKg, units)} → ${loadText(toKg, load, units)}`;
  const added = (kg: number): string => `+${weightText(kg, units)}`;
  return `${fromKg === 0 ? 'Bodyweight' : added(fromKg)} → ${toKg === 0 ? 'bodyweight' : added(toKg)}`;
}
