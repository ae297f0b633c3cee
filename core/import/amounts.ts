import { inPlainDigits } from '../input/number';

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const GROUPED = /^[1-9]\d{0,2}([ .,'])\d{3}(?!\1)[.,]\d+$/;
const THREE_DECIMALS = /^[1-9][.,]\d{3}$/;

/** A cell's number, with a decimal dot or comma. A blank cell is 0, and anything else is NaN. */
export function readNumber(cell: string): number {
  if (cell === '' || DECIMAL.test(cell)) return Number(cell);
  const text = inPlainDigits(cell).replace('\u2212', '-').trim();
  const plain = (GROUPED.test(text) ? text.replace(/\D/, '') : text).replace(',', '.');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

/** What a cell such as "1,050" means if its mark groups thousands. */
export function asThousands(cell: string): number | undefined {
  return THREE_DECIMALS.test(cell) ? Number(cell.replace(/\D/, '')) : undefined;
}

const CLOCK = /^(?:(\d+):)?(\d+):(\d\d)(?:\.\d+)?$/;
const PARTS = /^(?:\d+ ?[^\d\s.,:-]+\.? ?)+$/;

/** The first letters of "hours", "minutes" and "seconds" in the languages that Strong speaks. */
function secondsIn(unit: string): number {
  if (/^(h|st|t|u|o|g|sa|ч|時|小|시)/i.test(unit)) return 3600;
  if (/^(m|dk|м|分|분)/i.test(unit)) return 60;
  return /^(s|с|秒|초)/i.test(unit) ? 1 : NaN;
}

/** Whole seconds from "90", "0:01:30" or "1h 5m". A blank cell is 0, and anything else is NaN. */
export function readSeconds(cell: string): number {
  const plain = asThousands(cell) ?? readNumber(cell);
  if (!Number.isNaN(plain)) return Math.round(plain);
  const text = inPlainDigits(cell);
  const clock = CLOCK.exec(text);
  if (clock) return Number(clock[1] ?? 0) * 3600 + Number(clock[2]) * 60 + Number(clock[3]);
  if (!PARTS.test(text)) return NaN;
  const parts = [...text.matchAll(/(\d+) ?(\D+)/g)];
  return parts.reduce((sum, [, count, unit]) => sum + Number(count) * secondsIn(unit!), 0);
}
