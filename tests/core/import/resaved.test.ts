import { parse, unparse } from 'papaparse';

import { isSettled, readHistory } from '@/core/import/readHistory';
import { checkCsvFile, MB } from '@/core/import/refusal';

import { EXPORTS, NOW, strongFile } from './exports';

const read = (text, answers = {}) => readHistory(text, { units: 'kg', ...answers }, NOW);
const rowsOf = (text) => parse(text, { skipEmptyLines: true }).data;
const eachCell = (rows, change) => rows.map((row) => row.map(change));
const padded = (rows) => rows.map((row) => [...row, ...Array(16 - row.length).fill('')]);

const RESAVES = {
  semicolons: (rows) => unparse(rows, { delimiter: ';' }),
  tabs: (rows) => unparse(rows, { delimiter: '\t' }),
  'a space after each comma': (rows) => unparse(rows, { delimiter: ', ', quotes: true }),
  'decimal commas': (rows) =>
    unparse(
      eachCell(rows, (cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
      { delimiter: ';' },
    ),
  'a byte-order mark': (rows) => `\uFEFF${unparse(rows, { quotes: true })}`,
  'capital headings': ([headings, ...rows]) => unparse([headings.map((cell) => cell.toUpperCase()), ...rows]),
  'empty rows and columns': (rows) => unparse(padded(rows.flatMap((row) => [row, []]))),
  'a title': (rows) => `sep=,\n"My training, all of it"\n\n${unparse(rows)}`,
  'old Mac line ends': (rows) => unparse(rows, { newline: '\r' }),
};

describe.each(Object.entries(RESAVES))('saved again with %s', (_, resave) => {
  test.each(Object.entries(EXPORTS))('%s reads the same', (_name, text) => {
    const [before, after] = [read(text), read(resave(rowsOf(text)))];
    expect(after.sessions).toEqual(before.sessions);
    expect(after.leftOut).toHaveLength(before.leftOut.length);
  });
});

test.each([
  '2026-03-14T18:30:00',
  '2026/03/14 18:30',
  '14/03/2026 18:30',
  '3/14/26 6:30\u202FPM',
  '14.03.2026 18:30:00',
  '14-Mar-26 18:30',
  'Saturday, March 14, 2026 6:30 p.m.',
  '14 März 2026, 18:30',
  '14 de marzo de 2026, 18:30',
  '2026年3月14日 18:30',
  '46095,7708333333',
])('the date %s', (date) => {
  const history = read(strongFile([[date, 'Squat', 60, 5]]));
  expect(history.sessions[0].startedAt).toBe(new Date(2026, 2, 14, 18, 30).getTime());
  expect(history.unclearDate).toBeUndefined();
});

test('a date with a zone keeps it', () => {
  const [session] = read(strongFile([['2026-03-14T18:30:00-05:00', 'Squat', 60, 5]])).sessions;
  expect(session.startedAt).toBe(Date.UTC(2026, 2, 14, 23, 30));
});

test('a date that reads both ways is asked about, unless another settles it', () => {
  const on = (...dates) => strongFile(dates.map((date) => [date, 'Squat', 60, 5]));
  const firstMonth = (history) => new Date(history.sessions[0].startedAt).getMonth() + 1;
  expect(isSettled(read(on('03/04/2026')), { units: 'kg' })).toBe(false);
  expect(firstMonth(read(on('03/04/2026'), { dateOrder: 'month-first' }))).toBe(3);
  expect(firstMonth(read(on('03/04/2026', '25/04/2026'), { dateOrder: 'month-first' }))).toBe(4);
  expect(firstMonth(read(on('03/04/2026', '04/25/2026')))).toBe(3);
  expect(() => read(on('25/04/2026', '04/26/2026'))).toThrow(/two orders/);
});

test.each([
  [['2026-02-30', 'Squat', 60, 5], '"2026-02-30" is not a date.'],
  [['2062-01-05', 'Squat', 60, 5], '"2062-01-05" is in the future.'],
  [['', 'Total', 600, 50], 'The row has no date.'],
  [['2026-01-05', '', 60, 5], 'The row names no exercise.'],
  [['2026-01-05', 'Squat', '#VALUE!', 5], 'The weight "#VALUE!" is not a number.'],
  [['2026-01-05', 'Squat', '1,050', 5], 'The weight "1,050" could mean 1.05 or 1050.'],
  [['2026-01-05', 'Squat', 1200, 5], '1200 lb is over the limit of 1102 lb.'],
  [['2026-01-05', 'Squat', -20, 5], 'The weight "-20" is below 0.'],
  [['2026-01-05', 'Squat', 60, 7.5], 'The reps "7.5" are not a whole number.'],
  [['2026-01-05', 'Squat', 60, 0], 'The set has no reps, time or distance.'],
])('the row %j is left out', (row, reason) => {
  const history = read(strongFile([['2026-01-01', 'Squat', 60, 5], row]), { units: 'lb' });
  expect(history.leftOut).toEqual([{ line: 3, reason }]);
  expect(history.sessions).toHaveLength(1);
});

test('a row whose cells have moved or been cut off is left out', () => {
  expect(read(EXPORTS.STRONG.replace('200.0', '200,0')).leftOut).toEqual([
    { line: 6, reason: 'The row has 13 cells under 12 headings.' },
  ]);
  expect(read(EXPORTS.STRONG_OLD.slice(0, -12)).leftOut).toEqual([
    { line: 3, reason: 'The file ends in the middle of this row.' },
  ]);
});

test.each([
  ['', /empty/],
  ['Name,Amount\nRent,700\n', /not a CSV export from Strong, Hevy, FitNotes/],
  [EXPORTS.STRONG.replace('Reps', 'Count').replace('Date,', 'Id,Date,'), /no reps column/],
  [EXPORTS.STRONG.split('\n')[0], /holds no sets/],
  [EXPORTS.FITNOTES.replace('Barbell', '"Barbell'), /quotation mark on line 2/],
  [Buffer.from(EXPORTS.STRONG, 'utf16le').toString(), /not UTF-8/],
  [Buffer.from(EXPORTS.STRONG_GERMAN, 'latin1').toString(), /Line 2 is not UTF-8/],
])('a file that cannot be used is refused with the cause (%#)', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test('a file is refused by its size or kind before it is read', () => {
  expect(() => checkCsvFile('strong.CSV', 50 * MB)).not.toThrow();
  expect(() => checkCsvFile('strong.csv', 50 * MB + 1)).toThrow(/over 50 MB/);
  expect(() => checkCsvFile('strong.xlsx', 10)).toThrow(/CSV UTF-8/);
  expect(() => checkCsvFile('backup.fitnotes', 10)).toThrow(/\.fitnotes file/);
});
