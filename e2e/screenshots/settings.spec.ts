import { enterText, getControl, openApp, pickDateTime, pressControl } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

test('settings', async ({ page }) => {
  await openApp(page, { scenario: 'twins', path: '/settings' });
  await captureScreen(page, 'settings-top');
  await getControl(page, 'Back up').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-middle');
  await getControl(page, 'Delete all data').evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'settings-bottom');
  await pressControl(page, 'Delete all data');
  await pressControl(page, 'Delete everything');
  await captureScreen(page, 'settings-delete-all-data');
});

test('settings in pregnancy', async ({ page }) => {
  await openApp(page, { scenario: 'pregnancy', path: '/settings' });
  await captureScreen(page, 'settings-pregnancy');
  await pressControl(page, 'Stage, Pregnancy');
  await captureScreen(page, 'settings-stage');
});

test('child sheet', async ({ page }) => {
  await openApp(page, { scenario: 'twins', path: '/settings' });
  await pressControl(page, 'Eli');
  await pressControl(page, 'Remove child');
  await captureScreen(page, 'child-remove');
  await pressControl(page, 'Cancel');
  await enterText(page, 'Name', 'Elias');
  await pickDateTime(page, 'Birth date', '2027-02-01');
  await captureScreen(page, 'child-invalid');
  await pressControl(page, 'Close');
  await captureScreen(page, 'child-discard');
});
