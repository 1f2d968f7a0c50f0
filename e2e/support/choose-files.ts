import type { Page } from '@playwright/test';

import { pressControl } from './app';

/** Presses the button `buttonName` and answers the file picker with `contents`, keyed by file name. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  contents: Record<string, string | Uint8Array>,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles(
    Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
