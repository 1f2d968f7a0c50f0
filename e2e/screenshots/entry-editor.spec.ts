import type { Page } from '@playwright/test';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import type { StoredData } from '@dev/stored-data';
import { createNewbornData, createTwinsData, TWIN_ID } from '@test/newborn-data';
import {
  createBottleFeed,
  createChild,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createProfile,
  createPumpSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import {
  advanceTime,
  enterText,
  getVisibleText,
  openApp,
  pickDateTime,
  pressControl,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

const DOUBLE_TAP_WINDOW_MS = 400;

async function openHistory(page: Page, data: StoredData): Promise<void> {
  await openApp(page, { data, path: '/history' });
}

/** With a focused input, the preview's sheet takes a change of device for a keyboard and fixes its height. */
async function blurInput(page: Page): Promise<void> {
  await page.locator('input:focus').blur();
}

async function openNewForm(page: Page, typeLabel: string): Promise<void> {
  await pressControl(page, 'Add an entry');
  await pressControl(page, typeLabel);
}

test('the "+" menu and a bottle', async ({ page }) => {
  await openHistory(page, createNewbornData([createBottleFeed()]));
  await pressControl(page, 'Add an entry');
  await captureScreen(page, 'entry-menu');
  await pressControl(page, 'Bottle');
  await captureScreen(page, 'entry-bottle');

  await enterText(page, 'Amount', '620');
  await pickDateTime(page, 'Time', '2027-01-11T18:00');
  await pressControl(page, 'Save');
  await captureScreen(page, 'entry-bottle-errors');
  await pressControl(page, 'Close');
  await captureScreen(page, 'entry-discard');
});

test('a bottle of a twin with a long name', async ({ page }) => {
  const name = 'Maximiliana Wilhelmina Featherstonehaugh';
  const note = 'Took it slowly, with a long break halfway through. Spat up a little afterwards.';
  await openHistory(page, {
    ...createTwinsData([createBottleFeed({ note })]),
    children: [createChild({ name }), createChild({ id: TWIN_ID, name: 'Eli' })],
  });
  await pressControl(page, /^Bottle, /);
  await captureScreen(page, 'entry-bottle-twins');
  await pressControl(page, 'Delete entry');
  await captureScreen(page, 'entry-delete');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'entry-deleted');
});

test('a pump', async ({ page }) => {
  await openHistory(page, createNewbornData([createPumpSession()]));
  await openNewForm(page, 'Pump');
  await captureScreen(page, 'entry-pump-total');
  await pressControl(page, 'Per side', 'radio');
  await enterText(page, 'Left', '70');
  await enterText(page, 'Right', '55');
  await blurInput(page);
  await captureScreen(page, 'entry-pump-per-side');
});

test('a diaper', async ({ page }) => {
  await openHistory(
    page,
    createNewbornData([createDiaper({ kind: 'dirty', stoolColor: 'yellow' })]),
  );
  await openNewForm(page, 'Diaper');
  await captureScreen(page, 'entry-diaper-new');
  await pressControl(page, 'Close');
  await pressControl(page, /^Diaper, /);
  await captureScreen(page, 'entry-diaper-edit');
});

test('nursing', async ({ page }) => {
  const startAt = DEFAULT_NOW - 8 * MS_PER_MINUTE;
  const sides = { leftSeconds: 0, rightSeconds: 0, activeSide: 'left' } as const;
  const openFeed = createNursingFeed({ startAt, endAt: null, activeSince: startAt, ...sides });
  await openHistory(page, createNewbornData([createNursingFeed(), openFeed]));
  await pressControl(page, /^Nursing, Left/);
  await captureScreen(page, 'entry-nursing');
  await pressControl(page, 'Close');
  await pressControl(page, /^Nursing, In progress/);
  await captureScreen(page, 'entry-nursing-running');
});

test('sleep', async ({ page }) => {
  const openSleep = createSleep({ startAt: DEFAULT_NOW - 42 * MS_PER_MINUTE, endAt: null });
  await openHistory(page, createNewbornData([openSleep]));
  await openNewForm(page, 'Sleep');
  await captureScreen(page, 'entry-sleep');
  await pressControl(page, 'Close');
  await pressControl(page, /^Sleep, In progress/);
  await captureScreen(page, 'entry-sleep-running');
});

test('a contraction', async ({ page }) => {
  await openApp(page, { scenario: 'labor', path: '/history' });
  await pressControl(page, 'Add an entry');
  await captureScreen(page, 'entry-menu-pregnancy');
  await pressControl(page, 'Contraction');
  await captureScreen(page, 'entry-contraction-new');
  await pressControl(page, 'Close');
  await pressControl(page, /^Contraction, 1:04/);
  await captureScreen(page, 'entry-contraction-edit');
});

test('growth', async ({ page }) => {
  const growth = createGrowthMeasurement({ weightGrams: 3425, lengthCm: 51 });
  await openHistory(page, createNewbornData([growth]));
  await pressControl(page, /^Growth, /);
  await captureScreen(page, 'entry-growth-metric');
  await pressControl(page, 'lb, in', 'radio');
  await getVisibleText(page, 'Pounds').waitFor();
  await captureScreen(page, 'entry-growth-imperial');
});

test('medicine', async ({ page }) => {
  const startAt = DEFAULT_NOW - MS_PER_DAY - 3 * MS_PER_HOUR;
  const doses = [
    createMedicineDose({ startAt }),
    createMedicineDose({ name: 'Iron', dose: '1 ml' }),
  ];
  await openHistory(page, createNewbornData(doses));
  await openNewForm(page, 'Medicine');
  await captureScreen(page, 'entry-medicine-empty');
  await pressControl(page, 'Vitamin D · 1 drop');
  await captureScreen(page, 'entry-medicine');
});

test('a temperature', async ({ page }) => {
  const profile = createProfile({ stage: 'newborn', careProviderPhoneNumber: '(212) 555-0142' });
  await openHistory(page, { ...createNewbornData(), profile });
  await openNewForm(page, 'Temperature');
  await pressControl(page, 'Save');
  await captureScreen(page, 'entry-temperature-error');
  await enterText(page, 'Reading', '38.2');
  await blurInput(page);
  await captureScreen(page, 'entry-temperature-fever');
  await advanceTime(page, DOUBLE_TAP_WINDOW_MS);
  await pressControl(page, 'Save');
  await getVisibleText(page, '38.2 °C saved').waitFor();
  await captureScreen(page, 'entry-temperature-fever-saved');
  await pressControl(page, 'Close');
  await pressControl(page, /^Temperature, /);
  await captureScreen(page, 'entry-temperature-edit');
});

test('a failed save', async ({ page }) => {
  const data = createNewbornData([createBottleFeed()]);
  await openApp(page, { data, path: '/new-entry?type=bottle', query: { storage: 'full' } });
  await pressControl(page, 'Save');
  await getVisibleText(page, /^Couldn’t save/).waitFor();
  await captureScreen(page, 'entry-failed-save');
});

test('a deleted entry', async ({ page }) => {
  await openApp(page, { data: createNewbornData(), path: '/edit-entry?id=deleted' });
  await captureScreen(page, 'entry-not-found');
});
