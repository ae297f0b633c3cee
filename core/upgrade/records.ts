import { removing, saving, type Edit } from '../model/edits';
import type { RecordOf } from '../model/entities';
import { generatedTemplates } from '../plan/templates';
import type { RecordVersion, Stamp } from '../sync/merge';

import type { Account1, Format1 } from './format1';
import { fromPlan, fromPreferences, fromProfile, fromProgress } from './training';

export interface Version1 extends Stamp {
  readonly entity: string;
  readonly entityId: string;
  readonly payload: object | null;
}

function fromSession(session: Format1['session'], { profile }: Account1): Edit[] {
  const { id, planId, templateIndex, focus, place, lighter, startedAt, endedAt, status, rating, changes } =
    session;
  // Only an open session needs its template, to change place.
  const isCurrent = status === 'in_progress' && planId === profile?.planId;
  const templateKey = isCurrent ? generatedTemplates(profile.daysPerWeek)[templateIndex]?.key : undefined;
  const name = `Session ${String.fromCharCode(65 + templateIndex)}`;
  const rated = changes.filter(({ cause }) => cause === 'easy' || cause === 'hard');
  const decisions = Object.fromEntries(
    rated.map(({ sessionExerciseId }) => [sessionExerciseId, { ratingApplied: true }]),
  );
  const end = { id: status === 'abandoned' ? `${id}:stop` : id, sessionId: id, status, rating, decisions };
  return [
    ...saving('session', [
      {
        id,
        name,
        focus,
        source: 'plan',
        templateIndex,
        templateKey,
        place,
        lighter,
        startedAt,
        sequence: startedAt,
      },
    ]),
    ...saving(
      'sessionEnd',
      endedAt === null ? [] : [{ ...end, endedAt, reopened: status === 'in_progress' }],
    ),
  ];
}

function fromSessionExercise({
  turn,
  handedOverSets,
  ratingApplied,
  ...kept
}: Format1['sessionExercise']): Edit[] {
  return saving('sessionExercise', [
    { ...kept, swapNumber: turn, swappedOutSets: handedOverSets } as RecordOf<'sessionExercise'>,
  ]);
}

function editsFor({ entity, entityId, payload }: Version1, account: Account1, isUnsent: boolean): Edit[] {
  if (payload === null) return entity === 'progress' ? removing('knownWeight', [entityId]) : [];
  const held = payload as Format1[keyof Format1] as never;
  const convert: Record<string, () => Edit[]> = {
    profile: () => fromProfile(held),
    preferences: () => fromPreferences(held),
    plan: () => (entityId === account.profile?.planId ? fromPlan(held, isUnsent) : []),
    progress: () => fromProgress(held, account),
    session: () => fromSession(held, account),
    sessionExercise: () => fromSessionExercise(held),
  };
  return convert[entity]?.() ?? [];
}

function digest(text: string): string {
  return [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 2 ** 31, 0).toString(36);
}

/**
 * The format 2 records that one format 1 record becomes. They keep its time, so the phone and the server convert
 * their own copies apart and still agree. A target also depends on the rest of the account, which the two may hold
 * differently, so each write id ends in what was written, and the one that took in more sessions wins a tie.
 */
export function upgraded(version: Version1, account: Account1, isUnsent = false): RecordVersion[] {
  return editsFor(version, account, isUnsent).map(({ entity, id, record }) => {
    const covers = entity === 'knownWeight' ? String(account.lastStartedAt).padStart(16, '0') : '';
    const ending = entity === version.entity ? '' : `.${covers}${digest(id + JSON.stringify(record))}`;
    const stamp = {
      updatedAt: version.updatedAt,
      writeId: version.writeId.slice(0, 100 - ending.length) + ending,
    };
    return { entity, entityId: id, op: record ? 'upsert' : 'delete', payload: record, ...stamp };
  });
}
