import type { Family } from '@/core/catalogue/families';
import type { Equipment, Load, Place, SoreArea } from '@/core/model/vocabulary';

export const PLACE_LABELS: Readonly<Record<Place, string>> = {
  gym: 'Gym',
  home: 'Home',
  elsewhere: 'Somewhere else',
};

export const EQUIPMENT_LABELS: Readonly<Record<Equipment, string>> = {
  barbell: 'Barbell',
  dumbbells: 'Dumbbells',
  bench: 'Bench',
  cable: 'Cable',
  machines: 'Machines',
  pullup_bar: 'Pull-up bar',
  bands: 'Bands',
};

export const AT_PLACE: Readonly<Record<Place, string>> = {
  gym: 'at the gym',
  home: 'at home',
  elsewhere: 'here',
};

export const SORE_AREA_LABELS: Readonly<Record<SoreArea, string>> = {
  knee: 'Knee',
  back: 'Back',
  shoulder: 'Shoulder',
  wrist: 'Wrist',
  elbow: 'Elbow',
};

export const LOAD_LABELS: Readonly<Record<Load, string>> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  machine: 'Machine or cable',
  band: 'Band',
  bodyweight: 'Bodyweight',
  assisted: 'Assisted',
};

/** The movements that an own exercise can be given. */
export const MOVEMENT_LABELS = {
  squat: 'Squat',
  lunge: 'Lunge',
  romanian: 'Hinge',
  bridge: 'Hip thrust',
  leg_curl: 'Leg curl',
  calf: 'Calves',
  press: 'Chest press',
  fly: 'Chest fly',
  overhead: 'Overhead press',
  raise: 'Shoulder raise',
  row: 'Row',
  pulldown: 'Pull-up or pulldown',
  curl: 'Biceps',
  triceps: 'Triceps',
  brace: 'Core',
  carry: 'Carry',
} as const satisfies Partial<Record<Family, string>>;
