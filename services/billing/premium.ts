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
  storeTime = 0,
): Promise<{ status: PremiumStatus; clock?: SteadyClock }> {
  const entitlement = await readRecord(sql, 'entitlement', SINGLE_ID);
  if (!entitlement) return { status: premiumStatus(entitlement, deviceTime) };
  const clock = advanceClock(
    await savedClock.read(sql),
    deviceTime,
    Math.max(storeTime, entitlement.lastVerifiedAt),
  );
  return { status: premiumStatus(entitlement, clock.time), clock };
}

/** From the device alone, so it holds without signal. */
export async function loadPremium(db: DeviceDb): Promise<PremiumStatus> {
  return (await db.read((sql) => readStanding(sql, db.now()))).status;
}

/** Records the time that has passed, so that setting the clock back cannot return it. */
export function notePassedTime(db: DeviceDb, storeTime?: number): Promise<void> {
  return db.write(async (tx) => {
    const { clock } = await readStanding(tx, db.now(), storeTime);
    if (clock) await savedClock.write(tx, clock);
  });
}

/** Catches a clock that was set back while the app was closed. */
export async function verifyPremium(db: DeviceDb, billing: BillingService): Promise<void> {
  if (!(await loadPremium(db)).unlocked) return;
  await notePassedTime(db, (await billing.getEntitlement())?.lastVerifiedAt);
}

function inTime<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store took too long to answer.')), PATIENCE_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Takes the store's time as it is, even an earlier one, which undoes a wrong jump of the device's clock. */
async function accept(db: DeviceDb, answer: Entitlement | null): Promise<PremiumStatus> {
  if (answer) {
    await db.write(async (tx) => {
      await savedClock.write(tx, { time: answer.lastVerifiedAt, deviceTime: db.now() });
      tx.announce('entitlement');
    });
  }
  return loadPremium(db);
}

export function loadProducts(billing: BillingService): Promise<readonly Product[]> {
  return inTime(billing.getProducts());
}

/** An answer that comes after the time limit still counts. */
export function subscribe(db: DeviceDb, billing: BillingService, productId: string): Promise<PremiumStatus> {
  return inTime(billing.purchase(productId).then((answer) => accept(db, answer)));
}

export function restorePremium(db: DeviceDb, billing: BillingService): Promise<PremiumStatus> {
  return inTime(billing.restore().then((answer) => accept(db, answer)));
}
