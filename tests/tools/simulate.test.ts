import { ORDINARY } from '@/tools/simulate/people';
import { score } from '@/tools/simulate/score';
import { train } from '@/tools/simulate/train';

test('simulated lifters with ordinary kit are mostly at a right weight by the second outing, and stay there', async () => {
  const outings = [];
  for (const [name, kind] of Object.entries(ORDINARY)) {
    for (const seed of ['x', 'y']) outings.push(...(await train(kind, `${seed} ${name}`, 14)));
  }
  // So few lifters give rough figures. `npm run simulate` gives the ones that the aims are judged by.
  const { rightSecond, rightFromSeventh, otherRange } = score(outings);
  expect(rightSecond).toBeGreaterThan(80);
  expect(rightFromSeventh).toBeGreaterThan(90);
  expect(otherRange).toBeLessThan(5);
}, 60_000);
