import { randomUUID } from 'node:crypto';

import type { SessionLog } from '@/core/model/session';
import { logEdits } from '@/core/session/records';
import type { DeviceDb } from '@/db/database';
import { readListedSessions } from '@/db/historyTotals';
import { readSessionLogs } from '@/db/sessionLogs';
import { saveMilestones } from '@/services/history/milestones';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
/** No other number in a session is as large as its times. */
const EARLIEST_INSTANT = 1e9;

function movedTo(log: SessionLog, startedAt: number): SessionLog {
  const ids: Record<string, string> = {};
  const byMs = startedAt - log.session.startedAt;
  return JSON.parse(
    JSON.stringify(log).replace(UUID, (id) => (ids[id] ??= randomUUID())),
    (_key, value) => (typeof value === 'number' && value > EARLIEST_INSTANT ? value + byMs : value),
  );
}

/** Lengthens a history with copies of its sessions, at these earlier times. */
export function repeatAt(db: DeviceDb, starts: readonly number[]): Promise<void> {
  return db.write(async (tx) => {
    const listed = await readListedSessions(tx, null, starts.length);
    const logs = await readSessionLogs(tx, listed.map(({ id }) => id).reverse());
    await tx.apply(starts.flatMap((start, index) => logEdits(movedTo(logs[index % logs.length]!, start))));
    await saveMilestones(tx);
  });
}
