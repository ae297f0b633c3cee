import type { Entitlement } from '@/core/model/extras';
import { SINGLE_ID } from '@/core/model/profile';
import { advanceClock, type SteadyClock } from '@/core/premium/clock';
import { premiumStatus, type PremiumStatus } from '@/core/premium/status';
import type { Sql } from '@/db/connection';
import { deviceValue } from '@/db/deviceValues';
import { readRecord } from '@/db/records';
import type { DeviceDb } from '@/db/database';

import type { BillingService, Product } from './BillingService';

const PATIENCE_MS = 8000;
const savedClock = deviceValue<SteadyClock>('premiumClock');

async function readStanding(
  sql: Sql,
  deviceTime: number,
): Promise<{ status: PremiumStatus; clock?: SteadyClock }> {
  const entitlement = await readRecord(sql, 'entitlement', SINGLE_ID);
  if (!entitlement) return { status: premiumStatus(entitlement, deviceTime) };
  const clock = advanceClock(await savedClock.read(sql), deviceTime, entitlement.lastVerifiedAt);
  return { status: premiumStatus(entitlement, clock.time), clock };
}

/** From the device alone, so it holds without signal. It records the time, so that setting it back returns none. */
export async function loadPremium(db: DeviceDb): Promise<PremiumStatus> {
  const { status, clock } = await db.read((sql) => readStanding(sql, db.now()));
  if (!clock) return status;
  // It reads again, since the store may have answered in between. A full disk must not lock Premium.
  await db
    .write(async (tx) => savedClock.write(tx, (await readStanding(tx, db.now())).clock!))
    .catch(() => undefined);
  return status;
}

/** Premium's time on this device, which stands in for the server's when there is no account. */
export async function steadyTime(db: DeviceDb): Promise<number> {
  return (await db.read((sql) => readStanding(sql, db.now()))).clock?.time ?? db.now();
}

function inTime<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store took too long to answer.')), PATIENCE_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Takes the store's time as it is, even an earlier one, which undoes a wrong jump of the device's clock. */
async function accept(
  db: DeviceDb,
  billing: BillingService,
  answer: Entitlement | null,
): Promise<PremiumStatus> {
  if (answer) {
    await db.write(async (tx) => {
      if (billing.hasOwnClock)
        await savedClock.write(tx, { time: answer.lastVerifiedAt, deviceTime: db.now() });
      tx.announce('entitlement');
    });
  }
  return loadPremium(db);
}

/** Puts right a wrong date in either direction. */
export async function verifyPremium(db: DeviceDb, billing: BillingService): Promise<PremiumStatus> {
  return accept(db, billing, await billing.getEntitlement());
}

export function loadProducts(billing: BillingService): Promise<readonly Product[]> {
  return inTime(billing.getProducts());
}

/** An answer that comes after the time limit still counts. */
export function subscribe(db: DeviceDb, billing: BillingService, productId: string): Promise<PremiumStatus> {
  return inTime(billing.purchase(productId).then((answer) => accept(db, billing, answer)));
}

export function restorePremium(db: DeviceDb, billing: BillingService): Promise<PremiumStatus> {
  return inTime(billing.restore().then((answer) => accept(db, billing, answer)));
}
