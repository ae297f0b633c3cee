import type { Exercise } from '@/core/model/exercise';
import type { SessionExercise } from '@/core/model/session';
import { entriesOf, faultsOf, warmUpEntriesOf, type Entry } from '@/core/session/entries';
import { untickSet } from '@/core/session/logging';
import { rowKey, type Rest } from '@/core/session/openSession';
import { heldSec, isTiming } from '@/core/session/rest';
import { isDone, type Slot } from '@/core/session/slots';
import { feelTick } from '@/utils/haptics';

import { useSessionActions, useSessionState } from './session';
import { useTraining } from './training';

/** One lift's rows, with the warm-ups first. */
export interface Table {
  readonly lift: SessionExercise;
  readonly exercise: Exercise;
  readonly entries: readonly Entry[];
}

export interface Logger {
  readonly table: Table;
  /** The exercises that this one took over from, with the sets done on them. */
  readonly earlier: readonly Table[];
  /** The row that the steppers act on: the one last touched, else the first that is not ticked. */
  readonly current: Entry | undefined;
  /** The row that the main button ticks. */
  readonly due: Entry | undefined;
}

/** The rows of one slot. */
export function useLogger(slot: Slot): Logger {
  const training = useTraining();
  const typings = useSessionState((state) => state.typings);
  const touched = useSessionState((state) => state.touched);
  const tables = [...slot.earlier, slot].map((lift) => ({
    lift: lift.exercise,
    exercise: training.catalogue.get(lift.exercise.exerciseId),
    entries: [...warmUpEntriesOf(training, lift, typings), ...entriesOf(training, lift, typings)],
  }));
  const table = tables.at(-1)!;
  // A warm-up that was passed over is not asked for again.
  const begun = slot.rows.some(isDone);
  const waiting = table.entries.filter(
    ({ status, warmUp }) => status === 'edited' || (status === 'open' && !slot.skipped && !(warmUp && begun)),
  );
  const current = table.entries.find((entry) => rowKey(entry) === touched) ?? waiting[0];
  return {
    table,
    earlier: tables.slice(0, -1),
    current,
    due: current && current.status !== 'done' ? current : waiting[0],
  };
}

/** A hold that is ticked while its countdown runs lasted as long as the countdown has. */
function countOf(entry: Entry, rest: Rest | null | undefined, now: number): number {
  return (rest && isTiming(rest, entry, now) && heldSec(rest, now)) || entry.set.reps;
}

/** Gives what a tap on a row's tick does. */
export function useToggleSet(): (entry: Entry) => Promise<void> {
  const { edit, tick, pointAt } = useSessionActions();
  const hold = useSessionState(({ open }) => (open?.resume.rest?.holdSec ? open.resume.rest : undefined));
  return async (entry) => {
    if (entry.status === 'done') await edit((open) => untickSet(open, entry));
    else if (faultsOf(entry).length > 0) pointAt(entry);
    else if (await tick(entry, { ...entry.set, reps: countOf(entry, hold, Date.now()) })) feelTick();
  };
}
