import type { Page } from '@playwright/test';

import type { Snapshot } from '@/domain/merge/history';
import { serializeBackup } from '@/file-formats/backup/backup';
import { createBottleFeed, createChild, createDiaper, createSleep } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData, createTwinsData } from '@test/newborn-data';
import { createSnapshot } from '@test/snapshots';

import { getControl, getVisibleText, openApp, pressControl } from '../support/app';
import { chooseFiles } from '../support/choose-files';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

function openBackup(page: Page, snapshot: Snapshot): Promise<void> {
  const text = serializeBackup({ ...snapshot, createdAt: DEFAULT_NOW });
  return chooseFiles(page, 'Choose a backup file', { 'newborn-backup.json': text });
}

test('making a backup', async ({ page }) => {
  await openApp(page, { scenario: 'newborn', path: '/backup' });
  await captureScreen(page, 'backup');
});

test('combining with a partner’s backup', async ({ page }) => {
  const [bottle, sleep] = [createBottleFeed(), createSleep()];
  const partnerBackup = createSnapshot({
    children: [createChild({ id: 'child-9' })],
    entries: [createDiaper({ childId: 'child-9' })],
    entryTombstones: [bottle, sleep].map(({ id }) => ({ id, deletedAt: DEFAULT_NOW })),
  });
  await openApp(page, { data: createNewbornData([bottle, sleep]), path: '/restore-or-import' });
  await captureScreen(page, 'restore-or-import');
  await pressControl(page, 'Restore a backup');
  await captureScreen(page, 'restore-start');
  await chooseFiles(page, 'Choose a backup file', { 'export.csv': 'Type,Start' });
  await captureScreen(page, 'restore-refused');
  await openBackup(page, partnerBackup);
  await captureScreen(page, 'restore-children');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'restore-preview');
  await pressControl(page, 'Combine');
  await getVisibleText(page, 'Combined').waitFor();
  await captureScreen(page, 'restore-combined');
});

test('restoring on a new phone', async ({ page }) => {
  await openApp(page, { path: '/restore' });
  await captureScreen(page, 'restore-new-phone');
  await openBackup(
    page,
    createSnapshot({ entries: [createBottleFeed(), createDiaper(), createSleep()] }),
  );
  await captureScreen(page, 'restore-new-phone-preview');
  await pressControl(page, 'Restore');
  await getVisibleText(page, 'Your history is here').waitFor();
  await captureScreen(page, 'restore-done');
});

test('a restore that fails', async ({ page }) => {
  await openApp(page, { data: createNewbornData(), path: '/restore', query: { storage: 'full' } });
  await openBackup(page, createSnapshot({ entries: [createBottleFeed()] }));
  await pressControl(page, 'Combine');
  await getControl(page, 'Try again').waitFor();
  await captureScreen(page, 'restore-failed');
});

test('matching twins', async ({ page }) => {
  const children = [
    createChild({ id: 'child-8', name: 'Noa Marie' }),
    createChild({ id: 'child-9', name: 'Elijah' }),
  ];
  await openApp(page, { data: createTwinsData(), path: '/restore' });
  await openBackup(page, createSnapshot({ children }));
  await pressControl(page, 'Continue');
  await captureScreen(page, 'restore-twins-unanswered');
});

test('bringing back deleted entries', async ({ page }) => {
  const entries = [createBottleFeed(), createDiaper()];
  const entryTombstones = entries.map(({ id }) => ({ id, deletedAt: DEFAULT_NOW }));
  await openApp(page, { data: createNewbornData(entries), path: '/restore' });
  await openBackup(page, createSnapshot({ entryTombstones }));
  await pressControl(page, 'Combine');
  await getVisibleText(page, 'Combined').waitFor();
  await pressControl(page, 'Back');
  await openBackup(page, createSnapshot({ entries }));
  await getControl(page, 'Bring these back', 'switch').waitFor();
  await captureScreen(page, 'restore-nothing-new');
  await pressControl(page, 'Bring these back', 'switch');
  await captureScreen(page, 'restore-bring-back');
});
