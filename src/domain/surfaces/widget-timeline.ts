import type { AppData } from '../app-data';
import { addDays, getStartOfDay, type IsoDate } from '../calendar';
import { DAYS_PER_WEEK } from '../duration';
import type { Formatter } from '../format/formatter';
import { getPregnancyProgress } from '../pregnancy';
import type { Profile } from '../profile';
import { getNamedActivities } from './named-activity';
import {
  createChildPanel,
  createPregnancyPanel,
  createSessionRow,
  type WidgetPanel,
} from './widget-panels';

/** WidgetKit renders every entry in advance under a memory limit, so the timeline is bounded. */
const COUNTDOWN_DAY_COUNT = 120;

export interface WidgetContent {
  /** The pregnancy, then the children in display order. Empty when there is neither. */
  panels: WidgetPanel[];
  /** The panel that Home shows. A widget with room for fewer panels includes this one. */
  selectedPanelIndex: number;
  isAlwaysDark: boolean;
}

export interface WidgetTimelineEntry {
  /** A local midnight. The entry applies until the next entry starts; the last one never expires. */
  startAt: number;
  content: WidgetContent;
}

export const EMPTY_WIDGET_CONTENT: WidgetContent = {
  panels: [],
  selectedPanelIndex: 0,
  isAlwaysDark: false,
};

/** Returns one entry for each day from `today` until the content no longer depends on the date. */
export function deriveWidgetTimeline(
  data: AppData,
  profile: Profile,
  formatter: Formatter,
  today: IsoDate,
): WidgetTimelineEntry[] {
  const { currentSession } = data;
  const activities = getNamedActivities(data);
  const dueDate = profile.stage === 'newborn' ? null : profile.dueDate;
  const dueDateText = dueDate === null ? '' : formatter.formatDate(dueDate, 'short');
  const lastDayIndex = dueDate === null ? DAYS_PER_WEEK : COUNTDOWN_DAY_COUNT;

  // A child's panel shows dates instead of weekdays after a week, and is constant from then on.
  const childPanelsByDayIndex = Array.from({ length: DAYS_PER_WEEK + 1 }, (_, dayIndex) =>
    activities.map((activity) => createChildPanel(activity, addDays(today, dayIndex), formatter)),
  );

  function createPanels(dayIndex: number): WidgetPanel[] {
    const childPanels = childPanelsByDayIndex[Math.min(dayIndex, DAYS_PER_WEEK)] ?? [];
    if (dueDate === null) {
      return childPanels;
    }
    const date = addDays(today, dayIndex);
    const progress = dayIndex === lastDayIndex ? null : getPregnancyProgress(dueDate, date);
    const sessionRow = currentSession && createSessionRow(currentSession, date, formatter);
    return [createPregnancyPanel(dueDateText, progress, sessionRow), ...childPanels];
  }

  const childIndex = activities.findIndex(({ childId }) => childId === profile.selectedChildId);
  const selectedPanelIndex = dueDate === null ? Math.max(0, childIndex) : childIndex + 1;
  return Array.from({ length: lastDayIndex + 1 }, (_, dayIndex) => ({
    startAt: getStartOfDay(addDays(today, dayIndex), formatter.timeZone),
    content: {
      panels: createPanels(dayIndex),
      selectedPanelIndex,
      isAlwaysDark: profile.theme === 'dark',
    },
  }));
}

/** Returns the content that applies at `now`, or the first if the clock has moved before it. */
export function findWidgetContent(
  timeline: readonly WidgetTimelineEntry[],
  now: number,
): WidgetContent {
  const entry = timeline.filter(({ startAt }) => startAt <= now).at(-1) ?? timeline[0];
  return entry?.content ?? EMPTY_WIDGET_CONTENT;
}
