import type { Units } from '../model/vocabulary';

const KG_PER_UNIT: Readonly<Record<Units, number>> = { kg: 1, lb: 0.45359237 };

/** Weights closer than this are the same weight. It absorbs floating-point error and nothing a scale shows. */
export const TOLERANCE_KG = 1e-6;

export function sameWeight(aKg: number, bKg: number): boolean {
  return Math.abs(aKg - bKg) < TOLERANCE_KG;
}

export function toKg(value: number, units: Units): number {
  return value * KG_PER_UNIT[units];
}

/** To two decimals, which is enough for 1.25 kg plates and lets 135 lb read exactly 135. */
export function fromKg(kg: number, units: Units): number {
  return Math.round((kg / KG_PER_UNIT[units]) * 100) / 100;
}

/** A weight is shown as it was typed or marked (22.55, 61.25). One from the other unit gets one decimal (132.3). */
export function weightNumber(kg: number, units: Units): string {
  const value = fromKg(kg, units);
  const isExact = Number.isInteger(value * 4) || sameWeight(toKg(value, units), kg);
  return String(isExact ? value : Math.round((kg / KG_PER_UNIT[units]) * 10) / 10);
}

export function weightText(kg: number, units: Units): string {
  return `${weightNumber(kg, units)} ${units}`;
}
