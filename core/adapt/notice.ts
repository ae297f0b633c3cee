import type { Change } from '../model/change';
import type { Catalogue } from '../model/exercise';
import { needsWeight, type Units } from '../model/vocabulary';
import { weightText } from '../weights/units';

import { loadText, weightStepText } from './phrases';

function weightNotice({ from, to }: Change, catalogue: Catalogue, units: Units): string {
  const { load } = catalogue.get(from.exerciseId);
  const reps = `start again at ${to.targetReps} reps`;
  if (load === 'band') return `Add weight: take a stronger band and ${reps}.`;
  if (load === 'bodyweight') {
    return `Add weight: carry ${weightText(to.weightKg, units)}, in a backpack for example, and ${reps}.`;
  }
  return `Add weight: ${weightStepText(from.weightKg, to.weightKg, load, units)}, and ${reps}.`;
}

function variationNotice({ to }: Change, catalogue: Catalogue, units: Units): string {
  const { name, load } = catalogue.get(to.exerciseId);
  const weight = needsWeight(load) ? ` with ${loadText(to.weightKg, load, units)}` : '';
  return `Time to add weight or move up. You move up to ${name}, for ${to.targetReps} reps${weight}.`;
}

/** Why reps, or nothing, took the place of a heavier weight. */
function waitingNotice(change: Change, catalogue: Catalogue, units: Units): string {
  const { to, route, offers, addWeight } = change;
  const { load } = catalogue.get(to.exerciseId);
  const current = loadText(to.weightKg, load, units);
  const next = offers.find((offer) => offer.route === 'weight')?.to;
  const opening = addWeight ? 'Time to add weight, but ' : '';
  if (next) {
    const jump = loadText(next.weightKg, load, units);
    return `${opening}${jump} is a big jump for now. Build up to ${to.repMax} reps with ${current} first.`;
  }
  const advice = route
    ? `Build up to ${to.repMax} reps instead.`
    : 'Keep it there, or swap to another exercise.';
  return `${opening}${current} is the heaviest available. ${advice}`;
}

export function noticeFor(change: Change, catalogue: Catalogue, units: Units): string | undefined {
  const { route, addWeight, obstacle, from, to } = change;
  if (route === 'weight' && addWeight) return weightNotice(change, catalogue, units);
  if (route === 'weight' && change.cause === 'hard' && to.repMax > from.repMax) {
    return `Build up to ${to.repMax} reps before the weight goes up again.`;
  }
  if (route === 'variation' && addWeight) return variationNotice(change, catalogue, units);

  const { load } = catalogue.get(from.exerciseId);
  if (!needsWeight(load)) return undefined;
  if (obstacle === 'lightest') return 'There is no lighter weight for this exercise.';
  const waits = obstacle === 'wide_gap' || obstacle === 'heaviest';
  return waits ? waitingNotice(change, catalogue, units) : undefined;
}
