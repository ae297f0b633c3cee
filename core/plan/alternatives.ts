import type { Exercise } from '../model/exercise';
import { needsWeight, type Pattern, type Place } from '../model/vocabulary';
import { rankBy } from './ranking';
import { standInsFor } from './standIn';
import { isAvoided, isUsable, suitsDumbbells, type Known } from './usable';

interface Wanted {
  readonly exerciseId: string;
  readonly place: Place;
  readonly exclude: readonly string[];
}

/** Within these patterns, any exercise will do for any other. */
const TRUNK: readonly Pattern[] = ['core', 'carry'];

/** A pattern also holds small lifts for other muscles: calf raises are filed with squats, and curls with pull-ups. */
function doesSameJob(other: Exercise, current: Exercise): boolean {
  if (other.pattern !== current.pattern) return false;
  if (TRUNK.includes(current.pattern) || !other.family || !current.family) return true;
  return other.family === current.family || (other.isCompound && current.isCompound);
}

/**
 * Exercises that do the same job, fit the kit at a place and are neither barred nor sore, the closest first. For one
 * that hurts there may be none, so the stand-ins that a plan would take come first.
 */
export function alternativesFor(known: Known, { exerciseId, place, exclude }: Wanted): Exercise[] {
  const current = known.catalogue.get(exerciseId);
  const fitting = known.catalogue.exercises.filter(
    (other) =>
      doesSameJob(other, current) &&
      other.id !== exerciseId &&
      !exclude.includes(other.id) &&
      isUsable(known, place, other),
  );
  const closest = rankBy(fitting, (other) => [
    !suitsDumbbells(known, place, other),
    other.family !== current.family,
    !other.own,
    other.countedIn !== current.countedIn,
    needsWeight(other.load) !== needsWeight(current.load),
    other.id !== current.easierId && other.id !== current.harderId,
    Math.abs(other.difficulty - current.difficulty) > 1,
    other.load !== current.load,
  ]);
  if (!isAvoided(known, current)) return closest;
  return [...new Set([...standInsFor(known, place, current, exclude), ...closest])];
}
