import type { Family } from '../catalogue/families';
import { fitsKit, type Catalogue, type Exercise } from '../model/exercise';
import type { PlanInputs } from '../model/profile';
import { placesOf, type UsualPlace } from '../model/vocabulary';
import { choose, type Pool } from './choose';
import { fullBody, SPLITS, type Outline } from './splits';
import { exerciseCount } from './time';

function poolAt(catalogue: Catalogue, { equipment, experience }: PlanInputs, place: UsualPlace): Pool {
  return {
    experience,
    exercises: catalogue.exercises.filter((exercise) => !exercise.own && fitsKit(exercise, equipment[place])),
  };
}

/** True of someone with only a pull-up bar, whose best pull is the vertical one. */
function pullsBestVertically(pool: Pool): boolean {
  const isEquipped = (job: Family): boolean => choose(pool, job, []).equipment.length > 0;
  return isEquipped('pulldown') && !isEquipped('row');
}

function fullBodyTemplates(pool: Pool, inputs: PlanInputs, verticalFirst: boolean): Exercise[][] {
  const exchanged: Partial<Record<Family, Family>> = verticalFirst
    ? { row: 'pulldown', pulldown: 'row' }
    : {};
  const taken: Exercise[] = [];
  const fill = (outline: Outline): Exercise[] =>
    outline.map((job) => {
      const exercise = choose(pool, exchanged[job] ?? job, taken);
      taken.push(exercise);
      return exercise;
    });
  const { shared, endings } = fullBody(inputs.goal, exerciseCount(inputs.sessionMinutes));
  const leading = fill(shared);
  return endings.slice(0, inputs.daysPerWeek).map((ending) => [...leading, ...fill(ending)]);
}

/** Each day opens with the best lift for its job, even if another day has it. The rest vary where the kit allows. */
function splitTemplates(pool: Pool, inputs: PlanInputs, outlines: readonly Outline[]): Exercise[][] {
  // Deadlifts from the floor don't suit sets of 10–15.
  const exchanged: Partial<Record<Family, Family>> =
    inputs.goal === 'general' ? { deadlift: 'romanian' } : {};
  const seen: Exercise[] = [];
  return outlines.map((outline) => {
    const template: Exercise[] = [];
    for (const job of outline.slice(0, exerciseCount(inputs.sessionMinutes))) {
      template.push(choose(pool, exchanged[job] ?? job, template, template.length === 0 ? [] : seen));
    }
    seen.push(...template);
    return template;
  });
}

/** The exercises of each template at one place. The same inputs always give the same answer. */
export function generateTemplates(catalogue: Catalogue, inputs: PlanInputs, place: UsualPlace): Exercise[][] {
  const pool = poolAt(catalogue, inputs, place);
  const outlines = SPLITS[inputs.daysPerWeek]?.map((day) => day.outline);
  if (outlines) return splitTemplates(pool, inputs, outlines);
  const verticalFirst = placesOf(inputs.location).some((at) =>
    pullsBestVertically(poolAt(catalogue, inputs, at)),
  );
  return fullBodyTemplates(pool, inputs, verticalFirst);
}
