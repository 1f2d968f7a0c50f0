import { Columns } from './columns';
import { type CsvRow, parseLeadingRows } from './csv-rows';
import { IMPORT_FORMATS } from './formats/import-formats';
import type { ImportFormat, TableLayout } from './import-format';
import { getDateSpelling } from './text/date-time';
import { convertToKeyword } from './text/keyword';
import { isUnitName } from './text/quantity';

export interface TableHeader {
  format: ImportFormat;
  layout: TableLayout;
  columns: Columns;
  delimiter: string;
  headerRow: CsvRow;
}

/** One recognized CSV file. */
export interface Table extends TableHeader {
  fileName: string;
  groupKey: string;
  rows: CsvRow[];
}

/** With a space after it, a separator would otherwise hide the opening quote of the next cell. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const MAXIMUM_TITLE_ROW_COUNT = 20;
const TOTAL_KEYWORDS = ['total', 'totals', 'sum'];
const DATE_PATTERN = /\d+[-/.]\d+[-/.]\d+/;
const SYMBOLS_PATTERN = /^[\s!-/:-@[-`{-~]*$/;

function findHeaderRow(rows: readonly CsvRow[], fileName: string) {
  for (const headerRow of rows.slice(0, MAXIMUM_TITLE_ROW_COUNT + 1)) {
    const columns = new Columns(headerRow.cells);
    for (const format of IMPORT_FORMATS) {
      const layout = format.findLayout(columns, fileName);
      if (layout) {
        return { format, layout, columns, headerRow };
      }
    }
  }
  return null;
}

/** A row can omit its last cell. A space before a quote means that the quote was not recognized. */
function isWellFormed({ cells }: CsvRow, headerCellCount: number): boolean {
  const missingCellCount = headerCellCount - cells.length;
  return (
    (missingCellCount === 0 || missingCellCount === 1) &&
    !cells.some((cell) => cell.startsWith(' "'))
  );
}

/**
 * Finds the first row of `text` that a format recognizes. When several delimiters produce such a
 * row, the first one that gives the most cells in well-formed rows is chosen.
 */
export function findTableHeader(text: string, fileName: string): TableHeader | null {
  let best: { header: TableHeader; cellCount: number } | null = null;
  for (const delimiter of DELIMITERS) {
    const rows = parseLeadingRows(text, delimiter);
    const header = findHeaderRow(rows, fileName);
    if (!header) {
      continue;
    }
    const { length } = header.headerRow.cells;
    const cellCount = length * rows.filter((row) => isWellFormed(row, length)).length;
    if (!best || cellCount > best.cellCount) {
      best = { header: { ...header, delimiter }, cellCount };
    }
  }
  return best?.header ?? null;
}

function isTotalRow({ cells }: CsvRow): boolean {
  const label = cells.find((cell) => cell.trim() !== '') ?? '';
  return (
    TOTAL_KEYWORDS.includes(convertToKeyword(label)) &&
    !cells.some((cell) => DATE_PATTERN.test(cell))
  );
}

function hasOnlyUnitsAndSymbols({ cells }: CsvRow): boolean {
  return cells.every((cell) => SYMBOLS_PATTERN.test(cell) || isUnitName(cell));
}

/**
 * Drops the rows that hold no data: titles, the header and its repetitions, a row of units below
 * the header, and a final row of totals or symbols.
 */
export function selectDataRows(rows: readonly CsvRow[], { headerRow }: TableHeader): CsvRow[] {
  const bodyRows = rows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > headerRow.rowNumber &&
      !headerRow.cells.every((cell, index) => cell === cells[index]),
  );
  return bodyRows.filter((row, index) => {
    const isAtEdge = index === 0 || index === bodyRows.length - 1;
    return !(isAtEdge && (isTotalRow(row) || hasOnlyUnitsAndSymbols(row)));
  });
}

/** Returns whether the last row has fewer cells than both the format and the other rows allow. */
function lacksLastCells({ rows, columns, format }: Table): boolean {
  const cellCount = rows.at(-1)?.cells.length ?? Infinity;
  const expectedCellCount = columns.getWidth() - (format.omitsLastCell ? 1 : 0);
  return (
    cellCount < expectedCellCount &&
    rows.slice(0, -1).every(({ cells }) => cells.length > cellCount)
  );
}

/** Returns whether the last cell is only the start of a time, such as "12:25" of "12:25:00 AM". */
function endsInsideTime({ rows, columns, format }: Table): boolean {
  const lastCells = rows.at(-1)?.cells ?? [];
  const index = lastCells.length - 1;
  const isTimeColumn = format.dateColumns.some((name) => columns.findAll(name)[0]?.index === index);
  const spelling = getDateSpelling(lastCells[index] ?? '');
  const previousSpelling = getDateSpelling(rows.at(-2)?.cells[index]?.trim() ?? '');
  return (
    isTimeColumn &&
    spelling !== '' &&
    spelling !== previousSpelling &&
    previousSpelling.startsWith(spelling)
  );
}

export function hasIncompleteLastRow(table: Table): boolean {
  return lacksLastCells(table) || endsInsideTime(table);
}
