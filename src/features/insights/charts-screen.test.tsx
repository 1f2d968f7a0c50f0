import { fireEvent, screen } from '@testing-library/react-native';

import { logDiaper } from '@/commands/newborn/quick-log';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import { ACTIVE_ENTITLEMENT } from '@test/entitlement-data';
import {
  CHILD_ID,
  createBottleFeed,
  createDiaper,
  createNursingFeed,
  createProfile,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createNewbornData, createOpenSleep, createTwinsData, TWIN_ID } from '@test/newborn-data';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@test/render-app';
import { actAndFlush, pressControl } from '@test/user-actions';

/** Seven bars, each 40 points wide. */
const PLOT_LAYOUT = { nativeEvent: { layout: { width: 280, height: 112 } } };

async function renderInsights(options: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({ ...options, entitlement: ACTIVE_ENTITLEMENT, url: '/insights' });
  await screen.findByRole('button', { name: 'Manage subscription' });
  return app;
}

function createDiaperOn(date: string) {
  return createDiaper({ startAt: parseInstant(`${date}T08:00`) });
}

function createTouch(x: number, y = 50) {
  return { nativeEvent: { pageX: x + 32, pageY: y + 200, locationX: x, locationY: y } };
}

async function findChart(label: string) {
  const chart = await screen.findByRole('adjustable', { name: label });
  fireEvent(chart, 'layout', PLOT_LAYOUT);
  return chart;
}

async function expectChartValue(label: string, text: string): Promise<void> {
  expect(await screen.findByLabelText(label)).toHaveAccessibilityValue({ text });
}

describe('figures', () => {
  it('shows the average and the change from the previous period', async () => {
    const diapers = ['2027-01-02', '2027-01-09', '2027-01-09', '2027-01-10'].map(createDiaperOn);

    await renderInsights(createNewbornData(diapers));

    expect(await screen.findByText('1.5')).toBeOnTheScreen();
    expect(screen.getByText('0.5 more than the previous 7 days')).toBeOnTheScreen();
  });

  it('shows the longest sleep whole when it crosses midnight', async () => {
    const startAt = parseInstant('2027-01-09T22:30');
    const sleep = createSleep({ startAt, endAt: parseInstant('2027-01-10T06:15') });

    await renderInsights(createNewbornData([sleep]));

    expect(await screen.findByText('7 h 45 min')).toBeOnTheScreen();
  });

  it('shows bottle volume in the chosen unit', async () => {
    const profile = createProfile({ stage: 'newborn', volumeUnit: 'oz' });

    await renderInsights({
      ...createNewbornData([createBottleFeed({ amountMl: 73.925 })]),
      profile,
    });

    await expectChartValue('Bottle volume per day', 'Today so far: 2.5 oz');
  });

  it('includes older entries in the 30-day period', async () => {
    await renderInsights(createNewbornData([createDiaperOn('2026-12-25')]));

    await pressControl('30 days', 'radio');

    expect(await screen.findByLabelText('Diapers per day')).toBeOnTheScreen();
  });

  it("shows the other twin's figures after a switch", async () => {
    const diapers = [CHILD_ID, TWIN_ID, TWIN_ID].map((childId) => createDiaper({ childId }));
    await renderInsights(createTwinsData(diapers));

    await pressControl('Eli', 'tab');

    expect(await screen.findByText('2 diapers')).toBeOnTheScreen();
  });

  it('gives the rhythm chart a text equivalent', async () => {
    await renderInsights(createNewbornData([createNursingFeed()]));

    await expectChartValue('Daily rhythm', 'Today so far: No sleep logged. Fed at 12:05 PM.');
  });
});

