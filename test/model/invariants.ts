import { createCsvFiles } from '@/commands/export-csv';
import { readReport } from '@/database/queries/checkup';
import { readHistoryPage } from '@/database/queries/history-page';
import { readInsights } from '@/database/queries/insights';
import type { Child } from '@/domain/child';
import type { DaySummary } from '@/domain/day-summary';
import { filterByType, isOpenTimer, isTimerEntry } from '@/domain/entry';
import type { HistoryDay } from '@/domain/history-day';
import { summarizeHome } from '@/domain/newborn/home-summary';
import { CARE_ENTRY_TYPES, CSV_FILE_NAMES } from '@/file-formats/csv-export/csv-columns';

import { parseCsvFile } from '../parse-csv';
import { convertCsvRow, convertModelEntry, convertStoredEntry, sortById } from './listed-entries';
import {
  EMPTY_TOTALS,
  findOpenTimer,
  getModelDate,
  getTotalsByDate,
  getVisibleEntries,
  type ListedEntry,
  type Model,
} from './model';
import type { Simulation } from './simulation';

const PERIOD_DAY_COUNT = 7;

/** What every screen of one child must show. */
interface ExpectedTotals {
  child: Child;
  today: string;
  totalsByDate: Record<string, DaySummary>;
}

function getExpectedEntries(model: Model, entries = [...model.entries.values()]): ListedEntry[] {
  return sortById(entries.map((entry) => convertModelEntry(entry, model.now)));
}

async function checkStoredEntries({ model, runtime }: Simulation): Promise<void> {
  const entries = await runtime.database.entries.find({ order: 'oldest-first' });
  const openTimerKeys = entries
    .filter(isOpenTimer)
    .map(({ type, childId }) => `${type}/${childId}`);
  const sessions = await runtime.database.sessions.findAll();
  const durations = [
    ...entries.filter(isTimerEntry).map(({ startAt, endAt }) => (endAt ?? startAt) - startAt),
    ...filterByType(entries, 'nursing').flatMap((feed) => [feed.leftSeconds, feed.rightSeconds]),
    ...sessions.map(({ startedAt, endedAt }) => (endedAt ?? startedAt) - startedAt),
  ];

  expect(openTimerKeys).toEqual([...new Set(openTimerKeys)]);
  expect(durations.filter((duration) => duration < 0)).toEqual([]);
  expect(sortById(entries.map((entry) => convertStoredEntry(entry, model.now)))).toEqual(
    getExpectedEntries(model),
  );
  expect(new Set(sessions.map(({ id }) => id))).toEqual(
    new Set(filterByType(entries, 'contraction').map(({ sessionId }) => sessionId)),
  );
}

function checkContractionTimer({ model, runtime }: Simulation): void {
  const { contractions, currentSession, profile } = runtime.store.getState();

  expect(contractions.find(isOpenTimer)?.id).toBe(findOpenTimer(model, 'contraction', null)?.id);
  expect(profile?.stage).toBe(currentSession ? 'labor' : 'pregnancy');
}

function checkHome({ model, runtime }: Simulation, expected: ExpectedTotals): void {
  const childId = expected.child.id;
  const activity = runtime.store.getState().activities.find((item) => item.childId === childId);
  const entries = getVisibleEntries(model, childId);

  expect({
    today: activity && summarizeHome(activity, model.now, model.timeZone).today,
    openNursingId: activity?.openNursing?.id,
    openSleepId: activity?.openSleep?.id,
    lastFeedAt: activity?.lastFeed?.startAt,
    lastDiaperAt: activity?.lastDiaper?.startAt,
  }).toEqual({
    // Home's totals are the child's own, and pumping belongs to the parent.
    today: { ...EMPTY_TOTALS, ...expected.totalsByDate[expected.today], pumpMl: 0 },
    openNursingId: findOpenTimer(model, 'nursing', childId)?.id,
    openSleepId: findOpenTimer(model, 'sleep', childId)?.id,
    lastFeedAt: entries.findLast(({ type }) => type === 'nursing' || type === 'bottle')?.startAt,
    lastDiaperAt: entries.findLast(({ type }) => type === 'diaper')?.startAt,
  });
}

