import { inPlainDigits } from '../input/number';
import { readNumber } from './amounts';
import { monthNamed, wordsIn } from './months';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WallTime {
  /** What the clock on the wall showed, held as if it were UTC. It is the same in every time zone. */
  readonly wallMs: number;
  /** Minutes ahead of UTC, where the file says. */
  readonly offsetMin?: number;
}

const DAY_MS = 86_400_000;
const SPREADSHEET_DAYS_TO_1970 = 25_569;
const TIME = /T?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;

function dayMs(year: number, month: number, day: number): number {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : NaN;
}

function readDay(text: string, order: DateOrder): number {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = NaN, second = NaN, third = NaN] = numbers;
  if (numbers.length === 3) {
    if (first > 31) return dayMs(first, second, third);
    // Nobody who writes dates with dots puts the month first.
    const dayFirst = order === 'day-first' || /\d\. ?\d+\./.test(text);
    return dayFirst ? dayMs(third, second, first) : dayMs(third, first, second);
  }
  // A weekday comes before the month, and may start like one, as "mar" does in French.
  const month = wordsIn(text).reduceRight<number | undefined>(
    (found, word) => found ?? monthNamed(word),
    undefined,
  );
  if (numbers.length !== 2 || month === undefined) return NaN;
  return first > 31 ? dayMs(first, month, second) : dayMs(second, month, first);
}

function timeMs([, hourText, minute, second, half]: RegExpExecArray): number {
  const hour = half ? (Number(hourText) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hourText);
  const valid = hour < 24 && Number(minute) < 60 && Number(second ?? 0) < 60;
  return valid ? ((hour * 60 + Number(minute)) * 60 + Number(second ?? 0)) * 1000 : NaN;
}

function zoneOffsetMin(zone: string): number {
  const [, sign = '', hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Reads a date and any time as the three apps and spreadsheets spell them. `order` settles 03/04/2026. */
export function readWallTime(cell: string, order: DateOrder): WallTime | undefined {
  if (cell.length > 60) return undefined;
  const text = inPlainDigits(cell).replace(/\s+/g, ' ');
  const serial = readNumber(text);
  if (serial > SPREADSHEET_DAYS_TO_1970 && serial < 100_000) {
    return { wallMs: Math.round((serial - SPREADSHEET_DAYS_TO_1970) * 86_400) * 1000 };
  }
  const time = TIME.exec(text);
  const wallMs = readDay(text.slice(0, time?.index), order) + (time ? timeMs(time) : 0);
  if (Number.isNaN(wallMs)) return undefined;
  return time?.[5] ? { wallMs, offsetMin: zoneOffsetMin(time[5]) } : { wallMs };
}

/** A time without a zone is read as this device's. */
export function instantOf({ wallMs, offsetMin }: WallTime): number {
  if (offsetMin !== undefined) return wallMs - offsetMin * 60_000;
  const wall = new Date(wallMs);
  const [year, month, day] = [wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate()];
  return new Date(year, month, day, 0, 0, 0, wallMs % DAY_MS).getTime();
}

/** A day without a time is put at noon, so that it stays that day in nearby time zones. */
export function atNoonIfUntimed(time: WallTime): WallTime {
  return time.wallMs % DAY_MS === 0 ? { ...time, wallMs: time.wallMs + DAY_MS / 2 } : time;
}
