import type { EntryDraft } from '@/domain/entry';
import { validateEntryValues, VOLUME_RANGE_ML } from '@/domain/entry-validation';

import { type EntryValues, SkippedRowError } from './import-format';
import type { NoticeCode, SkipReason, SourceChild } from './import-result';
import { Row } from './row';
import type { TableSettings } from './table-settings';

export type RowResult =
  | {
      isSkipped: false;
      child: SourceChild;
      drafts: EntryDraft[];
      entryId: string | null;
      noticeCodes: NoticeCode[];
    }
  | { isSkipped: true; reason: SkipReason; detail: string | null };

const NOTE_KEYWORDS = ['note', 'notes'];

function createDraft(values: EntryValues, childKey: string, note: string | null): EntryDraft {
  switch (values.type) {
    case 'contraction':
    case 'pump':
      return { ...values, childId: null, note };
    default:
      return { ...values, childId: childKey, note };
  }
}

function getVolumeMl(draft: EntryDraft): number | null {
  if (draft.type === 'pump') {
    return draft.totalMl;
  }
  return draft.type === 'bottle' ? draft.amountMl : null;
}

function findSkipReason(draft: EntryDraft): SkipReason | null {
  const [issue] = validateEntryValues(draft);
  switch (issue?.code) {
    case undefined:
      return null;
    case 'before-start':
      return 'ends-before-start';
    case 'required':
      return 'missing-value';
    case 'too-long':
      return 'text-too-long';
    default:
      return (getVolumeMl(draft) ?? 0) > VOLUME_RANGE_ML.maximum
        ? 'volume-too-large'
        : 'out-of-range';
  }
}

/** Joins the cells into which an unquoted delimiter has split a note in the last column. */
function alignCells(cells: readonly string[], { table }: TableSettings): readonly string[] {
  const width = table.headerRow.cells.length;
  if (cells.slice(width).every((cell) => cell.trim() === '')) {
    return cells;
  }
  const lastColumn = table.columns.namedColumns.at(-1);
  if (!lastColumn || !NOTE_KEYWORDS.includes(lastColumn.keyword)) {
    throw new SkippedRowError('extra-cells');
  }
  const { index } = lastColumn;
  return [...cells.slice(0, index), cells.slice(index).join(table.delimiter)];
}

function readValidDrafts(cells: readonly string[], settings: TableSettings): RowResult {
  const { format, layout } = settings.table;
  const row = new Row(alignCells(cells, settings), settings);
  const allValues = layout.readEntries(row);
  const child = format.readChild(row);
  const note = format.readNote(row) || null;
  const allDrafts = allValues.map((values) => createDraft(values, child.key, note));
  const skipReasons = allDrafts.map(findSkipReason);
  const drafts = allDrafts.filter((_, index) => skipReasons[index] === null);
  const [firstSkipReason] = skipReasons;
  if (drafts.length === 0 && firstSkipReason) {
    throw new SkippedRowError(firstSkipReason);
  }
  if (drafts.length < allDrafts.length) {
    row.addNotice('value-dropped');
  }
  const entryId = format.readEntryId?.(row) ?? null;
  return { isSkipped: false, child, drafts, entryId, noticeCodes: [...new Set(row.noticeCodes)] };
}

/** Returns the drafts of one row, each of which passes `validateEntryValues`, or why it has none. */
export function readRow(cells: readonly string[], settings: TableSettings): RowResult {
  try {
    return readValidDrafts(cells, settings);
  } catch (error) {
    if (error instanceof SkippedRowError) {
      return { isSkipped: true, reason: error.reason, detail: error.detail };
    }
    throw error;
  }
}
