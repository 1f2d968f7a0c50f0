import { getLocalDate } from '../calendar';
import { SECONDS_PER_MINUTE } from '../duration';
import { formatDuration } from '../format/duration-text';
import { joinTextParts } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { formatChildAge } from '../newborn/child-age';
import type { Report, ReportDay } from './report';
import { createReportSections, type ReportSection } from './report-sections';

export const NOT_LOGGED_TEXT = '–';

export interface ReportColumn {
  title: string;
  /** One cell per day. */
  cells: string[];
}

/** The report in words. The screen and the PDF only lay it out, so their figures are equal. */
export interface ReportText {
  childName: string;
  birthText: string;
  periodText: string;
  dayLabels: string[];
  feedingColumns: ReportColumn[];
  diaperAndSleepColumns: ReportColumn[];
  sections: ReportSection[];
  legend: string;
}

export function createReportText(
  report: Report,
  childName: string,
  formatter: Formatter,
): ReportText {
  const { child, days, createdAt } = report;
  const today = getLocalDate(createdAt, formatter.timeZone);
  const firstDate = days[0]?.date ?? today;
  const todayText = formatter.formatDate(today, 'shortWithYear');

  function createColumn(title: string, getCell: (day: ReportDay) => string | null): ReportColumn {
    return { title, cells: days.map((day) => getCell(day) ?? NOT_LOGGED_TEXT) };
  }

  return {
    childName,
    birthText: joinTextParts([
      `Born ${formatter.formatDate(child.birthDate, 'longWithYear')}`,
      child.birthDate < today ? formatChildAge(child.birthDate, today) : null,
    ]),
    periodText:
      firstDate === today
        ? todayText
        : `${formatter.formatDate(firstDate, 'short')} to ${todayText}`,
    dayLabels: days.map(({ date }) => formatter.formatDate(date, 'shortWithWeekday')),
    feedingColumns: [
      createColumn('Feeds', ({ feedCount }) => (feedCount > 0 ? String(feedCount) : null)),
      createColumn('Nursing', ({ nursingSeconds }) =>
        nursingSeconds > 0 ? `${Math.floor(nursingSeconds / SECONDS_PER_MINUTE)} min` : null,
      ),
      createColumn('Bottle', ({ bottleMl }) =>
        bottleMl > 0 ? formatter.formatVolume(bottleMl) : null,
      ),
      createColumn('Longest gap', ({ longestFeedGapMs }) =>
        longestFeedGapMs === null ? null : formatDuration(longestFeedGapMs),
      ),
    ],
    diaperAndSleepColumns: [
      createColumn('Wet', (day) => (day.diaperCount > 0 ? String(day.wetCount) : null)),
      createColumn('Dirty', (day) => (day.diaperCount > 0 ? String(day.dirtyCount) : null)),
      createColumn('Sleep', ({ sleepMs }) => (sleepMs > 0 ? formatDuration(sleepMs) : null)),
    ],
    sections: createReportSections(report, formatter),
    legend: `The last day counts until ${formatter.formatTime(createdAt)}. A dash means nothing was logged. A gap runs from the start of one feed to the start of the next, and belongs to the day it ends. A diaper that was both counts as wet and as dirty.`,
  };
}
