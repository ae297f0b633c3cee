import type { Tone } from '@/constants/theme';
import type { Rating } from '@/core/model/vocabulary';

interface Outcome {
  readonly label: string;
  readonly tone: Tone;
}

const OUTCOMES: Readonly<Record<Rating, Outcome>> = {
  easy: { label: 'Too easy', tone: 'plain' },
  right: { label: 'Just right', tone: 'accent' },
  hard: { label: 'Too hard', tone: 'notice' },
};

/** Of the sessions that have ended, only a stopped one has no rating. */
export function outcomeOf(rating: Rating | null): Outcome {
  return rating ? OUTCOMES[rating] : { label: 'Stopped', tone: 'muted' };
}
