import { addDays, getLocalDate } from '@/domain/calendar';
import type { Child } from '@/domain/child';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import type { Contraction, Entry } from '@/domain/entry';
import type { LocaleSettings } from '@/domain/locale-settings';
import { createDefaultProfile, type Profile } from '@/domain/profile';

import type { StoredData } from '../stored-data';
import { generateHistory } from './generate-history';

interface ScenarioContext {
  now: number;
  localeSettings: LocaleSettings;
}

const CHILD_NAMES = ['Noa', 'Eli'];
const SESSION_ID = 'sample-session';
/** Seconds since the start, then the duration in seconds. */
const LABOR_CONTRACTIONS = [
  [1500, 55],
  [1135, 58],
  [800, 61],
  [490, 64],
  [138, 68],
] as const;

function getToday({ now, localeSettings }: ScenarioContext): string {
  return getLocalDate(now, localeSettings.timeZone);
}

function createPregnantProfile(context: ScenarioContext, remainingDayCount: number): Profile {
  const dueDate = addDays(getToday(context), remainingDayCount);
  return { ...createDefaultProfile(context.localeSettings, context.now), dueDate };
}

function createLabor(context: ScenarioContext): StoredData {
  const { now } = context;
  const entries = LABOR_CONTRACTIONS.map(([secondsAgo, durationSeconds]): Contraction => {
    const startAt = now - secondsAgo * MS_PER_SECOND;
    const endAt = startAt + durationSeconds * MS_PER_SECOND;
    const fields = { id: `sample-${startAt}`, startAt, endAt, note: null, updatedAt: endAt };
    return { ...fields, type: 'contraction', childId: null, sessionId: SESSION_ID };
  });
  const session = {
    id: SESSION_ID,
    startedAt: Math.min(...entries.map(({ startAt }) => startAt)),
    endedAt: null,
    status: 'active',
    pattern: '511',
    patternMetAt: null,
    watersBrokeAt: null,
    updatedAt: now,
  } as const;
  const profile: Profile = { ...createPregnantProfile(context, 3), stage: 'labor' };
  return { profile, sessions: [session], entries };
}

function createFamily(
  context: ScenarioContext,
  childCount: number,
  entryCount: number,
): StoredData {
  const { now, localeSettings } = context;
  const { timeZone } = localeSettings;
  const childIds = Array.from({ length: childCount }, (_, index) => `sample-child-${index + 1}`);
  const entries = childIds.flatMap((childId, index): Entry[] => {
    const endAt = now - 20 * MS_PER_MINUTE;
    const history = generateHistory({ childId, entryCount, endAt, timeZone, seed: 1 });
    return index === 0 ? history : history.filter(({ type }) => type !== 'pump');
  });
  const firstEntryAt = entries.reduce((earliest, { startAt }) => Math.min(earliest, startAt), now);
  const children = childIds.map((id, index): Child => ({
    id,
    name: CHILD_NAMES[index] ?? null,
    birthDate: getLocalDate(firstEntryAt, timeZone),
    createdAt: firstEntryAt + index,
    updatedAt: now,
  }));
  const profile: Profile = { ...createDefaultProfile(localeSettings, now), stage: 'newborn' };
  return { profile, children, entries };
}

export const SCENARIOS: Record<string, (context: ScenarioContext) => StoredData> = {
  'fresh-install': () => ({}),
  pregnancy: (context) => ({ profile: createPregnantProfile(context, 81) }),
  labor: createLabor,
  'newborn-empty': (context) => createFamily(context, 1, 0),
  newborn: (context) => createFamily(context, 1, 800),
  twins: (context) => createFamily(context, 2, 500),
  'history-5000': (context) => createFamily(context, 1, 5000),
  'history-50000': (context) => createFamily(context, 1, 50_000),
};
