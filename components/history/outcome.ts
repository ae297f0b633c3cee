import { RATING_LOOK } from '@/constants/ratings';
import type { Tone } from '@/constants/theme';
import type { Rating } from '@/core/model/vocabulary';

/** Of the sessions that have ended, only a stopped one has no rating. */
export function outcomeOf(rating: Rating | null): { readonly label: string; readonly tone: Tone } {
  return rating ? RATING_LOOK[rating] : { label: 'Stopped', tone: 'muted' };
}
