import type { DeviceDb } from '@/db/database';
import { deviceValue } from '@/db/deviceValues';

/** How this phone alerts. Another phone of the same account has settings of its own. */
export interface AlertSettings {
  readonly sound: boolean;
  /** Android's "Alarms & reminders" has been offered during a rest. */
  readonly exactAlarmOffered: boolean;
}

const DEFAULTS: AlertSettings = { sound: true, exactAlarmOffered: false };
const stored = deviceValue<Partial<AlertSettings>>('alertSettings');

export async function readAlertSettings(db: DeviceDb): Promise<AlertSettings> {
  return { ...DEFAULTS, ...(await db.read(stored.read)) };
}

export function changeAlertSettings(db: DeviceDb, change: Partial<AlertSettings>): Promise<void> {
  return db.write(async (tx) => {
    await stored.write(tx, { ...(await stored.read(tx)), ...change });
    tx.announce('device');
  });
}
