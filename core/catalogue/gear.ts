import type { Exercise } from '../model/exercise';
import type { Equipment, Load } from '../model/vocabulary';

export type Gear = Pick<Exercise, 'load' | 'equipment' | 'startWeightKg' | 'dumbbells'>;
type GearMaker = (newKg: number, someKg: number, experiencedKg: number, ...also: Equipment[]) => Gear;

function weighted(load: Load, items: Equipment[], count?: Pick<Gear, 'dumbbells'>): GearMaker {
  return (newKg, some, experienced, ...also) => ({
    load,
    equipment: [...items, ...also],
    startWeightKg: { new: newKg, some, experienced },
    ...count,
  });
}

export const barbell = weighted('barbell', ['barbell']);
export const oneDumbbell = weighted('dumbbell', ['dumbbells'], { dumbbells: 1 });
export const twoDumbbells = weighted('dumbbell', ['dumbbells'], { dumbbells: 2 });
export const machine = weighted('machine', ['machines']);
export const cable = weighted('machine', ['cable']);
export const assisted = weighted('assisted', ['machines']);
/** A gym's EZ, fixed and trap bars don't weigh what its barbell does, so their weight steps like a machine's. */
export const otherBar = weighted('machine', ['barbell', 'machines']);

export function band(): Gear {
  return weighted('band', ['bands'])(0, 0, 0);
}

export function body(...equipment: Equipment[]): Gear {
  return weighted('bodyweight', equipment)(0, 0, 0);
}
