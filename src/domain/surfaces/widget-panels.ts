import type { IsoDate } from '../calendar';
import type { ContractionSession } from '../contraction-session';
import { joinTextParts, NURSING_SIDE_LABELS } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { formatCountdown } from '../format/pregnancy-text';
import { getNextNursingSide } from '../nursing-sides';
import { getTrimester, type PregnancyProgress, type Trimester } from '../pregnancy';
import { formatAppLink } from './app-link';
import { formatClockTime } from './clock-time-text';
import type { NamedActivity } from './named-activity';

export type WidgetRowIcon =
  'nursing' | 'side' | 'bottle' | 'diaper' | 'contraction' | 'trimester' | 'calendar';

export interface WidgetRow {
  icon: WidgetRowIcon;
  label: string;
  value: string;
  url: string;
}

/**
 * One child's or the pregnancy's part of a widget. No field is nullable, because iOS stores it in
 * `UserDefaults`, which cannot hold null.
 */
export interface WidgetPanel {
  sky: 'day' | 'night';
  label: string;
  headline: string;
  caption: string;
  rows: WidgetRow[];
  /** Three lines for the rectangular Lock Screen widget. */
  lockScreenLines: string[];
  /** One line for the Lock Screen widget above the clock. */
  inlineText: string;
  url: string;
}

type TimeFormatter = (instant: number) => string;

const NO_ENTRY_TEXT = 'None yet';
const TRIMESTER_LABELS: Record<Trimester, string> = {
  first: 'First',
  second: 'Second',
  third: 'Third',
};

function formatRow({ label, value }: WidgetRow): string {
  return value === NO_ENTRY_TEXT ? `No ${label.toLowerCase()} yet` : `${label} ${value}`;
}

function createFeedRow(
  { childId, openNursing, lastFeed }: NamedActivity,
  formatTime: TimeFormatter,
): WidgetRow {
  if (openNursing) {
    const url = formatAppLink({ target: 'nursing', childId });
    return { icon: 'nursing', label: 'Nursing', value: formatTime(openNursing.startAt), url };
  }
  const url = formatAppLink({ target: 'child', childId });
  return lastFeed
    ? { icon: lastFeed.type, label: 'Fed', value: formatTime(lastFeed.startAt), url }
    : { icon: 'nursing', label: 'Feed', value: NO_ENTRY_TEXT, url };
}

/** Returns the running side during a feed, then the next side, or null when neither is known. */
function createSideRow({
  childId,
  openNursing,
  lastCompletedNursing,
}: NamedActivity): WidgetRow | null {
  const url = formatAppLink({ target: 'nursing', childId });
  if (openNursing) {
    const { activeSide } = openNursing;
    const value = activeSide === 'none' ? 'Paused' : NURSING_SIDE_LABELS[activeSide];
    return { icon: 'side', label: 'Now', value, url };
  }
  const nextSide = getNextNursingSide(lastCompletedNursing);
  return nextSide && { icon: 'side', label: 'Next', value: NURSING_SIDE_LABELS[nextSide], url };
}

function createDiaperRow(
  { childId, lastDiaper }: NamedActivity,
  formatTime: TimeFormatter,
): WidgetRow {
  const value = lastDiaper ? formatTime(lastDiaper.startAt) : NO_ENTRY_TEXT;
  return {
    icon: 'diaper',
    label: 'Diaper',
    value,
    url: formatAppLink({ target: 'diaper', childId }),
  };
}

export function createChildPanel(
  activity: NamedActivity,
  displayDate: IsoDate,
  formatter: Formatter,
): WidgetPanel {
  const { childId, childName, openSleep, lastCompletedSleep } = activity;
  const formatTime: TimeFormatter = (instant) => formatClockTime(instant, displayDate, formatter);
  const stateStartAt = openSleep?.startAt ?? lastCompletedSleep?.endAt ?? null;
  const headline = openSleep ? 'Asleep' : 'Awake';
  const feedRow = createFeedRow(activity, formatTime);
  const sideRow = createSideRow(activity);
  const diaperRow = createDiaperRow(activity, formatTime);
  return {
    sky: openSleep ? 'night' : 'day',
    label: childName,
    headline,
    caption: stateStartAt === null ? '' : `Since ${formatTime(stateStartAt)}`,
    rows: sideRow ? [feedRow, sideRow, diaperRow] : [feedRow, diaperRow],
    lockScreenLines: [
      joinTextParts([childName, headline]),
      joinTextParts([formatRow(feedRow), sideRow && formatRow(sideRow)]),
      formatRow(diaperRow),
    ],
    inlineText: joinTextParts([formatRow(feedRow), childName]),
    url: formatAppLink({ target: 'child', childId }),
  };
}

export function createSessionRow(
  session: ContractionSession,
  displayDate: IsoDate,
  formatter: Formatter,
): WidgetRow {
  const url = formatAppLink({ target: 'labor' });
  if (session.status === 'hospital') {
    return { icon: 'contraction', label: 'Now', value: 'At hospital', url };
  }
  const value = formatClockTime(session.startedAt, displayDate, formatter);
  return { icon: 'contraction', label: 'Timing', value, url };
}

function createTrimesterRow({ week }: PregnancyProgress, url: string): WidgetRow {
  return {
    icon: 'trimester',
    label: 'Trimester',
    value: TRIMESTER_LABELS[getTrimester(week)],
    url,
  };
}

/** A null `progress` leaves out the week and the countdown, for a panel that must never expire. */
export function createPregnancyPanel(
  dueDateText: string,
  progress: PregnancyProgress | null,
  sessionRow: WidgetRow | null,
): WidgetPanel {
  const url = formatAppLink({ target: 'pregnancy' });
  const headline = progress ? `Week ${progress.week}` : 'Hello';
  const caption = progress ? formatCountdown(progress) : 'Tap to update';
  const dueDateRow: WidgetRow = { icon: 'calendar', label: 'Due', value: dueDateText, url };
  const firstRow = sessionRow ?? (progress && createTrimesterRow(progress, url));
  return {
    sky: 'day',
    label: 'Pregnancy',
    headline,
    caption,
    rows: firstRow ? [firstRow, dueDateRow] : [dueDateRow],
    lockScreenLines: [headline, caption, formatRow(sessionRow ?? dueDateRow)],
    inlineText: joinTextParts([headline, caption]),
    url: sessionRow?.url ?? url,
  };
}
