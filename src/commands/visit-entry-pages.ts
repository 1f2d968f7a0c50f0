import type { Database, EntryFilter } from '@/database/database';
import type { Entry } from '@/domain/entry';
import { yieldToEventLoop } from '@/file-formats/yield-to-event-loop';

const PAGE_SIZE = 500;

/**
 * Calls `visitPage` with each non-empty page of the entries that match `filter`, oldest first, and
 * yields to the event loop between pages so that the screen stays responsive.
 */
export async function visitEntryPages(
  database: Database,
  filter: EntryFilter,
  visitPage: (entries: Entry[]) => void,
): Promise<void> {
  const query = { ...filter, order: 'oldest-first', limit: PAGE_SIZE } as const;
  let entries = await database.entries.find(query);
  while (entries.length > 0) {
    visitPage(entries);
    if (entries.length < PAGE_SIZE) {
      return;
    }
    await yieldToEventLoop();
    entries = await database.entries.find({ ...query, after: entries.at(-1) });
  }
}
