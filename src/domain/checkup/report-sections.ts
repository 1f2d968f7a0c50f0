import { getLocalDate } from '../calendar';
import type { EntryType, MedicineDose } from '../entry';
import { formatCount } from '../format/count-text';
import { describeEntry } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { describeChangeFromBirth } from './growth';
import type { Report } from './report';

/** Three sections of this many items and a 14-day table fill one printed page. */
const MAXIMUM_ITEM_COUNT = 6;

export interface ReportItem {
  time: string;
  value: string;
  detail: string | null;
  note: string | null;
}

export interface ReportSection {
  type: EntryType;
  title: string;
  items: ReportItem[];
  /** Says that the section is empty or shortened; otherwise null. */
  remark: string | null;
}

/** Returns the last of `items` that fit, always including `requiredItem`, in their order. */
function selectItems<T>(items: readonly T[], requiredItem: T | undefined): T[] {
  const latestItems = items.slice(-MAXIMUM_ITEM_COUNT);
  return requiredItem === undefined || latestItems.includes(requiredItem)
    ? latestItems
    : [requiredItem, ...latestItems.slice(1)];
}

function getRemark(itemCount: number, shownText: string): string | null {
  if (itemCount === 0) {
    return 'None logged.';
  }
  const omittedCount = itemCount - MAXIMUM_ITEM_COUNT;
  return omittedCount > 0 ? `${shownText}; ${omittedCount} more in the app.` : null;
}

function createWeightSection(
  { weights, birthWeight }: Report,
  formatter: Formatter,
): ReportSection {
  const points =
    birthWeight && !weights.includes(birthWeight) ? [birthWeight, ...weights] : weights;
  return {
    type: 'growth',
    title: 'Weight',
    items: selectItems(points, birthWeight ?? undefined).map((point) => ({
      time: formatter.formatDate(
        getLocalDate(point.entry.startAt, formatter.timeZone),
        'shortWithYear',
      ),
      value: formatter.formatWeight(point.value),
      detail: describeChangeFromBirth(point, birthWeight, 'weightGrams', formatter),
      note: point.entry.note,
    })),
    remark: getRemark(points.length, 'The latest are shown'),
  };
}

/** Returns the last dose of each name and dose pair, oldest first, with the number of doses. */
function groupDoses(
  doses: readonly MedicineDose[],
): { lastDose: MedicineDose; doseCount: number }[] {
  const groups = new Map<string, { lastDose: MedicineDose; doseCount: number }>();
  for (const dose of doses) {
    const key = JSON.stringify([dose.name, dose.dose]).toLowerCase();
    groups.set(key, { lastDose: dose, doseCount: (groups.get(key)?.doseCount ?? 0) + 1 });
  }
  return [...groups.values()].sort(
    (first, second) => first.lastDose.startAt - second.lastDose.startAt,
  );
}

function createMedicineSection({ medicineDoses }: Report, formatter: Formatter): ReportSection {
  const groups = groupDoses(medicineDoses);
  return {
    type: 'medicine',
    title: 'Medicine, last given',
    items: selectItems(groups, undefined).map(({ lastDose, doseCount }) => ({
      time: formatter.formatDatedTime(lastDose.startAt),
      value: describeEntry(lastDose, formatter),
      detail: `${formatCount(doseCount, 'dose')} in this period`,
      note: lastDose.note,
    })),
    remark: getRemark(groups.length, 'The latest are shown'),
  };
}

function createTemperatureSection({ temperatures }: Report, formatter: Formatter): ReportSection {
  const highestCelsius = Math.max(...temperatures.map((reading) => reading.temperatureCelsius));
  const highest = temperatures.find((reading) => reading.temperatureCelsius === highestCelsius);
  return {
    type: 'temperature',
    title: 'Temperature',
    items: selectItems(temperatures, highest).map((reading) => ({
      time: formatter.formatDatedTime(reading.startAt),
      value: describeEntry(reading, formatter),
      detail: reading === highest && temperatures.length > 1 ? 'Highest' : null,
      note: reading.note,
    })),
    remark: getRemark(temperatures.length, 'The highest and the latest are shown'),
  };
}

export function createReportSections(report: Report, formatter: Formatter): ReportSection[] {
  return [
    createWeightSection(report, formatter),
    createMedicineSection(report, formatter),
    createTemperatureSection(report, formatter),
  ];
}
