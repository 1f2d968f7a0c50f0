import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/duration';
import { CHILD_ID, createBottleFeed, createNursingFeed, createPumpSession } from '@test/factories';
import {
  createNewbornData,
  createOpenNursing,
  createOpenSleep,
  createTwinsData,
  getMinutesAgo,
  TWIN_ID,
} from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

describe('Home with twins', () => {
  it('has no switcher in a family with one child', async () => {
    await renderApp(createNewbornData());

    expect(screen.queryByRole('tab', { name: 'Noa' })).not.toBeOnTheScreen();
  });

  it('logs for the selected child and names that child', async () => {
    const app = await renderApp(createTwinsData());

    await pressControl('Eli', 'tab');
    await pressControl('Wet');

    expect(await app.readEntries()).toMatchObject([{ childId: TWIN_ID }]);
    expect(screen.getByText('Diaper saved for Eli · Wet')).toBeOnTheScreen();
  });

  it('keeps the bottle amount and the next side per child', async () => {
    await renderApp(
      createTwinsData([
        createBottleFeed({ amountMl: 90 }),
        createNursingFeed({ lastSide: 'right' }),
        createBottleFeed({ childId: TWIN_ID, amountMl: 60, startAt: getMinutesAgo(300) }),
        createNursingFeed({ childId: TWIN_ID, lastSide: 'left', startAt: getMinutesAgo(200) }),
      ]),
    );

    await pressControl('Eli', 'tab');

    expect(screen.getByRole('button', { name: 'Bottle, Log 60 ml' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Right, next' })).toBeOnTheScreen();
  });

  it('logs pumping for the parent, without a name', async () => {
    await renderApp(createTwinsData([createPumpSession()]));

    await pressControl('Eli', 'tab');
    await pressControl('Pump, Log 120 ml');

    expect(screen.getByText('Pump saved · 120 ml')).toBeOnTheScreen();
  });

  it("shows the other child's sleep while both sleep", async () => {
    await renderApp(createTwinsData([createOpenSleep(getMinutesAgo(42), TWIN_ID)]));

    await pressControl('Sleep, Tap to start');

    expect(screen.getByRole('heading', { name: 'Asleep · 0 min' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Eli is asleep' })).toHaveTextContent(/42 min/);
  });

  it('switches to the sleeping child in one tap', async () => {
    await renderApp(createTwinsData([createOpenSleep(getMinutesAgo(42), TWIN_ID)]));

    await pressControl('Eli is asleep');

    expect(screen.getByRole('heading', { name: 'Eli' })).toBeOnTheScreen();
  });

  it("opens the other child's feed in one tap", async () => {
    await renderApp(createTwinsData([createOpenNursing('left', getMinutesAgo(6), TWIN_ID)]));

    await pressControl('Eli is nursing');

    expect(screen.getByRole('heading', { name: 'Nursing · Eli' })).toBeOnTheScreen();
  });

  it("does not ask about the other child's sleep after a feed", async () => {
    await renderApp(createTwinsData([createOpenSleep(getMinutesAgo(42), TWIN_ID)]));

    await pressControl('Left');

    expect(screen.queryByText('End sleep')).not.toBeOnTheScreen();
  });

  it('names the child in the question about a sleep', async () => {
    await renderApp(createTwinsData([createOpenSleep(getMinutesAgo(42))]));

    await pressControl('Left');

    expect(screen.getByText('Fed at 2:05 PM. End Noa’s sleep?')).toBeOnTheScreen();
  });

  it("asks about the other child's forgotten timer by name", async () => {
    await renderApp(createTwinsData([createOpenNursing('left', getMinutesAgo(185), TWIN_ID)]));
    expect(screen.getByText(/^Is Eli still nursing\?/)).toBeOnTheScreen();

    await pressControl('Set end time');

    expect(screen.getByText('When did Eli’s feed end?')).toBeOnTheScreen();
  });
});

describe('the Nursing screen with twins', () => {
  it.each(['/nursing', '/nursing?childId=unknown'])(
    'shows the selected child for %s',
    async (url) => {
      const data = createTwinsData();
      const profile = data.profile && { ...data.profile, selectedChildId: TWIN_ID };

      await renderApp({ ...data, profile, url });

      expect(screen.getByRole('heading', { name: 'Nursing · Eli' })).toBeOnTheScreen();
    },
  );

  it('times a tandem feed separately for each child', async () => {
    const app = await renderApp({ ...createTwinsData(), url: '/nursing' });
    await pressControl('Left');
    await app.advanceTime(2 * MS_PER_MINUTE);
    await pressControl('Eli', 'tab');
    await pressControl('Right');
    await app.advanceTime(10 * MS_PER_MINUTE);

    await pressControl('Done');

    expect(screen.getByText('Nursing saved for Eli · Right 10 min')).toBeOnTheScreen();
    expect(await app.readEntries()).toMatchObject([
      { childId: CHILD_ID, activeSide: 'left', endAt: null },
      { childId: TWIN_ID, rightSeconds: 600 },
    ]);
  });
});
