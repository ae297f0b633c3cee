import { DAY_MS } from '@/core/premium/status';
import { createApi } from '@/services/api/client';
import { loadHistoryPage } from '@/services/history/sessions';
import { exchange } from '@/services/sync/exchange';
import { loadTrainingState } from '@/services/training/state';
import { sessionStarts } from '@/tools/demo/calendar';
import { repeatAt } from '@/tools/demo/repeats';
import { seedDemo } from '@/tools/demo/seed';
import { trainAt } from '@/tools/demo/training';

import { nodeDatabase } from '../support/nodeDatabase';
import { startStandIn } from '../support/standIn';

const NOW = Date.UTC(2027, 0, 6);

test.each([
  [2, 365],
  [120, 365],
  [10_000, 13_000],
])('%d sessions span %d days, in the past and hours apart', (count, days) => {
  const starts = sessionStarts(count, NOW);
  expect((starts.at(-1) - starts[0]) / DAY_MS).toBeCloseTo(days);
  expect(starts[0] > 0 && starts.at(-1) < NOW).toBe(true);
  expect(Math.min(...starts.slice(1).map((start, index) => start - starts[index]))).toBeGreaterThan(
    DAY_MS / 4,
  );
});

test('a phone that signs in to the demo finds its sessions and the plan that they led to', async () => {
  const server = await startStandIn();
  try {
    const credentials = await seedDemo(server.url, 25);
    const { token } = await createApi({ baseURL: server.url }).login(credentials);
    const db = await nodeDatabase();
    await exchange(db, createApi({ baseURL: server.url }, token), () => undefined);

    const { sessions } = await loadHistoryPage(db, null);
    const { plan, outings } = await loadTrainingState(db);
    expect(sessions).toHaveLength(25);
    expect(sessions.filter(({ rating }) => rating === null)).toHaveLength(1);
    expect(plan.nextTemplateIndex).toBe(24 % plan.templates.length);
    expect(new Set(Object.values(outings).map(([{ place }]) => place))).toEqual(new Set(['gym', 'home']));
  } finally {
    await server.close();
  }
}, 30_000);

test('copies lengthen the history at the times given, and leave the next targets alone', async () => {
  const starts = sessionStarts(20, NOW);
  const db = await trainAt(starts.slice(-8));
  const latest = async () => Object.values((await loadTrainingState(db)).outings).map(([outing]) => outing);
  const before = await latest();
  await repeatAt(db, starts.slice(0, -8));
  const { sessions } = await loadHistoryPage(db, null);
  expect(sessions.map(({ startedAt }) => startedAt).reverse()).toEqual(starts);
  expect(await latest()).toEqual(before);
});
