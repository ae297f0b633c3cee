// Draws every icon in assets/ from assets/logo.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium';

const NAVY = 'background: #0A1628';
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

/** `fill` is the logo's share of the width. Android may crop an adaptive icon to its middle 61%. */
const ICONS = [
  { name: 'icon', px: 1024, fill: 0.66, style: NAVY },
  { name: 'adaptive-icon', px: 1024, fill: 0.5, style: '' },
  { name: 'splash', px: 512, fill: 0.66, style: '' },
  { name: 'notification-icon', px: 96, fill: 0.92, style: WHITE_SILHOUETTE },
  { name: 'favicon', px: 48, fill: 0.8, style: `${NAVY}; border-radius: 22%` },
];

async function drawIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { name, px, fill, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: px, height: px } });
    const box = `position: fixed; inset: 0; padding: ${(px * (1 - fill)) / 2}px; display: grid; ${style}`;
    await page.setContent(`<div style="${box}">${logo}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: style !== NAVY });
  }
  await browser.close();
}

void drawIcons();
