import type { Units } from '@/core/model/vocabulary';
import { fromKg } from '@/core/weights/units';

import { volumeText } from './format';
import { groupedNumber } from './groupedNumber';

/** "1,000 kg", or "1,000 kg (2,205 lb)": a milestone goes by its round figure. */
export function milestoneName(thresholdKg: number, units: Units): string {
  const round = volumeText(thresholdKg, 'kg');
  return units === 'kg' ? round : `${round} (${volumeText(thresholdKg, units)})`;
}

export function milestoneText(thresholdKg: number, units: Units): string {
  return `${milestoneName(thresholdKg, units)} lifted`;
}

/** "600 kg so far". It is never rounded up to the milestone that it has not reached: "999.5 kg so far". */
export function soFarText(lifetimeKg: number, nextKg: number, units: Units): string {
  const [soFar, next] = [fromKg(lifetimeKg, units), Math.round(fromKg(nextKg, units))];
  if (Math.round(soFar) < next) return `${volumeText(lifetimeKg, units)} so far`;
  const tenths = Math.min(Math.floor(soFar * 10), next * 10 - 1);
  return `${groupedNumber(Math.floor(tenths / 10))}.${tenths % 10} ${units} so far`;
}
