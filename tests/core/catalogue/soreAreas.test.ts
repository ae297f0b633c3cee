import { openCatalogue } from '@/core/catalogue/lookup';
import { EQUIPMENT, EXPERIENCES, GOALS, SORE_AREAS } from '@/core/model/vocabulary';
import { generateTemplates } from '@/core/plan/generate';

import { catalogue, inputsFor } from '../../support/plans';

const KITS = [[], ...EQUIPMENT.map((item) => [item]), [...EQUIPMENT]];
const GROUPS = [
  ['squat', 'lunge', 'hinge'],
  ['push_h', 'push_v'],
  ['pull_h', 'pull_v'],
];

test.each(SORE_AREAS)(
  'what spares the %s still fills the longest plans, with legs, a push and a pull',
  (area) => {
    const exercises = catalogue.exercises.filter(({ strains }) => !strains.includes(area));
    const spared = openCatalogue({ version: catalogue.version, exercises });
    for (const home of KITS) {
      for (const [index, experience] of EXPERIENCES.entries()) {
        for (const daysPerWeek of [3, 4, 6]) {
          const inputs = inputsFor({ home, experience, goal: GOALS[index], daysPerWeek, sessionMinutes: 90 });
          const lifts = generateTemplates(spared, inputs, 'home').flat();
          const trained = lifts.filter(({ isCompound }) => isCompound).map(({ pattern }) => pattern);
          expect(GROUPS.filter((group) => !group.some((pattern) => trained.includes(pattern)))).toEqual([]);
        }
      }
    }
  },
);
