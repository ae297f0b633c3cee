import type { Exercise } from '@/core/model/exercise';
import type { DoneSet } from '@/core/model/outing';
import type { Preferences } from '@/core/model/preferences';
import type { Prescription } from '@/core/model/prescription';
import { needsWeight, type Place, type Units } from '@/core/model/vocabulary';
import { markedText } from '@/core/plan/marked';
import { loadText, rangeText, takesTwoDumbbells } from '@/core/weights/text';
import { sameWeight } from '@/core/weights/units';

/** "3 × 8–12 · 60 kg". With the user's racks it adds the number on the weight, as in "6.8 kg each (15 lb)". */
export function prescriptionText(
  lift: Prescription,
  exercise: Exercise,
  units: Units,
  racks: Preferences['racks'] = {},
): string {
  const marked = markedText(lift.targetWeightKg, exercise, racks[lift.place], units);
  const load = loadText(lift.targetWeightKg, exercise, units) + (marked ? ` (${marked})` : '');
  return `${lift.sets} × ${rangeText(lift, exercise)} · ${load}`;
}

/** "60 kg × 10, 10, 9", or "60 kg × 10, 10 · 55 kg × 9" when the weight changed between sets. */
export function setsText(sets: readonly DoneSet[], exercise: Exercise, units: Units): string {
  const kg = sets[0]?.weightKg ?? 0;
  const changeAt = sets.findIndex((set) => !sameWeight(set.weightKg, kg));
  if (changeAt > 0)
    return [sets.slice(0, changeAt), sets.slice(changeAt)]
      .map((run) => setsText(run, exercise, units))
      .join(' · ');
  const timed = exercise.countedIn === 'seconds' ? ' s' : '';
  const reps = sets.map((set) => set.reps).join(', ');
  if (kg === 0 && !needsWeight(exercise.load)) return reps + (timed || ' reps');
  return `${loadText(kg, exercise, units)} × ${reps}${timed}`;
}

/** The heading of the weight column. */
export function weightHeading(exercise: Exercise, units: Units): string {
  if (exercise.load === 'assisted') return `${units} of help`;
  if (takesTwoDumbbells(exercise)) return `${units} each`;
  return needsWeight(exercise.load) ? units : `added ${units}`;
}

/** " (gym)", when the list that it is shown in covers more than one place. */
export function placeSuffix(place: Place, listed: readonly { readonly place: Place }[]): string {
  return listed.some((other) => other.place !== place) ? ` (${place})` : '';
}
