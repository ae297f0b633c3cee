import type { IconName } from '@/components/ui/Icon';
import type { PlanInputs } from '@/core/model/profile';
import {
  EXPERIENCES,
  GOAL_RANGE,
  GOALS,
  MAX_DAYS_PER_WEEK,
  SESSION_MINUTES,
  type Experience,
  type Goal,
} from '@/core/model/vocabulary';
import { SETS_BY_EXPERIENCE } from '@/core/plan/dose';
import { exerciseCount } from '@/core/plan/time';
import { counted } from '@/utils/format';

export type Answers = Partial<PlanInputs>;

interface Option {
  readonly value: string | number;
  readonly label: string;
  readonly helper: string;
}

export interface Question {
  readonly field: Exclude<keyof PlanInputs, 'equipment'>;
  readonly topic: string;
  readonly icon: IconName;
  readonly title: string;
  readonly note: string;
  readonly options: readonly Option[];
}

const GOAL_WORDS: Readonly<Record<Goal, readonly [string, string]>> = {
  strength: ['Get stronger', 'Heavier weights'],
  muscle: ['Build muscle', 'Moderate weights'],
  general: ['General fitness', 'Lighter weights'],
};

const EXPERIENCE_WORDS: Readonly<Record<Experience, readonly [string, string]>> = {
  new: ['New to lifting', 'Starting out or starting over'],
  some: ['Some experience', 'Several months of lifting'],
  experienced: ['Experienced', 'Two years or more'],
};

function splitText(days: number): string {
  if (days <= 3) return 'Full body each time';
  return days === 4 ? 'Upper and lower body in turn' : 'Push, pull and legs in turn';
}

/** Each is answered by one tap. */
export const QUICK_QUESTIONS: readonly Question[] = [
  {
    field: 'goal',
    topic: 'Goal',
    icon: 'target',
    title: 'What are you training for?',
    note: 'Every answer can be changed later in Settings.',
    options: GOALS.map((value) => ({
      value,
      label: GOAL_WORDS[value][0],
      helper: `${GOAL_WORDS[value][1]}, ${GOAL_RANGE[value].repMin}–${GOAL_RANGE[value].repMax} reps`,
    })),
  },
  {
    field: 'experience',
    topic: 'Experience',
    icon: 'trending-up',
    title: 'How much have you lifted?',
    note: 'This is only where you start. Your ratings do the rest.',
    options: EXPERIENCES.map((value) => ({
      value,
      label: EXPERIENCE_WORDS[value][0],
      helper: `${EXPERIENCE_WORDS[value][1]}, ${SETS_BY_EXPERIENCE[value]} sets`,
    })),
  },
  {
    field: 'daysPerWeek',
    topic: 'Days a week',
    icon: 'calendar',
    title: 'How many days a week can you train?',
    note: 'Any days will do. Your next session waits for you.',
    options: Array.from({ length: MAX_DAYS_PER_WEEK }, (_, index) => ({
      value: index + 1,
      label: counted(index + 1, 'day'),
      helper: splitText(index + 1),
    })),
  },
  {
    field: 'sessionMinutes',
    topic: 'Session length',
    icon: 'clock',
    title: 'How long do you usually have?',
    note: 'If a shift runs over, you can shorten that one session.',
    options: SESSION_MINUTES.map((value) => ({
      value,
      label: `${value} min`,
      helper: counted(exerciseCount(value), 'exercise'),
    })),
  },
];

/** Answered together with the equipment at each place. */
export const LOCATION_QUESTION: Question = {
  field: 'location',
  topic: 'Place',
  icon: 'map-pin',
  title: 'Where do you train?',
  note: 'Your plan uses only what you have there.',
  options: [
    { value: 'gym', label: 'Gym', helper: 'Starts from what most gyms have' },
    { value: 'home', label: 'Home', helper: 'With any equipment, or none' },
    { value: 'both', label: 'Both', helper: 'One plan; pick the place on the day' },
  ],
};
