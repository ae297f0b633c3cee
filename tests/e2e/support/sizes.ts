import { test } from './test';

export const USUAL = { width: 390, height: 844, text: '100%' };
/** The narrowest phone with the largest text, where a layout breaks first. */
export const CRAMPED = { width: 320, height: 640, text: '200%' };

/** Runs the tests of this file or group at a size, without motion. */
export function runAt({ width, height, text }: typeof USUAL) {
  test.use({ viewport: { width, height }, contextOptions: { reducedMotion: 'reduce' } });
  test.beforeEach(({ context }) =>
    context.addInitScript((size) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`html { font-size: ${size} }`);
      document.adoptedStyleSheets = [sheet];
    }, text),
  );
}
