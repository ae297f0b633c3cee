import type { Exercise } from '../model/exercise';
import { MAX_REPS, MAX_WEIGHT_KG, needsWeight, type Load, type Units } from '../model/vocabulary';
import { fromKg, toKg } from '../weights/units';
import { inPlainDigits, parseDecimal, refused, type Parsed } from './number';

export const MAX_HOLD_SEC = 3600;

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
  if (Number(parsed.value.toFixed(2)) !== parsed.value) return refused('Weight: Use two decimals at most.');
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

/** Reads a hold's time as "90", "90 s" or "1:30". */
export function parseSeconds(typed: string): Parsed {
  const text = inPlainDigits(typed).replace(/\s*s(ecs?|econds?)?\s*$/i, '');
  if (text.trim() === '') return refused('Enter the seconds.');
  const [, minutes = '0', rest = text] = /^\s*(\d+):([0-5]\d)\s*$/.exec(text) ?? [];
  const parsed = parseDecimal(rest);
  if (!parsed.ok) return refused(`Seconds: ${parsed.message}`);
  if (!Number.isInteger(parsed.value)) return refused('Seconds must be a whole number.');
  const value = Number(minutes) * 60 + parsed.value;
  return value > MAX_HOLD_SEC
    ? refused(`Seconds must be between 0 and ${MAX_HOLD_SEC}.`)
    : { ok: true, value };
}

/** Reads the reps of a set, or the seconds of a hold. */
export function parseCount(typed: string, { countedIn }: Pick<Exercise, 'countedIn'>): Parsed {
  return countedIn === 'seconds' ? parseSeconds(typed) : parseReps(typed);
}
