import type { Page } from '@playwright/test';

import { createNewbornData } from '@test/newborn-data';
import {
  createGrowthMeasurement,
  createMedicineDose,
  createSleep,
  createTemperatureReading,
} from '@test/factories';
import { parseInstant } from '@test/instants';

import { getVisibleText, openApp, pressControl } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

/** Captures the screen once the list has loaded far enough to show `expectedText`. */
async function captureList(page: Page, name: string, expectedText: string | RegExp): Promise<void> {
  await getVisibleText(page, expectedText).waitFor();
  await captureScreen(page, name);
}

async function pickJumpDate(page: Page, date: string): Promise<void> {
  await pressControl(page, 'Jump to a date');
  await page.getByLabel('Date picker').fill(date);
}

test('a month of entries', async ({ page }) => {
  await openApp(page, { scenario: 'newborn', path: '/history' });
  await captureList(page, 'history', 'Today');
  await pressControl(page, 'Diaper', 'radio');
  await captureList(page, 'history-filtered', /wet · /);
  await pressControl(page, 'All', 'radio');

  await pickJumpDate(page, '2027-01-02');
  await captureScreen(page, 'history-jump-dialog');
  await pressControl(page, 'Show this day');
  await captureList(page, 'history-jumped', 'Newer days');
  await pickJumpDate(page, '2026-06-01');
  await pressControl(page, 'Show this day');
  await captureList(page, 'history-before-first-day', 'Nothing that far back');
});

test('notes and a day with only the end of a sleep', async ({ page }) => {
  const startAt = parseInstant('2027-01-10T09:15');
  const entries = [
    createSleep({
      startAt: parseInstant('2027-01-10T22:30'),
      endAt: parseInstant('2027-01-11T06:15'),
    }),
    createGrowthMeasurement({ startAt, lengthCm: 51, headCircumferenceCm: 35.5 }),
    createMedicineDose({ startAt }),
    createTemperatureReading({ startAt, note: 'Under the arm, just after waking from a long nap' }),
  ];
  await openApp(page, { data: createNewbornData(entries), path: '/history' });
  await captureList(page, 'history-continued-sleep', 'Today');
});

test('twins', async ({ page }) => {
  await openApp(page, { scenario: 'twins', path: '/history' });
  await captureList(page, 'history-twins', 'Today');
});

test('labor', async ({ page }) => {
  await openApp(page, { scenario: 'labor', path: '/history' });
  await captureList(page, 'history-labor', 'Today');
});

test('no entries', async ({ page }) => {
  await openApp(page, { scenario: 'newborn-empty', path: '/history' });
  await captureList(page, 'history-empty', 'Nothing logged yet');
  await pressControl(page, 'Sleep', 'radio');
  await captureList(page, 'history-empty-filter', 'No sleep logged yet');
});
