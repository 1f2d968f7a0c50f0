import type { Locator, Page } from '@playwright/test';

import type { StoredData } from '@dev/stored-data';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

type Name = string | RegExp;
type ControlRole = 'button' | 'radio' | 'tab' | 'switch' | 'checkbox' | 'link';

const LAUNCH_TIMEOUT_MS = 150_000;

export interface OpenAppOptions {
  /** A name from dev/sample-data/scenarios.ts. */
  scenario?: string;
  /** Records to load instead of a scenario. */
  data?: StoredData;
  path?: string;
  now?: number;
  /** Options of the development entry, such as `store` and `notifications`. */
  query?: Record<string, string>;
}

async function waitForLaunch(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Starts the app at `now`, from which the clock then runs. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { scenario = 'fresh-install', data, path = '/', now = DEFAULT_NOW } = options;
  await page.clock.setSystemTime(now);
  if (data) {
    await page.addInitScript(
      (json) => window.sessionStorage.setItem('customScenario', json),
      JSON.stringify(data),
    );
  }
  const query = new URLSearchParams({
    scenario: data ? 'custom' : scenario,
    fontScale: process.env.FONT_SCALE ?? '1',
    ...options.query,
  });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await waitForLaunch(page);
}

/** The preview's equivalent of a force-quit and a launch from the home screen. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.goto('/');
  await waitForLaunch(page);
}

export async function advanceTime(page: Page, durationMs: number): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now + durationMs);
}

/**
 * Holds the app's clock at the local time `text`, also across a relaunch, so that durations are
 * exact. The double-tap guard then ignores a second press of a control until the next call.
 */
export async function freezeClock(page: Page, text: string): Promise<void> {
  await page.clock.setFixedTime(parseInstant(text));
}

/** Returns the last visible match, which is in the dialog or sheet in front when there is one. */
export function getControl(page: Page, name: Name, role: ControlRole = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function pressControl(page: Page, name: Name, role?: ControlRole): Promise<void> {
  await getControl(page, name, role).click();
}

export async function enterText(page: Page, label: Name, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Opens the date or time field `label` and picks `2027-01-11`, `14:05` or `2027-01-11T14:05`. */
export async function pickDateTime(page: Page, label: string, text: string): Promise<void> {
  await pressControl(page, new RegExp(`^${label}, `));
  await page.getByLabel(`${label} picker`).last().fill(text);
}
