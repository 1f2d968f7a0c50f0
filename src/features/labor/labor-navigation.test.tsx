import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/duration';
import { createContractions } from '@test/contraction-series';
import { CHILD_ID, createChild, createProfile } from '@test/factories';
import { createLaborData, createPregnancyData, LABOR_NOW, readLaborState } from '@test/labor-data';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

const series = createContractions({ count: 6, durationSeconds: 65, intervalMinutes: 4 });
const activeData = createLaborData(series);
const hospitalData = createLaborData(series, { status: 'hospital', endedAt: LABOR_NOW });
const newbornData = { profile: createProfile({ stage: 'newborn' }), children: [createChild()] };

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('launching', () => {
  it('opens the timer during an active session', async () => {
    await renderApp(activeData);

    expect(getButton('Started')).toBeOnTheScreen();
  });

  it('opens Hospital during a hospital session', async () => {
    await renderApp(hospitalData);

    expect(getButton('Sent home? Resume timing')).toBeOnTheScreen();
  });

  it('does not override a link', async () => {
    await renderApp({ ...activeData, url: '/care-provider-number' });

    expect(screen.getByRole('heading', { name: 'Number to call' })).toBeOnTheScreen();
    expect(screen.queryByText('Started', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the timer while an older child is selected', async () => {
    await renderApp({
      ...activeData,
      profile: { ...activeData.profile, selectedChildId: CHILD_ID },
      children: [createChild()],
    });

    expect(getButton('Started')).toBeOnTheScreen();
  });

  it.each([
    ['the pregnancy', null],
    ['that child', CHILD_ID],
  ])('follows a widget link to an older child while %s is selected', async (_, selectedChildId) => {
    await renderApp({
      ...activeData,
      profile: { ...activeData.profile, selectedChildId },
      children: [createChild()],
      configureServices: ({ linkSource }) =>
        linkSource.emitLink(`newborn://child?childId=${CHILD_ID}`),
    });

    expect(getButton(/Wet/)).toBeOnTheScreen();
  });

  it('opens one timer for a link to the session', async () => {
    await renderApp({
      ...activeData,
      configureServices: ({ linkSource }) => linkSource.emitLink('newborn://labor'),
    });

    expect(screen.getAllByText('Started', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('shows the pregnancy Home after a first tap pair of 3 s', async () => {
    const app = await renderApp({ ...createPregnancyData(), url: '/timer' });
    await pressControl('Started');
    await app.advanceTime(3000);
    await pressControl('Eased');

    await app.relaunch();

    expect(getButton('Start contraction timer')).toBeOnTheScreen();
    expect((await readLaborState(app.getRuntime())).sessions).toEqual([]);
  });

  it('shows the newborn Home after "At the hospital" and "Baby is here"', async () => {
    const app = await renderApp(activeData);
    await pressControl('At the hospital');
    await pressControl('Baby is here');
    await pressControl('Save');

    await app.relaunch();

    expect(screen.getByText('No entries yet – tap a button to log.')).toBeOnTheScreen();
  });

  it('offers to end a session that has been idle for 6 h', async () => {
    const app = await renderApp({ ...activeData, now: LABOR_NOW + 6 * MS_PER_HOUR });

    await pressControl('End session');

    expect((await readLaborState(app.getRuntime())).sessions).toMatchObject([{ status: 'ended' }]);
  });
});

describe('a stale link', () => {
  it.each([
    ['/timer', 'at the hospital', hospitalData, 'Resume timing'],
    ['/timer', 'after the birth', newbornData, 'Wet'],
    ['/timer', 'before Welcome', {}, 'I’m pregnant'],
    ['/hospital', 'during an active session', activeData, 'Started'],
    ['/hospital', 'without a session', createPregnancyData(), 'Start contraction timer'],
  ])('to %s %s leads to the current screen', async (url, _state, data, expectedButton) => {
    await renderApp({ ...data, url });

    expect(await screen.findByRole('button', { name: new RegExp(expectedButton) })).toBeVisible();
  });

  it('writes nothing', async () => {
    const app = await renderApp({ ...activeData, url: '/hospital' });

    expect((await readLaborState(app.getRuntime())).sessions).toEqual(activeData.sessions);
  });
});

describe('a session', () => {
  it('has a card on Home that leads back to the timer', async () => {
    await renderApp(activeData);
    await pressControl('Back');
    expect(screen.getByText('40:00 since last start')).toBeOnTheScreen();

    await pressControl('Timing contractions, 6 contractions · Pattern reached');

    expect(getButton('Started')).toBeOnTheScreen();
  });

  it('returns to the pregnancy Home when it is ended', async () => {
    await renderApp(activeData);

    await pressControl('Timer options');
    await pressControl('End session');
    await pressControl('End session');

    expect(getButton('Start contraction timer')).toBeOnTheScreen();
  });

  it.each([
    ['with', hospitalData],
    ['without', createLaborData([], { status: 'hospital', endedAt: LABOR_NOW })],
  ])('resumes from Hospital %s contractions', async (_description, data) => {
    await renderApp(data);

    await pressControl('Sent home? Resume timing');

    expect(getButton('Started')).toBeOnTheScreen();
  });
});
