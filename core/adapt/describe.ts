import type { Change, LiftTarget, Obstacle, Offer } from '../model/change';
import type { Catalogue } from '../model/exercise';
import type { Units } from '../model/vocabulary';

import { noticeFor } from './notice';
import { loadText, rangeText, weightStepText } from './phrases';

export interface ChangeText {
  /** The exercise that was performed. */
  readonly name: string;
  readonly headline: string;
  readonly reason: string;
  /** How much weight to add, or what stands in for it and why. */
  readonly notice?: string;
}

const REASONS: Readonly<Record<Change['cause'], string>> = {
  easy: 'You rated it too easy',
  hard: 'You rated it too hard',
  ceiling: 'Every set reached the top of the range',
  logged: 'It follows the weight you lifted',
};

const WHY_UNCHANGED: Readonly<Record<Obstacle, string>> = {
  heaviest: 'No change: there is no harder step from here',
  wide_gap: 'No change: the next weight is a big jump',
  lightest: 'No change: there is no easier step from here',
  lighter_day: 'No change: a lighter day leaves your usual target',
  no_sets: 'No change: no sets were logged',
};

function headlineFor({ route, from, to, obstacle }: Change, catalogue: Catalogue, units: Units): string {
  const { name, load } = catalogue.get(from.exerciseId);
  switch (route) {
    case 'variation':
      return `${name} → ${catalogue.get(to.exerciseId).name}`;
    case 'reps':
      return `${rangeText(from)} → ${rangeText(to)} reps`;
    case 'weight': {
      if (load === 'band') return 'A stronger band';
      const step = weightStepText(from.weightKg, to.weightKg, load, units);
      return to.repMax === from.repMax ? step : `${step}, ${rangeText(to)} reps`;
    }
    case undefined:
      return obstacle ? WHY_UNCHANGED[obstacle] : 'No change';
  }
}

/** A change in the user's words and unit. */
export function describeChange(change: Change, catalogue: Catalogue, units: Units): ChangeText {
  return {
    name: catalogue.get(change.from.exerciseId).name,
    headline: headlineFor(change, catalogue, units),
    reason: REASONS[change.cause],
    notice: noticeFor(change, catalogue, units),
  };
}

function weightOffer(change: Change, to: LiftTarget, catalogue: Catalogue, units: Units): string {
  const { load } = catalogue.get(to.exerciseId);
  if (load === 'band') return 'Take a stronger band instead';
  return `Use ${loadText(to.weightKg, load, units)} ${change.obstacle === 'wide_gap' ? 'anyway' : 'instead'}`;
}

/** The label of the button that takes an offer. */
export function describeOffer(
  change: Change,
  { route, to }: Offer,
  catalogue: Catalogue,
  units: Units,
): string {
  switch (route) {
    case 'variation':
      return `Switch to ${catalogue.get(to.exerciseId).name}`;
    case 'reps':
      return `Do ${rangeText(to)} reps instead`;
    case 'weight':
      return weightOffer(change, to, catalogue, units);
  }
}
