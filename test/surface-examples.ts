import type { AppData } from '@/domain/app-data';
import { createFormatter } from '@/domain/format/formatter';
import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { Reminder } from '@/domain/surfaces/reminder-schedule';
import { deriveSystemSurfaces } from '@/domain/surfaces/system-surfaces';
import { findWidgetContent, type WidgetContent } from '@/domain/surfaces/widget-timeline';

import { createChildActivity } from './child-activity';
import {
  createBottleFeed,
  createChild,
  createDiaper,
  createNursingFeed,
  createProfile,
  createSleep,
} from './factories';
import { DEFAULT_LOCALE_SETTINGS } from './fake-localization';
import { DEFAULT_NOW, parseInstant } from './instants';

export function createTimer(overrides: Partial<OngoingTimer> = {}): OngoingTimer {
  return {
    id: 'sleep-1',
    activity: 'sleep',
    title: 'Noa is asleep',
    detail: 'Since 1:23 PM',
    clock: { status: 'running', zeroAt: parseInstant('2027-01-11T13:23') },
    url: 'newborn://child?childId=child-1',
    isAlwaysDark: false,
    ...overrides,
  };
}

export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'feed-1',
    fireAt: parseInstant('2027-01-11T16:00'),
    title: '3 h since Noa’s last feed',
    body: 'It began at 1:00 PM.',
    url: 'newborn://child?childId=child-1',
    ...overrides,
  };
}

export function createAppData(overrides: Partial<AppData> = {}): AppData {
  const emptyData = { children: [], activities: [], currentSession: null, contractions: [] };
  return { profile: createProfile(), ...emptyData, ...overrides };
}

export const DEFAULT_FORMATTER = createFormatter(DEFAULT_LOCALE_SETTINGS, createProfile());

function deriveWidgetContent(overrides: Partial<AppData>): WidgetContent {
  const surfaces = deriveSystemSurfaces(createAppData(overrides), DEFAULT_FORMATTER, DEFAULT_NOW);
  return findWidgetContent(surfaces.widgetTimeline, DEFAULT_NOW);
}

const nursingFeed = createNursingFeed({ startAt: parseInstant('2027-01-11T11:10') });
const noaActivity = createChildActivity({
  lastFeed: nursingFeed,
  lastCompletedNursing: nursingFeed,
  lastCompletedSleep: createSleep({ startAt: parseInstant('2027-01-11T12:30') }),
  lastDiaper: createDiaper({ startAt: parseInstant('2027-01-11T13:35') }),
});
const eliActivity = createChildActivity({
  childId: 'child-2',
  lastFeed: createBottleFeed({ startAt: parseInstant('2027-01-11T12:40') }),
  openSleep: createSleep({ startAt: parseInstant('2027-01-11T13:23'), endAt: null }),
  lastDiaper: createDiaper({ startAt: parseInstant('2027-01-10T22:50') }),
});

export const WIDGET_CONTENTS = {
  neutral: deriveWidgetContent({}),
  pregnancy: deriveWidgetContent({ profile: createProfile({ dueDate: '2027-03-22' }) }),
  newborn: deriveWidgetContent({
    profile: createProfile({ stage: 'newborn' }),
    children: [createChild()],
    activities: [noaActivity],
  }),
  /** The second twin is selected. */
  twins: deriveWidgetContent({
    profile: createProfile({ stage: 'newborn', selectedChildId: 'child-2' }),
    children: [createChild(), createChild({ id: 'child-2', name: 'Eli' })],
    activities: [noaActivity, eliActivity],
  }),
};
