import type { Units } from '@/core/model/vocabulary';
import type { BodyweightWork, Work } from '@/core/stats/totals';

import { counted, durationText, volumeText } from './format';

/** "45 s", "2 min 15 s", "1 h 5 min". */
export function heldText(totalSec: number): string {
  const sec = Math.round(totalSec);
  if (sec < 60) return `${sec} s`;
  return sec >= 3600 || sec % 60 === 0
    ? durationText(sec * 1000)
    : `${Math.floor(sec / 60)} min ${sec % 60} s`;
}

/** "54 reps" and "1 min 30 s held", or whichever of them there is. */
export function repsAndTime(reps: number, heldSec: number): string[] {
  const held = heldSec > 0 ? [`${heldText(heldSec)} held`] : [];
  return reps > 0 || heldSec === 0 ? [counted(reps, 'rep'), ...held] : held;
}

/** "6 sets · 54 reps · 1 min 30 s held". */
export function bodyweightText({ bodyweightSets, bodyweightReps, heldSec }: BodyweightWork): string {
  return [counted(bodyweightSets, 'set'), ...repsAndTime(bodyweightReps, heldSec)].join(' · ');
}

/** One figure for a session: its volume, or its sets where nothing was weighed. */
export function workText({ volumeKg, sets }: Work, units: Units): string {
  return volumeKg > 0 ? volumeText(volumeKg, units) : counted(sets, 'set');
}
