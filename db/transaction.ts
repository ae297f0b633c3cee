import type { Entity, RecordOf } from '@/core/model/entities';
import { nextUpdatedAt, wins, type RecordVersion } from '@/core/sync/merge';

import type { Sql } from './connection';
import { refreshHistoryIndex } from './historyIndex';
import { keyOf, readStamps, sessionIdOf, writeVersions } from './records';
import { enqueue } from './syncQueue';

/**
 * What a commit can touch: a kind of record, the ended sessions, the sync queue, or a value kept on the device.
 * `received` says that the server brought the change about.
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
  /** Stamps the records, stores them and queues them for the server. */
  save<E extends Entity>(entity: E, records: readonly RecordOf<E>[]): Promise<void>;
  /** Stores and queues a tombstone for each. */
  remove(entity: Entity, ids: readonly string[]): Promise<void>;
  /** Stores those of the server's versions that win. */
  receive(versions: readonly RecordVersion[]): Promise<void>;
  /** Tells listeners of a change made with plain SQL. */
  announce(topic: Topic): void;
}

export function transactionOver(sql: Sql, sources: Sources, commit: Commit): Transaction {
  async function keep(versions: readonly RecordVersion[]): Promise<void> {
    await writeVersions(sql, versions);
    for (const version of versions) commit.topics.add(version.entity);
    const sessionIds = [...new Set(versions.flatMap((version) => sessionIdOf(version) ?? []))];
    if (sessionIds.length > 0 && (await refreshHistoryIndex(sql, sessionIds))) commit.topics.add('history');
  }

  async function change(edits: readonly Omit<RecordVersion, 'updatedAt' | 'writeId'>[]): Promise<void> {
    if (edits.length === 0) return;
    const held = await readStamps(sql, edits);
    const now = sources.now();
    const versions = edits.map((edit) => ({
      ...edit,
      updatedAt: nextUpdatedAt(now, held.get(keyOf(edit))),
      writeId: sources.newId(),
    }));
    await keep(versions);
    await enqueue(sql, versions, now);
    commit.topics.add('queue');
  }

  return {
    all: sql.all,
    run: sql.run,
    save: (entity, records) =>
      change(records.map((payload) => ({ entity, entityId: payload.id, op: 'upsert', payload }))),
    remove: (entity, ids) =>
      change(ids.map((entityId) => ({ entity, entityId, op: 'delete', payload: null }))),
    async receive(versions) {
      const held = await readStamps(sql, versions);
      const winners = versions.filter((version) => {
        const won = wins(version, held.get(keyOf(version)));
        if (won) held.set(keyOf(version), version);
        return won;
      });
      if (winners.length === 0) return;
      await keep(winners);
      commit.topics.add('received');
    },
    announce: (topic) => void commit.topics.add(topic),
  };
}
