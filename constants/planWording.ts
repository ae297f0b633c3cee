import type { Equipment, Place } from '@/core/model/vocabulary';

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
