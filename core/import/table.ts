import { parse } from 'papaparse';

import { columnsByOrder } from './columnOrder';
import { missingColumns, namedColumns, type Columns } from './columns';
import { FileRefusal, notUtf8 } from './refusal';

const SEPARATORS = [',', ';', '\t', '|'];
const LINES_ABOVE_HEADINGS = 30;
const OPENING_CHARACTERS = 20_000;

export interface Table {
  readonly headings: readonly string[];
  readonly columns: Columns;
  readonly separator: string;
  /** The text below the headings, and the number of its first line in the file. */
  readonly body: string;
  readonly firstLine: number;
}

export interface Row {
  /** Where the row starts in the file, counted from 1 as an editor does. */
  readonly line: number;
  readonly cells: readonly string[];
  /** The file ends part of the way through this row. */
  readonly cutOff: boolean;
}

function firstRows(text: string, delimiter: string): string[][] {
  return parse<string[]>(text, { delimiter, newline: '\n', preview: 10, fastMode: false }).data;
}

/** Finds the headings, which may stand below a title, and with them the separator. */
export function findTable(fileText: string): Table {
  // A quote opens a cell only directly after the separator.
  const text = fileText
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/([,;]) "(?!"[^,;\n"])/g, '$1"');
  if (text.trim() === '') throw new FileRefusal('This file is empty. Export it again.');
  if (text.startsWith('{'))
    throw new FileRefusal('This is not a CSV file. For a backup, choose "Restore a backup".');
  const lines = text.slice(0, OPENING_CHARACTERS).split('\n');
  if (lines[0]!.includes('\0')) throw notUtf8('This file');
  const candidates = lines.slice(0, LINES_ABOVE_HEADINGS).flatMap((_, index) =>
    SEPARATORS.map((separator) => {
      const [headings = [], ...below] = firstRows(lines.slice(index).join('\n'), separator);
      return { index, separator, headings, below, named: namedColumns(headings) };
    }),
  );
  for (const { index, separator, headings, below, named } of candidates) {
    const columns = missingColumns(named).length === 0 ? named : columnsByOrder(headings, below);
    if (!columns) continue;
    const body = text.slice(lines.slice(0, index + 1).join('\n').length + 1);
    return { headings, columns, separator, body, firstLine: index + 2 };
  }
  const nearly = candidates.map(({ named }) => missingColumns(named)).find((missing) => missing.length === 1);
  throw new FileRefusal(
    nearly
      ? `This file has no ${nearly[0]} column. Export it again, and leave its columns as they are.`
      : 'This is not a CSV export from Strong, Hevy, FitNotes or this app: no row names the date, exercise, weight and reps columns. Export again, and leave the columns as they are.',
  );
}

/** Visits each row that holds anything. Rows are not kept, so a long file takes little memory. */
export function eachRow({ body, firstLine, separator, headings }: Table, visit: (row: Row) => void): void {
  let line = firstLine;
  let nextBreak = body.indexOf('\n');
  parse<string[]>(body, {
    delimiter: separator,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const start = line;
      for (; nextBreak !== -1 && nextBreak < meta.cursor; line++)
        nextBreak = body.indexOf('\n', nextBreak + 1);
      // A stray quote within one line harms nothing, but one that runs on has swallowed the rows below it.
      if (errors.length > 0 && line - start > 1) {
        throw new FileRefusal(`A quotation mark on line ${start} is not closed. Remove it, or export again.`);
      }
      const cutOff = line === start && (cells.length < headings.length || errors.length > 0);
      if (cells.some((cell) => cell.trim() !== '')) visit({ line: start, cells, cutOff });
    },
  });
}
