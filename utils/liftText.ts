import type { ChangeText } from '@/core/adapt/describe';
import { loadText, rangeText } from '@/core/adapt/phrases';
import { workingWeightKg } from '@/core/adapt/sets';
import type { Change, LiftTarget } from '@/core/model/change';
import type { DoneSet, PerformedExercise, Prescription } from '@/core/model/session';
import { needsWeight, type Load, type Place, type Units } from '@/core/model/vocabulary';
import { sameWeight, weightNumber } from '@/core/weights/units';

function weightOrKind(kg: number, load: Load, units: Units): string {
  return load === 'band' && kg === 0 ? 'band' : loadText(kg, load, units);
}

/** "3 × 8–12 · 60 kg". */
export function prescriptionText(lift: Prescription, load: Load, units: Units): string {
  return `${lift.sets} × ${rangeText(lift)} · ${weightOrKind(lift.targetWeightKg, load, units)}`;
}

/** "60 kg × 10, 10, 9", or "60 × 10, 55 × 9 (kg)" when the weight changed between sets. */
export function setsText(sets: readonly DoneSet[], load: Load, units: Units): string {
  const kg = sets[0]?.weightKg ?? 0;
  if (sets.some((set) => !sameWeight(set.weightKg, kg))) {
    return `${sets.map((set) => `${weightNumber(set.weightKg, units)} × ${set.reps}`).join(', ')} (${units})`;
  }
  const reps = sets.map((set) => set.reps).join(', ');
  return kg === 0 && !needsWeight(load) ? `${reps} reps` : `${loadText(kg, load, units)} × ${reps}`;
}

/** The heading of the weight column. */
export function weightHeading(load: Load, units: Units): string {
  if (load === 'dumbbell') return `${units} each`;
  return needsWeight(load) ? units : `added ${units}`;
}

/** "60 kg · 12, 12, 12: top of the range". */
export function performedText(lift: PerformedExercise, load: Load, units: Units, reason: string): string {
  return lift.doneSets.length > 0
    ? `${weightOrKind(workingWeightKg(lift), load, units)} · ${reason}`
    : reason;
}

/** "Back squat: 60 → 62.5 kg". A variation's headline already names the lift. */
export function changeLine(change: Change, { name, headline }: ChangeText): string {
  return change.route === 'variation' ? headline : `${name}: ${headline}`;
}

/** "8 reps · 12 kg each". */
export function targetText(target: LiftTarget, load: Load, units: Units): string {
  return `${target.targetReps} reps · ${weightOrKind(target.weightKg, load, units)}`;
}

/** " (gym)", when the list that it is shown in covers both places. */
export function placeSuffix(place: Place, listed: readonly { readonly place: Place }[]): string {
  return listed.some((other) => other.place !== place) ? ` (${place})` : '';
}
