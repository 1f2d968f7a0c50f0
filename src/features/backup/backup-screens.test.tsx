import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { deleteEntry } from '@/commands/entries';
import type { Snapshot } from '@/domain/merge/history';
import { serializeBackup } from '@/file-formats/backup/backup';
import { createBottleFeed, createChild, createDiaper } from '@test/factories';
import { createPickedFile } from '@test/fake-files';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';
import { renderApp, type RenderedApp } from '@test/render-app';
import { createSnapshot } from '@test/snapshots';
import { actAndFlush, findControl, pressControl } from '@test/user-actions';

const bottle = createBottleFeed();

async function openFile(app: RenderedApp, text: string) {
  app.services.filePicker.selectedFiles = [createPickedFile('newborn-backup.json', text)];
  await pressControl('Choose a backup file');
}

function openBackup(app: RenderedApp, snapshot: Snapshot) {
  return openFile(app, serializeBackup({ ...snapshot, createdAt: DEFAULT_NOW }));
}

async function finishRestore(buttonName: string) {
  await pressControl(buttonName);
  await pressControl('Done');
}

async function restoreFromWelcome() {
  const app = await renderApp();
  await pressControl('Restore or import');
  await pressControl('Restore a backup');
  await openBackup(app, createSnapshot({ entries: [bottle] }));
  await finishRestore('Restore');
}

describe('making a backup', () => {
  it('shares one file and records the time', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/backup' });

    await pressControl('Save or send a backup');

    expect(app.services.fileSharer.sharedFileSets).toMatchObject([
      [{ name: 'newborn-backup-2027-01-11.json' }],
    ]);
    expect(screen.getByText('Today, 2:05 PM')).toBeOnTheScreen();
  });

  it.each([
    ['Yes', 'Today, 2:05 PM'],
    ['Not yet', 'Never'],
  ])('follows the answer "%s" when the share outcome is unknown', async (answer, expectedText) => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/backup' });
    app.services.fileSharer.outcome = 'unknown';

    await pressControl('Save or send a backup');
    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not count a cancelled share as a backup', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/backup' });
    app.services.fileSharer.outcome = 'cancelled';

    await pressControl('Save or send a backup');

    expect(screen.getByText('Never')).toBeOnTheScreen();
  });
});

describe('restoring on a fresh install', () => {
  it('opens Home with the restored entries', async () => {
    await restoreFromWelcome();

    expect(await findControl('Bottle, Log 90 ml')).toBeOnTheScreen();
  });

  it('leaves no screen beneath Home', async () => {
    await restoreFromWelcome();

    expect(router.canGoBack()).toBe(false);
  });
});

describe('combining with this phone', () => {
  const partnerBackup = createSnapshot({
    children: [createChild({ id: 'child-9' })],
    entries: [createDiaper({ childId: 'child-9' })],
  });

  it('joins the children that the user confirms as the same', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });
    await openBackup(app, partnerBackup);

    await pressControl('Same as Noa', 'radio');
    await pressControl('Continue');
    await finishRestore('Combine');

    expect(await app.readEntries()).toMatchObject([{ childId: 'child-1' }, { childId: 'child-1' }]);
  });

  it('adds a child that the user says is another', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });
    await openBackup(app, partnerBackup);

    await pressControl('Another child', 'radio');
    await pressControl('Continue');
    await finishRestore('Combine');

    expect(app.getRuntime().store.getState().children).toHaveLength(2);
  });

  it('keeps the answers when going back from the preview', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });
    await openBackup(app, partnerBackup);
    await pressControl('Another child', 'radio');
    await pressControl('Continue');
    await screen.findByText('Adds 1 entry');

    await pressControl('Back');

    expect(await findControl('Another child', 'radio')).toBeChecked();
  });

  it('asks for a missing answer', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/restore' });
    const children = [createChild({ id: 'child-9', name: 'Mia' })];
    await openBackup(app, createSnapshot({ children }));

    await pressControl('Continue');

    expect(screen.getByText('Choose an answer to each question.')).toBeOnTheScreen();
  });

  it('says when the backup has no new entries', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });

    await openBackup(app, createSnapshot({ entries: [bottle] }));

    expect(await screen.findByText('No new entries')).toBeOnTheScreen();
  });

  it('offers to send a backup in return', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/restore' });
    await openBackup(app, createSnapshot({ entries: [bottle] }));
    await pressControl('Combine');

    await pressControl('Send a backup');

    expect(await findControl('Save or send a backup')).toBeOnTheScreen();
  });

  it('names what would be deleted before it writes', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });

    await openBackup(
      app,
      createSnapshot({ entryTombstones: [{ id: bottle.id, deletedAt: DEFAULT_NOW }] }),
    );

    expect(await screen.findByText('Will be deleted from this phone')).toBeOnTheScreen();
    expect(screen.getByText('Bottle · 90 ml · Breast milk')).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([bottle]);
  });

  it('brings back an entry that this phone deleted', async () => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });
    await actAndFlush(() =>
      app.getRuntime().runCommand((context) => deleteEntry(context, bottle.id)),
    );
    await openBackup(app, createSnapshot({ entries: [bottle] }));

    await pressControl('Bring these back', 'switch');
    await finishRestore('Combine');

    expect(await app.readEntries()).toMatchObject([{ id: bottle.id, amountMl: 90 }]);
  });

  it('finishes on the retry after a failed write', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/restore' });
    await openBackup(app, createSnapshot({ entries: [bottle] }));
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Combine');
    await screen.findByText('The restore didn’t finish');
    app.services.sqliteDriver.faults.failWrites = false;

    await finishRestore('Try again');

    expect(await app.readEntries()).toEqual([bottle]);
  });

  it.each([
    ['Type,Start\n', /^That isn’t a backup from this app/],
    ['{"format":"newborn-backup","version":1,"cre', /^This backup is incomplete or damaged/],
    ['{"format":"newborn-backup","version":2}', /^This backup was made by a newer version/],
  ])('names the cause of refusing %j and changes nothing', async (text, expectedMessage) => {
    const app = await renderApp({ ...createNewbornData([bottle]), url: '/restore' });

    await openFile(app, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([bottle]);
  });
});
