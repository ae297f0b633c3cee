// Prints what the app's preview would show for a CSV export, and saves nothing.
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { DATE_ORDERS } from '@/core/import/dates';
import { liftMatcher } from '@/core/import/matching';
import { previewOf } from '@/core/import/preview';
import { readHistory } from '@/core/import/readHistory';
import { checkCsvFile } from '@/core/import/refusal';
import { UNITS } from '@/core/model/vocabulary';

const USAGE = 'Usage: npm run -s import -- FILE [--units kg|lb] [--dates day-first|month-first]';

function oneOf<Choice extends string>(
  choices: readonly Choice[],
  given: string | undefined,
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === given?.toLowerCase());
  if (given !== undefined && !choice) throw new Error(USAGE);
  return choice;
}

function preview(): object {
  const options = { units: { type: 'string' }, dates: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const answers = { units: oneOf(UNITS, values.units), dateOrder: oneOf(DATE_ORDERS, values.dates) };
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);
  checkCsvFile(file, statSync(file).size);
  const { sessions, leftOut, unitless, unclearDate } = readHistory(
    readFileSync(file, 'utf8'),
    answers,
    Date.now(),
  );
  if (unitless && !answers.units) throw new Error('This file names no unit. Add --units kg or --units lb.');
  if (unclearDate && !answers.dateOrder) {
    throw new Error(
      `The date "${unclearDate}" reads both ways. Add --dates day-first or --dates month-first.`,
    );
  }
  const match = liftMatcher(BUNDLED_CATALOGUE.exercises);
  const { sets, volumeKg, unknown } = previewOf(sessions.map(({ lifts }) => ({ lifts: lifts.map(match) })));
  return {
    sessions: sessions.length,
    sets,
    matchedSets: unknown.reduce((left, name) => left - name.sets, sets),
    volumeKg: Number(volumeKg.toFixed(2)),
    unmatched: unknown.map(({ asOwn }) => asOwn.name),
    leftOut,
  };
}

try {
  console.log(JSON.stringify(preview()));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
