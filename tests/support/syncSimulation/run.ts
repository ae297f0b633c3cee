import { ROUTES } from '@/core/sync/protocol';
import { createApi } from '@/services/api/client';

import { setUpEditor } from '../edits/all';
import { startStandIn, type StandIn } from '../standIn';
import { seededChance } from './chance';
import { unreliableNetwork } from './network';
import { simulatedPhone } from './phone';
import { simulatedUser } from './user';
import { assertConverged, assertEditsKept, assertTrainingKept } from './checks';
import { simulatedEditor } from './editor';

const STEPS = 400;
const MINUTE = 60_000;
const CLOCK_ERRORS = [0, 0, 5, -5, 60, -1440, 525_600, -525_600].map((minutes) => minutes * MINUTE);

async function runSeed(server: StandIn, seed: number, count: (event: string) => void) {
  const chance = seededChance(seed);
  const network = unreliableNetwork(server, chance, count);
  const payload = { email: 'nurse@example.com', password: 'night shift 42' };
  const { token } = (await server.app.inject({ method: 'POST', url: ROUTES.register, payload })).json();
  const api = createApi({ baseURL: server.url, adapter: network.adapter }, token);

  let time = Date.UTC(2026, 0, 5);
  const clockErrors = [0, 0, 0].map(() => chance.pick(CLOCK_ERRORS));
  const faults: unknown[] = [];
  const newPhone = (index: number) =>
    simulatedPhone(api, { now: () => time + clockErrors[index], newId: chance.id }, (fault) =>
      faults.push(fault),
    );
  const phones = [await newPhone(0), await newPhone(1), await newPhone(2)];
  const user = simulatedUser(chance, count);
  const editor = simulatedEditor(chance, count);
  // Odd seeds train at random from a first launch. Even seeds begin with one user on all three phones, and edit.
  const isEditing = seed % 2 === 0;
  if (isEditing) {
    await setUpEditor(phones[0].db, (ms) => (time += ms));
    for (const phone of phones) {
      await phone.startSync();
      await network.drain();
    }
  }
  let backup = await server.backup();

  async function reopenTheDead() {
    for (const phone of phones) if (await phone.reopenIfDead()) count('kill');
  }

  for (let step = 0; step < STEPS; step++) {
    // Time often stands still, so that stamps tie.
    if (chance.percent(30)) time += chance.below(30) * MINUTE;
    const phone = chance.pick(phones);
    const roll = chance.below(200);
    if (roll < 60) {
      await phone.use(isEditing ? editor.act : user.act);
    } else if (roll < 85) await phone.startSync();
    else if (roll < 192) await network.step();
    else if (roll < 196) phone.killAfter(chance.below(30));
    else if (roll < 198) clockErrors[chance.below(3)] = chance.pick(CLOCK_ERRORS);
    else if (roll < 199) backup = await server.backup();
    else await server.restore(backup).then(() => count('server restore'));
    await reopenTheDead();
  }

  for (const phone of phones) phone.killAfter(-1);
  await reopenTheDead();
  await network.drain();
  // Twice round, so that each has all that the others sent. Then a new phone shows what the server holds.
  const fresh = await newPhone(0);
  for (const phone of [...phones, ...phones, fresh]) {
    await phone.startSync();
    await network.drain();
  }
  if (faults.length > 0) throw faults[0];
  await assertConverged([...phones, fresh]);
  await assertTrainingKept(fresh, user.memory);
  await assertEditsKept([...phones, fresh], editor.meant);
  for (const phone of [...phones, fresh]) await phone.disk.close();
}

/** Three phones and the real server, through every kind of bad luck. Gives the failures and what happened how often. */
export async function simulateSync(firstSeed: number, seeds: number) {
  const server = await startStandIn();
  const empty = await server.backup();
  const events: Record<string, number> = {};
  const failures: { seed: number; error: Error }[] = [];
  for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
    await server.restore(empty);
    await runSeed(server, seed, (event) => void (events[event] = (events[event] ?? 0) + 1)).catch((error) =>
      failures.push({ seed, error }),
    );
  }
  await server.close();
  return { failures, events };
}
