import { screen } from '@testing-library/react-native';

import { createContractions } from '../contraction-series';
import { parseInstant } from '../instants';
import { createLaborData, createPregnancyData, readLaborState } from '../labor-data';
import { renderApp, type RenderedApp } from '../render-app';
import { pressControl } from '../user-actions';

async function timeContractions(app: RenderedApp, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await pressControl('Started');
    await app.advanceTime(65_000);
    await pressControl('Eased');
    await app.advanceTime(175_000);
  }
}

describe('acceptance checks for labor', () => {
  it('2: six 65 s contractions 4 min apart show the banner and set patternMetAt', async () => {
    const app = await renderApp({ ...createLaborData([]), url: '/timer' });

    await timeContractions(app, 6);

    expect(
      screen.getByText('Pattern reached – follow the plan from your doctor or midwife.'),
    ).toBeOnTheScreen();
    expect((await readLaborState(app.getRuntime())).sessions).toMatchObject([
      { patternMetAt: parseInstant('2027-01-11T04:21:05') },
    ]);
  });

  it('3: a tap pair of 3 s records no contraction', async () => {
    const app = await renderApp({ ...createPregnancyData(), url: '/timer' });

    await pressControl('Started');
    await app.advanceTime(3000);
    await pressControl('Eased');

    expect(screen.getByText('Too short to count')).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([]);
  });

  it('4: the ring shows 40 s when the app reopens 40 s after a force-quit', async () => {
    const app = await renderApp({ ...createPregnancyData(), url: '/timer' });
    await pressControl('Started');

    await app.relaunch({ afterMs: 40_000 });

    expect(screen.getByRole('timer')).toHaveTextContent('0:40');
    expect(screen.getByRole('button', { name: 'Eased' })).toBeOnTheScreen();
  });

  it('5: "At the hospital" sets the status and replaces the timer with Hospital', async () => {
    const contractions = createContractions({ count: 3, durationSeconds: 60, intervalMinutes: 8 });
    const app = await renderApp(createLaborData(contractions));

    await pressControl('Timer options');
    await pressControl('At the hospital');

    expect(screen.getByRole('heading', { name: 'At the hospital' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Started' })).toBeNull();
    expect((await readLaborState(app.getRuntime())).sessions).toMatchObject([
      { status: 'hospital' },
    ]);
  });
});
