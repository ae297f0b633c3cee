import { FAMILIES, type Family } from '../catalogue/families';
import { fitsKit, type Catalogue, type Exercise } from '../model/exercise';
import { needsWeight, type Equipment, type Experience } from '../model/vocabulary';
import { rankBy } from './ranking';

/** What one person can do at one place. */
export interface Pool {
  readonly exercises: readonly Exercise[];
  readonly experience: Experience;
  /** The candidates for each job and each stand-in, best first, once they have been asked for. */
  readonly ranked: Record<string, readonly Exercise[]>;
}

export const HARDEST: Readonly<Record<Experience, number>> = { new: 2, some: 3, experienced: 4 };

/** Where to look next when a family has no staple for this kit. */
const NEXT_BEST: Readonly<Partial<Record<Family, Family>>> = {
  deadlift: 'romanian',
  incline: 'close_press',
};

const pools = new WeakMap<Catalogue, Record<string, Pool>>();

/** The plan is worked out on every read, so a pool is kept for as long as its catalogue. */
export function poolFor(catalogue: Catalogue, kit: readonly Equipment[], experience: Experience): Pool {
  const known = pools.get(catalogue) ?? {};
  pools.set(catalogue, known);
  return (known[`${experience} ${kit.join()}`] ??= {
    experience,
    exercises: catalogue.exercises.filter((exercise) => !exercise.own && fitsKit(exercise, kit)),
    ranked: {},
  });
}

function candidates({ exercises, experience }: Pool, job: Family): Exercise[] {
  const { pattern, isCompound } = FAMILIES[job];
  const hardest = HARDEST[experience];
  const alike = exercises.filter((exercise) => exercise.pattern === pattern);
  return rankBy(alike, (exercise) => {
    const isStaple = exercise.stapleFor.includes(experience);
    return [
      exercise.difficulty > hardest,
      exercise.isCompound !== isCompound,
      !isStaple,
      exercise.family !== job,
      exercise.family !== NEXT_BEST[job],
      isStaple ? 0 : hardest - exercise.difficulty,
    ];
  });
}

/** Variety is never worth trading a weight for a band, or equipment for the floor. */
function isAsGood(other: Exercise, best: Exercise, experience: Experience): boolean {
  const isEquipped = needsWeight(other.load) || (other.load === best.load && other.equipment.length > 0);
  return other.family === best.family && other.stapleFor.includes(experience) && isEquipped;
}

/**
 * The best exercise for a job that is not `taken`. One of `seen` gives way to another that is as good.
 * The pattern is always the job's, which is what keeps the gym and home forms of a template alike.
 */
export function choose(
  pool: Pool,
  job: Family,
  taken: readonly Exercise[],
  seen: readonly Exercise[] = [],
): Exercise {
  const ranked = (pool.ranked[job] ??= candidates(pool, job));
  const best = ranked.find((exercise) => !taken.includes(exercise));
  if (!best)
    throw new Error(`The exercise catalogue has too few ${FAMILIES[job].pattern} exercises for this plan.`);
  if (!seen.includes(best)) return best;
  const isFresh = (other: Exercise): boolean => !taken.includes(other) && !seen.includes(other);
  return ranked.find((other) => isAsGood(other, best, pool.experience) && isFresh(other)) ?? best;
}
