import type { SessionExercise, SessionLog, SetLog } from '../model/session';
import type { Place } from '../model/vocabulary';

export interface SetRow {
  readonly number: number;
  /** Present once the row has been ticked, even if it was unticked again. */
  readonly log?: SetLog;
}

export interface Lift {
  readonly exercise: SessionExercise;
  /** It is the one that its slot now holds. */
  readonly current: boolean;
  /** The work sets. */
  readonly rows: readonly SetRow[];
  readonly warmUps: readonly SetRow[];
}

/** One position in the session: the exercise being done, and those it took over from that hold sets. */
export interface Slot extends Lift {
  readonly earlier: readonly Lift[];
  readonly skipped: boolean;
  /** Work sets still to tick. None when it is skipped. */
  readonly left: number;
}

export function isDone(row: SetRow): boolean {
  return row.log?.done === true;
}

function rowsOf(logs: readonly SetLog[], count: number, current: boolean): SetRow[] {
  const rows = new Map<number, SetRow>();
  for (let number = 1; current && number <= count; number++) rows.set(number, { number });
  for (const log of logs.filter((set) => set.done)) {
    // Two phones can each log "set 2". Both are kept, the later on the next free row.
    let number = log.setNumber;
    while (rows.get(number)?.log) number++;
    rows.set(number, { number, log });
  }
  for (const log of logs.filter((set) => !set.done)) {
    const row = rows.get(log.setNumber);
    if (row ? !row.log : !current) rows.set(log.setNumber, { number: log.setNumber, log });
  }
  return [...rows.values()].sort((a, b) => a.number - b.number);
}

/** A lift that is not the current one in its slot has only the rows that were ticked. */
export function liftOf(exercise: SessionExercise, sets: readonly SetLog[], current: boolean): Lift {
  const logs = sets.filter((set) => set.sessionExerciseId === exercise.id);
  const work = logs.filter((set) => !set.warmUp);
  const warmUps = logs.filter((set) => set.warmUp);
  return {
    exercise,
    current,
    rows: rowsOf(work, exercise.rowCount, current),
    warmUps: rowsOf(warmUps, exercise.warmUpCount ?? 0, current),
  };
}

/** Every lift that a slot has held, the current one last. */
export function versionsAt({ exercises }: SessionLog, order: number): SessionExercise[] {
  return exercises.filter((exercise) => exercise.order === order).sort((a, b) => a.swapNumber - b.swapNumber);
}

export function openRows({ rows }: Lift): number {
  return rows.filter((row) => !isDone(row)).length;
}

export function slotsOf(log: SessionLog): Slot[] {
  const orders = [...new Set(log.exercises.map((exercise) => exercise.order))].sort((a, b) => a - b);
  return orders.map((order) => {
    const versions = versionsAt(log, order);
    const lift = liftOf(versions.pop()!, log.sets, true);
    const skipped = lift.exercise.skipped && openRows(lift) > 0;
    // A lift that was rated stays in the session, even if a phone that never saw the finish swaps it out.
    const earlier = versions
      .map((exercise) => liftOf(exercise, log.sets, false))
      .filter(
        ({ exercise, rows, warmUps }) =>
          rows.length + warmUps.length > 0 || log.session.decisions[exercise.id],
      );
    return { ...lift, earlier, skipped, left: skipped ? 0 : openRows(lift) };
  });
}

export function liftsOf(slots: readonly Slot[]): Lift[] {
  return slots.flatMap((slot) => [...slot.earlier, slot]);
}

/** The next other slot with sets left, going round to those passed over. */
export function slotAfter(slots: readonly Slot[], order: number): Slot | undefined {
  const waiting = slots.filter((slot) => slot.left > 0 && slot.exercise.order !== order);
  return waiting.find((slot) => slot.exercise.order > order) ?? waiting[0];
}

export function doneSetsOf(log: SessionLog): SetLog[] {
  return log.sets.filter((set) => set.done);
}

export function setsLeft(slots: readonly Slot[]): number {
  return slots.reduce((sum, slot) => sum + slot.left, 0);
}

/** Where most of the sets were done. The later place takes a tie. */
export function placeDone(log: SessionLog): Place {
  const places = doneSetsOf(log)
    .sort((a, b) => b.loggedAt - a.loggedAt)
    .flatMap((set) => log.exercises.find(({ id }) => id === set.sessionExerciseId)?.place ?? []);
  const count = (place: Place): number => places.filter((other) => other === place).length;
  return places.reduce(
    (most, place) => (count(place) > count(most) ? place : most),
    places[0] ?? log.session.place,
  );
}
