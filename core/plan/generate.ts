import type { Family } from '../catalogue/families';
import type { Catalogue, Exercise } from '../model/exercise';
import type { PlanInputs } from '../model/profile';
import { placesOf, type UsualPlace } from '../model/vocabulary';
import { choose, poolFor, type Pool } from './choose';
import { fullBody, SPLITS, type Outline } from './splits';
import { exerciseCount } from './time';

export interface FilledJob {
  readonly job: Family;
  readonly exercise: Exercise;
}

/** True of someone with only a pull-up bar, whose best pull is the vertical one. */
function pullsBestVertically(pool: Pool): boolean {
  const isEquipped = (job: Family): boolean => choose(pool, job, []).equipment.length > 0;
  return isEquipped('pulldown') && !isEquipped('row');
}

function fullBodyTemplates(pool: Pool, inputs: PlanInputs, verticalFirst: boolean): FilledJob[][] {
  const exchanged: Partial<Record<Family, Family>> = verticalFirst
    ? { row: 'pulldown', pulldown: 'row' }
    : {};
  const taken: Exercise[] = [];
  const fill = (outline: Outline): FilledJob[] =>
    outline.map((outlined) => {
      const job = exchanged[outlined] ?? outlined;
      const exercise = choose(pool, job, taken);
      taken.push(exercise);
      return { job, exercise };
    });
  const { shared, endings } = fullBody(inputs.goal, exerciseCount(inputs.sessionMinutes));
  const leading = fill(shared);
  return endings.slice(0, inputs.daysPerWeek).map((ending) => [...leading, ...fill(ending)]);
}

/** Each day opens with the best lift for its job, even if another day has it. The rest vary where the kit allows. */
function splitTemplates(pool: Pool, inputs: PlanInputs, outlines: readonly Outline[]): FilledJob[][] {
  // Deadlifts from the floor don't suit sets of 10–15.
  const exchanged: Partial<Record<Family, Family>> =
    inputs.goal === 'general' ? { deadlift: 'romanian' } : {};
  const seen: Exercise[] = [];
  return outlines.map((outline) => {
    const taken: Exercise[] = [];
    const template = outline.slice(0, exerciseCount(inputs.sessionMinutes)).map((outlined, order) => {
      const job = exchanged[outlined] ?? outlined;
      const exercise = choose(pool, job, taken, order === 0 ? [] : seen);
      taken.push(exercise);
      return { job, exercise };
    });
    seen.push(...taken);
    return template;
  });
}

/** The jobs of each template at one place, with their exercises. The same inputs always give the same answer. */
export function generateJobs(catalogue: Catalogue, inputs: PlanInputs, place: UsualPlace): FilledJob[][] {
  const poolAt = (at: UsualPlace): Pool => poolFor(catalogue, inputs.equipment[at], inputs.experience);
  const outlines = SPLITS[inputs.daysPerWeek]?.map((day) => day.outline);
  if (outlines) return splitTemplates(poolAt(place), inputs, outlines);
  return fullBodyTemplates(
    poolAt(place),
    inputs,
    placesOf(inputs.location).map(poolAt).some(pullsBestVertically),
  );
}

export function generateTemplates(catalogue: Catalogue, inputs: PlanInputs, place: UsualPlace): Exercise[][] {
  return generateJobs(catalogue, inputs, place).map((jobs) => jobs.map(({ exercise }) => exercise));
}
