import type { Exercise } from '../model/exercise';
import { EXPERIENCES, type Experience, type Load, type Pattern } from '../model/vocabulary';
import { ALIASES } from './aliases';
import { FAMILIES, type Family } from './families';
import type { Gear } from './gear';
import type { Trait } from './traits';

type Entry = Gear & Trait & Pick<Exercise, 'id' | 'name' | 'difficulty' | 'stapleFor' | 'easierId'>;

export const ANYONE: Experience[] = [...EXPERIENCES];
export const NEW: Experience[] = ['new'];
export const SOME: Experience[] = ['some'];
export const EXPERIENCED: Experience[] = ['experienced'];
export const UP_TO_SOME: Experience[] = ['new', 'some'];
export const SOME_AND_UP: Experience[] = ['some', 'experienced'];
/** Reached by a swap or a rating, and generated only when the staples have run out. */
export const SPARE: Experience[] = [];

/** The id is made from the name, unless the `publishedAs` trait gives it. */
export function exercise(
  name: string,
  difficulty: number,
  gear: Gear,
  stapleFor: Experience[],
  ...traits: Trait[]
): Entry {
  const id = name.toLowerCase().replace(/[^a-z0-9]+/g, '_');
  return Object.assign({ id, name, difficulty, stapleFor }, gear, ...traits);
}

/** Links neighbouring variations, given easiest first. */
export function chain(...steps: Entry[]): Entry[] {
  return steps.map((step, index) => {
    const [easier, harder] = [steps[index - 1], steps[index + 1]];
    return { ...step, ...(easier && { easierId: easier.id }), ...(harder && { harderId: harder.id }) };
  });
}

function compoundRestSec(pattern: Pattern, load: Load): number {
  if (load === 'barbell') return pattern === 'squat' || pattern === 'hinge' ? 180 : 150;
  return load === 'machine' || load === 'assisted' ? 120 : 90;
}

/** A family's exercises, in the order that plans should prefer them. */
export function family(name: Family, ...entries: (Entry | Entry[])[]): Exercise[] {
  const { pattern, isCompound, muscles, strains } = FAMILIES[name];
  return entries.flat().map((entry) => ({
    pattern,
    isCompound,
    family: name,
    defaultRestSec: isCompound ? compoundRestSec(pattern, entry.load) : 60,
    countedIn: 'reps',
    oneSided: false,
    muscles: [...muscles],
    strains: [...strains],
    aliases: ALIASES[entry.id] ?? [],
    cues: [],
    ...entry,
  }));
}
