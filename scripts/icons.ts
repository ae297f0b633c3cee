// Draws every icon in assets/ and public/ from assets/logo.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium';

const NAVY = 'background: #0A1628';
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

/** `fill` is the logo's share of the width. Android may crop an adaptive icon to its middle 61%. */
const ICONS = [
  { file: 'assets/icon.png', px: 1024, fill: 0.66, style: NAVY },
  { file: 'assets/adaptive-icon.png', px: 1024, fill: 0.5, style: '' },
  { file: 'assets/splash.png', px: 512, fill: 0.66, style: '' },
  { file: 'assets/notification-icon.png', px: 96, fill: 0.92, style: WHITE_SILHOUETTE },
  { file: 'assets/favicon.png', px: 48, fill: 0.8, style: `${NAVY}; border-radius: 22%` },
  { file: 'public/icon-192.png', px: 192, fill: 0.66, style: NAVY },
  { file: 'public/icon-512.png', px: 512, fill: 0.56, style: NAVY },
];

async function drawIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { file, px, fill, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: px, height: px } });
    const box = `position: fixed; inset: 0; padding: ${(px * (1 - fill)) / 2}px; display: grid; ${style}`;
    await page.setContent(`<div style="${box}">${logo}</div>`);
    await page.screenshot({ path: file, omitBackground: style !== NAVY });
  }
  await browser.close();
}

void drawIcons();
