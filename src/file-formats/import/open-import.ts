import type { PickedFile } from '@/services/files';

import { isBackupText } from '../backup/backup';
import { MAXIMUM_ROW_COUNT } from '../file-limits';
import { yieldToEventLoop } from '../yield-to-event-loop';
import { type CsvRow, parseCsvChunks } from './csv-rows';
import { type ImportRefusal, ImportRefusalError } from './import-refusal';
import type { ImportSource, RowLocation } from './import-result';
import { hasTableExtension, type InputFile, readInputFiles } from './input-files';
import { findTableHeader, hasIncompleteLastRow, selectDataRows, type Table } from './table';

/** The files of one selection, split into cells. Nothing in it depends on the user's answers. */
export interface ImportDocument {
  source: ImportSource;
  tables: Table[];
  /** The rows of the CSV files that no format recognizes. */
  unrecognizedRows: RowLocation[];
  ignoredFileNames: string[];
}

const DECODE_CHUNK_BYTES = 512 * 1024;
const CHUNKS_PER_YIELD = 8;
/** Title rows and a header can precede the data rows that count toward the limit. */
const NON_DATA_ROW_ALLOWANCE = 100;

/** Returns the text with "\n" line ends, or null when `bytes` is not UTF-8. */
async function decodeText(bytes: Uint8Array): Promise<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    const endOffset = offset + DECODE_CHUNK_BYTES;
    try {
      parts.push(
        decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
      );
    } catch {
      return null;
    }
    await yieldToEventLoop();
  }
  // Concatenated files keep their byte order marks, which papaparse's cursor does not count.
  return parts
    .join('')
    .replace(/\r+\n?/g, '\n')
    .replace(/^\ufeff/gm, '');
}

async function parseRows(text: string, delimiter: string, maximumRowCount: number) {
  const rows: CsvRow[] = [];
  let chunkCount = 0;
  for (const chunkRows of parseCsvChunks(text, delimiter)) {
    rows.push(...chunkRows);
    if (rows.length > maximumRowCount + NON_DATA_ROW_ALLOWANCE) {
      throw new ImportRefusalError({ code: 'too-many-rows' });
    }
    chunkCount += 1;
    if (chunkCount % CHUNKS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  return rows;
}

function assertTableIsComplete(table: Table, text: string): void {
  const { fileName, rows, layout, columns } = table;
  const columnName = layout.requiredColumns.find((name) => !columns.hasAll(name));
  if (columnName !== undefined) {
    throw new ImportRefusalError({ code: 'missing-column', fileName, columnName });
  }
  const rowNumber = rows.find(({ hasUnclosedQuote }) => hasUnclosedQuote)?.rowNumber;
  if (rowNumber !== undefined) {
    throw new ImportRefusalError({ code: 'unclosed-quote', fileName, rowNumber });
  }
  if (!text.endsWith('\n') && hasIncompleteLastRow(table)) {
    throw new ImportRefusalError({ code: 'truncated-file', fileName });
  }
}

type OpenedFile = { table: Table } | { table: null; rows: RowLocation[]; refusal: ImportRefusal };

/** A file that is not a table is returned with the refusal to use if no other file is one. */
async function openFile(file: InputFile, maximumRowCount: number): Promise<OpenedFile> {
  const { name: fileName, groupKey } = file;
  const text = await decodeText(file.bytes);
  if (text === null && hasTableExtension(fileName)) {
    throw new ImportRefusalError({ code: 'not-utf-8', fileName });
  }
  if (text === null) {
    return { table: null, rows: [], refusal: { code: 'unrecognized-file', fileName } };
  }
  if (isBackupText(text)) {
    throw new ImportRefusalError({ code: 'backup-file', fileName });
  }
  const header = findTableHeader(text, fileName);
  if (!header) {
    const csvRows = hasTableExtension(fileName) ? await parseRows(text, ',', maximumRowCount) : [];
    return {
      table: null,
      rows: csvRows.slice(1).map(({ rowNumber }) => ({ fileName, rowNumber })),
      refusal: { code: text.trim() === '' ? 'empty-file' : 'unrecognized-file', fileName },
    };
  }
  const rows = selectDataRows(await parseRows(text, header.delimiter, maximumRowCount), header);
  const table = { ...header, fileName, groupKey, rows };
  assertTableIsComplete(table, text);
  return { table };
}

/** Reads CSV and zip files and detects their format. Throws `ImportRefusalError`. */
export async function openImport(pickedFiles: readonly PickedFile[]): Promise<ImportDocument> {
  const { files, ignoredFileNames } = await readInputFiles(pickedFiles);
  const tables: Table[] = [];
  const unrecognizedRows: RowLocation[][] = [];
  let firstRefusal: ImportRefusal | null = null;
  let rowCount = 0;

  for (const file of files) {
    const openedFile = await openFile(file, MAXIMUM_ROW_COUNT - rowCount);
    rowCount += openedFile.table ? openedFile.table.rows.length : openedFile.rows.length;
    if (rowCount > MAXIMUM_ROW_COUNT) {
      throw new ImportRefusalError({ code: 'too-many-rows' });
    }
    if (openedFile.table) {
      tables.push(openedFile.table);
      continue;
    }
    firstRefusal ??= openedFile.refusal;
    unrecognizedRows.push(openedFile.rows);
    if (openedFile.rows.length === 0) {
      ignoredFileNames.push(file.name);
    }
  }

  const sources = [...new Set(tables.map(({ format }) => format.source))];
  const [source] = sources;
  if (source === undefined) {
    const fileName = pickedFiles[0]?.name ?? '';
    throw new ImportRefusalError(firstRefusal ?? { code: 'unrecognized-file', fileName });
  }
  if (sources.length > 1) {
    throw new ImportRefusalError({ code: 'mixed-sources', sources });
  }
  return { source, tables, unrecognizedRows: unrecognizedRows.flat(), ignoredFileNames };
}
