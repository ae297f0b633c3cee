import { MAX_REPS, MAX_WEIGHT_KG, needsWeight, type Load, type Units } from '../model/vocabulary';
import { fromKg, toKg } from '../weights/units';
import { parseDecimal, refused, type Parsed } from './number';

/** Reads a weight typed in the user's unit, and gives kilograms. */
export function parseWeightKg(typed: string, units: Units, load: Load): Parsed {
  const unit = /(kg|lb)s?\s*$/i.exec(typed);
  if (unit && unit[1]?.toLowerCase() !== units)
    return refused(`Weight is in ${units}. Settings changes the unit.`);
  const text = typed.slice(0, unit?.index);
  if (text.trim() === '')
    return refused(needsWeight(load) ? 'Enter the weight.' : 'Enter the weight, or 0 for none.');
  const parsed = parseDecimal(text);
  if (!parsed.ok) return refused(`Weight: ${parsed.message}`);
  const kg = toKg(parsed.value, units);
  if (kg > MAX_WEIGHT_KG)
    return refused(`Weight must be between 0 and ${Math.floor(fromKg(MAX_WEIGHT_KG, units))} ${units}.`);
  if (kg === 0 && needsWeight(load)) return refused('This exercise needs a weight above 0.');
  return { ok: true, value: kg };
}

export function parseReps(typed: string): Parsed {
  if (typed.trim() === '') return refused('Enter the reps.');
  const parsed = parseDecimal(typed);
  if (!parsed.ok) return refused(`Reps: ${parsed.message}`);
  if (!Number.isInteger(parsed.value)) return refused('Reps must be a whole number.');
  return parsed.value > MAX_REPS ? refused(`Reps must be between 0 and ${MAX_REPS}.`) : parsed;
}
