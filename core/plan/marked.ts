import type { Exercise } from '../model/exercise';
import type { Rack } from '../model/preferences';
import type { Units } from '../model/vocabulary';
import { fromKg, weightText } from '../weights/units';

/** "15 lb": the number on the user's own dumbbell or machine, where that is marked in the other unit. */
export function markedText(
  kg: number,
  { load }: Exercise,
  rack: Rack | undefined,
  units: Units,
): string | undefined {
  if (!rack || rack.units === units || kg === 0) return undefined;
  const isMarked = load !== 'band' && Number.isInteger(fromKg(kg, rack.units) * 4);
  return isMarked ? weightText(kg, rack.units) : undefined;
}
