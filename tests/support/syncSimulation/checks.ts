// Not the strict form, which compares prototypes: under Jest, SQLite's rows come from another realm.
import assert from 'node:assert';

import { readSessionLogs } from '@/db/sessionLogs';
import { loadHistoryPage } from '@/services/history/sessions';

import { lostOf } from '../edits/all';
import type { Phone } from './phone';

const recordsOn = (phone: Phone) =>
  phone.disk.all(`SELECT entity, id, write_id, payload FROM records ORDER BY entity, id`);

/** Every phone holds the same records, has nothing left to send, and has History totals that match its sets. */
export async function assertConverged(phones: Phone[]) {
  const records = await recordsOn(phones[0]);
  const ids = records.filter(({ entity }) => entity === 'session').map(({ id }) => id);
  const ended = (await readSessionLogs(phones[0].disk, ids)).filter(
    ({ session }) => session.status !== 'in_progress',
  );
  const sets = ended.flatMap((log) => log.sets.filter(({ done }) => done));
  const totals = [
    new Set(sets.map(({ sessionId }) => sessionId)).size,
    sets.length,
    sets.reduce((sum, set) => sum + set.weightKg * set.reps, 0),
  ];
  for (const phone of phones) {
    assert.deepEqual(await phone.disk.all('SELECT * FROM sync_queue'), [], 'the queue did not drain');
    assert.deepEqual(await recordsOn(phone), records, 'two phones hold different records');
    const { allTime } = await loadHistoryPage(phone.db, null);
    assert.deepEqual(
      [allTime.sessions, allTime.sets, allTime.volumeKg],
      totals,
      'History does not add up to the sets',
    );
  }
}

/** Every ticked set is there as it was ticked, and every rated session is still finished. */
export async function assertTrainingKept(phone: Phone, memory) {
  const payloads = new Map(
    (await recordsOn(phone)).map(({ entity, id, payload }) => [`${entity}/${id}`, JSON.parse(payload)]),
  );
  for (const [id, { sessionId, weightKg, reps }] of memory.ticked) {
    const set = payloads.get(`setLog/${id}`);
    assert(set, 'a ticked set is gone');
    const shown = [set.done, set.assistKg ?? set.weightKg, set.seconds ?? set.reps];
    if (!memory.amended.has(id)) assert.deepEqual(shown, [true, weightKg, reps], 'a set changed');
    assert(
      payloads.get(`session/${sessionId}`) || memory.deleted.has(sessionId),
      'a session vanished unasked',
    );
  }
  for (const { session } of await readSessionLogs(phone.disk, [...memory.finished])) {
    assert(
      session.status === 'completed' || memory.reopened.has(session.id),
      'a finished session was undone',
    );
  }
}

export async function assertEditsKept(phones: Phone[], edits) {
  for (const phone of phones) assert.deepEqual(await lostOf(phone.db, edits), [], 'an edit was lost');
}
