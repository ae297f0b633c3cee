import type { SessionExercise, SessionLog, SetLog } from '../model/session';
import type { Place } from '../model/vocabulary';

export interface SetRow {
  readonly number: number;
  /** Present once the row has been ticked, even if it was unticked again. */
  readonly log?: SetLog;
}

export interface Lift {
  readonly exercise: SessionExercise;
  readonly rows: readonly SetRow[];
}

/** One position in the session: the exercise being done, and those it took over from that hold sets. */
export interface Slot extends Lift {
  readonly earlier: readonly Lift[];
  /** Rows still to tick. None when it is skipped. */
  readonly left: number;
}

export function isDone(row: SetRow): boolean {
  return row.log?.done === true;
}

function liftOf(exercise: SessionExercise, sets: readonly SetLog[], current: boolean): Lift {
  const logs = sets.filter((set) => set.sessionExerciseId === exercise.id);
  const rows = new Map<number, SetRow>();
  for (let number = 1; current && number <= exercise.rowCount; number++) rows.set(number, { number });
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
  return { exercise, rows: [...rows.values()].sort((a, b) => a.number - b.number) };
}

export function slotsOf({ exercises, sets }: SessionLog): Slot[] {
  const orders = [...new Set(exercises.map((exercise) => exercise.order))].sort((a, b) => a - b);
  return orders.map((order) => {
    const versions = exercises
      .filter((exercise) => exercise.order === order)
      .sort((a, b) => a.swapNumber - b.swapNumber);
    const lift = liftOf(versions.pop()!, sets, true);
    return {
      ...lift,
      earlier: versions
        .map((exercise) => liftOf(exercise, sets, false))
        .filter(({ rows }) => rows.length > 0),
      left: lift.exercise.skipped ? 0 : lift.rows.filter((row) => !isDone(row)).length,
    };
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
