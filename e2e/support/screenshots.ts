import { expect, type Page } from '@playwright/test';

import { findAccessibilityProblems } from './accessibility';

const DEVICES = {
  small: { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};
type DeviceName = keyof typeof DEVICES;

const ANIMATION_DURATION_MS = 500;
const REPAINT_FRAME_COUNT = 6;
const deviceNames = (process.env.DEVICES ?? 'medium,small').split(',') as DeviceName[];
const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  const { width, height, insets } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Skia repaints a few frames after React, which outlasts any fixed delay on a busy machine. */
async function waitForCanvases(page: Page): Promise<void> {
  for (let frameIndex = 0; frameIndex < REPAINT_FRAME_COUNT; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Saves and checks the current screen in both themes on each device, as `NAME.DEVICE.THEME.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const deviceName of deviceNames) {
    await emulateDevice(page, deviceName);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await waitForCanvases(page);
      const fileName = `${name}.${deviceName}.${colorScheme}.png`;
      await page.screenshot({ path: `${outputDirectory}/${fileName}` });
      expect.soft(await findAccessibilityProblems(page), fileName).toEqual([]);
    }
  }
}
