import type { Page } from '@playwright/test';

export const row = (page: Page, label: string) => page.getByRole('button', { name: new RegExp(`^${label}`) });

/** Taps the row with this label, and answers the picker with a file on disk or one made here. */
export async function pickFile(page: Page, label: string, file: string | { name: string; text: string }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), row(page, label).click()]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  );
}
