import type { Database } from '@/database/database';
import type { Entry } from '@/domain/entry';
import type { ImportSource } from '@/file-formats/import/import-result';

import { visitEntryPages } from '../visit-entry-pages';
import { getImportSource } from './import-ids';
import type { StartRange } from './start-range';

export interface PastImport {
  importId: string;
  source: ImportSource;
  entryCount: number;
  startRange: StartRange;
}

/** Returns the imports that still have entries, the one with the latest entry first. */
export async function readPastImports(database: Database): Promise<PastImport[]> {
  const importsById = new Map<string, PastImport>();

  function countEntry({ importId = '', startAt }: Entry): void {
    const source = getImportSource(importId);
    if (source === null) {
      return;
    }
    const pastImport = importsById.get(importId);
    importsById.set(importId, {
      importId,
      source,
      entryCount: (pastImport?.entryCount ?? 0) + 1,
      startRange: { firstAt: pastImport?.startRange.firstAt ?? startAt, lastAt: startAt },
    });
  }

  await visitEntryPages(database, {}, (entries) => entries.forEach(countEntry));
  return [...importsById.values()].sort(
    (first, second) => second.startRange.lastAt - first.startRange.lastAt,
  );
}
