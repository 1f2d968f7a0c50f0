import { getLocalDate, isSameLocalDate } from '../calendar';
import type { ChildActivity } from '../child-activity';
import { MS_PER_DAY } from '../duration';
import type { Entry, EntryType, MedicineDose } from '../entry';
import { formatDuration } from '../format/duration-text';
import { describeEntry, ENTRY_TYPE_LABELS, NURSING_SIDE_LABELS } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { getNextNursingSide } from '../nursing-sides';
import { isSameMedicine } from '../medicine-name';

const NONE_TEXT = 'None logged';

export interface HandOverLine {
  type: EntryType;
  label: string;
  value: string;
}

/** Returns the last dose of each medicine given in the past day or, without one, the last dose. */
function selectDoses(doses: readonly MedicineDose[], now: number): MedicineDose[] {
  const recentDoses = doses.filter(({ startAt }) => startAt > now - MS_PER_DAY);
  const lastDoses = recentDoses.filter(
    (dose) => recentDoses.find(({ name }) => isSameMedicine(name, dose.name)) === dose,
  );
  return lastDoses.length > 0 ? lastDoses : doses.slice(0, 1);
}

/** `doses` are newest first. Times are clock times, since the message is read later. */
export function getHandOverLines(
  activity: ChildActivity,
  doses: readonly MedicineDose[],
  now: number,
  formatter: Formatter,
): HandOverLine[] {
  const { lastFeed, lastDiaper, openSleep, lastCompletedSleep, openNursing } = activity;

  function formatInstant(instant: number): string {
    return isSameLocalDate(instant, now, formatter.timeZone)
      ? formatter.formatTime(instant)
      : formatter.formatDatedTime(instant);
  }

  function describeEvent(entry: Entry | null, prefix = ''): string {
    return entry
      ? `${formatInstant(entry.startAt)} · ${prefix}${describeEntry(entry, formatter)}`
      : NONE_TEXT;
  }

  function describeSleep(): string {
    if (openSleep) {
      return `Asleep since ${formatInstant(openSleep.startAt)}`;
    }
    if (!lastCompletedSleep?.endAt) {
      return NONE_TEXT;
    }
    const { startAt, endAt } = lastCompletedSleep;
    return `Woke at ${formatInstant(endAt)}, after ${formatDuration(endAt - startAt)}`;
  }

  const nextSide = openNursing ? null : getNextNursingSide(activity.lastCompletedNursing);
  const sideLines: HandOverLine[] = nextSide
    ? [{ type: 'nursing', label: 'Next side', value: NURSING_SIDE_LABELS[nextSide] }]
    : [];
  const doseValues = selectDoses(doses, now).map((dose) => describeEvent(dose));
  const feedType = lastFeed?.type ?? 'bottle';
  return [
    {
      type: feedType,
      label: 'Last feed',
      value: describeEvent(lastFeed, `${ENTRY_TYPE_LABELS[feedType]} · `),
    },
    ...sideLines,
    { type: 'sleep', label: 'Sleep', value: describeSleep() },
    { type: 'diaper', label: 'Last diaper', value: describeEvent(lastDiaper) },
    { type: 'medicine', label: 'Last medicine', value: doseValues.join('\n') || NONE_TEXT },
  ];
}

export function formatHandOverMessage(
  childName: string,
  lines: readonly HandOverLine[],
  now: number,
  formatter: Formatter,
): string {
  const date = formatter.formatDate(getLocalDate(now, formatter.timeZone), 'shortWithWeekday');
  const heading = `${childName}, as of ${date}, ${formatter.formatTime(now)}`;
  return [heading, ...lines.map(({ label, value }) => `${label}: ${value}`)].join('\n');
}
