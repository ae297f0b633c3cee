import { useState } from 'react';

import { entriesOf, faultsOf, rowKey, type Entry, type Table, type Typing } from '@/core/session/entries';
import { untickSet } from '@/core/session/logging';
import type { Slot } from '@/core/session/slots';
import { feelTick } from '@/utils/haptics';

import { useSessionActions, useSessionState } from './session';
import { useTraining } from './training';

export interface Logger {
  readonly table: Table;
  /** The exercises that this one took over from, with the sets done on them. */
  readonly earlier: readonly Table[];
  /** The row that the steppers act on: the one last touched, else the first that is not ticked. */
  readonly current: Entry | undefined;
  /** The row that the main button ticks. */
  readonly due: Entry | undefined;
  readonly onFocus: (entry: Entry) => void;
  readonly onType: (entry: Entry, typing: Typing) => void;
  readonly onToggle: (entry: Entry) => void;
}

/** The rows of one slot, and what typing in them and ticking them does. */
export function useLogger(slot: Slot): Logger {
  const training = useTraining();
  const typings = useSessionState((state) => state.typings);
  const actions = useSessionActions();
  const [touched, setTouched] = useState<string>();

  const tables = [...slot.earlier, slot].map((lift) => {
    const exercise = training.catalogue.get(lift.exercise.exerciseId);
    return {
      id: lift.exercise.id,
      exercise,
      place: lift.exercise.place,
      entries: entriesOf(training, lift, typings),
    };
  });
  const table = tables.pop()!;
  const waiting = table.entries.filter(
    (entry) => entry.status === 'edited' || (entry.status === 'open' && !slot.exercise.skipped),
  );
  const current = table.entries.find((entry) => rowKey(entry) === touched) ?? waiting[0];

  async function toggle(entry: Entry): Promise<void> {
    if (entry.status === 'done') await actions.edit((open) => untickSet(open, entry));
    else if (faultsOf(entry).length === 0 && (await actions.tick(entry, entry.set))) {
      feelTick();
      setTouched(undefined);
    }
  }

  return {
    table,
    earlier: tables,
    current,
    due: waiting.find((entry) => entry === current) ?? waiting[0],
    onFocus: (entry) => setTouched(rowKey(entry)),
    onType: actions.type,
    onToggle: (entry) => void toggle(entry),
  };
}
