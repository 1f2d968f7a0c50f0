import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '@/domain/duration';
import type { DiaperKind, EntryDraft, EntryType } from '@/domain/entry';
import { roundToDecimals } from '@/domain/units';
import type { ParsedImport } from '@/file-formats/import/import-result';

const DECIMAL_COUNT = 3;

function sumValues(values: readonly (number | null)[], divisor = 1): number {
  const sum = values.reduce<number>((total, value) => total + (value ?? 0), 0);
  return roundToDecimals(sum / divisor, DECIMAL_COUNT);
}

/** Returns plain sums over all children: overlapping sleeps and identical rows count in full. */
export function getImportTotals({ source, rowCount, skippedRows, records }: ParsedImport) {
  function selectDrafts<Type extends EntryType>(type: Type) {
    return records
      .map(({ draft }) => draft)
      .filter((draft): draft is Extract<EntryDraft, { type: Type }> => draft.type === type);
  }
  function countDiapers(kind: DiaperKind): number {
    return selectDrafts('diaper').filter((diaper) => diaper.kind === kind).length;
  }
  const sleepDurationsMs = selectDrafts('sleep').map(
    ({ startAt, endAt }) => (endAt ?? startAt) - startAt,
  );
  const feeds = selectDrafts('nursing');
  const bottles = selectDrafts('bottle');
  const pumps = selectDrafts('pump');

  return {
    source,
    rowCount,
    skippedRowCount: skippedRows.length,
    sleep: {
      count: sleepDurationsMs.length,
      totalMinutes: sumValues(sleepDurationsMs, MS_PER_MINUTE),
    },
    nursing: {
      count: feeds.length,
      leftMinutes: sumValues(
        feeds.map(({ leftSeconds }) => leftSeconds),
        SECONDS_PER_MINUTE,
      ),
      rightMinutes: sumValues(
        feeds.map(({ rightSeconds }) => rightSeconds),
        SECONDS_PER_MINUTE,
      ),
    },
    bottle: { count: bottles.length, totalMl: sumValues(bottles.map(({ amountMl }) => amountMl)) },
    pump: { count: pumps.length, totalMl: sumValues(pumps.map(({ totalMl }) => totalMl)) },
    diaper: {
      wetCount: countDiapers('wet'),
      dirtyCount: countDiapers('dirty'),
      bothCount: countDiapers('both'),
    },
    growthCount: selectDrafts('growth').length,
    medicineCount: selectDrafts('medicine').length,
    temperatureCount: selectDrafts('temperature').length,
  };
}
