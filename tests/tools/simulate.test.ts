import { stateWith } from '@/tools/replay/profile';
import { PEOPLE } from '@/tools/simulate/people';
import { appRules, bareRules } from '@/tools/simulate/rulebooks';
import { score } from '@/tools/simulate/score';
import { train } from '@/tools/simulate/train';

test.each(Object.entries(PEOPLE))(
  '%s: fewer misses than the bare percentages, and none unloadable',
  (_, profile) => {
    const start = stateWith(profile);
    const under = (rules) => score(['x', 'y', 'z'].flatMap((seed) => train(start, rules(start), seed)));
    const ours = under(appRules);
    expect(ours.within).toBeGreaterThan(under(bareRules).within);
    expect(ours.unloadable).toBe(0);
  },
);
