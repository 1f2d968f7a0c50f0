import type { IsoDate } from '../calendar';
import type { ContractionSession } from '../contraction-session';
import { DIAPER_KIND_LABELS, NURSING_SIDE_LABELS } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { formatCountdown } from '../format/pregnancy-text';
import { getNextNursingSide } from '../nursing-sides';
import { getPregnancyProgress } from '../pregnancy';
import { formatAppLink } from './app-link';
import { formatClockTime } from './clock-time-text';
import type { NamedActivity } from './named-activity';

export type WidgetRowIcon = 'nursing' | 'side' | 'bottle' | 'diaper' | 'contraction' | 'calendar';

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
  url: string;
}

const NO_ENTRY_TEXT = 'None yet';

function createFeedRows(
  { childId, openNursing, lastFeed, lastCompletedNursing }: NamedActivity,
  formatTime: (instant: number) => string,
): WidgetRow[] {
  const nursingUrl = formatAppLink({ target: 'nursing', childId });
  if (openNursing) {
    const { activeSide, startAt } = openNursing;
    const side = activeSide === 'none' ? 'Paused' : NURSING_SIDE_LABELS[activeSide];
    return [
      { icon: 'nursing', label: 'Nursing', value: formatTime(startAt), url: nursingUrl },
      { icon: 'side', label: 'Side', value: side, url: nursingUrl },
    ];
  }
  const feedRow: WidgetRow = {
    icon: lastFeed?.type === 'bottle' ? 'bottle' : 'nursing',
    label: lastFeed ? 'Fed' : 'Feed',
    value: lastFeed ? formatTime(lastFeed.startAt) : NO_ENTRY_TEXT,
    url: formatAppLink({ target: 'child', childId }),
  };
  const nextSide = getNextNursingSide(lastCompletedNursing);
  if (nextSide === null) {
    return [feedRow];
  }
  const value = NURSING_SIDE_LABELS[nextSide];
  return [feedRow, { icon: 'side', label: 'Next side', value, url: nursingUrl }];
}

export function createChildPanel(
  activity: NamedActivity,
  displayDate: IsoDate,
  formatter: Formatter,
): WidgetPanel {
  const { childId, childName, openSleep, lastCompletedSleep, lastDiaper } = activity;
  const formatTime = (instant: number) => formatClockTime(instant, displayDate, formatter);
  const stateStartAt = openSleep?.startAt ?? lastCompletedSleep?.endAt ?? null;
  const diaperRow: WidgetRow = {
    icon: 'diaper',
    label: lastDiaper ? DIAPER_KIND_LABELS[lastDiaper.kind] : 'Diaper',
    value: lastDiaper ? formatTime(lastDiaper.startAt) : NO_ENTRY_TEXT,
    url: formatAppLink({ target: 'diaper', childId }),
  };
  return {
    sky: openSleep ? 'night' : 'day',
    label: childName,
    headline: openSleep ? 'Asleep' : 'Awake',
    caption: stateStartAt === null ? '' : `Since ${formatTime(stateStartAt)}`,
    rows: [...createFeedRows(activity, formatTime), diaperRow],
    url: formatAppLink({ target: 'child', childId }),
  };
}

function createSessionRow(
  session: ContractionSession,
  displayDate: IsoDate,
  formatter: Formatter,
): WidgetRow {
  const url = formatAppLink({ target: 'labor' });
  if (session.status === 'hospital') {
    return { icon: 'contraction', label: 'Labor', value: 'At hospital', url };
  }
  const value = formatClockTime(session.startedAt, displayDate, formatter);
  return { icon: 'contraction', label: 'Timing since', value, url };
}

export function createPregnancyPanel(
  dueDate: IsoDate,
  session: ContractionSession | null,
  displayDate: IsoDate,
  formatter: Formatter,
): WidgetPanel {
  const progress = getPregnancyProgress(dueDate, displayDate);
  const dueDateRow: WidgetRow = {
    icon: 'calendar',
    label: 'Due',
    value: formatter.formatDate(dueDate, 'short'),
    url: formatAppLink({ target: 'pregnancy' }),
  };
  return {
    sky: 'day',
    label: 'Pregnancy',
    headline: `Week ${progress.week}`,
    caption: formatCountdown(progress),
    rows: session ? [createSessionRow(session, displayDate, formatter), dueDateRow] : [dueDateRow],
    url: formatAppLink({ target: session ? 'labor' : 'pregnancy' }),
  };
}

/** Replaces the countdown, which would become stale, after the last day of a timeline. */
export function removeCountdown(pregnancyPanel: WidgetPanel): WidgetPanel {
  return { ...pregnancyPanel, headline: 'Expecting', caption: 'Tap to update' };
}
