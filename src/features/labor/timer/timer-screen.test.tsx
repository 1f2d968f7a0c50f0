import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import { createContractions } from '@test/contraction-series';
import { createContraction, createProfile } from '@test/factories';
import { parseInstant } from '@test/instants';
import { createLaborData, createPregnancyData, LABOR_NOW, readLaborState } from '@test/labor-data';
import { renderApp } from '@test/render-app';
import {
  actAndFlush,
  enterText,
  findControl,
  pickDateTime,
  pressControl,
} from '@test/user-actions';

const BANNER = 'Pattern reached – follow the plan from your doctor or midwife.';
const FIRST_ROW = '3:00 AM, 1 min 5 s long, the first';
const EARLY_NOTICE = /^You’re not yet 37 weeks/;

function createRegularSeries(count: number) {
  return createContractions({ count, durationSeconds: 65, intervalMinutes: 4 });
}

function createOpenContraction(elapsedMs: number) {
  return createContraction({ startAt: LABOR_NOW - elapsedMs, endAt: null });
}

function renderEmptyTimer() {
  return renderApp({ ...createPregnancyData(), url: '/timer' });
}

async function longPressRow(name: string): Promise<void> {
  const row = await findControl(name);
  await actAndFlush(() => fireEvent(row, 'longPress'));
}

