import { MAX_NAME_LENGTH } from '../model/ownExercise';

// A spreadsheet would run the first kind as a formula, and turn the second, such as "5/3/1", into a date or number.
const NOT_TEXT_TO_A_SPREADSHEET = /^'*(?:[=+\-@]|[\d.,/:%eE -]+$)/;

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
export function asTextCell(text: string): string {
  const trimmed = text.trim();
  return NOT_TEXT_TO_A_SPREADSHEET.test(trimmed) ? `'${trimmed}` : trimmed;
}

/** Half of an emoji is no character, so the cut never leaves one. */
export function shortened(text: string, length: number): string {
  return text
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** A name on one line and of a length that can be stored, without control characters or the apostrophe of `asTextCell`. */
export function readTextCell(cell: string): string {
  if (cell === '') return cell;
  const text = cell
    .normalize('NFC')
    .replace(/[\s\u0000-\u001F\u007F]+/g, ' ')
    .trim();
  const start = text.startsWith("'") && NOT_TEXT_TO_A_SPREADSHEET.test(text) ? 1 : 0;
  return shortened(text.slice(start), MAX_NAME_LENGTH);
}

/** A cell as a message quotes it. */
export function quoted(cell: string): string {
  return `"${cell.length > 30 ? `${cell.slice(0, 30)}…` : cell}"`;
}
