import type { Units } from '../model/vocabulary';
import { readTextCell } from './cellText';
import { unitsIn, type Column } from './columns';
import { notUtf8 } from './refusal';
import { cellsOf, type Cells } from './rowCells';
import { isSet, readSet, type FileSet, type WeightRules } from './sets';
import { eachRow, type Table } from './table';

const MAX_SESSION_SETS = 1000;

export interface LeftOut {
  readonly line: number;
  readonly reason: string;
}

export interface FileLift {
  /** The exercise as the file names it. */
  readonly name: string;
  /** Only this app's own export has one. */
  readonly exerciseId: string;
  readonly place: string;
  note: string;
  readonly sets: FileSet[];
}

/** The rows of one session. Its date is read later, since the order of day and month depends on all the dates. */
export interface SessionRows {
  readonly name: string;
  readonly firstRow: Cells;
  /** The line of each set. */
  readonly lines: number[];
  readonly lifts: Map<string, FileLift>;
  note: string;
}

export interface Gathered {
  readonly sessions: readonly SessionRows[];
  readonly leftOut: readonly LeftOut[];
  /** The heaviest of the weights that have no unit, which helps the user to tell which it is. */
  readonly unitless?: { readonly exercise: string; readonly weight: number };
}

/** Sorts the rows into sessions and lifts, in the file's order. */
export function gatherRows(table: Table, chosenUnits: Units): Gathered {
  const sessions = new Map<string, SessionRows>();
  const leftOut: LeftOut[] = [];
  const names = new Map<string, string>();
  const headingUnits = unitsIn(table.headings[table.columns.weight ?? 0] ?? '');
  let unitless: Gathered['unitless'];

  function add(cell: Cells, line: number): string | undefined {
    const nameIn = (column: Column): string => {
      if (cell(column).includes('\uFFFD')) throw notUtf8(`Line ${line}`);
      if (!names.has(cell(column))) names.set(cell(column), readTextCell(cell(column)));
      return names.get(cell(column))!;
    };
    const [name, sessionName] = [nameIn('exercise'), nameIn('sessionName')];
    const rules: WeightRules = {
      dotIsDecimal: table.separator === ',',
      unitsFor(weight) {
        if (!headingUnits && weight > (unitless?.weight ?? 0)) unitless = { exercise: name, weight };
        return headingUnits ?? chosenUnits;
      },
    };
    if (cell('start') === '') return 'The row has no date.';
    if (name === '') return isSet(cell) ? 'The row names no exercise.' : undefined;
    const set = isSet(cell) ? readSet(cell, rules) : undefined;
    if (typeof set === 'string') return set;

    // The name tells sessions apart only where a spreadsheet has dropped the time of day.
    const key = `${cell('start')}\n${cell('sessionNumber')}\n${cell('start').includes(':') ? '' : sessionName}`;
    const session: SessionRows = sessions.get(key) ?? {
      name: sessionName,
      firstRow: cell,
      lines: [],
      lifts: new Map(),
      note: '',
    };
    sessions.set(key, session);
    if (set && session.lines.length === MAX_SESSION_SETS)
      return `A session holds ${MAX_SESSION_SETS} sets at most.`;
    const [exerciseId, place] = [cell('exerciseId'), cell('place').toLowerCase()];
    const liftKey = `${name.toLowerCase()}\n${exerciseId}\n${place}`;
    const lift: FileLift = session.lifts.get(liftKey) ?? { name, exerciseId, place, note: '', sets: [] };
    session.lifts.set(liftKey, lift);
    session.note ||= readTextCell(cell('sessionNote'));
    lift.note ||= readTextCell(cell('note'));
    if (set) {
      lift.sets.push(set);
      session.lines.push(line);
    }
    return undefined;
  }

  eachRow(table, (row) => {
    const cells = cellsOf(table, row);
    const reason = typeof cells === 'string' ? cells : add(cells, row.line);
    if (reason) leftOut.push({ line: row.line, reason });
  });
  return { sessions: [...sessions.values()].filter((rows) => rows.lines.length > 0), leftOut, unitless };
}
