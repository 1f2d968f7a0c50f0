import { getLocalDate } from '@/domain/calendar';
import type { Child } from '@/domain/child';
import type {
  ImportRecord,
  ImportSource,
  ParsedImport,
  RowNotice,
  SkippedRow,
} from '@/file-formats/import/import-result';
import type { ProgressListener } from '@/file-formats/run-batches';

import type { CommandContext } from '../command-runner';
import { type ChildChoices, type ChildTarget, resolveChildTargets } from './child-choices';
import { groupRecords } from './group-records';
import { deriveImportId } from './import-ids';
import { type NewEntry, selectNewEntries } from './select-new-entries';
import { getStartRange, type StartRange } from './start-range';

/** What an import will write, and everything that its preview shows. */
export interface ImportPlan {
  importId: string;
  source: ImportSource;
  rowCount: number;
  /** The children that the files' entries belong to. A new one is created only if it gets an entry. */
  children: { child: Child; isNew: boolean; newEntryCount: number }[];
  newEntries: NewEntry[];
  /** Entries that are stored already or that several of the files contain. */
  duplicateCount: number;
  deletedCount: number;
  /** Null when no row can be imported. */
  startRange: StartRange | null;
  skippedRows: SkippedRow[];
  notices: RowNotice[];
  ignoredFileNames: string[];
}

type PlanContext = Pick<CommandContext, 'database' | 'clock' | 'localization'>;

/** Returns `records` without those after `now`, and one skipped row for each row of those. */
function splitOffFutureRecords(records: readonly ImportRecord[], now: number) {
  const pastRecords: ImportRecord[] = [];
  const futureRows: SkippedRow[] = [];
  for (const record of records) {
    const { draft, fileName, rowNumber } = record;
    const endAt = 'endAt' in draft ? draft.endAt : null;
    const previousRow = futureRows.at(-1);
    if ((endAt ?? draft.startAt) <= now) {
      pastRecords.push(record);
    } else if (previousRow?.fileName !== fileName || previousRow.rowNumber !== rowNumber) {
      futureRows.push({ fileName, rowNumber, reason: 'in-future', detail: null });
    }
  }
  return { pastRecords, futureRows };
}

function summarizeChildren(
  targets: Iterable<ChildTarget>,
  newEntries: readonly NewEntry[],
): ImportPlan['children'] {
  const targetsByChildId = new Map([...targets].map((target) => [target.child.id, target]));
  return [...targetsByChildId.values()].map(({ child, isNew }) => ({
    child,
    isNew,
    newEntryCount: newEntries.filter(({ draft }) => draft.childId === child.id).length,
  }));
}

/** Compares `parsedImport` with the database. It writes nothing, so it runs outside the command queue. */
export async function planImport(
  { database, clock, localization }: PlanContext,
  parsedImport: ParsedImport,
  choices: ChildChoices,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { source, rowCount, notices, ignoredFileNames } = parsedImport;
  const now = clock.getNow();
  const { timeZone } = localization.getSettings();
  const targetsByKey = resolveChildTargets(parsedImport.children, choices, {
    storedChildren: await database.children.findAll(),
    now,
    today: getLocalDate(now, timeZone),
  });
  const { pastRecords, futureRows } = splitOffFutureRecords(parsedImport.records, now);
  const groups = await groupRecords(pastRecords, { source, timeZone, targetsByKey });
  const { newEntries, deletedCount } = await selectNewEntries(database, groups, onProgress);
  return {
    importId: deriveImportId(
      source,
      groups.map(({ eventKey }) => eventKey),
    ),
    source,
    rowCount,
    children: summarizeChildren(targetsByKey.values(), newEntries),
    newEntries,
    duplicateCount: pastRecords.length - newEntries.length - deletedCount,
    deletedCount,
    startRange: pastRecords.length === 0 ? null : getStartRange(pastRecords),
    skippedRows: [...parsedImport.skippedRows, ...futureRows],
    notices,
    ignoredFileNames,
  };
}
