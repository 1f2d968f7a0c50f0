import { screen } from '@testing-library/react-native';
import { existsSync, readFileSync } from 'node:fs';

import { createDiaper } from '@test/factories';
import { createNewbornData } from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { enterText, findControl, pickDateTime, pressControl } from '@test/user-actions';

const PRIVATE_NOTE = 'a private note';

async function openSettings() {
  const app = await renderApp(createNewbornData([createDiaper({ note: PRIVATE_NOTE })]));
  await pressControl('Settings', 'tab');
  return app;
}

async function deleteAllData(typedText = 'DELETE') {
  await pressControl('Delete all data');
  await enterText('Type DELETE', typedText);
  await pressControl('Delete everything');
}

function readDatabaseFiles(filePath: string): string {
  return [filePath, `${filePath}-wal`]
    .filter(existsSync)
    .map((path) => readFileSync(path, 'latin1'))
    .join('');
}

describe('acceptance check 12: delete all data', () => {
  it('returns to Welcome', async () => {
    await openSettings();

    await deleteAllData();

    expect(await findControl('I’m pregnant')).toBeOnTheScreen();
    expect(screen.queryByText('Delete everything')).toBeNull();
  });

  it('leaves History empty', async () => {
    const app = await openSettings();
    await deleteAllData();

    await pressControl('I’m pregnant');
    await pickDateTime('Due date', '2027-03-22');
    await pressControl('Save');
    await pressControl('History', 'tab');

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([]);
  });

  it('removes the bytes from the disk', async () => {
    const { sqliteDriver } = (await openSettings()).services;
    expect(readDatabaseFiles(sqliteDriver.filePath)).toContain(PRIVATE_NOTE);

    await deleteAllData();

    expect(readDatabaseFiles(sqliteDriver.filePath)).not.toContain(PRIVATE_NOTE);
  });

  it('deletes exported files', async () => {
    const app = await openSettings();
    await pressControl('Export CSV');

    await deleteAllData();

    expect(app.services.fileSharer.sharedFileSets).toEqual([]);
  });

  it('deletes nothing without the typed confirmation', async () => {
    const app = await openSettings();

    await deleteAllData('yes');

    expect(screen.getByText('Enter the word DELETE first.')).toBeOnTheScreen();
    expect(await app.readEntries()).toHaveLength(1);
  });

  it('says so and keeps the data when the deletion fails', async () => {
    const app = await openSettings();
    app.services.sqliteDriver.faults.failWrites = true;

    await deleteAllData();

    expect(screen.getByText('Couldn’t delete your data. Try again.')).toBeOnTheScreen();
    expect(await app.readEntries()).toHaveLength(1);
  });
});
