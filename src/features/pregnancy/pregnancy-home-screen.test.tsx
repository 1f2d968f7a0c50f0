import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/duration';
import { createContraction, createProfile, createSession } from '@test/factories';
import { parseInstant } from '@test/instants';
import { renderApp, type RenderAppOptions } from '@test/render-app';
import { findControl, pressControl } from '@test/user-actions';

const WEEK_28_DUE_DATE = '2027-04-02';

function renderPregnancy(dueDate: string | null, options: RenderAppOptions = {}) {
  return renderApp({ profile: createProfile({ dueDate }), ...options });
}

describe('pregnancy Home', () => {
  it.each([
    '28 weeks, 3 days · third trimester',
    '81 days to go',
    'Due Apr 2',
    'About the size of an eggplant',
    'Your baby can blink now, and is starting to notice light.',
    'A pillow between your knees can make side sleeping easier.',
  ])('shows "%s" in week 28', async (expectedText) => {
    await renderPregnancy(WEEK_28_DUE_DATE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['00:01', 'America/Los_Angeles'],
    ['23:59', 'America/Los_Angeles'],
    ['00:01', 'Pacific/Auckland'],
    ['23:59', 'Pacific/Auckland'],
  ])('counts from the local date at %s in %s', async (time, timeZone) => {
    const now = parseInstant(`2027-01-11T${time}`, timeZone);

    await renderPregnancy('2027-03-22', { now, localeSettings: { timeZone } });

    expect(screen.getByRole('heading', { name: 'Week 30' })).toBeOnTheScreen();
    expect(screen.getByText('70 days to go')).toBeOnTheScreen();
  });

  it('updates the countdown at midnight without a tap', async () => {
    const app = await renderPregnancy('2027-01-12', { now: parseInstant('2027-01-11T23:59') });

    await app.advanceTime(2 * MS_PER_MINUTE);

    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  it.each([
    ['metric', 'Typically 38 cm from head to heel · 1.2 kg'],
    ['imperial', 'Typically 15 in from head to heel · 2.7 lb'],
  ] as const)('shows the size in %s units', async (measurementSystem, expectedText) => {
    await renderApp({ profile: createProfile({ dueDate: WEEK_28_DUE_DATE, measurementSystem }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the timer', async () => {
    await renderPregnancy(WEEK_28_DUE_DATE);

    await pressControl('Start contraction timer');

    expect(await findControl(/^Started/)).toBeOnTheScreen();
  });

  it('does not offer "Baby is here" at 33 weeks, 6 days', async () => {
    await renderPregnancy('2027-02-23');

    expect(screen.queryByRole('button', { name: 'Baby is here' })).toBeNull();
  });

  it('offers "Baby is here" at 34 weeks, 0 days', async () => {
    await renderPregnancy('2027-02-22');

    expect(screen.getByRole('button', { name: 'Baby is here' })).toBeOnTheScreen();
  });

  it('replaces the timer button with the session card in labor', async () => {
    const profile = createProfile({ stage: 'labor', dueDate: '2027-01-15' });
    await renderApp({ profile, sessions: [createSession()], entries: [createContraction()] });

    await pressControl('Back');

    expect(await findControl(/^Timing contractions/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start contraction timer' })).toBeNull();
  });
});

describe('browsing weeks', () => {
  it.each([
    ['Next week', 'About the size of a butternut squash'],
    ['Previous week', 'About the size of a cauliflower'],
  ])('shows the adjacent week after "%s"', async (buttonName, expectedText) => {
    await renderPregnancy(WEEK_28_DUE_DATE);

    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to the current week in one tap', async () => {
    await renderPregnancy(WEEK_28_DUE_DATE);
    await pressControl('Next week');
    await pressControl('Next week');

    await pressControl('Back to week 28');

    expect(screen.getByRole('heading', { name: 'Week 28' })).toBeOnTheScreen();
  });

  it('follows the calendar again after browsing back to the current week', async () => {
    const app = await renderPregnancy(WEEK_28_DUE_DATE);
    await pressControl('Next week');
    await pressControl('Previous week');

    await app.advanceTime(7 * MS_PER_DAY);

    expect(screen.getByRole('heading', { name: 'Week 29' })).toBeOnTheScreen();
  });

  it.each([
    ['Previous week', '2027-11-07'],
    ['Next week', '2026-12-01'],
  ])('disables "%s" at the end of the range', async (buttonName, dueDate) => {
    await renderPregnancy(dueDate);

    expect(await findControl(buttonName)).toBeDisabled();
  });
});

describe('neutral Home', () => {
  it('mentions no baby, pregnancy, week or due date', async () => {
    await renderPregnancy(null);

    expect(screen.getByText('Here if you need it')).toBeOnTheScreen();
    expect(screen.queryAllByText(/baby|pregnan|week|due/i)).toEqual([]);
  });

  it('does not say that there is nothing to do during a session', async () => {
    const profile = createProfile({ stage: 'labor', dueDate: null });
    await renderApp({ profile, sessions: [createSession()], entries: [createContraction()] });

    await pressControl('Back');

    expect(screen.getByText('You can call your doctor or midwife at any time.')).toBeOnTheScreen();
    expect(screen.queryByText(/nothing you have to do/)).toBeNull();
  });

  it('opens the timer', async () => {
    await renderPregnancy(null);

    await pressControl('Contraction timer');

    expect(await findControl(/^Started/)).toBeOnTheScreen();
  });
});
