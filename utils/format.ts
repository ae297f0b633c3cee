import type { Units } from '@/core/model/vocabulary';
import { fromKg } from '@/core/weights/units';

import { groupedNumber } from './groupedNumber';

/** "1 set", "3 sets". */
export function counted(count: number, noun: string): string {
  return `${Number.isInteger(count) ? groupedNumber(count) : count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "12,450": whole units, grouped. */
export function volumeNumber(volumeKg: number, units: Units): string {
  return groupedNumber(fromKg(volumeKg, units));
}

export function volumeText(volumeKg: number, units: Units): string {
  return `${volumeNumber(volumeKg, units)} ${units}`;
}

/** "45 min", "1 h 5 min". */
export function durationText(ms: number): string {
  const minutes = Math.max(1, Math.round(ms / 60_000));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "1:30", "1:02:05". */
export function clockText(totalSec: number): string {
  const two = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(totalSec / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes % 60)}`;
  return `${lead}:${two(totalSec % 60)}`;
}
