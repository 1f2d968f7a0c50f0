import { MS_PER_MINUTE } from '@/domain/duration';
import { parseInstant } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';

import {
  advanceTime,
  enterText,
  getControl,
  getVisibleText,
  openApp,
  pressControl,
  relaunchApp,
} from '../support/app';
import { expect, test } from '../support/test';

test('a night of logging loses nothing to a reload during each timer', async ({ page }) => {
  await openApp(page, { data: createNewbornData(), now: parseInstant('2027-01-11T01:00') });

  await test.step('nursing', async () => {
    await pressControl(page, 'Left');
    await expect(getVisibleText(page, 'Nursing started')).toBeVisible();
    await advanceTime(page, 12 * MS_PER_MINUTE);
    await relaunchApp(page);
    await pressControl(page, 'Nursing in progress');
    await expect(getVisibleText(page, 'This feed')).toBeVisible();
    await pressControl(page, 'Done');
    await expect(getVisibleText(page, /^Nursing saved\s·\sLeft\s1[2-4]\smin$/)).toBeVisible();
    await expect(getControl(page, 'Right, next')).toBeVisible();
  });

  await test.step('diaper', async () => {
    await pressControl(page, 'Both');
    await expect(getVisibleText(page, 'Diaper saved · Both')).toBeVisible();
  });

  await test.step('sleep, ended by a bottle', async () => {
    await pressControl(page, 'Sleep, Tap to start');
    await expect(getVisibleText(page, 'Asleep · 0 min')).toBeVisible();
    await advanceTime(page, 130 * MS_PER_MINUTE);
    await relaunchApp(page);
    await expect(getVisibleText(page, /^Asleep · 2 h 1\d min$/)).toBeVisible();
    await pressControl(page, 'Bottle, Add amount');
    await enterText(page, 'Amount', '60');
    await pressControl(page, 'Save');
    await pressControl(page, 'End sleep');
    await expect(getControl(page, 'Sleep, Tap to start')).toBeVisible();
  });

  await relaunchApp(page);
  await expect(page.getByLabel('2 feeds today')).toBeVisible();
  await expect(page.getByLabel(/^2 h 1\d min asleep today$/)).toBeVisible();
  await expect(page.getByLabel('1 wet and 1 dirty today')).toBeVisible();
  await expect(getControl(page, 'Bottle, Log 60 ml')).toBeVisible();
});
