import { EQUIPMENT, EXPERIENCES, GOALS, SESSION_MINUTES, SORE_AREAS } from '@/core/model/vocabulary';
import { markingSore } from '@/core/plan/avoid';
import { templateSlots } from '@/core/plan/templates';

import { after, catalogue, preferring, stateFor } from '../../support/plans';

const KITS = Array.from({ length: 128 }, (_, bits) =>
  EQUIPMENT.filter((_item, index) => bits & (1 << index)),
);
const COUNT = { 20: 3, 30: 3, 45: 5, 60: 6, 75: 8, 90: 8 };
const SETS = { new: 2, some: 3, experienced: 4 };
const RANGE = { strength: [4, 6], muscle: [8, 12], general: [10, 15] };
const HARDEST = { new: 2, some: 3, experienced: 4 };
const LEGS = ['squat', 'lunge', 'hinge'];
const PUSH = ['push_h', 'push_v'];
const PULL = ['pull_h', 'pull_v'];
const FULL = [LEGS, PUSH, PULL];
const UPPER = [PUSH, PULL];
const LOWER = [['squat'], ['hinge']];
const DAYS = {
  1: [FULL],
  2: [FULL, FULL],
  3: [FULL, FULL, FULL],
  4: [UPPER, LOWER, UPPER, LOWER],
  5: [[PUSH], [PULL], LOWER, UPPER, LOWER],
  6: [[PUSH], [PULL], LOWER, [PUSH], [PULL], LOWER],
};

const liftsOf = (slots) => slots.map((slot) => catalogue.get(slot.exerciseId));
const covers = (lifts, groups) =>
  groups.every((patterns) => lifts.some((lift) => lift.isCompound && patterns.includes(lift.pattern)));
const namesOfBroken = (rules) => Object.keys(rules).filter((name) => !rules[name]);

function templateFaults(slots, groups, { goal, experience, sessionMinutes, home }) {
  const lifts = liftsOf(slots);
  const [repMin, repMax] = RANGE[goal];
  const sets = SETS[experience];
  // Every rest is counted but the last, and the first minute sets up the first lift.
  const seconds = slots.reduce(
    (sum, slot, order) =>
      sum + sets * (1.5 * (repMin + repMax) * (lifts[order].oneSided ? 2 : 1) + slot.restSec),
    360 - slots.at(-1).restSec,
  );
  const allowed = [...(groups === LOWER ? LEGS : groups.flat()), 'core', 'carry'];
  return namesOfBroken({
    count: slots.length === COUNT[sessionMinutes],
    dose: slots.every((slot) => slot.sets === sets && slot.repMin === repMin && slot.repMax === repMax),
    distinct: new Set(lifts).size === lifts.length,
    kit: lifts.every((lift) => lift.equipment.every((item) => home.includes(item))),
    balance: covers(lifts, groups) && lifts.every((lift) => allowed.includes(lift.pattern)),
    compoundsFirst: lifts.every(
      (lift, index) => index === 0 || !lift.isCompound || lifts[index - 1].isCompound,
    ),
    level: lifts.every((lift) => lift.difficulty <= HARDEST[experience]),
    rests: slots.every(({ restSec }) => restSec >= 60 && restSec % 15 === 0),
    time: seconds <= sessionMinutes * 60 || slots.every(({ restSec }) => restSec === 60),
  });
}

function rotationFaults(templates, { daysPerWeek, sessionMinutes, home }) {
  const lifts = liftsOf(templates.flat());
  const shared = COUNT[sessionMinutes] - (sessionMinutes >= 60 ? 2 : 1);
  const distinctAt = (order) => new Set(templates.map((slots) => slots[order].exerciseId)).size;
  const usable = home.filter((item) => item !== 'bench');
  return namesOfBroken({
    covers: daysPerWeek === 1 || covers(lifts, [['squat', 'lunge'], ['hinge'], PUSH, PULL]),
    sharesLeadingLifts:
      daysPerWeek > 3 ||
      templates[0].every((_, order) => distinctAt(order) === (order < shared ? 1 : daysPerWeek)),
    usesEquipment: usable.length === 0 || lifts.some((lift) => lift.equipment.length > 0),
  });
}

const PEOPLE = GOALS.flatMap((goal) => EXPERIENCES.map((experience) => [goal, experience]));

test.each(PEOPLE)(
  '%s, %s: every kit, day count and length gives a sound plan',
  (goal, experience) => {
    const faults = [];
    for (const home of KITS) {
      for (const daysPerWeek of [1, 2, 3, 4, 5, 6]) {
        for (const sessionMinutes of SESSION_MINUTES) {
          const answers = { goal, experience, daysPerWeek, sessionMinutes, home };
          const { plan } = stateFor(answers);
          const templates = DAYS[daysPerWeek].map((_, index) => templateSlots(plan, 'home', index));
          const broken = [
            ...templates.flatMap((slots, index) => templateFaults(slots, DAYS[daysPerWeek][index], answers)),
            ...rotationFaults(templates, answers),
          ];
          if (broken.length > 0) faults.push(`${broken.join()} in ${JSON.stringify(answers)}`);
        }
      }
    }
    expect(faults.slice(0, 10)).toEqual([]);
  },
  120_000,
);

const withDumbbells = (dumbbells) => ({
  steer: (state) => preferring(state, { racks: { home: { units: 'kg', dumbbells } } }),
  allows: (lift, experience) =>
    lift.load !== 'dumbbell' || dumbbells[0] <= 2 * lift.startWeightKg[experience],
});
const STEERINGS = [
  ...SORE_AREAS.map((area) => [
    `a sore ${area}`,
    { steer: (state) => after(state, markingSore, area), allows: (lift) => !lift.strains.includes(area) },
  ]),
  ['only 20 and 24 kg dumbbells', withDumbbells([20, 24])],
  ['only 8 kg dumbbells', withDumbbells([8])],
];
const SHAPES = GOALS.flatMap((goal) =>
  [1, 2, 3, 4, 5, 6].flatMap((daysPerWeek) =>
    SESSION_MINUTES.map((sessionMinutes) => ({ goal, daysPerWeek, sessionMinutes })),
  ),
);
/** Each kit and experience takes its own share of the goals, days and lengths. SWEEP=all takes every one. */
const STRIDE = process.env.SWEEP === 'all' ? 1 : 37;

test.each(STEERINGS)(
  'with %s, sessions keep their length and balance',
  (_name, { steer, allows }) => {
    const faults = [];
    const everyone = KITS.flatMap((home) =>
      EXPERIENCES.flatMap((experience) => SHAPES.map((shape) => ({ ...shape, home, experience }))),
    );
    for (const answers of everyone.filter((_, index) => index % STRIDE === 0)) {
      const { home, experience, daysPerWeek, sessionMinutes } = answers;
      const { plan } = steer(stateFor(answers));
      for (const [index, groups] of DAYS[daysPerWeek].entries()) {
        const lifts = liftsOf(templateSlots(plan, 'home', index));
        const broken = namesOfBroken({
          count: lifts.length === COUNT[sessionMinutes],
          distinct: new Set(lifts).size === lifts.length,
          kit: lifts.every((lift) => lift.equipment.every((item) => home.includes(item))),
          steered: lifts.every((lift) => allows(lift, experience)),
          balance: covers(lifts, groups === LOWER ? [LEGS] : groups),
          level: lifts.every((lift) => lift.difficulty <= HARDEST[experience]),
        });
        if (broken.length > 0)
          faults.push(`${broken.join()} in session ${index} of ${JSON.stringify(answers)}`);
      }
    }
    expect(faults.slice(0, 10)).toEqual([]);
  },
  300_000,
);
