import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { isOpenTimer } from '@/domain/entry';
import { readBackup } from '@/file-formats/backup/read-backup';
import { WRITE_BATCH_SIZE } from '@/file-formats/run-batches';
import { closeCommandContexts, createCommandContext } from '@test/command-context';
import { createDiaper } from '@test/factories';
import { createPickedFile } from '@test/fake-files';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData, createOpenSleep, getMinutesAgo } from '@test/newborn-data';
import { createSnapshot, snapshotArbitrary, sortHistory } from '@test/snapshots';

import { deleteEntry } from '../entries';
import { createBackupFile } from './create-backup';
import { readSnapshot } from './read-snapshot';
import { restoreBackup } from './restore-backup';

const NO_CHOICES = { childMatches: [], revivesDeletedRecords: false };

describe('createBackupFile', () => {
  it('leaves out the entitlement', async () => {
    const entitlement = {
      id: 'entitlement',
      pro: true,
      checkedAt: DEFAULT_NOW,
      updatedAt: DEFAULT_NOW,
    };
    const context = await createCommandContext({ ...createNewbornData(), entitlement });

    expect((await createBackupFile(context)).text).not.toContain('entitlement');
  });

  it('keeps only the id and time of a deleted entry', async () => {
    const diaper = createDiaper({ note: 'private' });
    const context = await createCommandContext(createNewbornData([diaper]));
    await deleteEntry(context, diaper.id);

    const { text } = await createBackupFile(context);

    expect(JSON.parse(text).entries).toEqual({
      records: [],
      tombstones: [{ id: diaper.id, deletedAt: DEFAULT_NOW }],
    });
  });
});

describe('restoreBackup', () => {
  it('reproduces any data exactly on a fresh install', async () => {
    await fc.assert(
      fc.asyncProperty(snapshotArbitrary, async (snapshot) => {
        const oldPhone = await createCommandContext();
        const newPhone = await createCommandContext();
        await restoreBackup(oldPhone, snapshot, NO_CHOICES);
        const { name, text } = await createBackupFile(oldPhone);

        await restoreBackup(newPhone, await readBackup(createPickedFile(name, text)), NO_CHOICES);

        const restored = await readSnapshot(newPhone);
        await closeCommandContexts();
        expect(sortHistory(restored)).toEqual(sortHistory(snapshot));
        expect(restored.profile).toEqual(snapshot.profile);
      }),
      { numRuns: 20 },
    );
  });

  it('completes an interrupted merge when it runs again', async () => {
    const context = await createCommandContext(
      createNewbornData([createOpenSleep(getMinutesAgo(60))]),
    );
    const diapers = Array.from({ length: WRITE_BATCH_SIZE + 100 }, () => createDiaper());
    const backup = createSnapshot({ entries: [createOpenSleep(getMinutesAgo(20)), ...diapers] });
    const interrupt = () => {
      throw new Error('interrupted');
    };
    await expect(restoreBackup(context, backup, NO_CHOICES, interrupt)).rejects.toThrow(
      'interrupted',
    );

    await restoreBackup(context, backup, NO_CHOICES);

    const entries = await context.database.entries.findAll();
    expect(entries).toHaveLength(diapers.length + 2);
    expect(entries.filter(isOpenTimer)).toMatchObject([{ startAt: getMinutesAgo(20) }]);
  });

  it('restores every record of a version 1 backup', async () => {
    const text = readFileSync('test/fixtures/backup-v1.json', 'utf8');
    const context = await createCommandContext();

    await restoreBackup(
      context,
      await readBackup(createPickedFile('backup.json', text)),
      NO_CHOICES,
    );

    const restored = await readSnapshot(context);
    expect(sortHistory(restored)).toMatchObject(sortHistory(JSON.parse(text)));
    expect(restored.profile).toMatchObject(JSON.parse(text).profile);
  });
});
