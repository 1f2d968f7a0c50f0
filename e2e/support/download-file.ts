import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { pressControl } from './app';

/** Presses the button `buttonName` and returns the file that a phone would share. */
export async function downloadFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}
