import { PROFILE_ID } from '@/domain/profile';
import { createCommandContext } from '@test/command-context';
import { createProfile } from '@test/factories';
import { importFiles, planFiles } from '@test/import-files';
import { createHuckleberryCsv, createHuckleberryRows } from '@test/import-fixtures';

import { type CommandContext, type CommandRunner, createCommandRunner } from '../command-runner';
import { readPastImports } from './past-imports';
import { writeImport } from './write-import';

/** 5,000 entries, which is three batches. */
const FILES = { 'export.csv': createHuckleberryCsv(...createHuckleberryRows('2027-01-10', 1000)) };
const SMALL_FILES = {
  'export.csv': createHuckleberryCsv(...createHuckleberryRows('2027-01-10', 1)),
};

function createFailingRunner(context: CommandContext, successCount: number): CommandRunner {
  let commandCount = 0;
  return (command) => {
    commandCount += 1;
    return commandCount > successCount
      ? Promise.reject(new Error('interrupted'))
      : command(context);
  };
}

describe('writeImport', () => {
  it('creates the profile and selects the child on a fresh install', async () => {
    const context = await createCommandContext();

    await importFiles(context, SMALL_FILES, { kind: 'new', name: 'Noa', birthDate: '2026-12-19' });

    const [child] = await context.database.children.findAll();
    expect(child).toMatchObject({ name: 'Noa', birthDate: '2026-12-19' });
    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({
      stage: 'newborn',
      selectedChildId: child?.id,
    });
  });

  it('leaves a pregnancy as it is', async () => {
    const profile = createProfile({ stage: 'pregnancy', dueDate: '2027-03-22' });
    const context = await createCommandContext({ profile });

    await importFiles(context, SMALL_FILES);

    expect(await context.database.profile.findById(PROFILE_ID)).toEqual(profile);
  });

  it('reports progress after each batch', async () => {
    const context = await createCommandContext();
    const onProgress = jest.fn();

    await writeImport(createCommandRunner(context), await planFiles(context, FILES), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  it('lets another command run between two batches', async () => {
    const context = await createCommandContext();
    const runCommand = createCommandRunner(context);
    const countPromises: Promise<number>[] = [];

    await writeImport(runCommand, await planFiles(context, FILES), () => {
      countPromises.push(runCommand(({ database }) => database.entries.count({})));
    });

    expect(await Promise.all(countPromises)).toEqual([2000, 4000, 5000]);
  });

  it.each([0, 1, 2, 3])(
    'completes, as one import with one child, when run again after %i commands',
    async (successCount) => {
      const context = await createCommandContext();
      const plan = await planFiles(context, FILES);
      await expect(writeImport(createFailingRunner(context, successCount), plan)).rejects.toThrow(
        'interrupted',
      );

      await importFiles(context, FILES);

      expect(await readPastImports(context.database)).toMatchObject([
        { source: 'huckleberry', entryCount: 5000 },
      ]);
      expect(await context.database.children.findAll()).toHaveLength(1);
    },
  );
});
