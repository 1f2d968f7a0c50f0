import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { logDiaper } from '@/commands/newborn/quick-log';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import {
  CHILD_ID,
  createBottleFeed,
  createContraction,
  createDiaper,
  createNursingFeed,
  createProfile,
  createPumpSession,
  createSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import {
  createNewbornData,
  createOpenSleep,
  createTwinsData,
  getMinutesAgo,
  TWIN_ID,
} from '@test/newborn-data';
import { renderApp, type RenderAppOptions } from '@test/render-app';
import { actAndFlush, enterText, pickDateTime, pressControl } from '@test/user-actions';

function openHistory(entries: Entry[], options: RenderAppOptions = {}) {
  return renderApp({ ...createNewbornData(entries), url: '/history', ...options });
}

function getRowNames(): string[] {
  const rows = screen.queryAllByRole('button', { name: /, \d+:\d\d [AP]M$/ });
  return rows.map((row) => String(row.props.accessibilityLabel));
}

async function jumpToDate(date: string): Promise<void> {
  await pressControl('Jump to a date');
  await enterText('Date picker', date);
  if (Platform.OS === 'ios') {
    await pressControl('Show this day');
  }
}

function createDailyDiapers(dayCount: number): Entry[] {
  return Array.from({ length: dayCount }, (_, index) =>
    createDiaper({ startAt: DEFAULT_NOW - index * MS_PER_DAY }),
  );
}

describe('the list', () => {
  it("shows a day's entries newest first under its totals", async () => {
    await openHistory([
      createNursingFeed({ startAt: parseInstant('2027-01-11T11:10') }),
      createSleep({ startAt: parseInstant('2027-01-11T11:40') }),
      createDiaper({ startAt: parseInstant('2027-01-11T13:35') }),
    ]);

    expect(screen.getByText('1 feed · 1 h · 1 diaper')).toBeOnTheScreen();
    expect(getRowNames()).toEqual([
      'Diaper, Wet, 1:35 PM',
      'Sleep, 1 h, 11:40 AM',
      'Nursing, Left 10 min · Right 8 min, 11:10 AM',
    ]);
  });

  it('lists contractions before the birth', async () => {
    const session = createSession({ status: 'ended', endedAt: DEFAULT_NOW });
    const family = { profile: createProfile(), children: [], sessions: [session] };

    await openHistory([createContraction()], family);

    expect(getRowNames()).toEqual(['Contraction, 1:00 long, 12:05 PM']);
  });

  it('shows a day that holds only the end of a sleep', async () => {
    const startAt = parseInstant('2027-01-10T22:30');

    await openHistory([createSleep({ startAt, endAt: parseInstant('2027-01-11T06:15') })]);

    expect(screen.getByText('6 h 15 min asleep')).toBeOnTheScreen();
    expect(screen.getByText('Continued from Jan 10 · until 6:15 AM')).toBeOnTheScreen();
    expect(screen.getByText('1 h 30 min asleep')).toBeOnTheScreen();
  });

  it('shows a feed from 09:00 in New York at 8:00 after a move to Chicago', async () => {
    const app = await openHistory([
      createBottleFeed({ startAt: parseInstant('2027-01-11T09:00') }),
    ]);

    app.services.localization.updateSettings({ timeZone: 'America/Chicago' });
    await app.returnToForeground();

    expect(await screen.findByText('8:00 AM')).toBeOnTheScreen();
  });

  it("shows the chosen twin's entries with the parent's", async () => {
    const entries = [
      createDiaper({ childId: CHILD_ID }),
      createBottleFeed({ childId: TWIN_ID, startAt: getMinutesAgo(5) }),
      createPumpSession(),
    ];
    await openHistory(entries, createTwinsData(entries));

    await pressControl('Eli', 'tab');

    expect(getRowNames()).toEqual([
      'Bottle, 90 ml · Breast milk, 2:00 PM',
      'Pump, 120 ml · 15 min, 12:05 PM',
    ]);
  });
});

describe('staying live', () => {
  it('shows an edit made from a row', async () => {
    await openHistory([createBottleFeed()]);

    await pressControl(/^Bottle, 90 ml/);
    await enterText('Amount', '120');
    await pressControl('Save');

    expect(getRowNames()).toEqual(['Bottle, 120 ml · Breast milk, 12:05 PM']);
  });

  it('shows a past entry added from "+" under its day', async () => {
    await openHistory([]);

    await pressControl('Add an entry');
    await pressControl('Diaper');
    await pickDateTime('Time', '2027-01-10T21:50');
    await pressControl('Both');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Diaper, Both, 9:50 PM']);
  });

  it('shows a deleted entry again after Undo', async () => {
    await openHistory([createDiaper()]);
    await pressControl(/^Diaper, Wet/);
    await pressControl('Delete entry');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(getRowNames()).toEqual(['Diaper, Wet, 12:05 PM']);
  });

  it('counts a running sleep as time passes', async () => {
    const app = await openHistory([createOpenSleep(getMinutesAgo(10))]);

    await app.advanceTime(5 * MS_PER_MINUTE);

    expect(screen.getByText('15 min asleep')).toBeOnTheScreen();
  });

  it('renames Today to Yesterday at midnight', async () => {
    const app = await openHistory([createDiaper()]);

    await app.advanceTime(10 * MS_PER_HOUR);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('reads no page for a log made while another tab is in front', async () => {
    const app = await openHistory(createDailyDiapers(3));
    await pressControl('Home', 'tab');
    const { database, runCommand } = app.getRuntime();
    const findOverlapping = jest.spyOn(database.entries, 'findOverlapping');

    await actAndFlush(() => runCommand((context) => logDiaper(context, CHILD_ID, 'wet')));

    const historyFilter = { childIds: [CHILD_ID, null] };
    expect(findOverlapping).not.toHaveBeenCalledWith(expect.anything(), historyFilter);
  });
});

describe('the filter', () => {
  it("lists one type under the day's complete totals", async () => {
    await openHistory([createBottleFeed(), createNursingFeed(), createDiaper()]);

    await pressControl('Bottle', 'radio');

    expect(getRowNames()).toEqual(['Bottle, 90 ml · Breast milk, 12:05 PM']);
    expect(screen.getByText('2 feeds · 1 diaper')).toBeOnTheScreen();
  });

  it.each([
    ['All', 'Nothing logged yet'],
    ['Nursing', 'No nursing yet'],
    ['Bottle', 'No bottles yet'],
    ['Sleep', 'No sleep logged yet'],
    ['Diaper', 'No diapers yet'],
    ['Pump', 'No pumping yet'],
    ['Growth', 'No measurements yet'],
    ['Medicine', 'No medicine yet'],
    ['Temperature', 'No temperatures yet'],
    ['Contraction', 'No contractions yet'],
  ])('%s is empty with "%s"', async (filterName, title) => {
    await openHistory([]);

    await pressControl(filterName, 'radio');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("opens the type's form from its empty state", async () => {
    await openHistory([]);
    await pressControl('Growth', 'radio');

    await pressControl('Add a measurement');

    expect(screen.getByLabelText('Weight')).toBeOnTheScreen();
  });
});

describe('jumping to a date', () => {
  it('starts the list at that day', async () => {
    await openHistory(createDailyDiapers(60));

    await jumpToDate('2026-12-01');

    expect(screen.getByRole('heading', { name: 'Dec 1, 2026' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Dec 2, 2026' })).toBeNull();
  });

  it('leads on to newer days', async () => {
    await openHistory(createDailyDiapers(3));
    await jumpToDate('2027-01-09');

    await pressControl('Newer days');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('leads back to today', async () => {
    await openHistory(createDailyDiapers(60));
    await jumpToDate('2026-12-01');

    await pressControl('Back to today');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('offers the first day when the date precedes every entry', async () => {
    await openHistory(createDailyDiapers(60));
    await jumpToDate('2025-01-01');

    await pressControl('Show the first day');

    expect(screen.getByRole('heading', { name: 'Nov 13, 2026' })).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  it('offers a retry that shows the entries', async () => {
    const app = await openHistory([createDiaper()]);
    app.services.sqliteDriver.faults.failReads = true;
    await pressControl('Diaper', 'radio');
    expect(screen.getByText('Couldn’t load your entries')).toBeOnTheScreen();

    app.services.sqliteDriver.faults.failReads = false;
    await pressControl('Try again');

    expect(getRowNames()).toEqual(['Diaper, Wet, 12:05 PM']);
  });

  it('keeps the rows that are already shown', async () => {
    const app = await openHistory([createDiaper()]);

    app.services.sqliteDriver.faults.failReads = true;
    await app.advanceTime(MS_PER_MINUTE);

    expect(screen.getByText(/this list may be incomplete/)).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Diaper, Wet, 12:05 PM']);
  });
});
