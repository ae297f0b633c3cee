import type { Rating } from '@/core/model/vocabulary';

export const RATING_LOOK = {
  easy: { label: 'Too easy', icon: 'feather', tone: 'accent' },
  right: { label: 'Just right', icon: 'thumbs-up', tone: 'accent' },
  hard: { label: 'Too hard', icon: 'anchor', tone: 'notice' },
} as const satisfies Record<Rating, object>;