async function checkHistory({ model, runtime }: Simulation, expected: ExpectedTotals) {
  const { now, timeZone } = model;
  const scope = { childId: expected.child.id, type: null, timeZone, now };
  const days: HistoryDay[] = [];
  let lastDate: string | null = null;
  do {
    const page = await readHistoryPage(runtime.database, { ...scope, lastDate });
    days.push(...page.days);
    lastDate = page.olderDate;
  } while (lastDate !== null);
  const entries = days.flatMap((day) => day.entries.map((item) => convertStoredEntry(item, now)));

  expect(Object.fromEntries(days.map(({ date, summary }) => [date, summary]))).toEqual(
    expected.totalsByDate,
  );
  expect(sortById(entries)).toEqual(
    getExpectedEntries(model, getVisibleEntries(model, expected.child.id)),
  );
}

async function checkInsights({ model, runtime }: Simulation, expected: ExpectedTotals) {
  const { child, today, totalsByDate } = expected;
  const { now, timeZone } = model;
  const query = { child, dayCount: PERIOD_DAY_COUNT, now, timeZone } as const;
  const { days } = await readInsights(runtime.database, query);

  expect([days.length, days.at(-1)?.date]).toEqual([PERIOD_DAY_COUNT, today]);
  expect(days.map((day) => ({ ...day, sleepMs: day.sleepMs ?? 0 }))).toMatchObject(
    days.map(({ date }) => {
      const totals = totalsByDate[date] ?? EMPTY_TOTALS;
      return {
        sleepMs: totals.sleepMs,
        feedCount: totals.feedCount || null,
        diaperCount: totals.diaperCount || null,
        bottleMl: totals.bottleMl || null,
        pumpMl: totals.pumpMl || null,
        wetCount: totals.wetCount,
        dirtyCount: totals.dirtyCount,
      };
    }),
  );
}

async function checkReport({ model, runtime }: Simulation, expected: ExpectedTotals) {
  const { child, today, totalsByDate } = expected;
  const { now, timeZone } = model;
  const request = { child, dayCount: PERIOD_DAY_COUNT, today, now, timeZone } as const;
  const { days } = await readReport(runtime.database, request);

  expect([days.length, days.at(-1)?.date]).toEqual([PERIOD_DAY_COUNT, today]);
  expect(days).toMatchObject(
    days.map(({ date }) => ({ ...EMPTY_TOTALS, ...totalsByDate[date], pumpMl: 0 })),
  );
}

async function checkCsvFiles({ model, runtime }: Simulation): Promise<void> {
  const { children } = runtime.store.getState();
  const files = await runtime.runCommand((context) => createCsvFiles(context, CARE_ENTRY_TYPES));
  const rows = CARE_ENTRY_TYPES.flatMap((type) =>
    parseCsvFile(files, CSV_FILE_NAMES[type]).map((cells) => ({ type, cells })),
  );
  const startTexts = rows.map(({ cells }) => cells.start ?? cells.time ?? '');

  expect(sortById(rows.map(({ cells, type }) => convertCsvRow(cells, type, children)))).toEqual(
    getExpectedEntries(model),
  );
  expect(startTexts.map((text) => text.split('T')[0])).toEqual(
    startTexts.map((text) => getModelDate(model, Date.parse(text))),
  );
}

/** Throws unless the database and every view of it equal the model. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  const { model, runtime } = simulation;
  const today = getModelDate(model, model.now);
  await checkStoredEntries(simulation);
  checkContractionTimer(simulation);
  for (const child of runtime.store.getState().children) {
    const expected = { child, today, totalsByDate: getTotalsByDate(model, child.id) };
    checkHome(simulation, expected);
    await checkHistory(simulation, expected);
    await checkInsights(simulation, expected);
    await checkReport(simulation, expected);
  }
  await checkCsvFiles(simulation);
}
