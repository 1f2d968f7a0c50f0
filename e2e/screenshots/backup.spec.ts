import { serializeBackup } from '@/file-formats/backup/backup';
import { createBottleFeed, createChild, createDiaper, createSleep } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';
import { createSnapshot } from '@test/snapshots';

import { openApp, pressControl } from '../support/app';
import { chooseFiles } from '../support/choose-files';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

test('making a backup', async ({ page }) => {
  await openApp(page, { scenario: 'newborn', path: '/backup' });
  await captureScreen(page, 'backup');
});

test('restoring', async ({ page }) => {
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
  const text = serializeBackup({ ...partnerBackup, createdAt: DEFAULT_NOW });
  await chooseFiles(page, 'Choose a backup file', { 'newborn-backup.json': text });
  await captureScreen(page, 'restore-children');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'restore-preview');
  await pressControl(page, 'Combine');
  await captureScreen(page, 'restore-done');
});
