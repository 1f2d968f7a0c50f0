import { strToU8, zipSync } from 'fflate';

import { HUCKLEBERRY_MONTH_CSV } from '@test/import-fixtures';

import {
  enterText,
  getControl,
  getVisibleText,
  openApp,
  pickDateTime,
  pressControl,
  relaunchApp,
} from '../support/app';
import { chooseFiles } from '../support/choose-files';
import { expect, test } from '../support/test';

const FILES = { 'export.zip': zipSync({ 'export.csv': strToU8(HUCKLEBERRY_MONTH_CSV) }) };

test('a family switches from another app, and undoes and repeats the import after a relaunch', async ({
  page,
}) => {
  await openApp(page);
  await pressControl(page, 'Restore or import');
  await pressControl(page, 'Import from another app');
  await chooseFiles(page, 'Choose files', FILES);
  await enterText(page, 'Name', 'Noa');
  await pickDateTime(page, 'Birth date', '2026-12-10');
  await pressControl(page, 'Continue');
  await expect(getVisibleText(page, 'Skipped: 33 of 185 rows')).toBeVisible();
  await pressControl(page, 'Import 152 entries');
  await pressControl(page, 'Done');
  await expect(getControl(page, /^Bottle, Log /)).toBeVisible();
  await expect(getVisibleText(page, 'Noa')).toBeVisible();

  await relaunchApp(page);
  await pressControl(page, /History/, 'tab');
  await expect(getVisibleText(page, /Vitamin D/)).toBeVisible();

  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Restore or import');
  await pressControl(page, 'Import from another app');
  await pressControl(page, 'Undo 152 entries from Huckleberry');
  await pressControl(page, 'Remove entries');
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
  await chooseFiles(page, 'Choose files', FILES);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Import 152 entries');
  await expect(getVisibleText(page, 'Added 152 entries from Huckleberry.')).toBeVisible();

  await pressControl(page, 'Back');
  await chooseFiles(page, 'Choose files', FILES);
  await pressControl(page, 'Continue');
  await expect(getVisibleText(page, 'Nothing to add')).toBeVisible();
  await expect(getControl(page, 'Choose other files')).toBeVisible();
});
