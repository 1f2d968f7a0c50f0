import Papa from 'papaparse';

import type { Entry, EntryType } from '@/domain/entry';
import type { OutgoingFile } from '@/services/files';

import { CSV_COLUMNS, CSV_FILE_NAMES } from './csv-columns';
import { type CsvContext, createCsvRow } from './csv-row';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

export interface CsvWriter {
  /** Appends `entries`, which must be of the writer's type, oldest first and not empty. */
  appendEntries: (entries: readonly Entry[]) => void;
  getFile: () => OutgoingFile;
}

export function createCsvWriter(type: EntryType, context: CsvContext): CsvWriter {
  const chunks = [BYTE_ORDER_MARK, CSV_COLUMNS[type].join(','), LINE_BREAK];
  let lastEntry: Entry | null = null;
  return {
    appendEntries(entries) {
      const rows = entries.map((entry, index) =>
        createCsvRow(entry, entries[index - 1] ?? lastEntry, context),
      );
      // A semicolon or tab is quoted too, since some spreadsheets split on it.
      const quotes = (cell: unknown): boolean => typeof cell === 'string' && /[;\t]/.test(cell);
      // papaparse concatenates cell by cell. `join` copies the result, which frees those pieces.
      chunks.push([Papa.unparse(rows, { newline: LINE_BREAK, quotes }), LINE_BREAK].join(''));
      lastEntry = entries.at(-1) ?? null;
    },
    getFile: () => ({
      name: CSV_FILE_NAMES[type],
      mimeType: 'text/csv',
      text: chunks.join(''),
    }),
  };
}
