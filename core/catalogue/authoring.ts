import type { Exercise } from '../model/exercise';
import { EXPERIENCES, type Equipment, type Experience, type Load, type Pattern } from '../model/vocabulary';
import { FAMILIES, type Family } from './families';

type Gear = Pick<Exercise, 'load' | 'equipment' | 'startWeightKg'>;
type Entry = Omit<Exercise, 'pattern' | 'family' | 'isCompound' | 'defaultRestSec'>;
type GearMaker = (newKg: number, someKg: number, experiencedKg: number, ...also: Equipment[]) => Gear;

export const ANYONE: Experience[] = [...EXPERIENCES];
export const NEW: Experience[] = ['new'];
export const SOME: Experience[] = ['some'];
export const EXPERIENCED: Experience[] = ['experienced'];
export const UP_TO_SOME: Experience[] = ['new', 'some'];
export const SOME_AND_UP: Experience[] = ['some', 'experienced'];
/** Reached by a swap or a rating, and generated only when the staples have run out. */
export const SPARE: Experience[] = [];

function weighted(load: Load, item: Equipment): GearMaker {
  return (newKg, some, experienced, ...also) => ({
    load,
    equipment: [item, ...also],
    startWeightKg: { new: newKg, some, experienced },
  });
}

export const barbell = weighted('barbell', 'barbell');
export const dumbbells = weighted('dumbbell', 'dumbbells');
export const machine = weighted('machine', 'machines');
export const cable = weighted('machine', 'cable');

export function band(...also: Equipment[]): Gear {
  return weighted('band', 'bands')(0, 0, 0, ...also);
}

export function body(...equipment: Equipment[]): Gear {
  return { load: 'bodyweight', equipment, startWeightKg: { new: 0, some: 0, experienced: 0 } };
}

/** The id is made from the name and is stored in plans and history, so a published name stays as it is. */
export function exercise(
  name: string,
  difficulty: number,
  gear: Gear,
  stapleFor: Experience[],
  cues: string[],
): Entry {
  const id = name.toLowerCase().replace(/[^a-z0-9]+/g, '_');
  return {
    id,
    name,
    difficulty,
    ...gear,
    stapleFor,
    cues,
    countedIn: 'reps',
    oneSided: false,
    muscles: [],
    strains: [],
    aliases: [],
  };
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
  return load === 'machine' ? 120 : 90;
}

/** A family's exercises, in the order that plans should prefer them. */
export function family(name: Family, ...entries: (Entry | Entry[])[]): Exercise[] {
  const { pattern, isCompound } = FAMILIES[name];
  return entries.flat().map((entry) => ({
    ...entry,
    pattern,
    isCompound,
    family: name,
    defaultRestSec: isCompound ? compoundRestSec(pattern, entry.load) : 60,
  }));
}
