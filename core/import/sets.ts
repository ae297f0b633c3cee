import type { SetLog, SetValues } from '../model/session';
import { MAX_REPS, MAX_WEIGHT_KG, type Units } from '../model/vocabulary';
import { fromKg, TOLERANCE_KG, toKg } from '../weights/units';
import { asThousands, readNumber, readSeconds } from './amounts';
import { quoted } from './cellText';
import { unitsIn } from './columns';
import type { Cells } from './rowCells';

const MAX_SET_SECONDS = 24 * 3600;

export type FileSet = SetValues & Pick<SetLog, 'warmUp'>;

export function isTimed({ reps, seconds }: FileSet): boolean {
  return reps === 0 && seconds !== undefined;
}

export interface WeightRules {
  /** The unit of a weight that names none in its own cell or row. */
  readonly unitsFor: (weight: number) => Units;
  /** Between commas a dot is the decimal mark. Between semicolons it might group thousands. */
  readonly dotIsDecimal: boolean;
}

/** Strong lists its rest timers and notes among the sets, with a word where the set's number would be. */
export function isSet(cell: Cells): boolean {
  const isWord = /^(?!normal|warm|drop|fail)\D{2}/i.test(cell('setKind'));
  return !isWord || readNumber(cell('reps')) !== 0;
}

function readWeightKg(text: string, unitCell: string, rules: WeightRules): number | string {
  const ownUnits = unitsIn(text);
  const digits = ownUnits ? text.replace(/[a-z]+\.?$/i, '').trim() : text;
  const value = readNumber(digits);
  if (!Number.isFinite(value)) return `The weight ${quoted(text)} is not a number.`;
  if (value === 0) return 0;
  if (unitCell !== '' && !unitsIn(unitCell)) return `The unit ${quoted(unitCell)} is neither kg nor lb.`;
  const units = ownUnits ?? unitsIn(unitCell) ?? rules.unitsFor(value);
  const limit = fromKg(MAX_WEIGHT_KG, units);
  const thousands = rules.dotIsDecimal && digits.includes('.') ? undefined : asThousands(digits);
  if (thousands && thousands <= limit)
    return `The weight ${quoted(text)} could mean ${value} or ${thousands}.`;
  if (value < 0) return `The weight ${quoted(text)} is below 0.`;
  // Six decimals drop the noise in a weight such as 185.00000000000003.
  const kg = toKg(Math.round(value * 1e6) / 1e6, units);
  if (kg > MAX_WEIGHT_KG + TOLERANCE_KG)
    return `${value} ${units} is over the limit of ${Math.floor(limit)} ${units}.`;
  return Math.min(kg, MAX_WEIGHT_KG);
}

/** The row's set, or the reason why it is left out. */
export function readSet(cell: Cells, rules: WeightRules): FileSet | string {
  const reps = readNumber(cell('reps'));
  if (!Number.isInteger(reps) || reps < 0) return `The reps ${quoted(cell('reps'))} are not a whole number.`;
  if (reps > MAX_REPS) return `${reps} reps is over the limit of ${MAX_REPS}.`;
  const seconds = readSeconds(cell('seconds'));
  if (!(seconds >= 0 && seconds <= MAX_SET_SECONDS))
    return `The time ${quoted(cell('seconds'))} is not a set's length.`;
  const weightKg = readWeightKg(cell('weight'), cell('unit'), rules);
  if (typeof weightKg === 'string') return weightKg;
  const assistKg =
    cell('assistance') === '' ? undefined : readWeightKg(cell('assistance'), cell('unit'), rules);
  if (typeof assistKg === 'string') return assistKg;
  const isOurs = cell('exerciseId') !== '';
  // Other apps export sets that were planned and never done. Ours lists only ticked ones.
  if (reps === 0 && seconds === 0 && readNumber(cell('distance')) === 0 && !isOurs) {
    return 'The set has no reps, time or distance.';
  }
  return {
    weightKg,
    reps,
    ...((seconds > 0 || (isOurs && cell('seconds') !== '')) && { seconds }),
    ...(assistKg !== undefined && { assistKg }),
    ...(/^w/i.test(cell('setKind')) && { warmUp: true }),
  };
}
