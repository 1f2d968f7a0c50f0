import type { RowLocation } from '@/file-formats/import/import-result';

import { groupItems } from './group-items';

export interface ListedRow extends RowLocation {
  detail?: string | null;
}

/** The rows of one file that have the same detail. */
export interface RowListLine {
  fileName: string;
  detail: string | null;
  /** "Row 3" or "Rows 3, 7–12" */
  rowsText: string;
}

const MAXIMUM_DETAIL_LENGTH = 60;

function formatRowNumbers(rowNumbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const rowNumber of rowNumbers) {
    const range = ranges.at(-1);
    if (range?.last === rowNumber - 1) {
      range.last = rowNumber;
    } else {
      ranges.push({ first: rowNumber, last: rowNumber });
    }
  }
  const texts = ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  return `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${texts.join(', ')}`;
}

function shortenDetail(detail: string): string {
  return detail.length > MAXIMUM_DETAIL_LENGTH
    ? `${detail.slice(0, MAXIMUM_DETAIL_LENGTH)}…`
    : detail;
}

export function createRowListLines(rows: readonly ListedRow[]): RowListLine[] {
  const groups = groupItems(rows, ({ fileName, detail }) => `${fileName}\n${detail ?? ''}`);
  return [...groups.values()].map((group) => ({
    fileName: group[0].fileName,
    detail: group[0].detail ? shortenDetail(group[0].detail) : null,
    rowsText: formatRowNumbers(group.map(({ rowNumber }) => rowNumber)),
  }));
}
