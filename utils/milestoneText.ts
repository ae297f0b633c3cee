import type { Units } from '@/core/model/vocabulary';

import { volumeText } from './format';

/** "1,000 kg lifted", "2,205 lb lifted". */
export function milestoneText(thresholdKg: number, units: Units): string {
  return `${volumeText(thresholdKg, units)} lifted`;
}
