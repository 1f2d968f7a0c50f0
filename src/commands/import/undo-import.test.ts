import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createChild, createDiaper } from '@test/factories';
import { importFiles } from '@test/import-files';
import { createHuckleberryCsv, createHuckleberryRows } from '@test/import-fixtures';

import { type CommandContext, createCommandRunner } from '../command-runner';
import { addEntry, updateEntry } from '../entries';
import type { ImportPlan } from './plan-import';
import { undoImport } from './undo-import';

const EXISTING_CHILD = { kind: 'existing', childId: CHILD_ID } as const;
const FILES = { 'export.csv': createHuckleberryCsv(...createHuckleberryRows('2027-01-10', 2)) };

function undoPlan(context: CommandContext, { importId }: ImportPlan): Promise<void> {
  return undoImport(
    { database: context.database, runCommand: createCommandRunner(context) },
    importId,
  );
}

describe('undoImport', () => {
  it('deletes the imported entries, edited or not, and keeps the others', async () => {
    const diaper = createDiaper();
    const context = await createCommandContext({ children: [createChild()], entries: [diaper] });
    const plan = await importFiles(context, FILES, EXISTING_CHILD);
    const { id, draft } = plan.newEntries[0]!;
    await updateEntry(context, id, { ...draft, note: 'Edited' });

    await undoPlan(context, plan);

    expect(await context.database.entries.findAll()).toEqual([diaper]);
  });

  it('keeps the entries of an earlier import that the undone one overlapped', async () => {
    const context = await createCommandContext({ children: [createChild()] });
    await importFiles(context, FILES, EXISTING_CHILD);
    const laterFiles = {
      'export.csv': createHuckleberryCsv(...createHuckleberryRows('2027-01-10', 3)),
    };

    await undoPlan(context, await importFiles(context, laterFiles, EXISTING_CHILD));

    expect(await context.database.entries.count({})).toBe(10);
  });

  it('keeps a child that was added in the app', async () => {
    const context = await createCommandContext({ children: [createChild()] });

    await undoPlan(context, await importFiles(context, FILES, EXISTING_CHILD));

    expect(await context.database.children.findAll()).toHaveLength(1);
  });

  it('removes the child that the import created', async () => {
    const context = await createCommandContext();

    await undoPlan(context, await importFiles(context, FILES));

    expect(await context.database.children.findAll()).toEqual([]);
  });

  it('keeps a created child that has since been given an entry', async () => {
    const context = await createCommandContext();
    const plan = await importFiles(context, FILES);
    await addEntry(context, createDiaper({ childId: plan.children[0]!.child.id }));

    await undoPlan(context, plan);

    expect(await context.database.children.findAll()).toHaveLength(1);
  });

  it.each([
    ['an existing child', EXISTING_CHILD],
    ['a new child', { kind: 'new', name: 'Mia', birthDate: '2026-01-01' } as const],
  ])('can be followed by the same import for %s, twice', async (_description, choice) => {
    const context = await createCommandContext({ children: [createChild()] });
    await undoPlan(context, await importFiles(context, FILES, choice));
    await undoPlan(context, await importFiles(context, FILES, choice));

    await importFiles(context, FILES, choice);

    expect(await context.database.entries.count({})).toBe(10);
  });

  it('is an earlier change than the import that repeats it, even if the clock moved back', async () => {
    const context = await createCommandContext();
    await undoPlan(context, await importFiles(context, FILES));
    const tombstones = await context.database.entries.findTombstones();
    context.clock.advance(-60_000);

    await importFiles(context, FILES);

    const [entry] = await context.database.entries.findAll();
    expect(entry?.updatedAt).toBeGreaterThan(
      tombstones.find(({ id }) => id === entry?.id)!.deletedAt,
    );
  });
});
