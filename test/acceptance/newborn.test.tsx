import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/duration';
import { createBottleFeed } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

describe('Acceptance check 6: next nursing side', () => {
  beforeEach(async () => {
    const app = await renderApp(createNewbornData());
    await pressControl(/^Nurse, /);
    await pressControl('Left');
    await app.advanceTime(5 * MS_PER_MINUTE);
    await pressControl('Right');
    await app.advanceTime(3 * MS_PER_MINUTE);
    await pressControl('Done');
  });

  it('shows 5/3 min for the saved feed', () => {
    expect(screen.getByText('Nursing saved · Left 5 min · Right 3 min')).toBeOnTheScreen();
  });

  it('highlights left as the next side', () => {
    expect(screen.getByRole('button', { name: 'Left, next' })).toBeOnTheScreen();
  });
});

describe('Acceptance check 7: daily summary', () => {
  it('shows "Asleep · 0 min" after a tap on Sleep', async () => {
    await renderApp(createNewbornData());

    await pressControl(/^Sleep, /);

    expect(screen.getByText('Asleep · 0 min')).toBeOnTheScreen();
  });

  it('ends the sleep on a second tap', async () => {
    const app = await renderApp(createNewbornData());
    await pressControl(/^Sleep, /);
    await app.advanceTime(40 * MS_PER_MINUTE);

    await pressControl(/^Sleep, /);

    expect(screen.getByText('Awake · 0 min')).toBeOnTheScreen();
    expect(await app.readEntries()).toMatchObject([
      { type: 'sleep', startAt: DEFAULT_NOW, endAt: DEFAULT_NOW + 40 * MS_PER_MINUTE },
    ]);
  });
});

describe('Acceptance check 8: one-tap bottle', () => {
  it('saves 90 ml at the current time after a last bottle of 90 ml', async () => {
    const app = await renderApp(createNewbornData([createBottleFeed({ amountMl: 90 })]));

    await pressControl('Bottle, Log 90 ml');

    expect(await app.readEntries()).toMatchObject([
      { amountMl: 90 },
      { type: 'bottle', amountMl: 90, startAt: DEFAULT_NOW },
    ]);
  });
});
