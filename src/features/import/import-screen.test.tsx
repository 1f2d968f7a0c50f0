import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CHILD_ID, createChild, createProfile } from '@test/factories';
import { createPickedFiles, type FileContents } from '@test/import-files';
import {
  BABY_BUDDY_FILES,
  createCsv,
  createHuckleberryCsv,
  HUCKLEBERRY_MONTH_CSV,
} from '@test/import-fixtures';
import { parseInstant } from '@test/instants';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@test/render-app';
import {
  actAndFlush,
  enterText,
  findControl,
  pickDateTime,
  pressControl,
} from '@test/user-actions';

const FAMILY = { profile: createProfile({ stage: 'newborn' }), children: [createChild()] };
const MONTH_FILES = { 'export.csv': HUCKLEBERRY_MONTH_CSV };
const NOA_FILES = {
  'Noa_diaper.csv': createCsv(
    'Baby,Time,Status,Note',
    'Noa,2027-01-05 08:00,Wet',
    'Noa,2027-01-05 10:00,Dirty',
  ),
};

async function chooseFiles(
  files: FileContents,
  options: RenderAppOptions = FAMILY,
): Promise<RenderedApp> {
  const app = await renderApp({ ...options, url: '/import' });
  app.services.filePicker.selectedFiles = createPickedFiles(files);
  await pressControl('Choose files');
  return app;
}

async function importNoaFiles(): Promise<RenderedApp> {
  const app = await chooseFiles(NOA_FILES);
  await pressControl('Import 2 entries');
  await screen.findByText('Added 2 entries from Baby Tracker.');
  return app;
}

