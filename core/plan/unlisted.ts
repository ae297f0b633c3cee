import { sameValue } from '../model/edits';
import type { Rack } from '../model/preferences';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';
import { fromKg } from '../weights/units';

/** Counted back from the last outing at the place, so that a long gap hides nothing. */
const RECENT_MS = 28 * 86_400_000;

/** The dumbbells that were lifted lately at a place and that a new list lacks. One that was just taken off it is no oversight. */
export function unlistedDumbbells(
  { outings, catalogue, preferences }: TrainingState,
  place: Place,
  rack: Rack,
): number[] {
  const before = preferences.racks[place]?.dumbbells ?? [];
  if (!rack.dumbbells || sameValue(rack.dumbbells, before)) return [];
  const listed = [...before, ...rack.dumbbells];
  const latest = Object.values(outings).flatMap(([outing]) => (outing?.place === place ? [outing] : []));
  const since = Math.max(...latest.map(({ sequence }) => sequence)) - RECENT_MS;
  const lifted = latest
    .filter(({ exerciseId, sequence }) => sequence > since && catalogue.get(exerciseId).load === 'dumbbell')
    .flatMap(({ sets }) => sets.map(({ weightKg }) => fromKg(weightKg, rack.units)));
  // No dumbbell is marked 52.91 lb, so a weight that was logged in the other unit is not asked about.
  return [...new Set(lifted)]
    .filter((weight) => weight > 0 && Number.isInteger(weight * 4) && !listed.includes(weight))
    .sort((a, b) => a - b);
}
