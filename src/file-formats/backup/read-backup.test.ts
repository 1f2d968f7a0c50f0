import fc from 'fast-check';

import { createBottleFeed, createDiaper } from '@test/factories';
import { createPickedFile } from '@test/fake-files';
import { DEFAULT_NOW } from '@test/instants';
import { createSnapshot } from '@test/snapshots';

import { serializeBackup } from './backup';
import { readBackup } from './read-backup';

const bottle = createBottleFeed();
const BACKUP = {
  ...createSnapshot({ entries: [bottle, createDiaper({ id: 'diaper' })] }),
  createdAt: DEFAULT_NOW,
};
const TEXT = serializeBackup(BACKUP);

function readText(text: string) {
  return readBackup(createPickedFile('backup.json', text));
}

describe('readBackup', () => {
  it('reads a file that an editor saved with a byte order mark and indentation', async () => {
    expect(await readText(`\ufeff${JSON.stringify(JSON.parse(TEXT), null, 2)}\r\n`)).toEqual(
      BACKUP,
    );
  });

  it.each([
    ['an empty file', '', 'not-a-backup'],
    ['a CSV file', 'Type,Start,End\n', 'not-a-backup'],
    ['other JSON', '{"version":1}', 'not-a-backup'],
    ['a later version', '{"format":"newborn-backup","version":2}', 'newer-version'],
    ['an amount out of range', TEXT.replace('"amountMl":90', '"amountMl":900'), 'damaged'],
    ['an unknown entry type', TEXT.replace('"bottle"', '"bath"'), 'damaged'],
    ['a repeated id', TEXT.replace('"id":"diaper"', `"id":"${bottle.id}"`), 'damaged'],
  ])('refuses %s', async (_description, text, code) => {
    await expect(readText(text)).rejects.toMatchObject({ code });
  });

  it('refuses a file that is cut off at any point', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 30, max: TEXT.length - 1 }), async (length) => {
        await expect(readText(TEXT.slice(0, length))).rejects.toMatchObject({ code: 'damaged' });
      }),
    );
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const file = { name: 'backup.json', sizeBytes: 53_000_000, readBytes: jest.fn() };

    await expect(readBackup(file)).rejects.toMatchObject({ code: 'too-large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses more than 200,000 entries before validating them', async () => {
    const entries = { records: Array(200_001).fill(0), tombstones: [] };

    await expect(readText(JSON.stringify({ ...JSON.parse(TEXT), entries }))).rejects.toMatchObject({
      code: 'too-large',
    });
  });
});