describe('Import', () => {
  it('stays at the start when the picker is cancelled', async () => {
    await chooseFiles({});

    expect(screen.getByText('Bring your history along')).toBeVisible();
  });

  it('shows the source, dates, child and counts before anything is written', async () => {
    const app = await chooseFiles(MONTH_FILES);

    await pressControl('Continue');

    expect(await screen.findByText('From Huckleberry')).toBeVisible();
    expect(screen.getByText('Dec 12, 2026 – Jan 10, 2027')).toBeVisible();
    expect(screen.getByText('Noa')).toBeVisible();
    expect(screen.getByLabelText('Nursing, 30 entries')).toBeVisible();
    expect(await app.readEntries()).toEqual([]);
  });

  it('lists skipped rows by reason with their file and row numbers', async () => {
    await chooseFiles(MONTH_FILES);
    await pressControl('Continue');

    await pressControl('Not tracked here, 30 rows');

    expect(screen.getByText('Skipped: 33 of 185 rows')).toBeVisible();
    expect(screen.getByText('Tummy time · export.csv')).toBeVisible();
    expect(screen.getByText(/^Rows 8, 14, 20, .*, 182$/)).toBeVisible();
    expect(await findControl('No end time, 1 row')).toBeVisible();
  });

  it('shows the rest of a long list of skipped rows on request', async () => {
    await chooseFiles({
      'export.csv': createHuckleberryCsv() + 'Bath,2027-01-05 08:00,,,,,,\n'.repeat(250),
    });
    await pressControl('Not tracked here, 250 rows');

    await pressControl('Show more rows');

    expect(screen.getByText('Rows 2–251')).toBeVisible();
  });

  it('creates the child on a fresh install and ends on Home', async () => {
    const app = await chooseFiles(MONTH_FILES, {});
    await enterText('Name', 'Mia');
    await pickDateTime('Birth date', '2026-12-10');
    await pressControl('Continue');
    await pressControl('Import 152 entries');

    await pressControl('Done');

    expect(await screen.findByRole('heading', { name: 'Mia' })).toBeVisible();
    expect(app.getRuntime().store.getState().children).toMatchObject([{ birthDate: '2026-12-10' }]);
  });

  it('imports with the chosen date order, unit and children', async () => {
    const app = await chooseFiles(BABY_BUDDY_FILES, {});
    await pressControl('January 4', 'radio');
    await pressControl('3.5 oz', 'radio');
    await pressControl('Continue');
    await screen.findByText('When was Leo born?');
    await pressControl('Continue');
    await findControl('Sides divided evenly, 1 row');

    await pressControl('Import 3 entries');

    await screen.findByText('Your history is here');
    expect((await app.readEntries())[0]).toMatchObject({
      startAt: parseInstant('2027-01-04T08:00'),
      amountMl: 103.495,
    });
    expect(app.getRuntime().store.getState().children).toMatchObject([
      { name: 'Mia' },
      { name: 'Leo' },
    ]);
  });

  it('does not continue with an unanswered question', async () => {
    await chooseFiles(BABY_BUDDY_FILES);

    await pressControl('Continue');

    expect(screen.getByRole('alert', { name: 'Choose an answer to each question.' })).toBeVisible();
  });

  it('asks for a name when two unnamed children would be the same', async () => {
    await chooseFiles({ 'a.csv': HUCKLEBERRY_MONTH_CSV, 'b.csv': HUCKLEBERRY_MONTH_CSV }, {});

    await pressControl('Continue');

    expect(screen.getAllByText('Enter a name to tell the children apart.')).toHaveLength(2);
  });

  it('adds the entries of a differently named child to the chosen one', async () => {
    const app = await chooseFiles({
      'diaper.csv': createCsv('Baby,Time,Status', 'Bean,2027-01-05 08:00,Wet'),
    });
    await pressControl('Noa', 'radio');
    await pressControl('Continue');

    await pressControl('Import 1 entry');

    await screen.findByText('Your history is here');
    expect(await app.readEntries()).toMatchObject([{ childId: CHILD_ID }]);
  });

  it('keeps the typed name when the system back action returns from the preview', async () => {
    await chooseFiles(MONTH_FILES, {});
    await enterText('Name', 'Mia');
    await pressControl('Continue');
    await findControl('Import 152 entries');

    await actAndFlush(() => router.dismissTo('/welcome'));

    expect(screen.getByDisplayValue('Mia')).toBeVisible();
  });

  it('offers nothing to import when everything is already stored', async () => {
    await importNoaFiles();
    await pressControl('Back');

    await pressControl('Choose files');

    expect(await screen.findByText('Nothing to add')).toBeVisible();
    expect(screen.getByText('Already here')).toBeVisible();
  });

  it('undoes an import that has just finished', async () => {
    const app = await importNoaFiles();

    await pressControl('Undo import');
    await pressControl('Remove entries');

    expect(await screen.findByText('Import undone')).toBeVisible();
    expect(await app.readEntries()).toEqual([]);
  });

  it('undoes an import after a relaunch', async () => {
    const app = await importNoaFiles();
    await app.relaunch({ url: '/import' });

    await pressControl('Undo 2 entries from Baby Tracker');
    await pressControl('Remove entries');

    expect(await screen.findByText('Import undone')).toBeVisible();
    expect(await app.readEntries()).toEqual([]);
  });

  it('explains a wrong file and offers to choose again', async () => {
    await chooseFiles({ 'shopping.csv': 'Item,Price\nWipes,3\n' });

    expect(await screen.findByText(/^“shopping.csv” doesn’t have the column names/)).toBeVisible();
    expect(await findControl('Choose files again')).toBeVisible();
  });

  it('says so when a file cannot be read', async () => {
    const app = await renderApp({ ...FAMILY, url: '/import' });
    app.services.filePicker.selectedFiles = [
      {
        name: 'export.csv',
        sizeBytes: 10,
        readBytes: () => Promise.reject(new Error('not downloaded')),
      },
    ];

    await pressControl('Choose files');

    expect(await screen.findByText('Couldn’t open the files')).toBeVisible();
  });

  it('reports a failed write and finishes on a retry', async () => {
    const app = await chooseFiles(NOA_FILES);
    await findControl('Import 2 entries');
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Import 2 entries');
    await screen.findByText('The import didn’t finish');
    app.services.sqliteDriver.faults.failWrites = false;

    await pressControl('Try again');

    expect(await screen.findByText('Your history is here')).toBeVisible();
    expect(await app.readEntries()).toHaveLength(2);
  });
});
