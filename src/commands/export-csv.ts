import { sortChildren } from '@/domain/child';
import type { EntryType } from '@/domain/entry';
import { createCsvWriter } from '@/file-formats/csv-export/csv-writer';
import type { ProgressListener } from '@/file-formats/run-batches';
import type { OutgoingFile } from '@/services/files';

import type { CommandContext } from './command-runner';
import { visitEntryPages } from './visit-entry-pages';

/**
 * Returns one CSV file per item of `types`. Running it as a command keeps a write from changing the
 * entries between two pages.
 */
export async function createCsvFiles(
  { database, clock, localization }: CommandContext,
  types: readonly EntryType[],
  onProgress?: ProgressListener,
): Promise<OutgoingFile[]> {
  const csvContext = {
    children: sortChildren(await database.children.findAll()),
    timeZone: localization.getSettings().timeZone,
    now: clock.getNow(),
  };
  const totalRowCount = await database.entries.count({ types });
  const files: OutgoingFile[] = [];
  let writtenRowCount = 0;
  for (const type of types) {
    const writer = createCsvWriter(type, csvContext);
    await visitEntryPages(database, { types: [type] }, (entries) => {
      writer.appendEntries(entries);
      writtenRowCount += entries.length;
      onProgress?.(writtenRowCount / totalRowCount);
    });
    files.push(writer.getFile());
  }
  return files;
}
