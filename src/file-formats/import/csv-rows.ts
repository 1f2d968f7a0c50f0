import Papa from 'papaparse';

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  /** A quoted cell runs to the end of the text, or has absorbed the rows that follow it. */
  hasUnclosedQuote: boolean;
}

/** On Hermes, papaparse's time grows quadratically with the length of its input. */
const CHUNK_LENGTH = 16_384;

function hasUnclosedQuote({ data, errors }: Papa.ParseStepResult<string[]>): boolean {
  const spansLines = errors.length > 0 && data.some((cell) => cell.includes('\n'));
  return spansLines || errors.some(({ code }) => code === 'MissingQuotes');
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
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text.slice(startIndex, startIndex + chunkLength), {
      delimiter,
      newline: '\n',
      step: (result) => results.push(result),
    });
    const isLastChunk = startIndex + chunkLength >= text.length;
    // The last row of any other chunk may be incomplete, so the next chunk starts with it.
    const completeResults = isLastChunk ? results : results.slice(0, -1);
    const lastResult = completeResults.at(-1);
    if (!lastResult && !isLastChunk) {
      chunkLength *= 2;
      continue;
    }
    const rows = completeResults.map((result, index) => ({
      rowNumber: rowCount + index + 1,
      cells: result.data,
      hasUnclosedQuote: hasUnclosedQuote(result),
    }));
    yield rows.filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
    rowCount += rows.length;
    startIndex = isLastChunk || !lastResult ? text.length : startIndex + lastResult.meta.cursor;
    chunkLength = CHUNK_LENGTH;
  }
}

/** Returns the non-blank rows at the start of `text`. The last one may be incomplete. */
export function parseLeadingRows(text: string, delimiter: string): CsvRow[] {
  return [...parseCsvChunks(text.slice(0, CHUNK_LENGTH), delimiter)].flat();
}
