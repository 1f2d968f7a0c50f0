import { readBackup } from '@/file-formats/backup/read-backup';
import { createCommandContext } from '@test/command-context';
import { createChild } from '@test/factories';
import { createPickedFile } from '@test/fake-files';
import { importFiles } from '@test/import-files';
import { HUCKLEBERRY_MONTH_CSV } from '@test/import-fixtures';

import { createBackupFile } from '../backup/create-backup';
import { restoreBackup } from '../backup/restore-backup';
import { type CommandContext, createCommandRunner } from '../command-runner';
import { undoImport } from './undo-import';

const FILES = { 'export.csv': HUCKLEBERRY_MONTH_CSV };

async function createPhoneWithImport(childId: string, delayMs: number) {
  const context = await createCommandContext({ children: [createChild({ id: childId })] });
  context.clock.advance(delayMs);
  const { importId } = await importFiles(context, FILES, { kind: 'existing', childId });
  return { context, importId };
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
});
