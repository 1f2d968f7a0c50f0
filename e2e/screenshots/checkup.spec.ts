import { MS_PER_DAY } from '@/domain/duration';
import { createChild, createGrowthMeasurement, createProfile } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';

import { getVisibleText, openApp, pressControl } from '../support/app';
import { createCheckupData } from '../support/checkup-data';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

const IMPERIAL_PROFILE = createProfile({
  stage: 'newborn',
  volumeUnit: 'oz',
  measurementSystem: 'imperial',
  temperatureUnit: 'fahrenheit',
});

test('growth', async ({ page }) => {
  await openApp(page, { data: createCheckupData(), path: '/growth' });
  await captureScreen(page, 'growth');
  await pressControl(page, 'Length', 'radio');
  await captureScreen(page, 'growth-empty');
});

test('growth in pounds', async ({ page }) => {
  const data = { ...createCheckupData(), profile: IMPERIAL_PROFILE };
  await openApp(page, { data, path: '/growth' });
  await captureScreen(page, 'growth-imperial');
});

test('growth without a birth weight', async ({ page }) => {
  const measurement = createGrowthMeasurement({ startAt: DEFAULT_NOW - MS_PER_DAY });
  await openApp(page, { data: createNewbornData([measurement]), path: '/growth' });
  await captureScreen(page, 'growth-no-birth-weight');
});

test('report', async ({ page }) => {
  await openApp(page, { data: createCheckupData(), path: '/report' });
  await captureScreen(page, 'report-top');
  await getVisibleText(page, /^The last day counts/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-bottom');
});

test('report for twins', async ({ page }) => {
  await openApp(page, { scenario: 'twins', path: '/report' });
  await pressControl(page, '14 days', 'radio');
  await captureScreen(page, 'report-twins');
});

test('report without entries', async ({ page }) => {
  const child = createChild({
    name: 'Maximiliana Alexandrina Featherstonehaug',
    birthDate: '2027-01-09',
  });
  await openApp(page, { data: { ...createNewbornData(), children: [child] }, path: '/report' });
  await captureScreen(page, 'report-empty');
});

test('hand-over', async ({ page }) => {
  await openApp(page, { scenario: 'twins', path: '/hand-over' });
  await captureScreen(page, 'hand-over');
});

test('hand-over without entries', async ({ page }) => {
  await openApp(page, { scenario: 'newborn-empty', path: '/hand-over' });
  await captureScreen(page, 'hand-over-empty');
});
