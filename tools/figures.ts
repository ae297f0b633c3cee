// Renders contact sheets of the figures, each with its start and end pose.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { noBias, sample, shuffledSubarray } from 'fast-check';

import { INKS } from '../components/figure/inks';
import { BUNDLED_CATALOGUE } from '../core/catalogue/bundled';
import { filmFor } from '../core/figure/library';
import type { Picture } from '../core/figure/picture';
import type { Exercise } from '../core/model/exercise';
import { chromiumPath } from '../scripts/chromium';

const USAGE = 'Usage: tsx tools/figures.ts FOLDER [--only PATTERN] [--blind SEED]';
const [COLUMNS, ROWS] = [3, 4];
const BLIND_COUNT = 40;
const STYLE = `body { margin: 0; display: grid; grid-template-columns: repeat(${COLUMNS}, 1fr); gap: 4px;
  background: #0F1D32; color: white; font: 15px sans-serif; align-content: start }
  div { background: #0B1524; padding: 4px } svg { width: 50%; height: 200px }`;

function svg({ viewBox, layers }: Picture): string {
  const paths = layers.map(({ ink, path: data }) => `<path d="${data}" fill="${INKS[ink]}"/>`);
  return `<svg viewBox="${viewBox}">${paths.join('')}</svg>`;
}

function cell(exercise: Exercise, label: string): string {
  const film = filmFor(exercise);
  return `<div>${label}<br>${film ? svg(film.start) + svg(film.end) : 'No figure'}</div>`;
}

async function renderSheets(folder: string, cells: readonly string[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage({ viewport: { width: 1250, height: 200 } });
  const perSheet = COLUMNS * ROWS;
  for (let sheet = 0; sheet * perSheet < cells.length; sheet++) {
    await page.setContent(
      `<style>${STYLE}</style>${cells.slice(sheet * perSheet, (sheet + 1) * perSheet).join('')}`,
    );
    await page.screenshot({ path: path.join(folder, `sheet-${sheet + 1}.png`), fullPage: true });
  }
  await browser.close();
}

/** Numbers some exercises drawn at random. The names to choose from go with them, and the key is printed. */
function blindCells(folder: string, exercises: readonly Exercise[], seed: number): string[] {
  const some = shuffledSubarray([...exercises], { minLength: BLIND_COUNT, maxLength: BLIND_COUNT });
  const drawn = sample(noBias(some), { seed, numRuns: 1 })[0]!;
  const names = exercises.map(({ name }) => `${name}\n`).sort();
  writeFileSync(path.join(folder, 'names.txt'), names.join(''));
  drawn.forEach(({ name }, index) => console.log(`${index + 1}. ${name}`));
  return drawn.map((exercise, index) => cell(exercise, String(index + 1)));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string', default: '' }, blind: { type: 'string' } },
});
const [folder] = positionals;
if (!folder) {
  console.error(USAGE);
  process.exit(2);
}
mkdirSync(folder, { recursive: true });
const chosen = BUNDLED_CATALOGUE.exercises.filter(
  ({ id, retired }) => !retired && new RegExp(values.only).test(id),
);
void renderSheets(
  folder,
  values.blind ? blindCells(folder, chosen, Number(values.blind)) : chosen.map((each) => cell(each, each.id)),
);
