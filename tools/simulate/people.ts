import type { Equipment } from '@/core/model/vocabulary';

import type { Profile } from '../trainee/profile';

const GYM = {
  equipment: ['barbell', 'dumbbells', 'bench', 'cable', 'machines', 'pullup_bar'] as Equipment[],
};
const DUMBBELLS = { equipment: ['dumbbells', 'bench'] as Equipment[] };
const USUAL: Profile = {
  goal: 'muscle',
  experience: 'some',
  daysPerWeek: 3,
  sessionMinutes: 45,
  units: 'kg',
  places: { gym: GYM },
};

export interface Kind {
  readonly profile: Profile;
  /** Whether they answer "How many more could you have done?". */
  readonly answers: boolean;
}

function answering(changes: Partial<Profile>): Kind {
  return { profile: { ...USUAL, ...changes }, answers: true };
}

/** The kinds of lifter that the aims are for: ordinary gym or dumbbell kit, and they answer the question. */
export const ORDINARY: Readonly<Record<string, Kind>> = {
  gym: answering({}),
  pounds: answering({ daysPerWeek: 4, sessionMinutes: 60, units: 'lb' }),
  strength: answering({ goal: 'strength', experience: 'experienced' }),
  dumbbells: answering({ places: { home: DUMBBELLS } }),
  novice: answering({ goal: 'general', experience: 'new', places: { home: DUMBBELLS } }),
  both: answering({ places: { gym: GYM, home: DUMBBELLS } }),
};

export const APART: Readonly<Record<string, Kind>> = {
  silent: { profile: USUAL, answers: false },
  few: answering({
    experience: 'new',
    places: { home: { equipment: ['dumbbells'], dumbbells: [4, 8, 12] } },
  }),
  bodyweight: answering({ goal: 'general', sessionMinutes: 30, places: { home: { equipment: [] } } }),
};
