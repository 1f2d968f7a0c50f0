import { ENTRY_TYPES } from '@/domain/entry';
import { readBackup } from '@/file-formats/backup/read-backup';
import { createCommandContext } from '@test/command-context';
import { createChild, createContraction, createProfile, createSession } from '@test/factories';
import { createPickedFile } from '@test/fake-files';
import { importFiles } from '@test/import-files';
import { HUCKLEBERRY_MONTH_CSV } from '@test/import-fixtures';

import { createBackupFile } from '../backup/create-backup';
import { restoreBackup } from '../backup/restore-backup';
import { updateChild } from '../children';
import { type CommandContext, createCommandRunner } from '../command-runner';
import { deleteEntry, updateEntry } from '../entries';
import { createCsvFiles } from '../export-csv';
import { undoImport } from './undo-import';

const FILES = { 'export.csv': HUCKLEBERRY_MONTH_CSV };

async function createPhoneWithImport(childId: string, delayMs: number) {
  const context = await createCommandContext({ children: [createChild({ id: childId })] });
  context.clock.advance(delayMs);
  const { importId, newEntries } = await importFiles(context, FILES, { kind: 'existing', childId });
  return { context, importId, firstEntry: newEntries[0]! };
}

async function mergeFirstIntoSecond(first: CommandContext, second: CommandContext): Promise<void> {
  const { name, text } = await createBackupFile(first);
  const backup = await readBackup(createPickedFile(name, text));
  await restoreBackup(second, backup, {
    childMatches: [['second', 'first']],
    revivesDeletedRecords: false,
  });
}

describe('two parents who import the same file', () => {
  it('have no duplicates after a backup merge', async () => {
    const first = await createPhoneWithImport('first', 0);
    const second = await createPhoneWithImport('second', 1000);

    await mergeFirstIntoSecond(first.context, second.context);

    expect(await second.context.database.entries.count({})).toBe(152);
  });

  it('keep the later import when the earlier one was undone', async () => {
    const { context, importId } = await createPhoneWithImport('first', 0);
    const second = await createPhoneWithImport('second', 1000);
    context.clock.advance(2000);
    await undoImport(
      { database: context.database, runCommand: createCommandRunner(context) },
      importId,
    );

    await mergeFirstIntoSecond(context, second.context);

    expect(await second.context.database.entries.count({})).toBe(152);
  });

  it('keep an edit that one made before the other imported', async () => {
    const { context, firstEntry } = await createPhoneWithImport('first', 0);
    await updateEntry(context, firstEntry.id, { ...firstEntry.draft, note: 'Edited' });
    const second = await createPhoneWithImport('second', 1000);

    await mergeFirstIntoSecond(context, second.context);

    const entry = await second.context.database.entries.findById(firstEntry.id);
    expect(entry?.note).toBe('Edited');
  });

  it('keep a deletion that one made before the other imported', async () => {
    const { context, firstEntry } = await createPhoneWithImport('first', 0);
    await deleteEntry(context, firstEntry.id);
    const second = await createPhoneWithImport('second', 1000);

    await mergeFirstIntoSecond(context, second.context);

    expect(await second.context.database.entries.findById(firstEntry.id)).toBeNull();
  });

  it('keep a name that one gave the child before the other imported', async () => {
    const first = await createCommandContext();
    const { child } = (await importFiles(first, FILES)).children[0]!;
    await updateChild(first, child.id, { name: 'Mia', birthDate: child.birthDate });
    const second = await createCommandContext();
    second.clock.advance(1000);
    await importFiles(second, FILES);

    await mergeFirstIntoSecond(first, second);

    expect(await second.database.children.findAll()).toMatchObject([{ name: 'Mia' }]);
  });
});

describe('a session created for imported contractions', () => {
  it('does not replace its original in a backup merge', async () => {
    const contraction = createContraction();
    const { startAt } = contraction;
    const session = createSession({ startedAt: startAt, watersBrokeAt: startAt });
    const original = await createCommandContext({
      profile: createProfile({ stage: 'labor' }),
      sessions: [session],
      entries: [contraction],
    });
    const files = await createCsvFiles(original, ENTRY_TYPES);
    const partner = await createCommandContext();
    partner.clock.advance(1000);
    await importFiles(partner, Object.fromEntries(files.map(({ name, text }) => [name, text])));

    await mergeFirstIntoSecond(partner, original);

    expect(await original.database.sessions.findAll()).toEqual([session]);
  });
});
