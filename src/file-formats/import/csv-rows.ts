import Papa from 'papaparse';

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  /** A quoted cell runs to the end of the text, or has absorbed the rows that follow it. */
  hasUnclosedQuote: boolean;
}

/** On Hermes, papaparse's time grows quadratically with the length of its input. */
const CHUNK_LENGTH = 16_384;

interface ParsedRow extends Omit<CsvRow, 'rowNumber'> {
  /** The index in the chunk at which the next row starts. */
  endIndex: number;
}

function parseRows(text: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const spansLines = errors.length > 0 && cells.some((cell) => cell.includes('\n'));
      const hasUnclosedQuote = spansLines || errors.some(({ code }) => code === 'MissingQuotes');
      rows.push({ cells, hasUnclosedQuote, endIndex: meta.cursor });
    },
  });
  return rows;
}

/**
 * Returns the first rows of `chunk` that are certain to be complete. In an export that does not
 * escape quotes, the note `"5""` looks unclosed. Its line is then parsed alone and ends the result.
 */
function parseChunk(chunk: string, delimiter: string, isLastChunk: boolean): ParsedRow[] {
  const rows = parseRows(chunk, delimiter).slice(0, isLastChunk ? undefined : -1);
  const unclosedIndex = rows.findIndex(({ hasUnclosedQuote }) => hasUnclosedQuote);
  if (unclosedIndex === -1) {
    return rows;
  }
  const lineStartIndex = rows[unclosedIndex - 1]?.endIndex ?? 0;
  const lineEndIndex = chunk.indexOf('\n', lineStartIndex);
  const line = lineEndIndex === -1 ? '' : chunk.slice(lineStartIndex, lineEndIndex);
  const [lineRow] = line.endsWith('""') ? parseRows(`${line}"`, delimiter) : [];
  return lineRow
    ? [...rows.slice(0, unclosedIndex), { ...lineRow, endIndex: lineEndIndex + 1 }]
    : rows;
}

/**
 * Yields the non-blank rows of `text`, one chunk at a time. Lines must end in "\n". The chunks are
 * cut here because papaparse's `chunkSize` option copies the remaining text for each chunk.
 */
export function* parseCsvChunks(text: string, delimiter: string): Generator<CsvRow[], void> {
  let startIndex = 0;
  let chunkLength = CHUNK_LENGTH;
  let rowCount = 0;

  while (startIndex < text.length) {
    const endIndex = startIndex + chunkLength;
    const isLastChunk = endIndex >= text.length;
    const rows = parseChunk(text.slice(startIndex, endIndex), delimiter, isLastChunk);
    const parsedLength = rows.at(-1)?.endIndex ?? 0;
    if (parsedLength === 0 && isLastChunk) {
      return;
    }
    yield rows
      .map(({ cells, hasUnclosedQuote }, index) => ({
        rowNumber: rowCount + index + 1,
        cells,
        hasUnclosedQuote,
      }))
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
    rowCount += rows.length;
    startIndex += parsedLength;
    // A row that is longer than the chunk is parsed again in a longer one.
    chunkLength = parsedLength === 0 ? chunkLength * 2 : CHUNK_LENGTH;
  }
}

/** Returns the non-blank rows at the start of `text`. The last one may be incomplete. */
export function parseLeadingRows(text: string, delimiter: string): CsvRow[] {
  return [...parseCsvChunks(text.slice(0, CHUNK_LENGTH), delimiter)].flat();
}
