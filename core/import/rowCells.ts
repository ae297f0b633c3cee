import { readNumber } from './amounts';
import type { Column } from './columns';
import type { Row, Table } from './table';

/** A row's cell in each column, trimmed. A column that the file lacks reads as blank. */
export type Cells = (column: Column) => string;

/**
 * FitNotes does not quote a comma in an exercise's name, which pushes the later cells to the right. A spreadsheet
 * then pads the other rows to match, so the shift is told by the category standing where the weight should be.
 */
function withNameRejoined({ columns, headings }: Table, cells: readonly string[]): readonly string[] {
  const { exercise = 0, category, weight = 0 } = columns;
  if (category !== exercise + 1 || weight !== category + 1) return cells;
  const shift = cells.slice(weight).findIndex((cell) => !Number.isNaN(readNumber(cell.trim())));
  if (shift < 1 || /\d/.test(cells[weight]!)) return cells;
  const width = headings.filter((heading) => heading.trim() !== '').length;
  const split =
    cells.length > headings.length || /^\s/.test(cells[category]!) || /\([^)]*$/.test(cells[exercise]!);
  if (!split || cells.length < width + shift) return cells;
  const name = cells.slice(exercise, category + shift).map((part) => part.trim());
  return [...cells.slice(0, exercise), name.join(', '), ...cells.slice(category + shift)];
}

/** The row's cells, or the reason why they cannot be told apart. */
export function cellsOf(table: Table, row: Row): Cells | string {
  if (row.cutOff) return 'The file ends in the middle of this row.';
  const { columns, headings } = table;
  const cells = withNameRejoined(table, row.cells);
  // FitNotes' comment comes last and may hold bare commas too. Anywhere else, extra cells have moved the numbers.
  const endsInComment = columns.category !== undefined && columns.note === headings.length - 1;
  if (
    !endsInComment &&
    cells.length > headings.length &&
    cells.slice(headings.length).join('').trim() !== ''
  ) {
    return `The row has ${cells.length} cells under ${headings.length} headings.`;
  }
  return (column) => {
    const at = columns[column];
    return at === undefined ? '' : (cells[at]?.trim() ?? '');
  };
}
