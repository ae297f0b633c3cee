import { createHash } from 'node:crypto';

import { EQUIPMENT, EXPERIENCES, GOALS, SESSION_MINUTES } from '@/core/model/vocabulary';
import { generateTemplates } from '@/core/plan/generate';

import { catalogue } from '../../support/plans';

/** Taken from release 1.0. Plans are worked out on every read, so a change here changes plans that people follow. */
const DIGEST = '0ac31ba8f61f52f8c4c0363d4f7c51de5dbb867f3c673f5462f69c259c2da1d7';

test('every set of answers gives the exercises that it gave in 1.0', () => {
  const plans = [];
  for (const goal of GOALS) {
    for (const experience of EXPERIENCES) {
      for (let bits = 0; bits < 128; bits++) {
        const equipment = { gym: [], home: EQUIPMENT.filter((_item, index) => bits & (1 << index)) };
        for (const daysPerWeek of [1, 2, 3, 4, 5, 6]) {
          for (const sessionMinutes of SESSION_MINUTES) {
            const inputs = { goal, experience, daysPerWeek, sessionMinutes, location: 'home', equipment };
            const templates = generateTemplates(catalogue, inputs, 'home');
            plans.push(templates.map((template) => template.map(({ id }) => id).join()).join('|'));
          }
        }
      }
    }
  }
  expect(plans).toHaveLength(41_472);
  expect(createHash('sha256').update(plans.join('\n')).digest('hex')).toBe(DIGEST);
}, 120_000);
