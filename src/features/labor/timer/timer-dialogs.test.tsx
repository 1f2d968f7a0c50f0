import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/duration';
import { createContraction } from '@test/factories';
import { parseInstant } from '@test/instants';
import {
  createLaborData,
  createOpenContraction,
  createPregnancyData,
  LABOR_NOW,
  readLaborState,
} from '@test/labor-data';
import { renderApp } from '@test/render-app';
import { enterText, pickDateTime, pressControl } from '@test/user-actions';

function renderEmptyTimer() {
  return renderApp({ ...createPregnancyData(), url: '/timer' });
}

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

  it('keeps "When to call" one tap away', async () => {
    await renderApp(forgottenData);

    await pressControl('When to call');

    expect(screen.getByText('You have constant, severe pain')).toBeOnTheScreen();
    expect(screen.queryByText('Still going?')).toBeNull();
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
