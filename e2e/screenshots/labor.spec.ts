import type { Page } from '@playwright/test';

import type { ContractionSession } from '@/domain/contraction-session';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import type { Contraction } from '@/domain/entry';
import type { Profile } from '@/domain/profile';
import { createContractions } from '@test/contraction-series';
import {
  createLaborData,
  createOpenContraction,
  createPregnancyData,
  LABOR_NOW,
} from '@test/labor-data';

import {
  advanceTime,
  enterText,
  getControl,
  getVisibleText,
  openApp,
  pressControl,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const EARLY_SERIES = createContractions({
  count: 5,
  durationSeconds: 62,
  intervalMinutes: 5.5,
  startAt: LABOR_NOW - 27 * MS_PER_MINUTE,
});
const MET_SERIES = createContractions({ count: 13, durationSeconds: 66, intervalMinutes: 4.75 });

interface LaborOptions {
  session?: Partial<ContractionSession>;
  profile?: Partial<Profile>;
  now?: number;
}

async function openLabor(page: Page, contractions: Contraction[], options: LaborOptions = {}) {
  const data = createLaborData(contractions, options.session);
  const profile = { ...data.profile, ...options.profile };
  await openApp(page, { data: { ...data, profile }, now: options.now ?? LABOR_NOW });
}

test('timer before and after the first taps', async ({ page }) => {
  await openApp(page, { data: createPregnancyData(), now: LABOR_NOW, path: '/timer' });
  await captureScreen(page, 'timer-empty');
  await pressControl(page, 'Started');
  await expect(getControl(page, 'Eased')).toBeVisible();
  await page.clock.setSystemTime(LABOR_NOW);
  await pressControl(page, 'Eased');
  await expect(getVisibleText(page, 'Too short to count')).toBeVisible();
  await captureScreen(page, 'timer-too-short');
});

test('timer during a contraction', async ({ page }) => {
  await openLabor(page, [...EARLY_SERIES, createOpenContraction(0)]);
  await page.clock.setSystemTime(LABOR_NOW + 35 * MS_PER_SECOND);
  await captureScreen(page, 'timer-running');
  await page.clock.setSystemTime(LABOR_NOW + 75 * MS_PER_SECOND);
  await captureScreen(page, 'timer-second-lap');
  await pressControl(page, /Move start$/);
  await captureScreen(page, 'timer-move-start');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Eased');
  await expect(getVisibleText(page, /^Saved/)).toBeVisible();
  await captureScreen(page, 'timer-saved');
  await getVisibleText(page, /^Tap one to edit/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timer-recent');
});

test('timer with the pattern reached', async ({ page }) => {
  await openLabor(page, MET_SERIES);
  await captureScreen(page, 'timer-pattern-reached');
  await pressControl(page, 'Back');
  await captureScreen(page, 'home-live-session');
});

test('timer before 37 weeks', async ({ page }) => {
  await openLabor(page, EARLY_SERIES, { profile: { dueDate: '2027-02-20' } });
  await captureScreen(page, 'timer-call-notice');
});

test('timer menu', async ({ page }) => {
  await openLabor(page, MET_SERIES, { session: { watersBrokeAt: LABOR_NOW - MS_PER_HOUR } });
  await captureScreen(page, 'timer-waters-and-pattern');
  await pressControl(page, 'Timer options');
  await captureScreen(page, 'timer-menu');
  await pressControl(page, /^Waters broke/);
  await captureScreen(page, 'timer-waters');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Timer options');
  await pressControl(page, 'End session');
  await captureScreen(page, 'timer-end-session');
});

test('forgotten contraction', async ({ page }) => {
  await openLabor(page, [createOpenContraction(20 * MS_PER_MINUTE)]);
  await captureScreen(page, 'timer-still-going');
  await pressControl(page, 'Enter the real length');
  await enterText(page, 'Minutes', '45');
  await pressControl(page, 'Save');
  await captureScreen(page, 'timer-real-length');
});

test('idle session', async ({ page }) => {
  await openLabor(page, EARLY_SERIES);
  await advanceTime(page, 6.5 * MS_PER_HOUR);
  await captureScreen(page, 'timer-idle');
});

test('when to call', async ({ page }) => {
  await openLabor(page, MET_SERIES);
  await pressControl(page, 'When to call');
  await captureScreen(page, 'when-to-call');
  await pressControl(page, 'Add the number to call');
  await enterText(page, 'Phone number', 'Labor ward');
  await pressControl(page, 'Save');
  await captureScreen(page, 'care-provider-number-error');
  await enterText(page, 'Phone number', '(212) 555-0142');
  await pressControl(page, 'Save');
  await getControl(page, /^Change number/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'when-to-call-summary');
});

test('hospital', async ({ page }) => {
  await openLabor(page, MET_SERIES, { session: { status: 'hospital', endedAt: LABOR_NOW } });
  await captureScreen(page, 'hospital');
  await pressControl(page, 'Back');
  await captureScreen(page, 'home-at-hospital');
});
