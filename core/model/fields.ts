import * as z from 'zod/mini';

import { MAX_REPS, MAX_WEIGHT_KG } from './vocabulary';

export function wholeNumber(min: number, max: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

export const identifier = z.string().check(z.regex(/^[\w:.-]{1,100}$/));
/** Milliseconds since 1970 UTC. */
export const instant = wholeNumber(0, 8.64e15);
/** Unrounded kilograms, whatever unit the user sees. */
export const kilograms = z.number().check(z.gte(0), z.lte(MAX_WEIGHT_KG));
export const repCount = wholeNumber(0, MAX_REPS);
export const smallCount = wholeNumber(0, 1000);
export const seconds = wholeNumber(0, 3600);
/** Reps, or the seconds of a hold. */
export const effortCount = seconds;
export const repRange = z.object({ repMin: effortCount, repMax: effortCount });
