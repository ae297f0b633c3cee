import { parseArgs } from 'node:util';

import { rangeText } from '@/core/adapt/phrases';
import { weightText } from '@/core/weights/units';

import { stateWith } from './replay/profile';
import { PEOPLE } from './simulate/people';
import { appRules, bareRules } from './simulate/rulebooks';
import { score, type Score } from './simulate/score';
import { train, type Outing } from './simulate/train';

const LIFTERS_OF_A_KIND = 40;

const { values } = parseArgs({
  options: { seed: { type: 'string', default: 'a' }, trace: { type: 'string' } },
});

function run(kind: string, rules: typeof appRules, lifters: number): Outing[] {
  const profile = PEOPLE[kind];
  if (!profile) throw new Error(`--trace takes one of ${Object.keys(PEOPLE).join(', ')}`);
  const start = stateWith(profile);
  const seeds = Array.from({ length: lifters }, (_, index) => `${values.seed} ${kind} ${index}`);
  return seeds.flatMap((seed) => train(start, rules(start), seed));
}

function printTrace(kind: string): void {
  for (const { day, lift, capacity, rating } of run(kind, appRules, 1)) {
    const weight = weightText(lift.targetWeightKg, PEOPLE[kind]?.units ?? 'kg');
    const reps = lift.doneSets.map((set) => set.reps).join(' ');
    const asked = `${lift.place} ${lift.exerciseId} ${weight} × ${rangeText(lift)}`;
    console.log(`${day + 1} ${asked}: did ${reps}, could do ${capacity}, ${rating}`);
  }
}

function rounded(figures: Score): object {
  return Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, Number(value.toFixed(1))]));
}

function printTable(title: string, rules: typeof appRules): void {
  const byKind = Object.keys(PEOPLE).map((kind) => [kind, run(kind, rules, LIFTERS_OF_A_KIND)] as const);
  const rows = [...byKind, ['all', byKind.flatMap(([, outings]) => outings)] as const];
  console.log(`${title}, % of prescriptions`);
  console.table(Object.fromEntries(rows.map(([kind, outings]) => [kind, rounded(score(outings))])));
}

if (values.trace) printTrace(values.trace);
else {
  printTable("The app's rules", appRules);
  printTable('The bare percentages', bareRules);
}
