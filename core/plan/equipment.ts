import type { PlanInputs } from '../model/profile';
import { EQUIPMENT, type Equipment } from '../model/vocabulary';

/** What is ticked before the user says otherwise: a usual gym, and nothing at home. */
export const STARTING_EQUIPMENT: PlanInputs['equipment'] = {
  gym: EQUIPMENT.filter((item) => item !== 'bands'),
  home: [],
};

/** Keeps one order whatever the order of the taps, so that equal kits compare equal. */
export function toggled(kit: readonly Equipment[], item: Equipment): Equipment[] {
  return EQUIPMENT.filter((other) => kit.includes(other) !== (other === item));
}
