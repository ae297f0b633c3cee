import { RATING_LOOK } from '@/constants/ratings';
import type { Tone } from '@/constants/theme';
import type { Session } from '@/core/model/session';

/** A planned session that ended without a rating was stopped. The others were never asked for one. */
const UNRATED: Readonly<Record<Session['source'], string>> = {
  plan: 'Stopped',
  logged: 'Logged later',
  import: 'Imported',
};

export function outcomeOf({ rating, source }: Pick<Session, 'rating' | 'source'>): {
  readonly label: string;
  readonly tone: Tone;
} {
  return rating ? RATING_LOOK[rating] : { label: UNRATED[source], tone: 'muted' };
}
