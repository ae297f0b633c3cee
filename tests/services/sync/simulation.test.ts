import { simulateSync } from '../../support/syncSimulation/run';

test('three phones converge and lose no set, through lost messages, wrong clocks, kills and restores', async () => {
  const { failures, events } = await simulateSync(1, 4);

  expect(failures).toEqual([]);
  expect(Object.keys(events)).toEqual(
    expect.arrayContaining([
      'lost reply',
      'late request',
      'repeat',
      'kill',
      'reset',
      'conflict',
      'rated session',
    ]),
  );
}, 120_000);
