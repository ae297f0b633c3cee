// Not the strict form, which compares prototypes: under Jest, SQLite's rows come from another realm.
import assert from 'node:assert';

import { loadHistoryPage } from '@/services/history/sessions';
import { loadTrainingState } from '@/services/training/state';

import type { Phone } from './phone';

const recordsOn = (phone: Phone) =>
  phone.disk.all(
    `SELECT entity || '/' || id AS key, updated_at, write_id, payload FROM records ORDER BY key`,
  );

/** Keeps the latest version that any phone has held of each record. Worked out apart from the app's own merge. */
export function latestWrites() {
  const latest = new Map<string, any>();
  const rank = (row) => `${String(row.updated_at).padStart(16, '0')} ${row.write_id}`;
  return {
    async note(phone: Phone) {
      for (const row of await recordsOn(phone)) {
        if (!latest.has(row.key) || rank(row) > rank(latest.get(row.key))) latest.set(row.key, row);
      }
    },
    all: () => [...latest.values()].sort((a, b) => (a.key < b.key ? -1 : 1)),
  };
}

export async function assertNothingLost(phones: Phone[], expected: any[], memory) {
  const payloadOf = new Map(expected.map((row) => [row.key, JSON.parse(row.payload)]));
  for (const [id, { sessionId, weightKg, reps }] of memory.ticked) {
    const set = payloadOf.get(`setLog/${id}`);
    assert(set, 'a ticked set is gone');
    if (!memory.amended.has(id))
      assert.deepEqual([set.done, set.weightKg, set.reps], [true, weightKg, reps], 'a set changed');
    assert(
      payloadOf.get(`session/${sessionId}`) || memory.deleted.has(sessionId),
      'a session vanished unasked',
    );
  }
  const shown = [...memory.ticked.keys()]
    .map((id) => payloadOf.get(`setLog/${id}`))
    .filter(
      (set) =>
        set.done && ['completed', 'abandoned'].includes(payloadOf.get(`session/${set.sessionId}`)?.status),
    );
  const totals = {
    sessions: new Set(shown.map((set) => set.sessionId)).size,
    sets: shown.length,
    volumeKg: shown.reduce((sum, set) => sum + set.weightKg * set.reps, 0),
  };

  for (const phone of phones) {
    assert.deepEqual(await phone.disk.all('SELECT * FROM sync_queue'), [], 'the queue did not drain');
    assert.deepEqual(await recordsOn(phone), expected, 'a phone lacks the latest version of a record');
    assert.deepEqual(
      (await loadHistoryPage(phone.db, null)).allTime,
      totals,
      'History does not add up to the sets',
    );
    const { plan, profile } = await loadTrainingState(phone.db);
    assert.equal(plan.templateCount, profile.daysPerWeek, 'the plan does not match its inputs');
    assert(plan.nextTemplateIndex < plan.templateCount, 'the next session is outside the rotation');
  }
}