describe('the contraction button', () => {
  it('ignores a second tap within 400 ms', async () => {
    const app = await renderEmptyTimer();

    await pressControl('Started');
    await app.advanceTime(200);
    await pressControl('Eased');

    expect(await app.readEntries()).toMatchObject([{ endAt: null }]);
  });

  it('shows the time since the last start between contractions', async () => {
    await renderApp(createLaborData([createContraction({ startAt: LABOR_NOW - 138_000 })]));

    expect(screen.getByText('Since last start')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2:18');
  });

  it('shows no negative time after the clock moves backward', async () => {
    const app = await renderApp(createLaborData([createOpenContraction(30_000)]));

    await app.advanceTime(-MS_PER_HOUR);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  it('resumes the contraction when its end is undone', async () => {
    const app = await renderApp(createLaborData([createOpenContraction(30_000)]));

    await pressControl('Eased');
    await pressControl('Undo');

    expect(await app.readEntries()).toMatchObject([{ endAt: null }]);
  });

  it.each([
    ['Started', [], { startAt: LABOR_NOW }],
    ['Eased', [createOpenContraction(30_000)], { endAt: LABOR_NOW }],
  ])('keeps the instant of a failed "%s" for the retry', async (label, entries, expected) => {
    const app = await renderApp({ ...createLaborData(entries), url: '/timer' });
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl(label);
    app.services.sqliteDriver.faults.failWrites = false;
    await app.advanceTime(9000);

    await pressControl('Try again');

    expect(await app.readEntries()).toMatchObject([expected]);
  });
});

describe('moving the start', () => {
  it('moves it 5 min earlier without asking whether it is still going', async () => {
    const app = await renderEmptyTimer();
    await pressControl('Started');
    await app.advanceTime(2000);

    await pressControl('Adjust');
    await pressControl('5 min earlier');

    expect(screen.getByRole('timer')).toHaveTextContent('5:02');
    expect(screen.queryByText('Still going?')).toBeNull();
  });

  it('moves it by seconds, for a late tap', async () => {
    const app = await renderApp(createLaborData([createOpenContraction(10_000)]));

    await pressControl(/Move start$/);
    await pressControl('20 s earlier');

    expect(await app.readEntries()).toMatchObject([{ startAt: LABOR_NOW - 30_000 }]);
  });

  it('refuses a start inside the previous contraction', async () => {
    const previousContraction = createContraction({ startAt: LABOR_NOW - 4 * MS_PER_MINUTE });
    await renderApp(createLaborData([previousContraction, createOpenContraction(10_000)]));

    await pressControl(/Move start$/);
    await pressControl('5 min earlier');

    expect(screen.getByRole('alert')).toHaveTextContent('That time overlaps another timer.');
  });
});

describe('the pattern card', () => {
  it('shows the three parts and the real time span', async () => {
    await renderApp(createLaborData(createRegularSeries(5)));

    expect(screen.getByLabelText(/^Spacing: 4:00 apart, on average, meets/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Length: 1:05 long, on average, meets/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Count: 5 of 6 in 17 minutes, does not/)).toBeOnTheScreen();
  });

  it('clears its parts after an hour without a contraction', async () => {
    const app = await renderApp(createLaborData(createRegularSeries(5)));

    await app.advanceTime(18 * MS_PER_MINUTE);

    expect(screen.getByText('0 of 6')).toBeOnTheScreen();
  });

  it('shows the early notice with 22 days to go, until midnight makes it 21', async () => {
    const profile = createProfile({ dueDate: '2027-02-02' });
    const app = await renderApp({ profile, now: parseInstant('2027-01-11T23:59'), url: '/timer' });
    expect(screen.getByText(EARLY_NOTICE)).toBeOnTheScreen();

    await app.advanceTime(MS_PER_MINUTE);

    expect(screen.queryByText(EARLY_NOTICE)).toBeNull();
  });

  it('suggests calling, without the banner, for 50 s contractions every 2 min', async () => {
    const contractions = createContractions({ count: 16, durationSeconds: 50, intervalMinutes: 2 });

    await renderApp(createLaborData(contractions));

    expect(screen.getByText(/Call your doctor or midwife now\.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('drops the banner when a stricter pattern is chosen', async () => {
    await renderApp(createLaborData(createRegularSeries(6)));

    await pressControl('Timer options');
    await pressControl('3-1-1', 'radio');
    await pressControl('Close');

    expect(screen.getByText('3-1-1 pattern')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});

describe('the recent list', () => {
  it.each([
    [13, 1],
    [6, 0],
  ])('after a long press on one of %d shows %d banner', async (count, bannerCount) => {
    const app = await renderApp(createLaborData(createRegularSeries(count)));

    await longPressRow(FIRST_ROW);

    expect(await app.readEntries()).toHaveLength(count - 1);
    expect(screen.queryAllByText(BANNER)).toHaveLength(bannerCount);
  });

  it('brings back the only contraction with Undo', async () => {
    await renderApp(createLaborData(createRegularSeries(1)));
    await longPressRow(FIRST_ROW);

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: FIRST_ROW })).toBeOnTheScreen();
  });

  it('deletes through the accessibility action', async () => {
    const app = await renderApp(createLaborData(createRegularSeries(1)));
    const row = await findControl(FIRST_ROW);

    await actAndFlush(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );

    expect(await app.readEntries()).toEqual([]);
  });

  it('reveals older rows with "Show earlier"', async () => {
    const data = createLaborData(createRegularSeries(16));
    await renderApp({ ...data, now: LABOR_NOW + 5 * MS_PER_MINUTE });
    expect(screen.queryByRole('button', { name: FIRST_ROW })).toBeNull();

    await pressControl('Show earlier');

    expect(screen.getByRole('button', { name: FIRST_ROW })).toBeOnTheScreen();
  });
});

describe('the entry editor', () => {
  it('opens from a row', async () => {
    await renderApp(createLaborData(createRegularSeries(1)));

    await pressControl(FIRST_ROW);

    expect(screen.getByRole('button', { name: /^Delete/ })).toBeOnTheScreen();
  });

  it('adds a missed contraction to the recent list', async () => {
    await renderEmptyTimer();

    await pressControl('Add a missed one');
    await pickDateTime('Start', '2027-01-11T03:50');
    await enterText('Length in seconds', '55');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: '3:50 AM, 55 s long, the first' })).toBeOnTheScreen();
  });
});

describe('"Still going?"', () => {
  const forgottenData = createLaborData([createOpenContraction(20 * MS_PER_MINUTE)]);

  it('is asked on reopening after 20 min, and the contraction stays open', async () => {
    const app = await renderEmptyTimer();
    await pressControl('Started');

    await app.relaunch({ afterMs: 20 * MS_PER_MINUTE });

    expect(screen.getByText('Still going?')).toBeOnTheScreen();
    expect(await app.readEntries()).toMatchObject([{ endAt: null }]);
  });

  it('is asked without a tap once 5 min have passed', async () => {
    const app = await renderApp(createLaborData([createOpenContraction(5 * MS_PER_MINUTE)]));
    expect(screen.queryByText('Still going?')).toBeNull();

    await app.advanceTime(1000);

    expect(screen.getByText('Still going?')).toBeOnTheScreen();
  });

  it('is asked again when a continued contraction is ended', async () => {
    await renderApp(forgottenData);
    await pressControl('Continue timing');
    expect(screen.queryByText('Still going?')).toBeNull();

    await pressControl('Eased');

    expect(screen.getByText('Still going?')).toBeOnTheScreen();
  });

  it('stores the real length', async () => {
    const app = await renderApp(forgottenData);

    await pressControl('Enter the real length');
    await enterText('Minutes', '1');
    await enterText('Seconds', '10');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ endAt: parseInstant('2027-01-11T03:41:10') }]);
  });

  it.each(['', '4', '1201', 'abc'])('refuses a length of %j seconds', async (text) => {
    await renderApp(forgottenData);

    await pressControl('Enter the real length');
    await enterText('Seconds', text);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a length from 5 s to 20 min.');
  });

  it('keeps the typed length when the write fails', async () => {
    const app = await renderApp(forgottenData);
    await pressControl('Enter the real length');
    await enterText('Seconds', '50');
    app.services.sqliteDriver.faults.failWrites = true;

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('50');
  });

  it('discards the contraction', async () => {
    const app = await renderApp(forgottenData);

    await pressControl('Discard it');

    expect(await app.readEntries()).toEqual([]);
  });
});

describe('waters broke', () => {
  const watersData = createLaborData([], { watersBrokeAt: LABOR_NOW });

  it('stores the time and suggests calling', async () => {
    const app = await renderEmptyTimer();

    await pressControl('Timer options');
    await pressControl('Waters broke');

    expect(screen.getByText(/^Your waters have broken/)).toBeOnTheScreen();
    expect((await readLaborState(app.getRuntime())).sessions).toMatchObject([
      { watersBrokeAt: LABOR_NOW },
    ]);
  });

  it.each([
    ['2027-01-11T02:15', '2027-01-11T02:15', 0],
    ['2027-01-11T04:30', '2027-01-11T04:00', 1],
  ])('corrected to %s is stored as %s, with %d error', async (picked, stored, errorCount) => {
    const app = await renderApp(watersData);

    await pressControl('Timer options');
    await pressControl('Waters broke, 4:00 AM');
    await pickDateTime('Time', picked);
    await pressControl('Save');

    expect(screen.queryAllByRole('alert')).toHaveLength(errorCount);
    expect((await readLaborState(app.getRuntime())).sessions).toMatchObject([
      { watersBrokeAt: parseInstant(stored) },
    ]);
  });

  it('can be cleared', async () => {
    await renderApp(watersData);

    await pressControl('Timer options');
    await pressControl('Waters broke, 4:00 AM');
    await pressControl(/^Clear/);

    expect(screen.queryByText(/^Your waters have broken/)).toBeNull();
  });
});
