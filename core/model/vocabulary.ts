export const GOALS = ['strength', 'muscle', 'general'] as const;
export const EXPERIENCES = ['new', 'some', 'experienced'] as const;
export const SESSION_MINUTES = [20, 30, 45, 60, 75, 90] as const;
/** The places that have a plan. */
export const USUAL_PLACES = ['gym', 'home'] as const;
export const PLACES = [...USUAL_PLACES, 'elsewhere'] as const;
export const LOCATIONS = [...USUAL_PLACES, 'both'] as const;
export const EQUIPMENT = [
  'barbell',
  'dumbbells',
  'bench',
  'cable',
  'machines',
  'pullup_bar',
  'bands',
] as const;
export const PATTERNS = [
  'squat',
  'hinge',
  'push_h',
  'push_v',
  'pull_h',
  'pull_v',
  'lunge',
  'core',
  'carry',
] as const;
/** On an `assisted` exercise the weight is the machine's help, so less of it is harder. */
export const LOADS = ['barbell', 'dumbbell', 'machine', 'band', 'bodyweight', 'assisted'] as const;
export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'upper_back',
  'lats',
  'lower_back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'inner_thighs',
  'calves',
] as const;
export const SORE_AREAS = ['knee', 'back', 'shoulder', 'wrist', 'elbow'] as const;
export const UNITS = ['kg', 'lb'] as const;
export const RATINGS = ['easy', 'right', 'hard'] as const;

export type Goal = (typeof GOALS)[number];
export type Experience = (typeof EXPERIENCES)[number];
export type Place = (typeof PLACES)[number];
export type UsualPlace = (typeof USUAL_PLACES)[number];
export type Location = (typeof LOCATIONS)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Pattern = (typeof PATTERNS)[number];
export type Load = (typeof LOADS)[number];
export type Muscle = (typeof MUSCLES)[number];
export type SoreArea = (typeof SORE_AREAS)[number];
export type Units = (typeof UNITS)[number];
export type Rating = (typeof RATINGS)[number];

export interface RepRange {
  readonly repMin: number;
  readonly repMax: number;
}

export const MAX_WEIGHT_KG = 500;
export const MAX_REPS = 100;
export const MAX_DAYS_PER_WEEK = 6;

export const GOAL_RANGE: Readonly<Record<Goal, RepRange>> = {
  strength: { repMin: 4, repMax: 6 },
  muscle: { repMin: 8, repMax: 12 },
  general: { repMin: 10, repMax: 15 },
};

export function placesOf(location: Location): readonly UsualPlace[] {
  return location === 'both' ? USUAL_PLACES : [location];
}

/** Bodyweight, band and assisted exercises may be logged at 0; the others need a weight. */
export function needsWeight(load: Load): boolean {
  return load === 'barbell' || load === 'dumbbell' || load === 'machine';
}
