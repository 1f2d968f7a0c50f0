import type { Page } from '@playwright/test';

import { MS_PER_HOUR } from '@/domain/duration';
import { createBottleFeed } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';

import { enterText, getControl, getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/test';

/** More than History keeps in memory, so that scrolling to the end drops the newest pages. */
const BOTTLE_COUNT = 300;
const SCROLL_STEP_PIXELS = 400;
/** FlashList ignores scroll events for 100 ms after it has corrected its position. */
const SCROLL_SETTLE_MS = 150;

/** One bottle every 6 hours, whose amount in ml is its position in the list. */
const bottles = Array.from({ length: BOTTLE_COUNT }, (_, index) =>
  createBottleFeed({
    startAt: DEFAULT_NOW - index * 6 * MS_PER_HOUR,
    amountMl: index,
    contents: null,
  }),
);

function getBottleRow(page: Page, amountMl: number) {
  return getControl(page, new RegExp(`^Bottle, ${amountMl} ml, `));
}

/** Returns the amounts of the rows that are inside the window. */
function readVisibleAmounts(page: Page): Promise<number[]> {
  return page.getByRole('button', { name: /^Bottle, \d+ ml/ }).evaluateAll((rows) =>
    rows
      .filter((row) => {
        const { top, bottom } = row.getBoundingClientRect();
        return bottom > 0 && top < window.innerHeight;
      })
      .map((row) => Number(/\d+/.exec(row.ariaLabel ?? ''))),
  );
}

/** Scrolls until `lastAmountMl` is in view and returns every amount that was in view on the way. */
async function scrollToBottle(page: Page, lastAmountMl: number, direction: -1 | 1) {
  const seenAmounts = new Set(await readVisibleAmounts(page));
  await page.mouse.move(200, 400);
  while (!seenAmounts.has(lastAmountMl)) {
    await page.mouse.wheel(0, direction * SCROLL_STEP_PIXELS);
    await page.waitForTimeout(SCROLL_SETTLE_MS);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    (await readVisibleAmounts(page)).forEach((amountMl) => seenAmounts.add(amountMl));
  }
  return seenAmounts;
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: createNewbornData(bottles), path: '/history' });
  await getBottleRow(page, 0).waitFor();
});

test('scrolling to the oldest entry and back skips no row', async ({ page }) => {
  expect((await scrollToBottle(page, BOTTLE_COUNT - 1, 1)).size).toBe(BOTTLE_COUNT);
  expect((await scrollToBottle(page, 0, -1)).size).toBe(BOTTLE_COUNT);
});

test('an edit on an earlier day keeps the list at that day', async ({ page }) => {
  await pressControl(page, 'Jump to a date');
  await page.getByLabel('Date picker').fill('2027-01-02');
  await pressControl(page, 'Show this day');

  await getBottleRow(page, 36).click();
  await enterText(page, 'Amount', '495');
  await pressControl(page, 'Save');

  await expect(getBottleRow(page, 495)).toBeInViewport();
  await expect(getVisibleText(page, 'Sat, Jan 2')).toBeInViewport();
});
