import type { Page } from '@playwright/test';

import { createChild, createProfile } from '@test/factories';
import { createLaborData, createOpenContraction, LABOR_NOW } from '@test/labor-data';

import { enterText, openApp, pickDateTime, pressControl } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

function openPregnancy(page: Page, dueDate: string | null): Promise<void> {
  return openApp(page, { data: { profile: createProfile({ dueDate }) } });
}

test('welcome and the first due date', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'welcome');
  await pressControl(page, 'I’m pregnant');
  await captureScreen(page, 'due-date-empty');
  await pickDateTime(page, 'Due date', '2028-03-22');
  await pressControl(page, 'Save');
  await captureScreen(page, 'due-date-out-of-range');
  await page.getByLabel('Due date picker').fill('2027-03-22');
  await pressControl(page, /^Due date, /);
  await captureScreen(page, 'due-date-chosen');
  await pressControl(page, 'Save');
  await page.getByRole('heading', { name: 'Week 30' }).waitFor();
  await captureScreen(page, 'pregnancy-week-30');
});

test('baby is here', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Baby is here');
  await captureScreen(page, 'baby-is-here');
  await enterText(page, 'Name', 'Noa');
  await pressControl(page, 'Add another baby');
  await captureScreen(page, 'baby-is-here-twins');
  await enterText(page, 'Baby 2 name', 'Maximiliana Alexandrina Wilhelmina Josephine');
  await pickDateTime(page, 'Birth date', '2027-01-12');
  await pressControl(page, 'Save');
  await captureScreen(page, 'baby-is-here-invalid');
});

test('current and browsed week', async ({ page }) => {
  await openApp(page, { scenario: 'pregnancy' });
  await captureScreen(page, 'pregnancy-home');
  await pressControl(page, 'Next week');
  await captureScreen(page, 'pregnancy-browsing');
});

for (const [name, dueDate] of [
  ['first-week', '2027-09-30'],
  ['second-trimester', '2027-05-27'],
  ['due-today', '2027-01-11'],
  ['past-due', '2026-12-30'],
  ['neutral', null],
] as const) {
  test(`home, ${name}`, async ({ page }) => {
    await openPregnancy(page, dueDate);
    await captureScreen(page, `pregnancy-${name}`);
  });
}

test('home beside an older child', async ({ page }) => {
  const children = [createChild({ birthDate: '2025-06-02' })];
  await openApp(page, { data: { profile: createProfile({ dueDate: '2027-07-20' }), children } });
  await captureScreen(page, 'pregnancy-older-child');
});

test('home in labor without a due date', async ({ page }) => {
  const data = createLaborData([createOpenContraction(20_000)]);
  const profile = createProfile({ stage: 'labor' });
  await openApp(page, { data: { ...data, profile }, now: LABOR_NOW });
  await pressControl(page, 'Back');
  await captureScreen(page, 'pregnancy-labor-without-due-date');
});

test('home in labor', async ({ page }) => {
  await openApp(page, { scenario: 'labor' });
  await pressControl(page, 'Back');
  await captureScreen(page, 'pregnancy-in-labor');
});
