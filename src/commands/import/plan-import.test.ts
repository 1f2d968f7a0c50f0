import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createChild, createDiaper } from '@test/factories';
import { importFiles, planFiles } from '@test/import-files';
import { createCsv, createHuckleberryCsv, createHuckleberryRows } from '@test/import-fixtures';
import { parseInstant } from '@test/instants';

import { removeChild } from '../children';
import { deleteEntry, updateEntry } from '../entries';

const EXISTING_CHILD = { kind: 'existing', childId: CHILD_ID } as const;
const WET_ROW = 'Diaper,2027-01-05 08:00,,,,,Pee,';
const DIRTY_ROW = 'Diaper,2027-01-05 08:00,,,,,Poo,';

function createFiles(...rows: string[]) {
  return { 'export.csv': createHuckleberryCsv(...rows) };
}

/** Returns a context in which `rows` have been imported for the stored child, and their entries. */
async function createImportedContext(...rows: string[]) {
  const context = await createCommandContext({ children: [createChild()] });
  await importFiles(context, createFiles(...rows), EXISTING_CHILD);
  const [entry] = await context.database.entries.findAll();
  return { context, entry: entry! };
}

describe('planImport', () => {
  it('writes nothing', async () => {
    const context = await createCommandContext();
    const listener = jest.fn();
    context.database.subscribeToChanges(listener);

    await planFiles(context, createFiles(WET_ROW));

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps identical rows of one file and overlapping sleeps', async () => {
    const context = await createCommandContext();
    const sleepRows = [
      'Sleep,2027-01-05 19:50,2027-01-05 20:36,,,,,',
      'Sleep,2027-01-05 20:35,2027-01-05 21:10,,,,,',
    ];

    await importFiles(context, createFiles(WET_ROW, WET_ROW, ...sleepRows));

    expect(await context.database.entries.count({})).toBe(4);
  });

  it('skips a row that starts or ends after now', async () => {
    const context = await createCommandContext({ now: parseInstant('2027-01-05T07:00') });

    const plan = await planFiles(
      context,
      createFiles(WET_ROW, 'Sleep,2027-01-05 06:00,2027-01-05 07:01,,,,,'),
    );

    expect(plan).toMatchObject({
      newEntries: [],
      skippedRows: [
        { rowNumber: 2, reason: 'in-future' },
        { rowNumber: 3, reason: 'in-future' },
      ],
    });
  });

  it('adds nothing from the same file', async () => {
    const { context } = await createImportedContext(WET_ROW, WET_ROW);

    expect(await planFiles(context, createFiles(WET_ROW, WET_ROW), EXISTING_CHILD)).toMatchObject({
      newEntries: [],
      duplicateCount: 2,
    });
  });

  it('adds only the new days of a later export', async () => {
    const { context } = await createImportedContext(...createHuckleberryRows('2027-01-05', 3));

    const plan = await planFiles(
      context,
      createFiles(...createHuckleberryRows('2027-01-07', 4)),
      EXISTING_CHILD,
    );

    expect([plan.newEntries.length, plan.duplicateCount]).toEqual([10, 10]);
  });

  it('adds the new one of two rows in the same minute', async () => {
    const { context } = await createImportedContext(DIRTY_ROW);

    const plan = await planFiles(context, createFiles(WET_ROW, DIRTY_ROW), EXISTING_CHILD);

    expect(plan.newEntries).toMatchObject([{ draft: { kind: 'wet' } }]);
  });

  it('adds nothing for a row that was corrected in the other app', async () => {
    const { context } = await createImportedContext('Feed,2027-01-05 08:00,,,Formula,Bottle,90ml,');

    const plan = await planFiles(
      context,
      createFiles('Feed,2027-01-05 08:00,,,Formula,Bottle,95ml,Finished'),
      EXISTING_CHILD,
    );

    expect(plan.newEntries).toEqual([]);
  });

  it('adds a row once when two chosen files have it', async () => {
    const context = await createCommandContext({ children: [createChild()] });
    const csv = createHuckleberryCsv(WET_ROW);

    const plan = await planFiles(context, { 'old.csv': csv, 'new.csv': csv }, EXISTING_CHILD);

    expect([plan.newEntries.length, plan.duplicateCount]).toEqual([1, 1]);
  });

  it('keeps formula and breast milk of the same minute from two files', async () => {
    const context = await createCommandContext();
    const csv = createCsv('Baby,Time,Amount (ml),Note', 'Noa,2027-01-05 08:00,60');

    const plan = await planFiles(context, { 'Noa_formula.csv': csv, 'Noa_expressed.csv': csv });

    expect(plan.newEntries).toHaveLength(2);
  });

  it('adds nothing for an event that was also logged in the app', async () => {
    const entries = [createDiaper({ startAt: parseInstant('2027-01-05T08:00:41') })];
    const context = await createCommandContext({ children: [createChild()], entries });

    expect((await planFiles(context, createFiles(WET_ROW), EXISTING_CHILD)).newEntries).toEqual([]);
  });

  it('adds nothing for an entry whose time was edited', async () => {
    const { context, entry } = await createImportedContext(WET_ROW);
    await updateEntry(context, entry.id, { ...entry, startAt: parseInstant('2027-01-02T10:00') });

    expect((await planFiles(context, createFiles(WET_ROW), EXISTING_CHILD)).newEntries).toEqual([]);
  });

  it('does not bring back a deleted entry', async () => {
    const { context, entry } = await createImportedContext(WET_ROW);
    await deleteEntry(context, entry.id);

    expect(await planFiles(context, createFiles(WET_ROW), EXISTING_CHILD)).toMatchObject({
      newEntries: [],
      deletedCount: 1,
      duplicateCount: 0,
    });
  });

  it('adds nothing after the phone has changed its time zone', async () => {
    const { context } = await createImportedContext(WET_ROW);
    context.localization.updateSettings({ timeZone: 'Europe/Berlin' });

    expect((await planFiles(context, createFiles(WET_ROW), EXISTING_CHILD)).newEntries).toEqual([]);
  });

  it('adds the entries again after their child was removed', async () => {
    const { context } = await createImportedContext(WET_ROW);
    await removeChild(context, CHILD_ID);

    const plan = await planFiles(context, createFiles(WET_ROW), {
      kind: 'new',
      name: 'Noa',
      birthDate: createChild().birthDate,
    });

    expect(plan.newEntries).toHaveLength(1);
  });

  it('adds the entries to an older child after the child that had them was removed', async () => {
    const context = await createCommandContext({ children: [createChild()] });
    const files = {
      'diaper.csv': createCsv('Baby,Time,Status,Note', 'Bean,2027-01-05 08:00,Wet,'),
    };
    const { children } = await importFiles(context, files);
    await removeChild(context, children[0]!.child.id);

    const plan = await planFiles(context, files, EXISTING_CHILD);

    expect(plan.newEntries).toHaveLength(1);
  });

  it('keeps a twin’s identical row from a file that names no child', async () => {
    const { context } = await createImportedContext(WET_ROW);

    const plan = await planFiles(context, createFiles(WET_ROW), {
      kind: 'new',
      name: 'Leo',
      birthDate: createChild().birthDate,
    });

    expect(plan.newEntries).toHaveLength(1);
  });

  it('gives the entries the same ids on a phone whose child has another id and name', async () => {
    const { entry } = await createImportedContext(WET_ROW);
    const otherContext = await createCommandContext({
      children: [createChild({ id: 'other', name: null })],
    });

    const plan = await planFiles(otherContext, createFiles(WET_ROW), {
      kind: 'existing',
      childId: 'other',
    });

    expect(plan.newEntries).toMatchObject([{ id: entry.id }]);
  });

  it('derives an id that no release may change', async () => {
    const { entry } = await createImportedContext(WET_ROW);

    expect(entry.id).toBe('01216a23-c1dc-5f12-a85b-d3d792e24aca');
  });
});
