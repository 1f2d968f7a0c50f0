import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import { createBottleFeed } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import {
  createNewbornData,
  createOpenNursing,
  createOpenSleep,
  getMinutesAgo,
} from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { enterText, pickDateTime, pressControl } from '@test/user-actions';

const SLEEP_QUESTION = 'Fed at 2:05 PM. End the sleep?';

describe('a running sleep', () => {
  const data = createNewbornData([createOpenSleep(getMinutesAgo(42))]);

  it('continues across a relaunch', async () => {
    const app = await renderApp(data);

    await app.relaunch({ afterMs: MS_PER_HOUR });

    expect(screen.getByText('Asleep · 1 h 42 min')).toBeOnTheScreen();
  });

  it.each([
    ['5 min earlier', 'Asleep · 47 min'],
    ['15 min earlier', 'Asleep · 57 min'],
    ['30 min earlier', 'Asleep · 1 h 12 min'],
  ])('can start %s', async (label, expected) => {
    await renderApp(data);

    await pressControl('Since 1:23 PM, change start');
    await pressControl(label);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('can start at a picked time, from Adjust', async () => {
    await renderApp(createNewbornData());
    await pressControl(/^Sleep, /);

    await pressControl('Adjust');
    await pickDateTime('Start', '2027-01-11T13:10');
    await pressControl('Save');

    expect(screen.getByText('Since 1:10 PM')).toBeOnTheScreen();
  });

  it('refuses a start in the future at the field', async () => {
    await renderApp(data);

    await pressControl(/^Since /);
    await pickDateTime('Start', '2027-01-11T15:00');
    await pressControl('Save');

    expect(screen.getByText('Choose a time that isn’t in the future.')).toBeOnTheScreen();
  });

  it('runs again when its end is undone', async () => {
    await renderApp(data);
    await pressControl('Sleep, Tap to end');

    await pressControl('Undo');

    expect(screen.getByText('Asleep · 42 min')).toBeOnTheScreen();
  });

  it('can be ended after the clock has moved backward', async () => {
    const app = await renderApp(data);
    await app.advanceTime(-2 * MS_PER_HOUR);

    await pressControl('Sleep, Tap to end');

    expect(screen.getByText('Awake · 0 min')).toBeOnTheScreen();
  });
});

describe('a feed during an open sleep', () => {
  const openSleep = createOpenSleep(getMinutesAgo(42));
  const data = createNewbornData([createBottleFeed(), openSleep]);

  it('saves the bottle first and then asks', async () => {
    const app = await renderApp(data);

    await pressControl(/^Bottle, /);

    expect(await app.readEntries()).toMatchObject([{}, { endAt: null }, { startAt: DEFAULT_NOW }]);
    expect(screen.getByText(SLEEP_QUESTION)).toBeOnTheScreen();
  });

  it('asks after a bottle from the sheet', async () => {
    await renderApp(createNewbornData([openSleep]));

    await pressControl('Bottle, Add amount');
    await enterText('Amount', '60');
    await pressControl('Save');

    expect(screen.getByText(SLEEP_QUESTION)).toBeOnTheScreen();
  });

  it.each(['/', '/nursing'])('asks when nursing starts on %s', async (url) => {
    await renderApp({ ...data, url });

    await pressControl('Left');

    expect(screen.getByText(SLEEP_QUESTION)).toBeOnTheScreen();
  });

  it("ends the sleep at the feed's start on a later answer", async () => {
    const app = await renderApp(data);
    await pressControl(/^Bottle, /);
    await app.advanceTime(10 * MS_PER_MINUTE);

    await pressControl('End sleep');

    expect(screen.getByText('Slept 42 min, until 2:05 PM')).toBeOnTheScreen();
  });

  it('does not ask again after "Still asleep" and a relaunch', async () => {
    const app = await renderApp(data);
    await pressControl(/^Bottle, /);

    await pressControl('Still asleep');
    await app.relaunch();

    expect(screen.getByText('Asleep · 42 min')).toBeOnTheScreen();
    expect(screen.queryByText(SLEEP_QUESTION)).not.toBeOnTheScreen();
  });

  it('stops asking when the bottle is undone', async () => {
    await renderApp(data);
    await pressControl(/^Bottle, /);

    await pressControl('Undo');

    expect(screen.queryByText(SLEEP_QUESTION)).not.toBeOnTheScreen();
  });

  it("does not ask when the sleep's start is moved before an earlier feed", async () => {
    await renderApp(
      createNewbornData([createBottleFeed({ startAt: getMinutesAgo(50) }), openSleep]),
    );

    await pressControl(/^Since /);
    await pressControl('30 min earlier');

    expect(screen.queryByText(/End the sleep/)).not.toBeOnTheScreen();
  });
});

describe('a forgotten timer', () => {
  const nursingData = createNewbornData([createOpenNursing('left', getMinutesAgo(185))]);
  const sleepData = createNewbornData([createOpenSleep(parseInstant('2027-01-10T22:00'))]);

  it.each([
    ['nursing', 120, createOpenNursing('left', DEFAULT_NOW)],
    ['asleep', 840, createOpenSleep(DEFAULT_NOW)],
  ])('asks "Still %s?" once it passes %i min', async (state, minutes, timer) => {
    const app = await renderApp(createNewbornData([timer]));
    await app.advanceTime(minutes * MS_PER_MINUTE);
    expect(screen.queryByText('Set end time')).not.toBeOnTheScreen();

    await app.advanceTime(MS_PER_MINUTE);

    expect(screen.getByText(new RegExp(`^Still ${state}\\?`))).toBeOnTheScreen();
  });

  it('ends a feed at the picked time', async () => {
    await renderApp(nursingData);

    await pressControl('Set end time');
    await pickDateTime('End', '2027-01-11T11:20');
    await pressControl('Save');

    expect(screen.getByText('Nursing saved · Left 20 min')).toBeOnTheScreen();
  });

  it('asks for the end instead of saving three hours on Done', async () => {
    await renderApp({ ...nursingData, url: '/nursing' });

    await pressControl('Done');
    await pressControl('After 15 min');

    expect(screen.getByText('Nursing · 15 min')).toBeOnTheScreen();
  });

  it('asks for the end instead of saving 16 hours on Sleep', async () => {
    await renderApp(sleepData);

    await pressControl('Sleep, Tap to end');
    await pickDateTime('End', '2027-01-11T06:00');
    await pressControl('Save');

    expect(screen.getByText('Slept 8 h, until 6:00 AM')).toBeOnTheScreen();
  });

  it('refuses an end before the start at the field', async () => {
    await renderApp(nursingData);

    await pressControl('Set end time');
    await pickDateTime('End', '2027-01-11T10:00');
    await pressControl('Save');

    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  it('keeps the picked end for a retry after a failed write', async () => {
    const app = await renderApp(sleepData);
    await pressControl('Set end time');
    await pickDateTime('End', '2027-01-11T06:00');
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    app.services.sqliteDriver.faults.failWrites = false;
    await app.advanceTime(MS_PER_MINUTE);

    await pressControl('Save');

    expect(screen.getByText('Slept 8 h, until 6:00 AM')).toBeOnTheScreen();
  });

  it('keeps running after "Still nursing"', async () => {
    await renderApp(nursingData);

    await pressControl('Still nursing');

    expect(screen.queryByText('Set end time')).not.toBeOnTheScreen();
    expect(screen.getByText('Nursing · 3:05:00')).toBeOnTheScreen();
  });
});
