import type { Entitlement } from '@/core/model/extras';

export const DAY_MS = 86_400_000;
export const TRIAL_DAYS = 14;
const GRACE_MS = 3 * DAY_MS;

export type PremiumStatus =
  /** `new` has never had Premium, so the trial is on offer. */
  | { readonly phase: 'new' | 'ended'; readonly unlocked: false }
  /** `until` is the end of this phase. */
  | { readonly phase: 'trial' | 'paid' | 'grace'; readonly unlocked: true; readonly until: number };

export function premiumStatus(entitlement: Entitlement | undefined, now: number): PremiumStatus {
  if (!entitlement) return { phase: 'new', unlocked: false };
  const { premium, trial, expiresAt } = entitlement;
  if (!premium || expiresAt === null || now >= expiresAt + GRACE_MS)
    return { phase: 'ended', unlocked: false };
  if (now >= expiresAt) return { phase: 'grace', unlocked: true, until: expiresAt + GRACE_MS };
  return { phase: trial ? 'trial' : 'paid', unlocked: true, until: expiresAt };
}

/** There is nothing to buy during a trial or a paid period. */
export function canSubscribe({ phase }: PremiumStatus): boolean {
  return phase !== 'trial' && phase !== 'paid';
}
