import { createPregnancyData, LABOR_NOW } from '@test/labor-data';

import { enterText, getControl, getVisibleText, openApp, pressControl } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const FULL_STORAGE = { storage: 'full' };

test('a database that cannot open', async ({ page }) => {
  await openApp(page, { query: { storage: 'unavailable' } });
  await expect(getVisibleText(page, 'Couldn’t open your entries')).toBeVisible();
  await captureScreen(page, 'launch-failure');
});

test('a failed write on the timer', async ({ page }) => {
  const data = createPregnancyData();
  await openApp(page, { data, now: LABOR_NOW, path: '/timer', query: FULL_STORAGE });
  await pressControl(page, 'Started');
  await expect(getControl(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'timer-failed-write');
});

test('a failed write on the newborn Home', async ({ page }) => {
  await openApp(page, { scenario: 'twins', query: FULL_STORAGE });
  await pressControl(page, 'Wet');
  await expect(getControl(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'newborn-failed-write');
});

test('a failed write in a form', async ({ page }) => {
  await openApp(page, { query: FULL_STORAGE });
  await pressControl(page, 'Baby is here');
  await enterText(page, 'Name', 'Noa');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, /^Couldn’t save/)).toBeVisible();
  await captureScreen(page, 'baby-is-here-failed-write');
});
