import type { Units } from '../model/vocabulary';
import { readTextCell } from './cellText';
import { unitsIn } from './columns';
import { notUtf8 } from './refusal';
import { cellsOf, type Cells } from './rowCells';
import { isSet, isTimed, readSet, type FileSet } from './sets';
import { eachRow, type Table } from './table';

const MAX_SESSION_SETS = 1000;

export interface LeftOut {
  readonly line: number;
  readonly reason: string;
}

export interface FileLift {
  /** The exercise as the file names it. */
  readonly name: string;
  /** Only this app's own export has an id and a place. */
  readonly exerciseId: string;
  readonly place: string;
  readonly sets: FileSet[];
}

/** The rows of one session. Its date is read later, since the order of day and month depends on all the dates. */
export interface SessionRows {
  readonly name: string;
  readonly firstRow: Cells;
  /** The line of each set. */
  readonly lines: number[];
  readonly lifts: Map<string, FileLift>;
}

export interface Gathered {
  readonly sessions: readonly SessionRows[];
  readonly leftOut: readonly LeftOut[];
  /** The heaviest of the weights that have no unit, which helps the user to tell which it is. */
  readonly unitless?: { readonly exercise: string; readonly weight: number };
}

function entryOf<Value>(map: Map<string, Value>, key: string, make: () => Value): Value {
  if (!map.has(key)) map.set(key, make());
  return map.get(key)!;
}

/** Sorts the rows into sessions and lifts, in the file's order. */
export function gatherRows(table: Table, chosenUnits: Units): Gathered {
  const sessions = new Map<string, SessionRows>();
  const leftOut: LeftOut[] = [];
  const names = new Map<string, string>();
  const headingUnits = unitsIn(table.headings[table.columns.weight ?? 0] ?? '');
  let unitless: Gathered['unitless'];

  function readName(text: string, line: number): string {
    if (text.includes('\uFFFD')) throw notUtf8(`Line ${line}`);
    return entryOf(names, text, () => readTextCell(text));
  }

  /** Gives the reason if the row is left out. */
  function add(cell: Cells, line: number): string | undefined {
    if (cell('start') === '') return 'The row has no date.';
    if (!isSet(cell)) return undefined;
    const [name, sessionName] = [readName(cell('exercise'), line), readName(cell('sessionName'), line)];
    if (name === '') return 'The row names no exercise.';
    const set = readSet(cell, {
      dotIsDecimal: table.separator === ',',
      unitsFor(weight) {
        if (!headingUnits && weight > (unitless?.weight ?? 0)) unitless = { exercise: name, weight };
        return headingUnits ?? chosenUnits;
      },
    });
    if (typeof set === 'string') return set;

    // The name tells sessions apart only where a spreadsheet has dropped the time of day.
    const key = `${cell('start')}\n${cell('sessionNumber')}\n${cell('start').includes(':') ? '' : sessionName}`;
    const session = entryOf(sessions, key, () => ({
      name: sessionName,
      firstRow: cell,
      lines: [],
      lifts: new Map(),
    }));
    if (session.lines.length === MAX_SESSION_SETS) return `A session holds ${MAX_SESSION_SETS} sets at most.`;
    session.lines.push(line);
    const [exerciseId, place] = [readName(cell('exerciseId'), line), cell('place').toLowerCase()];
    // An exercise here is counted in reps or in seconds, where other apps allow both under one name.
    const liftKey = `${name.toLowerCase()}\n${place}\n${exerciseId || isTimed(set)}`;
    entryOf(session.lifts, liftKey, () => ({ name, exerciseId, place, sets: [] })).sets.push(set);
    return undefined;
  }

  eachRow(table, (row) => {
    const cells = cellsOf(table, row);
    const reason = typeof cells === 'string' ? cells : add(cells, row.line);
    if (reason) leftOut.push({ line: row.line, reason });
  });
  return { sessions: [...sessions.values()], leftOut, unitless };
}
