import type { ImportRecord } from '@/file-formats/import/import-result';

/** The starts of the earliest and the latest of several entries. */
export interface StartRange {
  firstAt: number;
  lastAt: number;
}

/** `records` must not be empty. */
export function getStartRange(records: readonly ImportRecord[]): StartRange {
  const startTimes = records.map(({ draft }) => draft.startAt);
  return {
    firstAt: startTimes.reduce((earliest, startAt) => Math.min(earliest, startAt)),
    lastAt: startTimes.reduce((latest, startAt) => Math.max(latest, startAt)),
  };
}
