import type { Units } from '../model/vocabulary';

/** The headings that each column goes by, in lower case and with only their letters. */
const HEADINGS = {
  sessionNumber: ['workout'],
  start: ['date', 'starttime'],
  end: ['endtime'],
  offset: ['utcoffsetmin'],
  sessionName: ['workoutname', 'title'],
  duration: ['duration', 'durationsec', 'workoutduration'],
  place: ['place'],
  exercise: ['exercisename', 'exercisetitle', 'exercise'],
  exerciseId: ['exerciseid'],
  category: ['category'],
  setKind: ['setorder', 'settype'],
  weight: ['weight', 'weightkg', 'weightkgs', 'weightlb', 'weightlbs', 'kg', 'kgs', 'lb', 'lbs'],
  assistance: ['assistance'],
  unit: ['weightunit'],
  reps: ['reps'],
  seconds: ['seconds', 'durationseconds', 'time'],
  distance: ['distance', 'distancekm', 'distancemiles', 'distancemeters', 'distancem', 'km', 'mi', 'miles'],
  note: ['notes', 'exercisenotes', 'comment'],
} as const;

export type Column = keyof typeof HEADINGS;
/** Where each column is in a row. */
export type Columns = Readonly<Partial<Record<Column, number>>>;

const NEEDED = { start: 'date', exercise: 'exercise', weight: 'weight', reps: 'reps' } as const;

export function namedColumns(headings: readonly string[]): Columns {
  const keys = headings.map((heading) => heading.toLowerCase().replace(/[^a-z]/g, ''));
  const found = Object.entries(HEADINGS).map(([column, names]) => {
    const name = names.find((candidate) => keys.includes(candidate));
    return [column, name === undefined ? undefined : keys.indexOf(name)];
  });
  return Object.fromEntries(found);
}

/** Those that no export is without, as a message names them. */
export function missingColumns(columns: Columns): string[] {
  return Object.entries(NEEDED).flatMap(([column, name]) =>
    columns[column as Column] === undefined ? name : [],
  );
}

/** The unit that a heading or a cell names, as in "Weight (kg)", "weight_lbs" or "135 lb". */
export function unitsIn(text: string): Units | undefined {
  const word = /(?:^|[^a-z])(kg|kilo|kilogram|lb|pound)s?(?![a-z])/i.exec(text)?.[1];
  return word === undefined ? undefined : /^k/i.test(word) ? 'kg' : 'lb';
}
