import { EQUIPMENT, EXPERIENCES, GOALS, SESSION_MINUTES } from '@/core/model/vocabulary';
import { templateSlots } from '@/core/plan/templates';

import { catalogue, stateFor } from '../../support/plans';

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
  const seconds = slots.reduce(
    (sum, slot) => sum + 60 + sets * 1.5 * (repMin + repMax) + (sets - 1) * slot.restSec,
    300,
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
