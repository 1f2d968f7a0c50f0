import type { Page } from '@playwright/test';

/**
 * Returns the texts of History's rendered day headers and the names of its rendered rows, from top
 * to bottom. The list recycles its cells, so their order in the document is arbitrary.
 */
export function readHistoryLines(page: Page): Promise<string[]> {
  const list = page.getByLabel('Entries', { exact: true });
  const headerTexts = list.getByRole('heading').locator('xpath=../*');
  return headerTexts.or(list.getByRole('button')).evaluateAll((elements) =>
    elements
      .map((element) => ({
        text: element.ariaLabel ?? element.textContent,
        top:
          (element.ariaLabel ? element : element.parentElement)?.getBoundingClientRect().top ?? 0,
      }))
      .sort((first, second) => first.top - second.top)
      .map(({ text }) => text.replace(/\s/g, ' ')),
  );
}
