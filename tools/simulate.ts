import { parseArgs } from 'node:util';

import { rangeText } from '@/core/weights/text';
import { weightNumber } from '@/core/weights/units';

import { APART, ORDINARY, type Kind } from './simulate/people';
import { isRight, score } from './simulate/score';
import { train, type Judged } from './simulate/train';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: 'b' },
    lifters: { type: 'string', default: '30' },
    sessions: { type: 'string', default: '60' },
    trace: { type: 'string' },
  },
});
const KINDS = { ...ORDINARY, ...APART };

async function run(name: string, kind: Kind, lifters: number): Promise<Judged[]> {
  const outings: Judged[] = [];
  for (let index = 0; index < lifters; index++)
    outings.push(...(await train(kind, `${values.seed} ${name} ${index}`, Number(values.sessions))));
  return outings;
}

async function printTrace(name: string): Promise<void> {
  const kind = KINDS[name];
  if (!kind) throw new Error(`--trace takes one of ${Object.keys(KINDS).join(', ')}`);
  const shown = (kg: number): string => weightNumber(kg, kind.profile.units);
  for (const outing of await run(name, kind, 1)) {
    const { day, lift, sets, capacity, rating, said } = outing;
    const did = sets.map(
      ({ weightKg, reps, spare }) => `${shown(weightKg)}×${reps}${spare === undefined ? '' : `+${spare}`}`,
    );
    const asked = `${lift.place} ${lift.exerciseId} ${shown(lift.targetWeightKg)} × ${rangeText(lift)}`;
    console.log(
      `${day} ${asked}: ${did.join(' ')}, had ${capacity}${isRight(outing) ? '' : ' (miss)'}, ${rating}. ${said}`,
    );
  }
}

async function printScores(): Promise<void> {
  const byKind = new Map<string, Judged[]>();
  for (const [name, kind] of Object.entries(KINDS))
    byKind.set(name, await run(name, kind, Number(values.lifters)));
  const rowsFor = (kinds: object): [string, object][] =>
    Object.keys(kinds).map((name) => [name, score(byKind.get(name)!)]);
  const all = score(Object.keys(ORDINARY).flatMap((name) => byKind.get(name)!));
  console.log('% of prescriptions');
  console.table(Object.fromEntries([...rowsFor(ORDINARY), ['all of these', all], ...rowsFor(APART)]));
}

(values.trace ? printTrace(values.trace) : printScores()).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
