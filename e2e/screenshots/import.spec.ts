import { createChild, createProfile } from '@test/factories';
import {
  BABY_BUDDY_FILES,
  createHuckleberryCsv,
  createHuckleberryRows,
  HUCKLEBERRY_MONTH_CSV,
} from '@test/import-fixtures';

import { enterText, getControl, getVisibleText, openApp, pressControl } from '../support/app';
import { chooseFiles } from '../support/choose-files';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const MONTH_FILES = { 'export.csv': HUCKLEBERRY_MONTH_CSV };
const FAMILY = { profile: createProfile({ stage: 'newborn' }), children: [createChild()] };

test('import from Welcome', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await captureScreen(page, 'import-start');
  await chooseFiles(page, 'Choose files', MONTH_FILES);
  await enterText(page, 'Name', 'Noa');
  await captureScreen(page, 'import-new-child');
  await pressControl(page, 'Continue');
  await getControl(page, 'Import 152 entries').waitFor();
  await captureScreen(page, 'import-preview');
  await pressControl(page, 'Not tracked here, 30 rows');
  await getControl(page, 'Over 500 ml, 1 row').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-skipped-rows');
  await pressControl(page, 'Import 152 entries');
  await getVisibleText(page, 'Your history is here').waitFor();
  await captureScreen(page, 'import-done');
  await pressControl(page, 'Back');
  await getControl(page, /^Undo 152/).waitFor();
  await captureScreen(page, 'import-earlier-imports');
  await chooseFiles(page, 'Choose files', MONTH_FILES);
  await pressControl(page, 'Continue');
  await getVisibleText(page, 'Nothing to add').waitFor();
  await captureScreen(page, 'import-nothing-new');
});

test('import questions and undo', async ({ page }) => {
  await openApp(page, { data: FAMILY, path: '/import' });
  await chooseFiles(page, 'Choose files', BABY_BUDDY_FILES);
  await pressControl(page, 'January 4', 'radio');
  await captureScreen(page, 'import-file-questions');
  await pressControl(page, '3.5 oz', 'radio');
  await pressControl(page, 'Continue');
  await getControl(page, 'A new child', 'radio').waitFor();
  await pressControl(page, 'Continue');
  await page.getByRole('radio', { name: 'Noa' }).first().click();
  await captureScreen(page, 'import-which-child');
  await pressControl(page, 'A new child', 'radio');
  await pressControl(page, 'Continue');
  await getControl(page, 'Import 3 entries').waitFor();
  await captureScreen(page, 'import-preview-twins');
  await pressControl(page, 'Import 3 entries');
  await pressControl(page, 'Undo import');
  await captureScreen(page, 'import-undo-question');
  await pressControl(page, 'Remove entries');
  await getVisibleText(page, 'Import undone').waitFor();
  await captureScreen(page, 'import-undone');
});

test('import refusal and progress', async ({ page }) => {
  await openApp(page, { data: FAMILY, path: '/import' });
  await chooseFiles(page, 'Choose files', { 'shopping.csv': 'Item,Price\nWipes,3\n' });
  await getVisibleText(page, 'Nothing imported').waitFor();
  await captureScreen(page, 'import-refused');
  const largeCsv = createHuckleberryCsv(...createHuckleberryRows('2027-01-10', 6000));
  await chooseFiles(page, 'Choose files again', { 'export.csv': largeCsv });
  await pressControl(page, 'Continue');
  await pressControl(page, 'Import 30,000 entries');
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'import-progress');
});
