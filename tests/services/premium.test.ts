import fc from 'fast-check';

import { DAY_MS } from '@/core/premium/status';
import { readQueued } from '@/db/syncQueue';
import { localBilling } from '@/services/billing/localBilling';
import {
  loadPremium,
  loadProducts,
  restorePremium,
  subscribe,
  verifyPremium,
} from '@/services/billing/premium';

import { nodeDatabase } from '../support/nodeDatabase';

const START = new Date(2026, 0, 10, 12).getTime();
const day = (days) => START + days * DAY_MS;
const MONTHLY = 'premium-monthly';

/** Phones of one account. Each has its own clock, and `world` has the true time. */
function account() {
  const world = { now: START, stores: [] };
  async function newPhone({ email } = { email: 'ada@example.com' }) {
    const phone = { now: START, online: true };
    const db = await nodeDatabase({ now: () => phone.now });
    world.stores.push(db);
    const reach = () =>
      phone.online ? (phone.delay ?? Promise.resolve()) : Promise.reject(new Error('offline'));
    async function catchUp() {
      await reach();
      for (const other of world.stores) {
        const versions = await other.read((sql) => readQueued(sql, 10));
        await db.write((tx) => tx.receive(versions));
      }
    }
    const billing = localBilling({
      email,
      db,
      sync: { catchUp },
      api: { serverTime: () => reach().then(() => world.now) },
    });
    return Object.assign(phone, {
      billing,
      buy: (id = MONTHLY) => subscribe(db, billing, id),
      restore: () => restorePremium(db, billing),
      verify: () => verifyPremium(db, billing),
      async openAt(now) {
        phone.now = now;
        return loadPremium(db);
      },
    });
  }
  return { world, newPhone };
}

afterEach(() => jest.useRealTimers());

test('a trial lasts 14 days, and holds offline for 3 more', async () => {
  const phone = await account().newPhone();
  expect((await loadProducts(phone.billing)).map(({ period }) => period)).toEqual(['month', 'year']);
  expect(await phone.openAt(START)).toEqual({ phase: 'new', unlocked: false });
  expect(await phone.buy()).toEqual({ phase: 'trial', unlocked: true, until: day(14) });
  phone.online = false;
  expect((await phone.openAt(day(14) - 1)).phase).toBe('trial');
  expect(await phone.openAt(day(17) - 1)).toEqual({ phase: 'grace', unlocked: true, until: day(17) });
  expect(await phone.openAt(day(17))).toEqual({ phase: 'ended', unlocked: false });
});

test.each([
  [MONTHLY, new Date(2026, 1, 25, 12)],
  ['premium-yearly', new Date(2027, 0, 25, 12)],
])('after the trial, %s is a paid period, and a second tap adds nothing', async (id, until) => {
  const { world, newPhone } = account();
  const phone = await newPhone();
  await phone.buy();
  world.now = phone.now = day(15);
  const paid = { phase: 'paid', unlocked: true, until: until.getTime() };
  expect(await phone.buy(id)).toEqual(paid);
  world.now += 1000;
  expect(await phone.buy(id)).toEqual(paid);
});

describe('a second phone', () => {
  test('restores what the first bought', async () => {
    const { newPhone } = account();
    const [first, second] = [await newPhone(), await newPhone()];
    expect((await second.restore()).phase).toBe('new');
    const bought = await first.buy();
    expect(await second.restore()).toEqual(bought);
  });

  test('gets no second trial, and no subscription that it did not ask for', async () => {
    const { world, newPhone } = account();
    const [first, second] = [await newPhone(), await newPhone()];
    await first.buy();
    world.now = second.now = day(40);
    expect((await second.buy()).phase).toBe('ended');
    expect((await second.buy()).phase).toBe('paid');
  });
});

describe('a wrong clock', () => {
  test('never gives more than 17 days of use, however often it is set back', async () => {
    const uses = fc.array(fc.record({ days: fc.integer({ min: 1, max: 9 }), back: fc.nat(400) }), {
      maxLength: 6,
    });
    await fc.assert(
      fc.asyncProperty(uses, async (steps) => {
        const phone = await account().newPhone();
        await phone.buy();
        let used = 0;
        for (const { days, back } of steps) {
          await phone.openAt(phone.now - back * DAY_MS);
          used += days;
          expect((await phone.openAt(phone.now + days * DAY_MS)).unlocked).toBe(used < 17);
        }
      }),
      { seed: 7, numRuns: 30 },
    );
  });

  test('set back while the app was closed is caught once there is signal', async () => {
    const { world, newPhone } = account();
    const phone = await newPhone();
    await phone.buy();
    world.now = day(30);
    await phone.verify();
    expect((await phone.openAt(START)).phase).toBe('ended');
  });

  test.each([365, 3650, -30, -400])(
    'opened %d days out mends itself offline once it is right',
    async (days) => {
      for (const email of ['ada@example.com', undefined]) {
        const phone = await account().newPhone({ email });
        await phone.buy();
        phone.online = false;
        await phone.openAt(day(2));
        await phone.openAt(day(2 + days));
        await phone.restore().catch(() => undefined);
        expect(await phone.openAt(day(3))).toEqual({ phase: 'trial', unlocked: true, until: day(14) });
        expect((await phone.openAt(day(18))).phase).toBe('ended');
      }
    },
  );

  test('that was a little ahead mends itself when the server answers', async () => {
    const phone = await account().newPhone();
    await phone.buy();
    await phone.openAt(day(30));
    expect((await phone.openAt(START)).phase).toBe('ended');
    expect((await phone.verify()).phase).toBe('trial');
    expect((await phone.openAt(day(13))).phase).toBe('trial');
  });

  test('set back after a real end gains nothing, by Restore without an account or after a long gap', async () => {
    const alone = await account().newPhone({});
    alone.online = false;
    await alone.buy();
    await alone.openAt(day(20));
    await alone.openAt(START);
    expect((await alone.restore()).phase).toBe('ended');

    const { world, newPhone } = account();
    const phone = await newPhone();
    await phone.buy();
    await phone.openAt((world.now = day(200)));
    await phone.verify();
    expect((await phone.openAt(START)).phase).toBe('ended');
  });

  test.each([-400, 400])('%d days out at the purchase still gives the whole trial', async (days) => {
    const phone = await account().newPhone();
    phone.now = day(days);
    await phone.buy();
    expect((await phone.openAt(day(days + 16))).unlocked).toBe(true);
    expect((await phone.openAt(day(days + 17))).unlocked).toBe(false);
  });
});

describe('a store that', () => {
  test('refuses leaves the last entitlement', async () => {
    const phone = await account().newPhone();
    await expect(phone.buy('premium-weekly')).rejects.toThrow('no product');
    await phone.buy();
    phone.online = false;
    await expect(phone.restore()).rejects.toThrow('offline');
    expect((await phone.openAt(day(2))).phase).toBe('trial');
  });

  test('is slow is given up on, but its late answer counts', async () => {
    jest.useFakeTimers();
    const phone = await account().newPhone();
    phone.delay = new Promise((resolve) => setTimeout(resolve, 15_000));
    const failure = phone.buy().catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(8000);
    expect(await failure).toMatch('too long');
    await jest.advanceTimersByTimeAsync(7000);
    expect((await phone.openAt(START)).phase).toBe('trial');
  });
});
