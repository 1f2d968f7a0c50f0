import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import { createContractions } from '@test/contraction-series';
import { createContraction, createProfile } from '@test/factories';
import { parseInstant } from '@test/instants';
import {
  createLaborData,
  createOpenContraction,
  createPregnancyData,
  LABOR_NOW,
} from '@test/labor-data';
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
