import type { Equipment } from '@/core/model/vocabulary';

import type { ProfileRequest } from '../replay/requests';

const GYM: Equipment[] = ['barbell', 'dumbbells', 'bench', 'cable', 'machines', 'pullup_bar'];
const USUAL = {
  goal: 'muscle',
  experience: 'some',
  daysPerWeek: 3,
  sessionMinutes: 45,
  units: 'kg',
} as const;

/** The kinds of lifter that are simulated. Each seed invents one more of each kind. */
export const PEOPLE: Readonly<Record<string, ProfileRequest>> = {
  novice: {
    ...USUAL,
    experience: 'new',
    places: { home: { equipment: ['dumbbells'], dumbbells: [4, 8, 12] } },
  },
  both: {
    ...USUAL,
    places: {
      gym: { equipment: GYM },
      home: { equipment: ['dumbbells', 'bench'], dumbbells: [5, 7.5, 10, 12.5, 15, 20] },
    },
  },
  pounds: { ...USUAL, daysPerWeek: 4, sessionMinutes: 60, units: 'lb', places: { gym: { equipment: GYM } } },
  strength: {
    ...USUAL,
    goal: 'strength',
    experience: 'experienced',
    daysPerWeek: 6,
    sessionMinutes: 60,
    places: { gym: { equipment: GYM } },
  },
  bodyweight: { ...USUAL, goal: 'general', sessionMinutes: 30, places: { home: { equipment: [] } } },
};
