import { namedColumns, type Column, type Columns } from './columns';

/** Strong writes its headings in the phone's language, and keeps its columns in one of these orders. A dash is not read. */
const STRONG_ORDERS = [
  'start sessionName duration exercise setKind weight reps distance seconds note - -',
  'sessionNumber start sessionName duration exercise setKind weight reps - distance seconds note -',
  'start sessionName exercise setKind weight unit reps - distance - seconds note -',
].map((order) => order.split(' ').map((column) => (column === '-' ? undefined : (column as Column))));

const NUMBER_OR_BLANK = /^[\d.,eE+-]*$/;
const SHAPES: Partial<Record<Column, RegExp>> = {
  start: /\d{4}|\d[/.-]\d+[/.-]\d/,
  duration: /^(\d|$)/,
  exercise: /^(?![\d.,]*$)/,
  weight: NUMBER_OR_BLANK,
  unit: /^(kg|lb|$)/i,
  reps: NUMBER_OR_BLANK,
  distance: NUMBER_OR_BLANK,
  seconds: NUMBER_OR_BLANK,
};

/** The order must agree with every heading that can be read, and with the cells of a row below them. */
export function columnsByOrder(headings: readonly string[], below: readonly string[][]): Columns | undefined {
  const named = namedColumns(headings);
  const isHeaded = (column: Column | undefined, at: number): boolean =>
    /^\s*[^\d\s]/.test(headings[at] ?? '') && (!column || (named[column] ?? at) === at);
  const holds = (cells: readonly string[]) => (column: Column | undefined, at: number) =>
    !column || SHAPES[column]?.test(cells[at]?.trim() ?? '') !== false;
  const order = STRONG_ORDERS.find(
    (candidate) => candidate.every(isHeaded) && below.some((cells) => candidate.every(holds(cells))),
  );
  return order && Object.fromEntries(order.flatMap((column, at) => (column ? [[column, at]] : [])));
}
