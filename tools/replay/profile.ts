import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { DEFAULT_PREFERENCES, type PlanInputs, type Preferences } from '@/core/model/profile';
import type { TrainingState } from '@/core/model/state';
import { PLACES } from '@/core/model/vocabulary';
import { applyPlanInputs } from '@/core/plan/setup';

import type { ProfileRequest } from './requests';

export const CATALOGUE = openCatalogue(BUNDLED_CATALOGUE);

/** A new user's state, or an edit of `previous`. As in the app, units and racks don't regenerate the plan. */
export function stateWith(
  { units, places, ...answers }: ProfileRequest,
  previous?: TrainingState,
): TrainingState {
  const racks = PLACES.map((place) => [place, { units, dumbbells: places[place]?.dumbbells }]);
  const preferences: Preferences = { ...DEFAULT_PREFERENCES, units, racks: Object.fromEntries(racks) };
  const inputs: PlanInputs = {
    ...answers,
    location: places.gym ? (places.home ? 'both' : 'gym') : 'home',
    equipment: { gym: places.gym?.equipment ?? [], home: places.home?.equipment ?? [] },
  };
  const base = { catalogue: CATALOGUE, progress: {}, ...previous, preferences };
  const isKept = ([key, value]: [string, unknown]): boolean =>
    JSON.stringify(value) === JSON.stringify(previous?.profile[key as keyof PlanInputs]);
  if (previous && Object.entries(inputs).every(isKept)) return { ...previous, preferences };
  return applyPlanInputs(base, inputs, { planId: `plan-${(previous?.plan.version ?? 0) + 1}`, now: 0 });
}
