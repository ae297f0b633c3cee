import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import type { Credentials } from '@/core/account/credentials';
import type { Entity } from '@/core/model/entities';
import type { RecordVersion } from '@/core/sync/merge';
import { MAX_PUSH_CHANGES } from '@/core/sync/protocol';
import { createApi } from '@/services/api/client';

import { sessionStarts } from './calendar';
import { trainAt, type Training } from './training';

function versionsOf({ state, logs }: Training): RecordVersion[] {
  const updatedAt = Date.now();
  const saved = (entity: Entity, records: readonly { id: string }[]): RecordVersion[] =>
    records.map((payload) => ({
      entity,
      entityId: payload.id,
      op: 'upsert',
      payload,
      updatedAt,
      writeId: randomUUID(),
    }));
  return [
    ...logs.flatMap(({ session, exercises, sets }) => [
      ...saved('sessionExercise', exercises),
      ...saved('setLog', sets),
      ...saved('session', [session]),
    ]),
    ...saved('progress', Object.values(state.progress)),
    ...saved('preferences', [state.preferences]),
    ...saved('plan', [state.plan]),
    ...saved('profile', [state.profile]),
  ];
}

/** Registers a new account and sends it this training, as a phone would. */
export async function uploadAccount(
  baseURL: string,
  credentials: Credentials,
  training: Training,
): Promise<void> {
  // A kept connection would time out unnoticed while the next account's training is worked out.
  const direct = { baseURL, proxy: false, httpAgent: new Agent({ keepAlive: false }) } as const;
  const api = createApi(direct, (await createApi(direct).register(credentials)).token);
  const versions = versionsOf(training);
  for (let from = 0; from < versions.length; from += MAX_PUSH_CHANGES) {
    const { results } = await api.push({ changes: versions.slice(from, from + MAX_PUSH_CHANGES) });
    const refused = results.find((result) => result.status === 'rejected');
    if (refused) throw new Error(`The server refused a demo record: ${refused.message}`);
  }
}

/** Each count has its own address, so that one server can hold several. */
export async function seedDemo(serverUrl: string, sessions: number): Promise<Credentials> {
  const credentials = { email: `demo${sessions}@example.com`, password: 'night shift demo' };
  await uploadAccount(serverUrl, credentials, trainAt(sessionStarts(sessions, Date.now())));
  return credentials;
}
