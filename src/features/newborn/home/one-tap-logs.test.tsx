import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { MS_PER_MINUTE } from '@/domain/duration';
import { createBottleFeed, createPumpSession } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData, getMinutesAgo } from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { enterText, pressControl } from '@test/user-actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

describe('one-tap logs', () => {
  it.each([
    ['Wet', 'wet'],
    ['Dirty', 'dirty'],
    ['Both', 'both'],
  ])('saves and confirms a diaper on %s', async (label, kind) => {
    const app = await renderApp(createNewbornData());

    await pressControl(label);

    expect(await app.readEntries()).toMatchObject([{ type: 'diaper', kind, startAt: DEFAULT_NOW }]);
    expect(screen.getByText(`Diaper saved · ${label}`)).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    await renderApp(createNewbornData());
    jest.mocked(notificationAsync).mockClear();

    await pressControl('Wet');

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  });

  it('repeats the latest bottle that has an amount', async () => {
    const app = await renderApp(
      createNewbornData([
        createBottleFeed({ startAt: getMinutesAgo(200), amountMl: 75, contents: 'formula' }),
        createBottleFeed({ startAt: getMinutesAgo(100), amountMl: null }),
      ]),
    );

    await pressControl('Bottle, Log 75 ml');

    expect((await app.readEntries()).at(-1)).toMatchObject({ amountMl: 75, contents: 'formula' });
  });

  it('repeats the last pump values', async () => {
    const values = { leftMl: 70, rightMl: 50, totalMl: 120, durationMinutes: 15 };
    const app = await renderApp(createNewbornData([createPumpSession(values)]));

    await pressControl('Pump, Log 120 ml');

    expect(await app.readEntries()).toMatchObject([values, { ...values, startAt: DEFAULT_NOW }]);
  });

  it.each([
    ['Bottle, Add amount', 'Bottle'],
    ['Pump, Add amount', 'Pump'],
    ['Diaper, None yet', 'Diaper'],
  ])('opens the sheet and saves nothing on "%s"', async (label, title) => {
    const app = await renderApp(createNewbornData());

    await pressControl(label);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([]);
  });

  it('opens the menu of every entry type on "+"', async () => {
    await renderApp(createNewbornData());

    await pressControl('Add entry');

    expect(screen.getByRole('button', { name: /^Temperature/ })).toBeOnTheScreen();
  });

  it('deletes only the entry just saved on Undo', async () => {
    const earlierBottle = createBottleFeed();
    const app = await renderApp(createNewbornData([earlierBottle]));
    await pressControl('Bottle, Log 90 ml');

    await pressControl('Undo');

    expect(await app.readEntries()).toEqual([earlierBottle]);
  });

  it('edits the entry just saved on Adjust', async () => {
    const app = await renderApp(createNewbornData([createBottleFeed()]));
    await pressControl('Bottle, Log 90 ml');

    await pressControl('Adjust');
    await enterText('Amount', '110');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ amountMl: 90 }, { amountMl: 110 }]);
  });
});

describe('two taps 200 ms apart', () => {
  it('save one bottle', async () => {
    const app = await renderApp(createNewbornData([createBottleFeed()]));

    await pressControl(/^Bottle, /);
    await app.advanceTime(200);
    await pressControl(/^Bottle, /);

    expect(await app.readEntries()).toHaveLength(2);
  });

  it('leave the child asleep', async () => {
    const app = await renderApp(createNewbornData());

    await pressControl(/^Sleep, /);
    await app.advanceTime(200);
    await pressControl(/^Sleep, /);

    expect(screen.getByText('Asleep · 0 min')).toBeOnTheScreen();
  });

  it('leave the nursing side running', async () => {
    const app = await renderApp(createNewbornData());

    await pressControl(/^Left/);
    await app.advanceTime(200);
    await pressControl(/^Left/);

    expect(screen.getByRole('button', { name: 'Left, running' })).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  it('is reported instead of confirmed', async () => {
    const app = await renderApp(createNewbornData());
    app.services.sqliteDriver.faults.failWrites = true;

    await pressControl('Wet');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.queryByText(/saved/)).not.toBeOnTheScreen();
  });

  it.each(['Wet', 'Sleep, Tap to start', 'Left'])(
    'of "%s" is retried with the time of the tap',
    async (label) => {
      const app = await renderApp(createNewbornData());
      app.services.sqliteDriver.faults.failWrites = true;
      await pressControl(label);
      app.services.sqliteDriver.faults.failWrites = false;
      await app.advanceTime(3 * MS_PER_MINUTE);

      await pressControl('Try again');

      expect(await app.readEntries()).toMatchObject([{ startAt: DEFAULT_NOW }]);
    },
  );
});
