import type { Sql } from './connection';
import { readOpenSession } from './openSession';
import { readLatestOutings } from './outings';
import { readRecentSessions } from './recentSessions';
import { readQueueCounts } from './syncQueue';
import { readTrainingRecords } from './trainingState';

/**
 * Makes all of Home's reads side by side, so that their round trips overlap. Each keeps its result. One that fails
 * is made again by the screen that needs it, which reports the failure.
 */
export async function readAhead(sql: Sql): Promise<void> {
  const reads = [
    readOpenSession,
    readTrainingRecords,
    readLatestOutings,
    readRecentSessions,
    readQueueCounts,
  ];
  await Promise.allSettled(reads.map((read) => read(sql)));
}
