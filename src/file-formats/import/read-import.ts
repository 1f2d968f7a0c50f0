import type { ProgressListener } from '../run-batches';
import { yieldToEventLoop } from '../yield-to-event-loop';
import { resolveDateOrders } from './date-orders';
import { ImportRefusalError } from './import-refusal';
import type {
  FileAnswers,
  FileQuestion,
  ParsedImport,
  ReadOutcome,
  SourceChild,
} from './import-result';
import type { ImportDocument } from './open-import';
import { readRow } from './read-row';
import { TableSettings } from './table-settings';

export interface ReadOptions {
  /** The zone of times that have no zone of their own. */
  timeZone: string;
  answers: FileAnswers;
  onProgress?: ProgressListener;
}

const ROWS_PER_YIELD = 500;

/**
 * Returns the children that have records. A child that is only described, as in Baby Buddy's
 * child.csv, gives its details to the child with the same name, or to the only child.
 */
function selectChildren(
  children: readonly SourceChild[],
  { records }: ParsedImport,
): SourceChild[] {
  const usedKeys = new Set(records.map(({ draft }) => draft.childId));
  const usedChildren = children.filter(({ key }) => usedKeys.has(key));
  const describedChildren = children.filter(({ key }) => !usedKeys.has(key));
  return usedChildren.map((child) => {
    const isOnlyPair = children.length === 2 && child.name === null;
    const description = describedChildren.find(
      ({ name, birthDate }) => birthDate !== null && (isOnlyPair || name === child.name),
    );
    return mergeChildDetails(child, description);
  });
}

function mergeChildDetails(child: SourceChild, other: SourceChild | undefined): SourceChild {
  return {
    key: child.key,
    name: child.name ?? other?.name ?? null,
    birthDate: child.birthDate ?? other?.birthDate ?? null,
  };
}

/** Refuses a table in which no time can be read, since that has one cause for all its rows. */
function assertSomeTimeIsReadable({ table }: TableSettings, { skippedRows }: ParsedImport): void {
  const { fileName, rows } = table;
  const unreadableRows = skippedRows
    .slice(-rows.length)
    .filter((row) => row.fileName === fileName && row.reason === 'unreadable-time' && row.detail);
  const [firstRow] = unreadableRows;
  if (firstRow?.detail && unreadableRows.length === rows.length) {
    const { rowNumber, detail: text } = firstRow;
    throw new ImportRefusalError({ code: 'unreadable-times', fileName, rowNumber, text });
  }
}

/** Keeps the first date order question, whose answer applies to all files, and every unit question. */
function selectQuestions(questions: readonly FileQuestion[]): FileQuestion[] {
  const dateOrderQuestions = questions.filter(({ kind }) => kind === 'date-order');
  return [...dateOrderQuestions.slice(0, 1), ...questions.filter(({ kind }) => kind === 'unit')];
}

/**
 * Converts the rows of `document` to records, or returns the questions that `options.answers` must
 * answer first. The result does not depend on the current time. Throws `ImportRefusalError`.
 */
export async function readImport(
  document: ImportDocument,
  options: ReadOptions,
): Promise<ReadOutcome> {
  const { source, tables, unrecognizedRows, ignoredFileNames } = document;
  const { timeZone, answers, onProgress } = options;
  const dateOrders = await resolveDateOrders(tables, answers.dateOrder);
  const tableRowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  const parsedImport: ParsedImport = {
    source,
    rowCount: tableRowCount + unrecognizedRows.length,
    records: [],
    children: [],
    skippedRows: unrecognizedRows.map((row) => ({
      ...row,
      reason: 'unrecognized-file',
      detail: null,
    })),
    notices: [],
    ignoredFileNames,
  };
  const childrenByKey = new Map<string, SourceChild>();
  const questions: FileQuestion[] = [];
  let readRowCount = 0;

  for (const [tableIndex, table] of tables.entries()) {
    const settings = new TableSettings(table, timeZone, dateOrders[tableIndex] ?? null, answers);
    const { fileName } = table;
    for (const { cells, rowNumber } of table.rows) {
      const result = readRow(cells, settings);
      if (result.isSkipped) {
        const { reason, detail } = result;
        parsedImport.skippedRows.push({ fileName, rowNumber, reason, detail });
      } else {
        const { child, drafts, entryId, noticeCodes } = result;
        childrenByKey.set(
          child.key,
          mergeChildDetails(childrenByKey.get(child.key) ?? child, child),
        );
        parsedImport.records.push(
          ...drafts.map((draft) => ({ fileName, rowNumber, draft, entryId })),
        );
        parsedImport.notices.push(...noticeCodes.map((code) => ({ fileName, rowNumber, code })));
      }
      readRowCount += 1;
      if (readRowCount % ROWS_PER_YIELD === 0) {
        onProgress?.(readRowCount / tableRowCount);
        await yieldToEventLoop();
      }
    }
    assertSomeTimeIsReadable(settings, parsedImport);
    questions.push(...settings.questions);
  }

  if (questions.length > 0) {
    return { status: 'needs-answers', questions: selectQuestions(questions) };
  }
  const children = selectChildren([...childrenByKey.values()], parsedImport);
  return { status: 'parsed', parsedImport: { ...parsedImport, children } };
}
