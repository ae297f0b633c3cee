import type { PerformedSession } from '../model/session';
import type { TrainingState } from '../model/state';
import { needsWeight, type Place } from '../model/vocabulary';
import { loadableFor } from '../weights/loadable';
import { weightNumber } from '../weights/units';

import { workingWeightKg } from './sets';

/** The place whose weights the user should be asked to list: they lifted another than the suggested one. */
export function shouldOfferRack(state: TrainingState, performed: PerformedSession): Place | undefined {
  const { catalogue, preferences } = state;
  if (preferences.rackOffered) return undefined;
  const shown = (kg: number): string => weightNumber(kg, preferences.units);
  return performed.exercises.find((lift) => {
    const { load } = catalogue.get(lift.exerciseId);
    const differs = shown(workingWeightKg(lift)) !== shown(lift.targetWeightKg);
    return differs && needsWeight(load) && !loadableFor(preferences, lift.place, load).listed;
  })?.place;
}
