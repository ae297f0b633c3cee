import { removing, sameValue, saving, withUnknownFields, type Edit } from '@/core/model/edits';
import { ENTITY_SCHEMAS, type Entity, type RecordOf } from '@/core/model/entities';
import { nextUpdatedAt, wins, type RecordVersion, type Stamp } from '@/core/sync/merge';

import { dropCached } from './cachedRead';
import type { Sql } from './connection';
import { refreshHistoryIndex } from './historyIndex';
import { keyOf, readHeld, sessionIdOf, writeVersions, type Held } from './records';
import { enqueue } from './syncQueue';

/**
 * What a commit can touch: a kind of record, the ended sessions, the sync queue, or a value kept on the device.
 * `received` says that the change came from the server or a backup.
 */
export type Topic = Entity | 'history' | 'queue' | 'catalogue' | 'place' | 'device' | 'received';

export interface Sources {
  readonly now: () => number;
  readonly newId: () => string;
}

export interface Commit {
  readonly topics: Set<Topic>;
}

export interface Transaction extends Sql {
  /**
   * The one way to write what the user did. An edit that changes nothing is left out. The others are checked
   * against their schemas, stamped, stored and queued for the server.
   */
  apply(edits: readonly Edit[]): Promise<void>;
  save<E extends Entity>(entity: E, records: readonly RecordOf<E>[]): Promise<void>;
  remove(entity: Entity, ids: readonly string[]): Promise<void>;
  /** Stores those of these versions that win, with their own stamps, and gives them. */
  receive(versions: readonly RecordVersion[]): Promise<RecordVersion[]>;
  /** Tells listeners of a change made with plain SQL. */
  announce(topic: Topic): void;
}

/** The payload to store, or undefined when the edit changes nothing. */
function payloadFor({ entity, record }: Edit, held: Held | undefined): object | null | undefined {
  const before: unknown = JSON.parse(held?.payload ?? 'null');
  if (sameValue(record, before)) return undefined;
  if (record === null) return null;
  const schema = ENTITY_SCHEMAS[entity];
  const fault = schema.safeParse(record).error?.issues[0];
  if (fault)
    throw new Error(`This could not be saved, because ${[entity, ...fault.path].join('.')} is not valid.`);
  const payload = before === null ? record : withUnknownFields(record, before, schema.safeParse(before).data);
  return sameValue(payload, before) ? undefined : payload;
}

function sessionIdsIn(versions: readonly RecordVersion[]): string[] {
  return [...new Set(versions.flatMap((version) => sessionIdOf(version) ?? []))];
}

export function transactionOver(sql: Sql, sources: Sources, commit: Commit): Transaction {
  function announce(topic: Topic): void {
    commit.topics.add(topic);
    dropCached(sql, topic);
  }

  async function keep(versions: readonly RecordVersion[]): Promise<void> {
    await writeVersions(sql, versions);
    new Set(versions.map(({ entity }) => entity)).forEach(announce);
    const sessionIds = sessionIdsIn(versions);
    const restatedIds = sessionIdsIn(
      versions.filter(({ entity }) => entity === 'session' || entity === 'sessionEnd'),
    );
    if (sessionIds.length > 0 && (await refreshHistoryIndex(sql, sessionIds, restatedIds)))
      announce('history');
  }

  async function apply(edits: readonly Edit[]): Promise<void> {
    if (edits.length === 0) return;
    const latest = new Map(
      edits.map((edit) => [keyOf({ ...edit, entityId: edit.id }), { ...edit, entityId: edit.id }]),
    );
    const held = await readHeld(sql, [...latest.values()]);
    const now = sources.now();
    const versions = [...latest].flatMap(([key, edit]): RecordVersion[] => {
      const payload = payloadFor(edit, held.get(key));
      if (payload === undefined) return [];
      const stamp = { updatedAt: nextUpdatedAt(now, held.get(key)), writeId: sources.newId() };
      return [
        { entity: edit.entity, entityId: edit.id, op: payload ? 'upsert' : 'delete', payload, ...stamp },
      ];
    });
    if (versions.length === 0) return;
    await keep(versions);
    await enqueue(sql, versions, now);
    announce('queue');
  }

  return {
    ...sql,
    apply,
    announce,
    save: (entity, records) => apply(saving(entity, records)),
    remove: (entity, ids) => apply(removing(entity, ids)),

    async receive(versions) {
      const held: Map<string, Stamp> = await readHeld(sql, versions);
      const winners = versions.filter((version) => {
        const won = wins(version, held.get(keyOf(version)));
        if (won) held.set(keyOf(version), version);
        return won;
      });
      if (winners.length === 0) return winners;
      await keep(winners);
      announce('received');
      return winners;
    },
  };
}
