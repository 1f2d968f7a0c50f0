import { getVisibleText, openApp, pressControl } from '../support/app';
import { createCheckupData } from '../support/checkup-data';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

test('growth', async ({ page }) => {
  await openApp(page, { data: createCheckupData(), path: '/growth' });
  await captureScreen(page, 'growth');
  await pressControl(page, 'Length', 'radio');
  await captureScreen(page, 'growth-empty');
});

test('report', async ({ page }) => {
  await openApp(page, { data: createCheckupData(), path: '/report' });
  await captureScreen(page, 'report-top');
  await getVisibleText(page, 'After the bath').scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-bottom');
});

test('hand-over', async ({ page }) => {
  await openApp(page, { scenario: 'twins', path: '/hand-over' });
  await captureScreen(page, 'hand-over');
});
