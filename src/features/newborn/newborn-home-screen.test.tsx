import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import {
  createBottleFeed,
  createDiaper,
  createNursingFeed,
  createPumpSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createNewbornData, getMinutesAgo } from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { enterText, pickDateTime, pressControl } from '@test/user-actions';

describe('the summary', () => {
  it("shows the child's name and age", async () => {
    await renderApp(createNewbornData());

    expect(screen.getByRole('heading', { name: 'Noa' })).toBeOnTheScreen();
    expect(screen.getByText('3 weeks, 2 days')).toBeOnTheScreen();
  });

  it('says what to do when there are no entries', async () => {
    await renderApp(createNewbornData());

    expect(screen.getByText('No entries yet – tap a button to log.')).toBeOnTheScreen();
  });

  it('says "Awake" without a duration when no sleep is logged', async () => {
    await renderApp(createNewbornData([createDiaper()]));

    expect(screen.getByText('Awake')).toBeOnTheScreen();
  });

  it('counts the time since the last feed from its start', async () => {
    const feed = createNursingFeed({ startAt: getMinutesAgo(175) });
    await renderApp(createNewbornData([feed]));

    expect(screen.getByText('Fed 2 h 55 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Nursing · 18 min')).toBeOnTheScreen();
  });

  it('does not count pumping as a feed', async () => {
    await renderApp(createNewbornData([createDiaper(), createPumpSession()]));

    expect(screen.getByText('No feed logged yet')).toBeOnTheScreen();
  });

  it("shows today's feeds, sleep and diapers", async () => {
    const sleep = createSleep({
      startAt: parseInstant('2027-01-10T22:30'),
      endAt: parseInstant('2027-01-11T06:15'),
    });
    const diapers = [createDiaper({ kind: 'wet' }), createDiaper({ kind: 'both' })];
    await renderApp(
      createNewbornData([sleep, createBottleFeed(), createNursingFeed(), ...diapers]),
    );

    expect(screen.getByLabelText('2 feeds today')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 h 15 min asleep today')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 wet and 1 dirty today')).toBeOnTheScreen();
  });

  it('gives the 24-hour strip a text equivalent', async () => {
    await renderApp(createNewbornData([createSleep(), createBottleFeed()]));

    const name = 'Last 24 hours: 1 feed and 1 sleep, 1 h in all. Longest sleep 1 h.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it("restarts today's counts at midnight without a tap", async () => {
    const now = parseInstant('2027-01-11T23:59');
    const app = await renderApp({ ...createNewbornData([createBottleFeed()]), now });
    expect(screen.getByLabelText('1 feed today')).toBeOnTheScreen();

    await app.advanceTime(MS_PER_MINUTE);

    expect(screen.getByLabelText('0 feeds today')).toBeOnTheScreen();
  });

  it('does not count a feed from 23:50 to 00:10 on the second day', async () => {
    const startAt = parseInstant('2027-01-10T23:50');
    const feed = createNursingFeed({ startAt, endAt: parseInstant('2027-01-11T00:10') });
    await renderApp(createNewbornData([feed]));

    expect(screen.getByLabelText('0 feeds today')).toBeOnTheScreen();
  });

  it('counts a diaper at 21:50 in New York today', async () => {
    await renderApp({ ...createNewbornData(), now: parseInstant('2027-01-11T21:50') });

    await pressControl('Wet');

    expect(screen.getByLabelText('1 wet and 0 dirty today')).toBeOnTheScreen();
  });

  it('shows "2 h ago" in Chicago for a feed at 09:00 in New York', async () => {
    const now = parseInstant('2027-01-11T09:00');
    const app = await renderApp({
      ...createNewbornData([createBottleFeed({ startAt: now })]),
      now,
    });
    app.services.localization.updateSettings({ timeZone: 'America/Chicago' });

    await app.relaunch({ afterMs: 2 * MS_PER_HOUR });

    expect(screen.getByText('Fed 2 h ago')).toBeOnTheScreen();
  });

  it('keeps the 14:00 feed as the last one after a bottle is added for 13:00', async () => {
    const feed = createNursingFeed({ startAt: getMinutesAgo(5), endAt: DEFAULT_NOW });
    const app = await renderApp(createNewbornData([feed]));

    await pressControl(/^Bottle, /);
    await enterText('Amount', '60');
    await pickDateTime('Time', '2027-01-11T13:00');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ type: 'bottle' }, { type: 'nursing' }]);
    expect(screen.getByText('Fed 5 min ago')).toBeOnTheScreen();
  });
});