describe('selecting a day', () => {
  const data = createNewbornData([createDiaperOn('2027-01-06')]);

  it.each([
    [60, 'Wed, Jan 6: 1 diaper'],
    [100, 'Thu, Jan 7: No data'],
  ])('by a tap at x = %i shows "%s"', async (x, expectedText) => {
    await renderInsights(data);
    const chart = await findChart('Diapers per day');

    fireEvent(chart, 'responderGrant', createTouch(x));
    fireEvent(chart, 'responderRelease', createTouch(x));

    await expectChartValue('Diapers per day', expectedText);
  });

  it('follows a sideways drag', async () => {
    await renderInsights(data);
    const chart = await findChart('Diapers per day');

    fireEvent(chart, 'responderGrant', createTouch(200));
    fireEvent(chart, 'responderMove', createTouch(60));

    await expectChartValue('Diapers per day', 'Wed, Jan 6: 1 diaper');
  });

  it('ignores a vertical drag, which scrolls', async () => {
    await renderInsights(data);
    const chart = await findChart('Diapers per day');

    fireEvent(chart, 'responderGrant', createTouch(50, 100));
    fireEvent(chart, 'responderMove', createTouch(62, 20));

    await expectChartValue('Diapers per day', 'Today so far: No data');
  });

  it("follows a screen reader's swipe", async () => {
    await renderInsights(data);
    const chart = await findChart('Diapers per day');

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    await expectChartValue('Diapers per day', 'Sun, Jan 10: No data');
  });
});

describe('live updates', () => {
  it('shows an entry as soon as it is stored', async () => {
    const app = await renderInsights(createNewbornData([createDiaper()]));

    await actAndFlush(() =>
      app.getRuntime().runCommand((context) => logDiaper(context, CHILD_ID, 'wet')),
    );

    expect(await screen.findByText('2 diapers')).toBeOnTheScreen();
  });

  it('shows an entry that was logged on Home in the meantime', async () => {
    await renderInsights(createNewbornData([createDiaper()]));
    await pressControl('Home', 'tab');
    await pressControl('Dirty');

    await pressControl('Insights', 'tab');

    expect(await screen.findByText('1 wet, 1 dirty')).toBeOnTheScreen();
  });

  it('extends an open sleep as time passes', async () => {
    const app = await renderInsights(
      createNewbornData([createOpenSleep(DEFAULT_NOW - MS_PER_HOUR)]),
    );

    await app.advanceTime(5 * MS_PER_MINUTE);

    await expectChartValue('Sleep per day', 'Today so far: 1 h 5 min');
  });

  it('starts a new day at midnight without a tap', async () => {
    const now = parseInstant('2027-01-11T23:59');
    const app = await renderInsights({ ...createNewbornData([createDiaper()]), now });

    await app.advanceTime(MS_PER_MINUTE);

    await expectChartValue('Diapers per day', 'Today so far: No data');
    expect(screen.getByText('a day, on average')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('explains an empty period', async () => {
    await renderInsights(createNewbornData());

    expect(
      await screen.findByText(/no feeds, sleeps or diapers in the last 7 days/),
    ).toBeOnTheScreen();
  });

  it('explains Insights to a subscriber without a child', async () => {
    await renderInsights({ profile: createProfile({ dueDate: '2027-03-22' }) });

    expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
  });

  it('shows no average on the first day of logging', async () => {
    await renderInsights(createNewbornData([createDiaper()]));

    expect(
      await screen.findByText('The average appears once a day is complete.'),
    ).toBeOnTheScreen();
  });

  it('recovers from a failed read with Try again', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await renderInsights(createNewbornData([createDiaper()]));
    app.services.sqliteDriver.faults.failReads = true;
    await pressControl('30 days', 'radio');
    await screen.findByText('Couldn’t load your entries');
    app.services.sqliteDriver.faults.failReads = false;

    await pressControl('Try again');

    expect(await screen.findByText('1 diaper')).toBeOnTheScreen();
  });

  it("opens the store's subscription settings", async () => {
    const app = await renderInsights(createNewbornData());

    await pressControl('Manage subscription');

    expect(app.services.storeBilling.hasOpenedSubscriptionSettings()).toBe(true);
  });
});
