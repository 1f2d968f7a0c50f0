import type { Page } from '@playwright/test';

import type { StoreOutcome } from '@dev/fakes/fake-store-billing';
import { ACTIVE_ENTITLEMENT } from '@test/entitlement-data';
import { createChild, createDiaper, createNursingFeed, createProfile } from '@test/factories';

import {
  getControl,
  getVisibleText,
  openApp,
  type OpenAppOptions,
  pressControl,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const STORE_FAILURE_MESSAGE = 'Couldn’t reach the store – try again';
const FIRST_DAY_SUBSCRIBER = {
  profile: createProfile({ stage: 'newborn' }),
  children: [createChild({ birthDate: '2027-01-11' })],
  entries: [createNursingFeed(), createDiaper(), createDiaper({ kind: 'both' })],
  entitlement: ACTIVE_ENTITLEMENT,
};

function openInsights(
  page: Page,
  store: StoreOutcome,
  options: OpenAppOptions = {},
): Promise<void> {
  return openApp(page, { scenario: 'newborn', ...options, path: '/insights', query: { store } });
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

async function captureScrolledTo(page: Page, text: string, name: string): Promise<void> {
  await getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'start' }),
  );
  await captureScreen(page, name);
}

test('charts', async ({ page }) => {
  await openInsights(page, 'subscribed');
  await captureWithText(page, 'Longest sleep', 'insights-week');
  await page.getByRole('slider', { name: 'Feeds per day' }).click();
  await captureScrolledTo(page, 'Feeds', 'insights-week-selected-day');
  await captureScrolledTo(page, 'Bottle volume', 'insights-week-volumes');
  await pressControl(page, '30 days', 'radio');
  await captureScrolledTo(page, 'Sleep', 'insights-month');
  await captureScrolledTo(page, 'Daily rhythm', 'insights-month-rhythm');
});

test('charts for twins', async ({ page }) => {
  await openInsights(page, 'subscribed', { scenario: 'twins' });
  await captureWithText(page, 'Longest sleep', 'insights-twins');
});

test('charts without entries', async ({ page }) => {
  await openInsights(page, 'subscribed', { scenario: 'newborn-empty' });
  await captureWithText(page, 'Nothing to chart yet', 'insights-empty');
});

test('charts in pregnancy', async ({ page }) => {
  await openInsights(page, 'purchased', { scenario: 'pregnancy' });
  await captureWithText(page, 'Subscribe', 'paywall-pregnancy');
  await pressControl(page, 'Subscribe');
  await captureWithText(page, 'Nothing to chart yet', 'insights-no-child');
});

test('charts on the first day, then with a slow store', async ({ page }) => {
  await openInsights(page, 'slow', { data: FIRST_DAY_SUBSCRIBER });
  await captureWithText(page, STORE_FAILURE_MESSAGE, 'insights-slow-store');
  await captureScrolledTo(page, 'Feeds', 'insights-first-day');
});

test('paywall', async ({ page }) => {
  await openInsights(page, 'pending');
  await captureWithText(page, 'Subscribe', 'paywall');
  await getControl(page, 'Terms of use', 'link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-end');
  await pressControl(page, 'Terms of use', 'link');
  await captureScreen(page, 'paywall-terms');
  await pressControl(page, 'Close');
  await pressControl(page, 'Restore purchases');
  await captureWithText(page, /^Nothing to restore/, 'paywall-nothing-to-restore');
  await pressControl(page, 'Subscribe');
  await captureWithText(page, 'Almost there', 'paywall-pending');
});

test('paywall with a slow store', async ({ page }) => {
  await openInsights(page, 'slow');
  await captureWithText(page, 'Loading prices…', 'paywall-loading');
  await captureWithText(page, STORE_FAILURE_MESSAGE, 'paywall-store-unreachable');
});

test('paywall after the subscription has expired', async ({ page }) => {
  await openInsights(page, 'expired', { data: FIRST_DAY_SUBSCRIBER });
  await captureWithText(page, 'Your subscription has ended', 'paywall-expired');
});

test('refused purchase', async ({ page }) => {
  await openInsights(page, 'refused');
  await pressControl(page, 'Subscribe');
  await captureWithText(page, 'The purchase didn’t go through.', 'paywall-refused');
});
